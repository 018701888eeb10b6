import type { AudioApi } from '../audio/types';
import type { MusicApi } from '../music/types';
import type { SealApi } from '../seal/types';
import type { SyncApi } from '../sync/types';
import type { ItemsApi, LibraryApi, TrashApi } from '../library/types';
import type { BackupApi } from '../backup/types';
import type { LockApi } from '../lock/types';
import type { MediaApi } from '../media/types';
import type { SettingsApi } from '../settings/types';
import type { Listener } from './events';

/** All that the interface can ask. Two levels deep, async, and its values are JSON or `Uint8Array`. */
export interface Workspace {
  library: LibraryApi;
  items: ItemsApi;
  trash: TrashApi;
  media: MediaApi;
  lock: LockApi;
  backup: BackupApi;
  settings: SettingsApi;
  audio: AudioApi;
  music: MusicApi;
  seal: SealApi;
  sync: SyncApi;
  /** A cancelled call fails with `core.cancelled`. */
  jobs: { cancel(jobId: string): Promise<void> };
}

/** One window's link to the core. Its grants and media URLs end with it. */
export interface Connection {
  workspace: Workspace;
  subscribe(listener: Listener): () => void;
  close(): Promise<void>;
}

export interface Core {
  connect(): Connection;
  /** Waits for calls under way. */
  close(): Promise<void>;
}
