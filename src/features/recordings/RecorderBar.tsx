import { ChevronUp } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton, Label, Notice, Sheet } from '@/components/ui';
import { toast } from '@/components/ui/feedback';
import { openItem } from '../editor/navigation';
import { PermissionHost } from '../permissions/PermissionHost';
import { LevelMeter } from './LevelMeter';
import { stopTake, useRecorder } from './recorder';
import { RecorderPanel } from './RecorderPanel';
import { TakeClock, TakePhase } from './TakeStatus';
import { useTakeActions } from './useTakeActions';

function setExpanded(expanded: boolean): void {
  useRecorder.setState({ expanded });
}

function Strip({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      role="region"
      aria-label={t('recordings.recorder')}
      className="border-t border-outline bg-navigation px-3 py-1"
    >
      <SafeAreaView edges={['left', 'right', 'bottom']}>{children}</SafeAreaView>
    </View>
  );
}

/** It stays until it is closed: after two hours, nobody is looking at the screen. */
function LimitNotice(): ReactNode {
  const { t } = useTranslation();
  const limit = useRecorder((state) => state.stoppedBy);
  if (!limit) return null;
  const close = { label: t('common.close'), onPress: () => useRecorder.setState({ stoppedBy: null }) };
  return (
    <Strip>
      <Notice tone="info" message={t(`recordings.limits.${limit}`)} action={close} />
    </Strip>
  );
}

function Bar({ onStop }: { onStop(): void }): ReactNode {
  const { t } = useTranslation();
  const interrupted = useRecorder((state) => state.interrupted);
  const { toggle, stop } = useTakeActions(onStop);
  return (
    <Strip>
      <View className="flex-row items-center gap-1">
        <IconButton icon={ChevronUp} label={t('recordings.recorder')} onPress={() => setExpanded(true)} />
        <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
          <TakePhase />
          <TakeClock variant="label" />
        </View>
        <LevelMeter segments={9} className="h-5 w-14" />
        <IconButton {...toggle} />
        <IconButton {...stop} tone="onAccent" className="bg-accent" />
      </View>
      {interrupted && (
        <Label role="alert" variant="small" className="px-2 pb-1">
          {t('recordings.interrupted')}
        </Label>
      )}
    </Strip>
  );
}

function Recorder(): ReactNode {
  const { t } = useTranslation();
  const expanded = useRecorder((state) => state.expanded);
  const title = useRecorder((state) => state.title);

  async function stop(): Promise<void> {
    const id = (await stopTake())?.recordingId;
    if (!id) return;
    const open = (): void => openItem({ id, kind: 'recording' });
    // Whoever stops from the bar is busy with something else, and stays there.
    if (expanded) open();
    else toast(t('recordings.saved'), { label: t('recordings.open'), onPress: open });
  }

  if (!expanded) return <Bar onStop={stop} />;
  return (
    <Sheet open title={title} onClose={() => setExpanded(false)}>
      <RecorderPanel onStop={stop} />
      <Label variant="small" tone="soft" className="text-center">
        {t('recordings.goesOn')}
      </Label>
    </Sheet>
  );
}

/** Mounted once, above the router: the running take, and the explanation of a refused permission. */
export function RecorderBar(): ReactNode {
  const shown = useRecorder((state) => state.phase !== null && !state.memoOwner);
  return (
    <>
      {shown ? <Recorder /> : <LimitNotice />}
      <PermissionHost />
    </>
  );
}
