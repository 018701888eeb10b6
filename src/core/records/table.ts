import { definitionOf } from '../kinds';
import type { Database } from '../ports';
import { metaValue, type MetaValue } from '../storage/meta';
import type { Description } from './describe';
import { blobsOf, contentOf, metaOf, versionsText, type ContentRow, type RecordRow } from './rows';
import type { Content, RecordMeta, StoredRecord } from './types';
import { isProtected, LIVE, stateOf } from './versions';

const UPSERT = `
  INSERT INTO records (id, kind, area, parent_id, locked, trash, copy_of, created_at, updated_at, deleted_at,
    versions, shown_in, listed, protected)
  VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
  ON CONFLICT (id) DO UPDATE SET parent_id = excluded.parent_id, locked = excluded.locked, trash = excluded.trash,
    copy_of = excluded.copy_of, created_at = excluded.created_at, updated_at = excluded.updated_at,
    deleted_at = excluded.deleted_at, versions = excluded.versions, shown_in = excluded.shown_in,
    listed = excluded.listed, protected = excluded.protected
  RETURNING seq`;

/** Records as SQL rows. `RecordStore` adds the rules that every write must keep. */
export class RecordTable {
  /** Set when plaintext of a protected record may linger in free pages or the log. */
  readonly needsScrub: MetaValue<boolean>;

  constructor(protected readonly database: Database) {
    this.needsScrub = metaValue(database, 'needs-scrub', false);
  }

  row(id: string | null | undefined): RecordRow | undefined {
    return id ? this.database.get<RecordRow>('SELECT * FROM records WHERE id = ?', [id]) : undefined;
  }

  children(id: string): RecordRow[] {
    return this.database.all<RecordRow>('SELECT * FROM records WHERE parent_id = ?', [id]);
  }

  /** The row and, parents first, every descendant reached through children that `follow` accepts. */
  subtree(root: RecordRow, follow: (child: RecordRow) => boolean = () => true): RecordRow[] {
    const rows = new Map([[root.id, root]]);
    for (const row of rows.values()) {
      if (row.kind !== 'folder') continue;
      for (const child of this.children(row.id)) if (follow(child)) rows.set(child.id, child);
    }
    return [...rows.values()];
  }

  content(row: RecordRow): Content | null {
    const stored = this.database.get<ContentRow>('SELECT * FROM contents WHERE seq = ?', [row.seq]);
    return stored ? contentOf(row, stored) : null;
  }

  get(id: string): StoredRecord | undefined {
    const row = this.row(id);
    return row && { ...metaOf(row), content: this.content(row) };
  }

  /** Every record, tombstones included. */
  all(): RecordMeta[] {
    return this.database.all<RecordRow>('SELECT * FROM records').map(metaOf);
  }

  protected writeMeta(meta: RecordMeta): number {
    const { id, kind, area } = meta;
    const live = stateOf(meta) === LIVE;
    const parent = this.row(meta.parentId);
    const shownIn =
      parent?.kind === 'folder' && parent.area === area && stateOf(parent) === LIVE ? parent.id : '';
    const definition = definitionOf(kind);
    const listed = live && definition !== undefined && !definition.unlisted;
    const [{ seq }] = this.database.all<{ seq: number }>(UPSERT, [
      ...[id, kind, area, meta.parentId, Number(meta.locked), meta.trash, meta.copyOf],
      ...[meta.createdAt, meta.updatedAt, meta.deletedAt, versionsText(meta)],
      ...[shownIn, Number(listed), Number(isProtected(meta))],
    ]) as [{ seq: number }];
    if (kind === 'folder') {
      this.database.run('UPDATE records SET shown_in = ? WHERE parent_id = ? AND area = ?', [
        live ? id : '',
        id,
        area,
      ]);
    }
    return seq;
  }

  protected writeContent(seq: number, content: Content | null, { preview, albumIds }: Description): void {
    const { database } = this;
    const plain = content?.form === 'plain' ? content : null;
    const sealed = content?.form === 'sealed' ? content : null;
    database.run(
      'UPDATE records SET title = ?, preview = ?, head = ?, vault_id = coalesce(?, vault_id) WHERE seq = ?',
      [
        content?.title ?? null,
        plain && JSON.stringify(preview),
        sealed?.head ?? null,
        sealed?.vaultId ?? null,
        seq,
      ],
    );
    if (content) {
      const attachments = JSON.stringify(plain?.attachments ?? sealed?.blobs);
      const values = [seq, attachments, plain?.payload ?? null, sealed?.body ?? null];
      database.run('INSERT OR REPLACE INTO contents VALUES (?, ?, ?, ?)', values);
    } else {
      database.run('DELETE FROM contents WHERE seq = ?', [seq]);
    }

    database.run('INSERT OR IGNORE INTO unindexed VALUES (?)', [seq]);

    database.run('DELETE FROM album_members WHERE seq = ?', [seq]);
    for (const albumId of plain ? albumIds : []) {
      database.run('INSERT OR IGNORE INTO album_members VALUES (?, ?)', [albumId, seq]);
    }
    this.writeBlobs(seq, new Set(blobsOf(content)));
  }

  private writeBlobs(seq: number, names: Set<string>): void {
    const { database } = this;
    for (const { blob } of database.all<{ blob: string }>('SELECT blob FROM record_blobs WHERE seq = ?', [
      seq,
    ])) {
      if (names.delete(blob)) continue;
      database.run('DELETE FROM record_blobs WHERE seq = ? AND blob = ?', [seq, blob]);
      database.run('UPDATE blobs SET loose = 1 WHERE name = ?', [blob]);
    }
    for (const blob of names) database.run('INSERT INTO record_blobs VALUES (?, ?)', [seq, blob]);
  }
}
