import { X } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../primitives/IconButton';
import { webProps } from '../primitives/webProps';
import { Label } from '../themed';

export function PanelTitle({ title, onClose }: { title: string; onClose?(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="min-h-11 flex-row items-center gap-2">
      <Label role="heading" variant="heading" className="flex-1" {...webProps({ 'aria-level': 2 })}>
        {title}
      </Label>
      {onClose && (
        <IconButton icon={X} label={t('common.close')} tone="soft" className="-me-2" onPress={onClose} />
      )}
    </View>
  );
}
