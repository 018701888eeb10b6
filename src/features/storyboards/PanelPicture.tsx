import { Clapperboard } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Glyph } from '@/components/ui';
import type { Panel } from '@/core/storyboards/schema';
import { AttachmentImage } from '../albums/AttachmentImage';
import { DrawingView } from '../drawing/DrawingView';

/** The camera's frame, as wide as its parent. */
export function Viewfinder({ children }: { children?: ReactNode }) {
  return (
    <View className="aspect-video w-full items-center justify-center overflow-hidden border border-outline bg-raised">
      {children ?? <Glyph icon={Clapperboard} tone="soft" />}
    </View>
  );
}

export function PanelPicture({
  itemId,
  picture,
  large,
}: {
  itemId: string;
  picture: Panel['picture'];
  large?: boolean;
}) {
  if (!picture) return <Viewfinder />;
  return (
    <Viewfinder>
      {picture.type === 'drawing' ? (
        <DrawingView drawing={picture.drawing} />
      ) : (
        <AttachmentImage
          itemId={itemId}
          attachmentId={large ? picture.attachmentId : picture.thumbnailId}
          fit="contain"
        />
      )}
    </Viewfinder>
  );
}
