import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Label } from '@/components/ui';
import type { PreviewOf } from '@/core/kinds';
import { useFormat } from '@/i18n/useFormat';
import { Waveform } from './Waveform';

export function RecordingPreview({ preview }: { preview: PreviewOf<'recording'> }): ReactNode {
  const format = useFormat();
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Waveform peaks={preview.peaks} height={28} />
      </View>
      <Label variant="small" tone="soft">
        {format.duration(preview.durationMs)}
      </Label>
    </View>
  );
}
