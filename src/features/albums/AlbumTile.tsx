import { Film, Play } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Glyph, Label } from '@/components/ui';
import type { PreviewOf } from '@/core/kinds';
import type { ItemSummary } from '@/core/library/types';
import type { VisualKind } from '@/device/pickers';
import { useFormat } from '@/i18n/useFormat';
import { AttachmentImage } from './AttachmentImage';

interface AlbumTileProps {
  item: ItemSummary<VisualKind>;
  preview: PreviewOf<VisualKind>;
}

export function AlbumTile({ item, preview }: AlbumTileProps): ReactNode {
  const format = useFormat();
  return (
    <View className="flex-1 items-center justify-center bg-raised">
      {preview.thumbnailId ? (
        <AttachmentImage itemId={item.id} attachmentId={preview.thumbnailId} />
      ) : (
        <Glyph icon={Film} size={32} tone="soft" />
      )}
      {item.kind === 'video' && preview.durationMs > 0 && (
        <View className="absolute start-2 top-2 flex-row items-center gap-1 rounded-chip bg-card px-2 py-0.5">
          <Glyph icon={Play} size={11} />
          <Label variant="small">{format.duration(preview.durationMs)}</Label>
        </View>
      )}
    </View>
  );
}
