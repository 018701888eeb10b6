import { Stack } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { clearFeedback } from '@/components/ui/feedback';
import { FeedbackHost } from '@/components/ui/feedback/FeedbackHost';
import { useTheme } from '@/theme';
import { FirstLaunchGate } from '../first-launch/FirstLaunchGate';
import { AppLockGate } from '../lock/AppLockGate';
import { RecorderBar } from '../recordings/RecorderBar';
import { Providers } from './Providers';

function Screens(): ReactNode {
  const { colors, motion } = useTheme();
  useEffect(() => clearFeedback, []);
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
  return (
    <Providers>
      <FirstLaunchGate>
        <AppLockGate>
          <Screens />
          <RecorderBar />
        </AppLockGate>
      </FirstLaunchGate>
      <FeedbackHost />
    </Providers>
  );
}
