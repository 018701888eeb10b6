import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label } from '@/components/ui';
import { Unmirrored } from '@/components/ui/layout/Unmirrored';
import type { PreviewOf } from '@/core/kinds';
import { useFormat } from '@/i18n/useFormat';
import { useThemeTokens } from '@/theme';

/** The chords, and one bar of the beat: a step is as tall as the drums on it are many. */
export function SequencePreview({ preview }: { preview: PreviewOf<'sequence'> }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { played, unplayed } = useThemeTokens().content.waveform;
  return (
    <View className="gap-1.5">
      {preview.chords.length > 0 && (
        <Label variant="label" numberOfLines={1} userText>
          {preview.chords.join('  ·  ')}
        </Label>
      )}
      <View className="flex-row flex-wrap items-end justify-between gap-x-3 gap-y-1.5">
        <Unmirrored aria-hidden className="h-5 flex-row items-end gap-1">
          {preview.hits.map((hits, step) => (
            <View
              key={step}
              className="w-2 rounded-sm"
              style={{ height: 2 + 6 * Math.min(hits, 3), backgroundColor: hits > 0 ? played : unplayed }}
            />
          ))}
        </Unmirrored>
        <Label variant="small" tone="soft">
          {t('music.bpm', { bpm: format.number(preview.bpm) })}
        </Label>
      </View>
    </View>
  );
}
