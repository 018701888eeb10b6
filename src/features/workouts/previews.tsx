import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label } from '@/components/ui';
import type { PreviewOf } from '@/core/kinds';
import { useMeasures } from './useMeasures';

export function SessionPreview({
  preview: { date, names, totals },
}: {
  preview: PreviewOf<'workout'>;
}): ReactNode {
  const { t } = useTranslation();
  const { weight, day } = useMeasures();
  return (
    <View className="gap-0.5">
      <Label variant="small" tone="soft" numberOfLines={2}>
        {[day(date), ...names].join(' · ')}
      </Label>
      <Label variant="label" tone="accent">
        {[
          t('workouts.setCount', { count: totals.sets }),
          t('workouts.repCount', { count: totals.reps }),
          weight(totals.volumeKg),
        ].join(' · ')}
      </Label>
    </View>
  );
}

export function WeighInPreview({ preview }: { preview: PreviewOf<'weighIn'> }): ReactNode {
  const { weight, day } = useMeasures();
  return <Label variant="label">{`${day(preview.date)} · ${weight(preview.weightKg)}`}</Label>;
}
