import { ChevronLeft, ChevronRight } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { Glyph } from '@/components/ui';
import type { Span } from '@/core/audio/edits';
import { useThemeTokens } from '@/theme';
import { TimeSlider } from './TimeSlider';

export const HANDLE_SIZE = 44;

interface TrimHandleProps {
  edge: keyof Span;
  /** Where it rests, and where it is while dragged. */
  restingMs: number;
  shownMs: number;
  timelineMs: number;
  msPerPoint: number;
  onDrag(ms: number | null): void;
  onChange(ms: number): void;
}

/** The start's grip is above the waveform and the end's below, so that they never cover each other. */
export function TrimHandle({
  edge,
  restingMs,
  shownMs,
  timelineMs,
  msPerPoint,
  onDrag,
  onChange,
}: TrimHandleProps): ReactNode {
  const { t } = useTranslation();
  const { trimHandle } = useThemeTokens().content.waveform;
  const isStart = edge === 'startMs';
  const x = shownMs / msPerPoint;
  const gesture = Gesture.Pan()
    .minDistance(0)
    .runOnJS(true)
    .onUpdate(({ translationX }) => onDrag(restingMs + translationX * msPerPoint))
    .onEnd(({ translationX }, completed) => completed && onChange(restingMs + translationX * msPerPoint))
    .onFinalize(() => onDrag(null));

  return (
    <>
      <View
        className="absolute w-0.5"
        style={{
          start: x + HANDLE_SIZE / 2 - 1,
          top: HANDLE_SIZE - 6,
          bottom: HANDLE_SIZE - 6,
          backgroundColor: trimHandle,
          pointerEvents: 'none',
        }}
      />
      <TimeSlider
        label={t(isStart ? 'recordings.trimStart' : 'recordings.trimEnd')}
        valueMs={shownMs}
        range={{ startMs: 0, endMs: timelineMs }}
        gesture={gesture}
        onChange={onChange}
        className={`absolute cursor-ew-resize items-center justify-center rounded-control ${isStart ? 'top-0' : 'bottom-0'}`}
        style={{ start: x, width: HANDLE_SIZE, height: HANDLE_SIZE }}
      >
        <View
          className="h-8 w-7 items-center justify-center rounded-control"
          style={{ backgroundColor: trimHandle }}
        >
          <Glyph icon={isStart ? ChevronRight : ChevronLeft} size={18} tone="onAccent" />
        </View>
      </TimeSlider>
    </>
  );
}
