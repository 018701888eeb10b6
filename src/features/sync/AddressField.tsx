import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field, Label } from '@/components/ui';

interface AddressFieldProps {
  value: string;
  error?: string;
  onChangeText(value: string): void;
  onSubmitEditing(): void;
}

export function AddressField(props: AddressFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-1">
      <Field
        label={t('sync.address')}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="go"
        {...props}
      />
      <Label variant="small" tone="soft">
        {t('sync.addressHint')}
      </Label>
    </View>
  );
}
