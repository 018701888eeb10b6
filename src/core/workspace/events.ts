import type { BackupGaps } from '../backup/types';
import type { AppError } from '../errors';
import type { SyncEvent } from '../sync/types';

export type WorkspaceEvent =
  | SyncEvent
  /** Records were written, here or by sync. */
  | { type: 'records'; ids: string[] }
  | { type: 'settings' }
  /** The app lock or this window's grants changed. */
  | { type: 'lock' }
  /** These media URLs have stopped working. */
  | { type: 'withdrawn'; urls: string[] }
  /** A backup has been read to its end. */
  | { type: 'backedUp'; gaps?: BackupGaps }
  /** Work that nobody is waiting for has failed. */
  | { type: 'trouble'; code: AppError['code']; details: AppError['details'] }
  /** Progress of a call that was given this `jobId`. */
  | { type: 'job'; jobId: string; done: number; total: number };

export type Listener = (event: WorkspaceEvent) => void;
