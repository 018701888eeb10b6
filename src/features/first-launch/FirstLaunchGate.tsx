import type { ReactNode } from 'react';
import { useDeviceSettings } from '@/stores/settings';
import { FirstLaunch } from './FirstLaunch';

export function FirstLaunchGate({ children }: { children: ReactNode }): ReactNode {
  return useDeviceSettings((settings) => settings?.firstLaunchDone) ? children : <FirstLaunch />;
}
