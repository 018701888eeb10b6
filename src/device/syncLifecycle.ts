import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { subscribe, workspace } from './connection';
import { onBackground, onForeground } from './lifecycle';

const KEEP_AWAKE_TAG = 'sync';

/** Keeps a phone awake while it syncs, whichever device started that, and off the network in the background. */
export function followSync(onError: (error: unknown) => void): () => void {
  let awake = false;
  const comeBack = (): void => void workspace.sync.setAway(false).catch(onError);
  // Android may have discarded the interface in the background, and kept the core.
  comeBack();
  const stops = [
    subscribe((event) => {
      if (event.type !== 'sync' || event.running === awake) return;
      awake = event.running;
      (awake ? activateKeepAwakeAsync : deactivateKeepAwake)(KEEP_AWAKE_TAG).catch(onError);
    }),
    onBackground(() => void workspace.sync.setAway(true).catch(onError)),
    onForeground(comeBack),
  ];
  return () => stops.forEach((stop) => stop());
}
