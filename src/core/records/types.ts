import type { Area } from '../kinds/areas';
import type { AttachmentInfo } from '../library/types';

/** Counts by device id. */
export type Vector = Record<string, number>;

/** Names one change; ordered by `rev`, then `device`. */
export type Stamp = [rev: number, device: string, counter: number];

export interface StoredAttachment extends AttachmentInfo {
  /** The file under `blobs/`: the SHA-256 of its stored bytes, then its extension. */
  blob: string;
  /** Present when the blob is encrypted. */
  key?: string;
}

export interface PlainContent {
  form: 'plain';
  title: string;
  /** JSON text; `null` for a folder. */
  payload: string;
  attachments: StoredAttachment[];
}

/** Encrypted to a vault's public key, and not bound to a record, so that it can be copied unopened. */
export interface SealedContent {
  form: 'sealed';
  vaultId: string;
  /** The readable title of a locked record outside any locked folder; otherwise null. */
  title: string | null;
  /** Title, preview and attachments: what a list opens. */
  head: Uint8Array;
  body: Uint8Array;
  blobs: string[];
}

export type Content = PlainContent | SealedContent;

/** A folder or an item, as it is stored, synced and backed up. */
export interface StoredRecord {
  id: string;
  /** `folder`, or an item kind. */
  kind: string;
  area: Area;
  parentId: string | null;
  locked: boolean;
  /** Modulo 3: live, trashed, tombstone. */
  trash: number;
  /** The record of which this is a conflict copy. */
  copyOf: string | null;
  createdAt: number;
  updatedAt: number;
  deletedAt: number | null;
  vector: Vector;
  contentStamp: Stamp;
  parentStamp: Stamp;
  lockedStamp: Stamp;
  /** It is protected while these two differ. */
  locks: Vector;
  unlocks: Vector;
  /** Null in a tombstone. */
  content: Content | null;
}

/** A record without its content. */
export type RecordMeta = Omit<StoredRecord, 'content'>;
