import type { Kind, PayloadOf, PreviewOf } from '../kinds';
import type { Area } from '../kinds/areas';

export const MAX_TITLE_LENGTH = 120;
export const MAX_FOLDER_NAME_LENGTH = 80;
export const MAX_PAYLOAD_LENGTH = 16 * 1024 * 1024;
export const TRASH_DAYS = 30;

interface EntryBase {
  id: string;
  area: Area;
  /** The folder it is shown in; null at the area's root. */
  folderId: string | null;
  /** An item's title, which may be empty, or a folder's name. */
  title: string;
  /** Locked itself: it shows a padlock and asks every time it is opened. */
  locked: boolean;
  /** Locked, or anywhere under a locked folder. */
  protected: boolean;
  /** The losing side of a conflict; the interface adds "(conflict)" to its title. */
  conflict: boolean;
  createdAt: number;
  updatedAt: number;
  deletedAt: number | null;
}

export interface Folder extends EntryBase {
  kind: 'folder';
}

/** What a card shows. `preview` is null while the item is protected and this window has no grant. */
export type ItemSummary<K extends Kind = Kind> = {
  [Each in K]: EntryBase & { kind: Each; preview: PreviewOf<Each> | null };
}[K];

export type Entry = Folder | ItemSummary;

export interface AttachmentInfo {
  id: string;
  /** Lower case, without the dot; may be empty. */
  extension: string;
  size: number;
  /** Of the plain bytes, in hex. */
  sha256: string;
}

export type Item<K extends Kind = Kind> = {
  [Each in K]: EntryBase & {
    kind: Each;
    payload: PayloadOf<Each>;
    attachments: Record<string, AttachmentInfo>;
    /** Names this content; a save quotes it. */
    version: string;
  };
}[K];

export interface Draft<K extends Kind = Kind> {
  title: string;
  payload: PayloadOf<K>;
}

export interface NewItem<K extends Kind = Kind> extends Draft<K> {
  /** From `items.newId`, when the id is needed before the first save. */
  id?: string;
  kind: K;
  folderId: string | null;
  /** Locked from its first byte. */
  locked?: boolean;
  /** Locked from its first byte when that item is protected and the folder is not. */
  lockedLike?: string;
}

export interface SaveResult {
  attachments: Record<string, AttachmentInfo>;
  version: string;
  /** Set when the item had changed since `baseVersion`: the other content is kept under this id. */
  conflictId: string | null;
}

export interface Page<Row> {
  rows: Row[];
  /** Pass it back for the next page; null at the end. */
  cursor: string | null;
}

export interface TextRun {
  text: string;
  match: boolean;
}

export interface SearchHit {
  item: ItemSummary;
  title: TextRun[];
  snippet: TextRun[];
}

export interface LibraryApi {
  counts(): Promise<Record<Area, number>>;
  recent(limit: number): Promise<ItemSummary[]>;
  /** The area's whole tree, by name. A locked folder's subfolders come only with its grant. */
  folders(area: Area): Promise<Folder[]>;
  /** Newest first. A null `folderId` lists the items in no folder, and `'all'` those in any unlocked one too. */
  list(query: {
    area: Area;
    folderId: string | null | 'all';
    cursor?: string | null;
    limit: number;
  }): Promise<Page<ItemSummary>>;
  /** Null when it is gone. */
  entry(id: string): Promise<Entry | null>;
  search(query: { text: string; area?: Area; limit: number }): Promise<SearchHit[]>;
  createFolder(folder: { area: Area; parentId: string | null; name: string }): Promise<Folder>;
  rename(id: string, title: string): Promise<void>;
  move(ids: string[], folderId: string | null, jobId?: string): Promise<void>;
  storage(): Promise<{ areas: Record<Area, number>; trash: number; free: number }>;
}

export interface TrashApi {
  /** A folder goes with its contents. */
  add(ids: string[]): Promise<void>;
  /** What went with a folder is not listed beside it. */
  list(query: { cursor?: string | null; limit: number }): Promise<Page<Entry>>;
  restore(ids: string[]): Promise<void>;
  erase(ids: string[]): Promise<void>;
  /** Protected entries without a grant stay; their ids are returned. */
  empty(): Promise<string[]>;
}

/** A protected item, without a grant for it or its folder, fails with `lock.needsGrant` and `details.id`. */
export interface ItemsApi {
  newId(): Promise<string>;
  create<K extends Kind>(item: NewItem<K>): Promise<Item<K>>;
  /** Fails with `core.damagedItem`, leaving it untouched, when the stored payload is not valid. */
  get<K extends Kind>(id: string, kind: K): Promise<Item<K>>;
  save<K extends Kind>(id: string, baseVersion: string, draft: Draft<K>): Promise<SaveResult>;
  /** The editor has left: what was kept for its undo, and staged for it, may go. */
  close(id: string): Promise<void>;
  /** Every live item of one kind that this window may read, newest first. For small sets. */
  ofKind<K extends Kind>(kind: K): Promise<Item<K>[]>;
}
