import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label, Sheetlet } from '@/components/ui';
import { Unmirrored } from '@/components/ui/layout/Unmirrored';
import { lengthOf, type Span } from '@/core/audio/edits';
import type { Recording } from '@/core/audio/recording';
import { workspace } from '@/device/connection';
import { useFormat } from '@/i18n/useFormat';
import { PlayButton } from './PlayButton';
import { TrimTrack } from './TrimTrack';
import { usePlayback } from './usePlayback';

interface RecordingDeckProps {
  itemId: string;
  recording: Recording;
  onTrim(trim: Span): void;
}

/** The waveform, its handles and the transport, on one card. */
export function RecordingDeck({ itemId, recording, onTrim }: RecordingDeckProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const openUrl = useCallback(() => workspace.audio.recordingUrl(itemId, recording), [itemId, recording]);
  const { status, positionMs, playback } = usePlayback(openUrl);
  return (
    <Sheetlet className="px-1.5 pt-2">
      <TrimTrack
        recording={recording}
        positionMs={positionMs}
        onSeek={(ms) => playback.seek(ms)}
        onTrim={onTrim}
      />
      <Unmirrored className="flex-row items-center gap-3 px-3 pb-4 pt-1">
        <PlayButton status={status} onPress={() => playback.toggle()} />
        <Label variant="title" className="flex-1" style={{ fontVariant: ['tabular-nums'] }}>
          {format.duration(positionMs - (positionMs % 1000))}
        </Label>
        <View role="group" aria-label={t('recordings.duration')} className="flex-row items-baseline gap-2">
          <Label variant="small" tone="soft">
            {t('recordings.duration')}
          </Label>
          <Label variant="title">{format.duration(lengthOf(recording.edits.trim))}</Label>
        </View>
      </Unmirrored>
    </Sheetlet>
  );
}
