import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label, Sheetlet, Touchable } from '@/components/ui';
import { Unmirrored } from '@/components/ui/layout/Unmirrored';
import { STEPS_PER_BAR, STEPS_PER_BEAT, type Drum, type Sequence } from '@/core/music/sequence';
import { tap } from '@/device/haptics';
import { useFormat } from '@/i18n/useFormat';
import { useThemeTokens } from '@/theme';

/** A name and 16 steps of 44 points. Below it, each track folds into two rows of eight. */
const ONE_ROW_WIDTH = 120 + STEPS_PER_BAR * 44;

interface StepProps {
  drum: Drum;
  index: number;
  on: boolean;
  heard: boolean;
  folded: boolean;
  onToggle(drum: Drum, index: number): void;
}

const Step = memo(function Step({ drum, index, on, heard, folded, onToggle }: StepProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { content, radii } = useThemeTokens();
  const { steps } = content;
  const beat = Math.floor(index / STEPS_PER_BEAT);
  return (
    <Touchable
      role="checkbox"
      label={t('music.step', { drum: t(`music.drumNames.${drum}`), number: format.number(index + 1) })}
      selected={on}
      className="h-11 p-0.5"
      style={{ width: folded ? '12.5%' : '6.25%' }}
      onPress={() => {
        tap();
        onToggle(drum, index);
      }}
    >
      <View
        className="flex-1 items-center justify-center border border-outline"
        style={[
          {
            borderRadius: Math.min(radii.control, 10),
            backgroundColor: on ? steps.on : beat % 2 ? steps.offBeat : steps.off,
          },
          heard && { borderWidth: 3, borderColor: steps.playhead },
        ]}
      >
        {on && (
          <View
            className={`rounded-full ${heard ? 'h-6 w-6' : 'h-2.5 w-2.5'}`}
            style={{ backgroundColor: steps.onMark }}
          />
        )}
        {!on && index % STEPS_PER_BEAT === 0 && (
          <Label aria-hidden variant="small" tone="soft">
            {format.number(beat + 1)}
          </Label>
        )}
      </View>
    </Touchable>
  );
});

interface StepGridProps {
  tracks: Sequence['tracks'];
  /** Counted from the start of the sequence. */
  heardStep: number | null;
  /** Keep it stable: the grid is drawn again at every step. */
  onToggle(drum: Drum, index: number): void;
}

export function StepGrid({ tracks, heardStep, onToggle }: StepGridProps): ReactNode {
  const { t } = useTranslation();
  const [folded, setFolded] = useState(true);
  return (
    <Sheetlet className="-mx-2.5 px-2 py-3">
      <Unmirrored
        className={folded ? 'gap-3' : 'gap-1'}
        onLayout={({ nativeEvent }) => setFolded(nativeEvent.layout.width < ONE_ROW_WIDTH)}
      >
        {tracks.map(({ sample, steps }) => (
          <View
            key={sample}
            role="group"
            aria-label={t(`music.drumNames.${sample}`)}
            className={folded ? 'gap-1' : 'flex-row items-center'}
          >
            <Label variant="label" className={folded ? 'px-1' : 'w-[120px] px-2'}>
              {t(`music.drumNames.${sample}`)}
            </Label>
            <View className={`flex-row flex-wrap ${folded ? '' : 'flex-1'}`}>
              {steps.map((on, index) => (
                <Step
                  key={index}
                  drum={sample}
                  index={index}
                  on={on}
                  heard={heardStep !== null && heardStep % STEPS_PER_BAR === index}
                  folded={folded}
                  onToggle={onToggle}
                />
              ))}
            </View>
          </View>
        ))}
      </Unmirrored>
    </Sheetlet>
  );
}
