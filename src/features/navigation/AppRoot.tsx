import { Stack } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { reportError } from '@/components/ui/feedback';
import { FeedbackHost } from '@/components/ui/feedback/FeedbackHost';
import { followSync } from '@/device/syncLifecycle';
import { useThemeTokens } from '@/theme';
import { ImportStatus } from '../files/ImportStatus';
import { FirstLaunchGate } from '../first-launch/FirstLaunchGate';
import { AppLockGate } from '../lock/AppLockGate';
import { RecorderBar } from '../recordings/RecorderBar';
import { Providers } from './Providers';
import { SafeRegion } from './SafeRegion';

function Screens(): ReactNode {
  const { colors, motion } = useThemeTokens();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: motion.longMs > 0 ? 'default' : 'none',
        contentStyle: { backgroundColor: colors.ground },
      }}
    />
  );
}

export function AppRoot(): ReactNode {
  useEffect(() => followSync(reportError), []);
  return (
    <Providers>
      <FirstLaunchGate>
        <AppLockGate>
          <SafeRegion>
            <Screens />
          </SafeRegion>
          <ImportStatus />
          <RecorderBar />
        </AppLockGate>
      </FirstLaunchGate>
      <FeedbackHost />
    </Providers>
  );
}
