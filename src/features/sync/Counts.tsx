import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label } from '@/components/ui';
import { useFormat } from '@/i18n/useFormat';

const NAMES = ['sent', 'received', 'conflicts'] as const;

export function Counts(counts: { sent: number; received: number; conflicts?: number }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View className="flex-row flex-wrap gap-3">
      {NAMES.filter((name) => name in counts).map((name) => (
        <View key={name} role="group" aria-label={t(`sync.${name}`)} className="min-w-20 flex-1">
          <Label variant="heading">{format.number(counts[name] ?? 0)}</Label>
          <Label variant="small" tone="soft">
            {t(`sync.${name}`)}
          </Label>
        </View>
      ))}
    </View>
  );
}
