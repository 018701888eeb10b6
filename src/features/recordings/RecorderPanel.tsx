import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Notice } from '@/components/ui';
import { LevelMeter } from './LevelMeter';
import { useRecorder } from './recorder';
import { TakeClock, TakePhase } from './TakeStatus';
import { useTakeActions } from './useTakeActions';

export function RecorderPanel({ onStop }: { onStop(): void }): ReactNode {
  const { t } = useTranslation();
  const interrupted = useRecorder((state) => state.interrupted);
  const { toggle, stop } = useTakeActions(onStop);
  return (
    <View className="gap-5 pt-2">
      <View className="items-center gap-1">
        <TakePhase />
        <TakeClock variant="display" />
      </View>
      <LevelMeter segments={27} className="h-12" />
      {interrupted && <Notice tone="danger" message={t('recordings.interrupted')} />}
      <View className="flex-row gap-3">
        <Button {...toggle} variant="secondary" className="h-14 flex-1" />
        <Button {...stop} className="h-14 flex-1" />
      </View>
    </View>
  );
}
