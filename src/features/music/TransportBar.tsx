import { CircleStop, Play, Repeat } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, NumberField } from '@/components/ui';
import { useControlStyle } from '@/components/ui/themed';
import { MAX_BPM, MIN_BPM } from '@/core/music/sequence';
import type { Transport } from './useTransport';

interface TransportBarProps {
  transport: Transport;
  bpm: number;
  onBpm(bpm: number): void;
}

export function TransportBar({ transport, bpm, onBpm }: TransportBarProps): ReactNode {
  const { t } = useTranslation();
  const { playing, loop, setPlaying, setLoop } = transport;
  const edge = useControlStyle(true);
  return (
    <View className="flex-row flex-wrap items-end gap-2">
      <IconButton
        tone="onAccent"
        className="bg-accent"
        style={[edge, { width: 104 }]}
        icon={playing ? CircleStop : Play}
        label={t(playing ? 'common.stop' : 'common.play')}
        onPress={() => setPlaying(!playing)}
      />
      <IconButton icon={Repeat} label={t('music.loop')} selected={loop} onPress={() => setLoop(!loop)} />
      <NumberField
        className="ms-auto w-24"
        label={t('music.tempo')}
        value={bpm}
        min={MIN_BPM}
        max={MAX_BPM}
        onChange={onBpm}
      />
    </View>
  );
}
