import { create } from 'zustand';
import type { Settings } from '@/core/settings/types';
import { subscribe, workspace } from '@/device/connection';

export const DEFAULT_SETTINGS: Settings = {
  theme: null,
  typeface: null,
  language: null,
  firstLaunchDone: false,
};

/** Null until they have been read. */
export const useDeviceSettings = create<Settings | null>(() => null);

let savesUnderWay = 0;

async function reload(): Promise<void> {
  const stored = await workspace.settings.get();
  // An older answer must not undo a choice that is still on its way.
  if (savesUnderWay === 0) useDeviceSettings.setState(stored);
}

/** Reads the settings, and again whenever another window changes them. Returns a function that stops it. */
export function followSettings(onError: (error: unknown) => void): () => void {
  reload().catch(onError);
  return subscribe((event) => {
    if (event.type === 'settings') reload().catch(onError);
  });
}

/** Shows the change at once, and takes it back if it cannot be saved. */
export async function changeSettings(changes: Partial<Settings>): Promise<void> {
  const before = useDeviceSettings.getState();
  useDeviceSettings.setState(changes);
  savesUnderWay++;
  try {
    await workspace.settings.update(changes);
  } catch (error) {
    useDeviceSettings.setState(before);
    throw error;
  } finally {
    savesUnderWay--;
  }
}
