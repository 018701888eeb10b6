import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Unmirrored } from '@/components/ui/layout/Unmirrored';
import { useThemeTokens } from '@/theme';
import { useRecorder } from './recorder';

const RANGE_DB = 54;
/** The last 6 dB, where a louder note would clip. */
const HOT_SHARE = 1 - 6 / RANGE_DB;

/** Lit segments stand tall, so that the level does not rest on colour. */
export function LevelMeter({ segments, className }: { segments: number; className: string }): ReactNode {
  const { t } = useTranslation();
  const { meter } = useThemeTokens().content;
  const lit = useRecorder(({ level }) =>
    Math.round(segments * Math.max(0, 1 + (20 * Math.log10(level)) / RANGE_DB)),
  );
  return (
    <Unmirrored
      accessible
      role="meter"
      aria-label={t('recordings.level')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round((lit / segments) * 100)}
      className={`flex-row items-center gap-1 ${className}`}
    >
      {Array.from({ length: segments }, (_, index) => {
        const litColor = index + 0.5 > segments * HOT_SHARE ? meter.peak : meter.level;
        return (
          <View
            key={index}
            className={`flex-1 rounded-chip ${index < lit ? 'h-full' : 'h-1/3'}`}
            style={{ backgroundColor: index < lit ? litColor : meter.track }}
          />
        );
      })}
    </Unmirrored>
  );
}
