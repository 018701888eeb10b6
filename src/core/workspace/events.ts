import type { AudioEvent } from '../audio/types';
import type { SyncEvent } from '../sync/types';

export type WorkspaceEvent =
  | AudioEvent
  | SyncEvent
  /** Records were written, here or by sync. */
  | { type: 'records'; ids: string[] }
  | { type: 'settings' }
  /** The app lock or this window's grants changed. */
  | { type: 'lock' }
  /** Progress of a call that was given this `jobId`. */
  | { type: 'job'; jobId: string; done: number; total: number };

export type Listener = (event: WorkspaceEvent) => void;
