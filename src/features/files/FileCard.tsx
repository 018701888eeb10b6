import {
  BadgeCheck,
  File,
  FileAudio,
  FileImage,
  FileText,
  FileVideo,
  type LucideIcon,
} from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Glyph, Label } from '@/components/ui';
import { formatOf, type Format } from '@/core/files/fileType';
import type { PreviewOf } from '@/core/kinds';
import type { ItemSummary } from '@/core/library/types';
import { useFormat } from '@/i18n/useFormat';
import { useThemeTokens } from '@/theme';
import { AttachmentImage } from '../albums/AttachmentImage';

const ICONS: Record<Format, LucideIcon> = {
  image: FileImage,
  video: FileVideo,
  audio: FileAudio,
  pdf: FileText,
  text: FileText,
  other: File,
};

export function FileCard({
  item,
  preview,
}: {
  item: ItemSummary<'file'>;
  preview: PreviewOf<'file'>;
}): ReactNode {
  const { t } = useTranslation();
  const { bytes, isRtl } = useFormat();
  const { tint } = useThemeTokens().areas.files;
  const facts = [preview.extension.toUpperCase(), bytes(preview.size), preview.sealed && t('seal.sealed')];
  // Without a right-to-left mark, the size's digits would join the Latin extension and leave their unit.
  const separator = isRtl ? '\u200f · ' : ' · ';

  return (
    <View className="flex-row items-center gap-2">
      {preview.thumbnailId ? (
        <View className="h-10 w-10 overflow-hidden rounded">
          <AttachmentImage itemId={item.id} attachmentId={preview.thumbnailId} />
        </View>
      ) : (
        <Glyph icon={preview.sealed ? BadgeCheck : ICONS[formatOf(preview.mime)]} size={20} color={tint} />
      )}
      <Label variant="small" tone="soft" className="shrink">
        {facts.filter(Boolean).join(separator)}
      </Label>
    </View>
  );
}
