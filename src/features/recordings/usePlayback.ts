import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useWorkspaceEvent } from '@/hooks/useWorkspaceEvent';
import { Playback, type PlaybackState } from './playback';

/** `openUrl` must be memoised: a new one is new audio, and starts from the top. */
export function usePlayback(openUrl: () => Promise<string>): PlaybackState & { playback: Playback } {
  const playback = useMemo(() => new Playback(openUrl), [openUrl]);
  useEffect(() => () => playback.unload(), [playback]);
  useWorkspaceEvent('withdrawn', ({ urls }) => playback.reads(urls) && playback.unload());
  return { ...useSyncExternalStore(playback.store.subscribe, playback.store.getState), playback };
}
