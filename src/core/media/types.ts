import type { AttachmentInfo } from '../library/types';

/** Where an attachment is bound for: it is encrypted as it arrives when either is protected. */
export interface Destination {
  folderId?: string | null;
  itemId?: string;
}

/**
 * An attachment is first staged. It becomes an item's own when a saved payload names its id, and an
 * attachment that no item names is removed when the window closes.
 */
export interface MediaApi {
  /** Returns the new attachment's id. Fails with `core.diskFull` when `size` would not fit. */
  begin(upload: Destination & { extension: string; size?: number }): Promise<string>;
  append(attachmentId: string, bytes: Uint8Array): Promise<void>;
  finish(attachmentId: string): Promise<AttachmentInfo>;
  /** Drops a staged attachment, finished or not. */
  abort(attachmentId: string): Promise<void>;
  /** Between these two, an import of many files goes on under the app lock. */
  beginBatch(): Promise<void>;
  endBatch(): Promise<void>;
  /** Stages another item's attachment under a new id, so that deleting the source never breaks it. */
  copy(sourceItemId: string, attachmentId: string): Promise<AttachmentInfo>;
  /** `itemId` may name an item that is not saved yet, when the attachment is staged. */
  read(itemId: string, attachmentId: string, start?: number, end?: number): Promise<Uint8Array>;
  /** Good until `release`, or until this window loses access. `name` is what a saved or shared file is called. */
  url(itemId: string, attachmentId: string, name?: string): Promise<string>;
  release(url: string): Promise<void>;
}

/** Random access to an attachment's plain bytes, decrypted on the way where need be. */
export interface BlobReader {
  readonly size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}
