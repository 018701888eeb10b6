import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Backdrop, Label, LockDrawing, Screen, Sheetlet } from '@/components/ui';
import { clearFeedback, reportError } from '@/components/ui/feedback';
import { setAppSwitcherCovered } from '@/device/appSwitcher';
import { subscribe, workspace } from '@/device/connection';
import { onBackground, onForeground } from '@/device/lifecycle';
import { setCovered } from '@/device/systemScreens';
import { useLock } from '@/stores/lock';
import { dismissPrompt } from './grants';
import { LockPrompts } from './LockPrompts';
import { UnlockForm } from './UnlockForm';

async function readLockState(): Promise<void> {
  const state = await workspace.lock.state();
  if (state.locked) {
    dismissPrompt();
    clearFeedback();
  }
  useLock.setState({ state });
}

function LockScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen scroll>
      <View className="w-full max-w-sm grow justify-center gap-4 self-center py-6">
        <View className="items-center">
          <LockDrawing />
          <Label role="heading" aria-level={1} variant="display" className="text-center">
            {t('lock.locked')}
          </Label>
        </View>
        <Sheetlet className="p-5">
          <UnlockForm onSubmit={(credential) => workspace.lock.unlockApp(credential)} />
        </Sheetlet>
      </View>
    </Screen>
  );
}

/** Under the app lock the whole app is unmounted, so that no screen, sheet or cache holds content. */
export function AppLockGate({ children }: { children: ReactNode }): ReactNode {
  const locked = useLock(({ state }) => state?.locked);
  const guarding = useLock(
    ({ state, holders }) => Boolean(state?.appLock) || Object.keys(holders).length > 0,
  );
  const [away, setAway] = useState(true);
  // Until the core has said whether time ran out, coming back shows nothing.
  const covered = away && guarding;
  useLayoutEffect(() => setCovered(covered), [covered]);

  useEffect(() => {
    const comeBack = (): void =>
      void workspace.lock
        .back()
        .then(readLockState)
        .catch(reportError)
        .finally(() => setAway(false));
    // Android may discard the interface in the background and keep the core, so mounting is coming back too.
    comeBack();
    const stops = [
      subscribe((event) => event.type === 'lock' && readLockState().catch(reportError)),
      onBackground(() => {
        setAway(true);
        workspace.lock.away().catch(reportError);
      }),
      onForeground(comeBack),
    ];
    return () => stops.forEach((stop) => stop());
  }, []);

  useEffect(() => void setAppSwitcherCovered(guarding).catch(reportError), [guarding]);

  if (locked === undefined) return <Backdrop />;
  if (locked) return <LockScreen />;
  return (
    <>
      {children}
      <LockPrompts />
      {covered && (
        <View className="absolute inset-0">
          <Backdrop />
        </View>
      )}
    </>
  );
}
