import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Unmirrored } from '@/components/ui/layout/Unmirrored';
import { moveTrimEdge, totalLength, type Span } from '@/core/audio/edits';
import { timelineOutline } from '@/core/audio/outline';
import type { Recording } from '@/core/audio/recording';
import { useThemeTokens } from '@/theme';
import { SeekBar } from './SeekBar';
import { HANDLE_SIZE, TrimHandle } from './TrimHandle';

const COLUMNS = 600;
const WAVE_HEIGHT = 132;
const EDGES = ['startMs', 'endMs'] as const;

interface TrimTrackProps {
  recording: Recording;
  /** From the start of the trim. */
  positionMs: number;
  onSeek(ms: number): void;
  onTrim(trim: Span): void;
}

/** The timeline's waveform between two handles. A drag changes the trim once, when it ends. */
export function TrimTrack({ recording, positionMs, onSeek, onTrim }: TrimTrackProps): ReactNode {
  const { trimmed } = useThemeTokens().content.waveform;
  const [width, setWidth] = useState(0);
  const [dragged, setDragged] = useState<Span | null>(null);
  const peaks = useMemo(() => timelineOutline(recording, COLUMNS), [recording]);
  const { trim, kept } = recording.edits;
  const timelineMs = totalLength(kept);
  const msPerPoint = timelineMs / width;
  const shown = dragged ?? trim;

  return (
    <Unmirrored style={{ paddingHorizontal: HANDLE_SIZE / 2, paddingVertical: HANDLE_SIZE }}>
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <SeekBar
          peaks={peaks}
          height={WAVE_HEIGHT}
          lengthMs={timelineMs}
          range={trim}
          positionMs={trim.startMs + positionMs}
          onSeek={(ms) => onSeek(ms - trim.startMs)}
        />
        <View className="absolute inset-0 flex-row justify-between" style={{ pointerEvents: 'none' }}>
          <View style={{ width: shown.startMs / msPerPoint, backgroundColor: trimmed }} />
          <View style={{ width: (timelineMs - shown.endMs) / msPerPoint, backgroundColor: trimmed }} />
        </View>
      </View>
      {EDGES.map((edge) => (
        <TrimHandle
          key={edge}
          edge={edge}
          restingMs={trim[edge]}
          shownMs={shown[edge]}
          timelineMs={timelineMs}
          msPerPoint={msPerPoint}
          onDrag={(ms) => setDragged(ms === null ? null : moveTrimEdge(trim, edge, ms, timelineMs))}
          onChange={(ms) => onTrim(moveTrimEdge(trim, edge, ms, timelineMs))}
        />
      ))}
    </Unmirrored>
  );
}
