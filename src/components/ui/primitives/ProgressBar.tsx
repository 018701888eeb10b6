import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/i18n/useFormat';
import { Label } from '../themed';

/** `value` runs from 0 to 1. */
export function ProgressBar({ label, value }: { label: string; value: number }): ReactNode {
  const format = useFormat();
  const percent = Math.round(Math.min(1, Math.max(0, value)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-1.5"
    >
      <View className="flex-row justify-between gap-3">
        <Label variant="small" tone="soft" className="shrink">
          {label}
        </Label>
        <Label variant="small" tone="soft">
          {format.number(percent / 100, { style: 'percent' })}
        </Label>
      </View>
      <View className="h-2 overflow-hidden rounded-chip border border-outline">
        <View className="h-full bg-accent" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
