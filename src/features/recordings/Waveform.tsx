import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { resample } from '@/core/audio/peaks';
import { useThemeTokens } from '@/theme';

const BAR_PITCH = 5;
const BOLD_BAR = 3;
const THIN_BAR = 1.5;

interface WaveformProps {
  /** Levels from 0 to 1. */
  peaks: number[];
  height: number;
  /** The share of the width that is drawn bold, from and to. */
  bold?: [number, number];
}

/** Fills its parent's width. What has been played differs in weight as well as colour. */
export function Waveform({ peaks, height, bold: [from, to] = [0, 1] }: WaveformProps): ReactNode {
  const { waveform } = useThemeTokens().content;
  const [width, setWidth] = useState(0);
  const count = Math.floor(width / BAR_PITCH);
  const paths = { bold: '', thin: '' };
  resample(peaks, count).forEach((level, bar) => {
    const share = (bar + 0.5) / count;
    // The root lifts quiet passages into view, as the ear does.
    const length = Math.max(0.1, Math.sqrt(level) * (height - BOLD_BAR));
    paths[share >= from && share < to ? 'bold' : 'thin'] +=
      `M${(share * width).toFixed(1)} ${((height - length) / 2).toFixed(1)}v${length.toFixed(1)}`;
  });

  return (
    <View
      aria-hidden
      style={{ height, pointerEvents: 'none' }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width="100%" height={height}>
        <Path d={paths.thin} stroke={waveform.unplayed} strokeWidth={THIN_BAR} strokeLinecap="round" />
        <Path d={paths.bold} stroke={waveform.played} strokeWidth={BOLD_BAR} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
