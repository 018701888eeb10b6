import type { ReactNode } from 'react';
import { useSettings } from '@/stores/settings';
import { FirstLaunch } from './FirstLaunch';

export function FirstLaunchGate({ children }: { children: ReactNode }): ReactNode {
  return useSettings((settings) => settings?.firstLaunchDone) ? children : <FirstLaunch />;
}
