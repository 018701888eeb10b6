import type { AttachmentInfo, ItemsApi } from '../library/types';
import type { Settler } from '../lock/settler';
import type { Vaults } from '../lock/vaults';
import type { BlobStore } from '../media/blobs';
import type { BlobReader, Destination } from '../media/types';
import type { Media, Ports } from '../ports';
import type { RecordStore } from '../records/store';
import type { WorkspaceEvent } from './events';

export interface Job {
  /** Reports progress, lets the interface run, and throws `core.cancelled` once cancelled. */
  step(done: number, total: number): Promise<void>;
}

export interface AttachmentWriter {
  readonly id: string;
  append(bytes: Uint8Array): Promise<void>;
  /** Makes what was appended survive a kill; for uploads with a `recoveryNote`. */
  flush(): Promise<void>;
  finish(): Promise<AttachmentInfo>;
  abort(): Promise<void>;
}

export interface Upload extends Destination {
  extension: string;
  size?: number;
  /** An upload cut short by a kill is handed to `Service.recover` with this note. It is stored unencrypted. */
  recoveryNote?: string;
}

export interface InterruptedUpload extends Destination {
  note: string;
  /** Staged in the session, ready to be named in a payload. */
  attachmentId: string;
  /** It was bound for somewhere protected. */
  protected: boolean;
  reader: BlobReader;
}

/** One window's rights. Everything here enforces locking, so a service never has to. */
export interface Session {
  items: ItemsApi;
  openAttachment(itemId: string, attachmentId: string): Promise<BlobReader>;
  stage(upload: Upload): Promise<AttachmentWriter>;
  /** A URL for `media.release`. It stops working when this window loses access to `itemId`. */
  publish(itemId: string | null, media: Media): Promise<string>;
  job<Result>(jobId: string | undefined, work: (job: Job) => Promise<Result>): Promise<Result>;
  /** To this window alone. */
  emit(event: WorkspaceEvent): void;
}

/** What the whole device shares. */
export interface Device {
  ports: Ports;
  readonly deviceId: string;
  records: RecordStore;
  blobs: BlobStore;
  vaults: Vaults;
  /** Await `settle()` before records leave the device, and after records arrive. */
  settler: Settler;
  /** True while no window is past the app lock. */
  isAppLocked(): boolean;
  /** To every window. */
  emit(event: WorkspaceEvent): void;
}

/** One topic of the `Workspace`. */
export interface Service<Api> {
  connect(session: Session): Api;
  /** Methods that work under the app lock. All others are refused. */
  openWhileLocked?: (keyof Api)[];
  /** Turns an interrupted upload into an item: at launch or, if it is encrypted, once its key is at hand. */
  recover?(session: Session, upload: InterruptedUpload): Promise<void>;
  disconnect?(session: Session): Promise<void>;
  close?(): Promise<void>;
}
