import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import type { Span } from '@/core/audio/edits';
import { useThemeTokens } from '@/theme';
import { TimeSlider } from './TimeSlider';
import { Waveform } from './Waveform';

interface SeekBarProps {
  peaks: number[];
  height: number;
  /** The time that the whole waveform spans. */
  lengthMs: number;
  /** The part of it that plays. */
  range: Span;
  positionMs: number;
  onSeek(ms: number): void;
}

/** A waveform with a playhead, moved by a tap or a drag. Put it in an `Unmirrored` view. */
export function SeekBar({ peaks, height, lengthMs, range, positionMs, onSeek }: SeekBarProps): ReactNode {
  const { t } = useTranslation();
  const { waveform } = useThemeTokens().content;
  const [width, setWidth] = useState(1);
  const seekTo = ({ x }: { x: number }): void =>
    onSeek(Math.min(range.endMs, Math.max(range.startMs, (x / width) * lengthMs)));
  const gesture = Gesture.Race(
    Gesture.Pan().activeOffsetX([-4, 4]).runOnJS(true).onUpdate(seekTo),
    Gesture.Tap().runOnJS(true).onStart(seekTo),
  );

  return (
    <TimeSlider
      label={t('recordings.position')}
      valueMs={positionMs}
      range={range}
      gesture={gesture}
      onChange={onSeek}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      className="cursor-pointer"
    >
      <Waveform peaks={peaks} height={height} bold={[range.startMs / lengthMs, positionMs / lengthMs]} />
      {positionMs > range.startMs && (
        <View
          className="absolute h-full w-0.5"
          style={{
            start: (positionMs / lengthMs) * width - 1,
            backgroundColor: waveform.playhead,
            pointerEvents: 'none',
          }}
        />
      )}
    </TimeSlider>
  );
}
