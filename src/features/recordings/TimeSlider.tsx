import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { GestureDetector, type ComposedGesture, type GestureType } from 'react-native-gesture-handler';
import { webProps } from '@/components/ui';
import type { Span } from '@/core/audio/edits';
import { useFormat } from '@/i18n/useFormat';
import { exactTime } from './times';

const KEY_STEPS: Record<string, number> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 10,
  PageDown: -10,
  End: Infinity,
  Home: -Infinity,
};

interface TimeSliderProps extends Pick<ViewProps, 'className' | 'style' | 'children' | 'onLayout'> {
  label: string;
  valueMs: number;
  range: Span;
  gesture: GestureType | ComposedGesture;
  onChange(ms: number): void;
}

/** A moment that `gesture` moves, and that keys and screen readers move too. */
export function TimeSlider({
  label,
  valueMs,
  range,
  gesture,
  onChange,
  ...view
}: TimeSliderProps): ReactNode {
  const format = useFormat();
  const stepMs = range.endMs - range.startMs > 60_000 ? 1000 : 100;
  const step = (steps: number): void =>
    onChange(Math.min(range.endMs, Math.max(range.startMs, valueMs + steps * stepMs)));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        {...view}
        accessible
        collapsable={false}
        tabIndex={0}
        role="slider"
        aria-label={label}
        aria-valuemin={range.startMs}
        aria-valuemax={range.endMs}
        aria-valuenow={Math.round(valueMs)}
        aria-valuetext={exactTime(Math.round(valueMs), format)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName === 'increment' ? 1 : -1)}
        {...webProps({
          onKeyDown(event) {
            const steps = KEY_STEPS[event.key];
            if (!steps) return;
            event.preventDefault();
            step(steps);
          },
        })}
      />
    </GestureDetector>
  );
}
