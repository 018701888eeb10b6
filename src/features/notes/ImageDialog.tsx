import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Backdrop, Layer, ScreenHeader } from '@/components/ui';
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
      <Backdrop>
        <SafeAreaView style={{ flex: 1 }}>
          <ScreenHeader back={onClose} />
          <View className="flex-1">
            <AttachmentImage {...attachment} fit="contain" label={label} />
          </View>
        </SafeAreaView>
      </Backdrop>
    </Layer>
  );
}
