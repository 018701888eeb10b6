import type { Area } from '../kinds/areas';
import type { Content, RecordMeta, StoredAttachment } from './types';

export interface RecordRow {
  seq: number;
  id: string;
  kind: string;
  area: Area;
  parent_id: string | null;
  locked: number;
  trash: number;
  copy_of: string | null;
  created_at: number;
  updated_at: number;
  deleted_at: number | null;
  versions: string;
  shown_in: string;
  protected: number;
  title: string | null;
  preview: string | null;
  /** The vault it is, or is about to be, encrypted to. */
  vault_id: string | null;
  /** Set while its content is sealed. */
  head: Uint8Array | null;
}

export interface ContentRow {
  /** JSON: the attachments of plain content, or the blob names of sealed content. */
  attachments: string;
  payload: string | null;
  body: Uint8Array | null;
}

type Versions = Pick<
  RecordMeta,
  'vector' | 'contentStamp' | 'parentStamp' | 'lockedStamp' | 'locks' | 'unlocks'
>;

export function versionsText({
  vector,
  contentStamp,
  parentStamp,
  lockedStamp,
  locks,
  unlocks,
}: Versions): string {
  return JSON.stringify({ vector, contentStamp, parentStamp, lockedStamp, locks, unlocks });
}

export function metaOf(row: RecordRow): RecordMeta {
  return {
    id: row.id,
    kind: row.kind,
    area: row.area,
    parentId: row.parent_id,
    locked: row.locked === 1,
    trash: row.trash,
    copyOf: row.copy_of,
    createdAt: row.created_at,
    updatedAt: row.updated_at,
    deletedAt: row.deleted_at,
    ...(JSON.parse(row.versions) as Versions),
  };
}

export function contentOf(row: RecordRow, stored: ContentRow): Content {
  if (row.head && row.vault_id && stored.body) {
    const blobs = JSON.parse(stored.attachments) as string[];
    return {
      form: 'sealed',
      vaultId: row.vault_id,
      title: row.title,
      head: row.head,
      body: stored.body,
      blobs,
    };
  }
  const attachments = JSON.parse(stored.attachments) as StoredAttachment[];
  return { form: 'plain', title: row.title ?? '', payload: stored.payload ?? 'null', attachments };
}

export function blobsOf(content: Content | null): string[] {
  if (!content) return [];
  return content.form === 'sealed' ? content.blobs : content.attachments.map(({ blob }) => blob);
}
