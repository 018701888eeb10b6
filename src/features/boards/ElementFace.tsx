import { Play } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { Glyph } from '@/components/ui';
import type { ElementContent } from '@/core/boards/schema';
import { AttachmentImage } from '../albums/AttachmentImage';
import { DrawingView } from '../drawing/DrawingView';
import { TextCard } from './TextCard';

interface ElementFaceProps {
  itemId: string;
  content: ElementContent;
  w: number;
  h: number;
}

export const ElementFace = memo(function ElementFace({ itemId, content, w, h }: ElementFaceProps) {
  switch (content.type) {
    case 'text':
      return <TextCard text={content.text} w={w} h={h} />;
    case 'drawing':
      return (
        <View className="border border-hairline">
          <DrawingView drawing={content.drawing} />
        </View>
      );
    case 'image':
      return <AttachmentImage itemId={itemId} attachmentId={content.attachmentId} fit="cover" />;
    case 'video':
      return (
        <>
          <AttachmentImage itemId={itemId} attachmentId={content.thumbnailId} fit="cover" />
          <View className="absolute inset-0 items-center justify-center">
            <View className="rounded-full bg-card p-3">
              <Glyph icon={Play} />
            </View>
          </View>
        </>
      );
  }
});
