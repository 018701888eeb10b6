import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Label, Sheetlet, Touchable } from '@/components/ui';
import { Unmirrored } from '@/components/ui/layout/Unmirrored';
import { STEPS_PER_BAR, STEPS_PER_BEAT, type Drum, type Sequence } from '@/core/music/sequence';
import { tap } from '@/device/haptics';
import { useFormat } from '@/i18n/useFormat';
import { useThemeTokens } from '@/theme';

const STEP_SIZE = 44;
const NAME_WIDTH = 120;
/** The grid reaches into the screen's gutters, as far as this from the window's edge. */
const WINDOW_MARGIN = 4;
/** The card's margin, padding and thickest edge on both sides: at the least, and in line with the gutters. */
const CARD_INSET = { tight: 22, roomy: 50 };

interface GridLayout {
  perRow: number;
  isNameAbove: boolean;
  card: keyof typeof CARD_INSET | null;
}

/** Best first. The card gives way before half a bar has to. */
const LAYOUTS: GridLayout[] = [
  { perRow: STEPS_PER_BAR, isNameAbove: false, card: 'roomy' },
  { perRow: STEPS_PER_BAR, isNameAbove: true, card: 'roomy' },
  { perRow: STEPS_PER_BAR / 2, isNameAbove: true, card: 'roomy' },
  { perRow: STEPS_PER_BAR / 2, isNameAbove: true, card: 'tight' },
  { perRow: STEPS_PER_BAR / 2, isNameAbove: true, card: null },
];
const NARROWEST: GridLayout = { perRow: STEPS_PER_BEAT, isNameAbove: false, card: 'roomy' };

function widthOf({ perRow, isNameAbove, card }: GridLayout): number {
  return perRow * STEP_SIZE + (isNameAbove ? 0 : NAME_WIDTH) + (card ? CARD_INSET[card] : 0);
}

interface StepProps {
  drum: Drum;
  index: number;
  on: boolean;
  heard: boolean;
  perRow: number;
  onToggle(drum: Drum, index: number): void;
}

const Step = memo(function Step({ drum, index, on, heard, perRow, onToggle }: StepProps): ReactNode {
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
      style={{ width: `${100 / perRow}%` }}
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
  const windowWidth = useWindowDimensions().width;
  const [width, setWidth] = useState(windowWidth - 2 * WINDOW_MARGIN);
  const { perRow, isNameAbove, card } = LAYOUTS.find((layout) => widthOf(layout) <= width) ?? NARROWEST;
  const grid = (
    <Unmirrored className={perRow === STEPS_PER_BAR && !isNameAbove ? 'gap-1' : 'gap-3'}>
      {tracks.map(({ sample, steps }) => (
        <View
          key={sample}
          role="group"
          aria-label={t(`music.drumNames.${sample}`)}
          className={isNameAbove ? 'gap-1' : 'flex-row'}
        >
          <Label variant="label" className={isNameAbove ? 'px-1' : 'shrink basis-[120px] px-1 pt-3'}>
            {t(`music.drumNames.${sample}`)}
          </Label>
          <View
            className={`flex-row flex-wrap ${isNameAbove ? '' : 'flex-1'}`}
            style={{ minWidth: perRow * STEP_SIZE }}
          >
            {steps.map((on, index) => (
              <Step
                key={index}
                drum={sample}
                index={index}
                on={on}
                heard={heardStep !== null && heardStep % STEPS_PER_BAR === index}
                perRow={perRow}
                onToggle={onToggle}
              />
            ))}
          </View>
        </View>
      ))}
    </Unmirrored>
  );
  return (
    <View className="-mx-3.5" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {card ? (
        <Sheetlet className={`py-3 ${card === 'roomy' ? 'mx-3.5 px-2' : 'mx-1 px-1'}`}>{grid}</Sheetlet>
      ) : (
        grid
      )}
    </View>
  );
}
