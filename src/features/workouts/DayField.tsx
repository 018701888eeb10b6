import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label } from '@/components/ui';
import { DayPicker } from './DayPicker';

export function DayField({ value, onChange }: { value: string; onChange(day: string): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="items-start gap-1">
      <Label variant="small" tone="soft" aria-hidden>
        {t('workouts.date')}
      </Label>
      <DayPicker label={t('workouts.date')} value={value} onChange={onChange} />
    </View>
  );
}
