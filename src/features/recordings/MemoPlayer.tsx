import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { Label } from '@/components/ui';
import { Unmirrored } from '@/components/ui/layout/Unmirrored';
import type { Memo } from '@/core/audio/types';
import { workspace } from '@/device/connection';
import { useFormat } from '@/i18n/useFormat';
import { PlayButton } from './PlayButton';
import { SeekBar } from './SeekBar';
import { usePlayback } from './usePlayback';

/** One row: play, a waveform to seek in, and the time. */
export function MemoPlayer({
  itemId,
  attachmentId,
  durationMs,
  peaks,
}: Memo & { itemId: string }): ReactNode {
  const format = useFormat();
  const openUrl = useCallback(() => workspace.audio.memoUrl(itemId, attachmentId), [itemId, attachmentId]);
  const { status, positionMs, playback } = usePlayback(openUrl);
  return (
    <Unmirrored className="flex-row items-center gap-3">
      <PlayButton status={status} onPress={() => playback.toggle()} />
      <View className="flex-1">
        <SeekBar
          peaks={peaks}
          height={44}
          lengthMs={durationMs}
          range={{ startMs: 0, endMs: durationMs }}
          positionMs={positionMs}
          onSeek={(ms) => playback.seek(ms)}
        />
      </View>
      <Label variant="small" tone="soft" style={{ fontVariant: ['tabular-nums'] }}>
        {format.duration(positionMs || durationMs)}
      </Label>
    </Unmirrored>
  );
}
