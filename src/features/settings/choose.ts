import { reportError } from '@/components/ui/feedback';
import type { Settings } from '@/core/settings/types';
import { tap } from '@/device/haptics';
import { changeSettings } from '@/stores/settings';

export function choose(changes: Partial<Settings>): void {
  tap();
  changeSettings(changes).catch(reportError);
}
