import { useEffect } from 'react';
import { holdClose, onBackground } from '@/device/lifecycle';

/** For a dialog's draft. In the background the app may be locked or ended, so the draft goes to its item first. */
export function useKeepOnLeaving(changed: boolean, keep: () => void): void {
  useEffect(() => (changed ? holdClose() : undefined), [changed]);
  useEffect(() => (changed ? onBackground(keep) : undefined), [changed, keep]);
}
