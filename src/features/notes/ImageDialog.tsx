import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Layer, Screen } from '@/components/ui';
import { AttachmentImage } from '../albums/AttachmentImage';

interface ImageDialogProps {
  itemId: string;
  attachmentId: string;
  onClose(): void;
}

/** A note's image at full size. */
export function ImageDialog({ onClose, ...attachment }: ImageDialogProps): ReactNode {
  const { t } = useTranslation();
  const label = t('notes.image');
  return (
    <Layer label={label} onClose={onClose}>
      <Screen back={onClose}>
        <AttachmentImage {...attachment} fit="contain" label={label} />
      </Screen>
    </Layer>
  );
}
