import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label } from '@/components/ui';
import { DayPicker, type DayProps } from './DayPicker';

export function DayField(props: DayProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="items-start gap-1">
      <Label variant="small" tone="soft" aria-hidden>
        {t('workouts.date')}
      </Label>
      <DayPicker label={t('workouts.date')} {...props} />
    </View>
  );
}
