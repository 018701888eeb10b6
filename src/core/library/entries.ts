import type { Head } from '../lock/sealing';
import type { RecordRow } from '../records/rows';
import type { AppWindow } from '../workspace/appWindow';
import type { Entry, Folder, ItemSummary, Page } from './types';

const MAX_PAGE = 1000;

type Visible = { title: string; preview: unknown; locked: boolean };

function visibleOfProtected(row: RecordRow, { access, device: { records } }: AppWindow): Visible {
  const open = access.canOpen(row);
  const locked = !open || access.gateOf(row).id === row.id;
  const parent = records.row(row.parent_id);
  if (!open && !records.showsTitle({ parentId: row.parent_id }) && !(parent && access.canOpen(parent))) {
    return { title: '', preview: null, locked };
  }
  let head: Head | undefined;
  try {
    head = access.head(row);
  } catch {
    // One damaged record must not hide its neighbours; opening it tells the user.
  }
  const preview: unknown = locked ? null : (head?.preview ?? JSON.parse(row.preview ?? 'null'));
  return { title: head?.title ?? row.title ?? '', preview, locked };
}

/** A row as this window may see it. */
export function entryOf(row: RecordRow, window: AppWindow): Entry {
  const visible: Visible = row.protected
    ? visibleOfProtected(row, window)
    : { title: row.title ?? '', preview: JSON.parse(row.preview ?? 'null'), locked: false };
  return {
    id: row.id,
    kind: row.kind,
    area: row.area,
    folderId: row.shown_in || null,
    protected: row.protected === 1,
    conflict: row.copy_of !== null,
    createdAt: row.created_at,
    updatedAt: row.updated_at,
    deletedAt: row.deleted_at,
    ...visible,
  } as Entry;
}

export const summaryOf = entryOf as (row: RecordRow, window: AppWindow) => ItemSummary;
export const folderOf = entryOf as (row: RecordRow, window: AppWindow) => Folder;

export function boundedLimit(limit: number): number {
  return Math.max(1, Math.min(MAX_PAGE, Math.floor(limit)));
}

/** One page of the rows that match `where`, newest `timeColumn` first. */
export function pageOf(
  window: AppWindow,
  timeColumn: 'updated_at' | 'deleted_at',
  where: string,
  params: string[],
  { cursor, limit }: { cursor?: string | null; limit: number },
): Page<Entry> {
  const after = cursor ? cursor.split(':').map(Number) : [Number.MAX_SAFE_INTEGER, 0];
  const count = boundedLimit(limit);
  const rows = window.device.ports.database.all<RecordRow>(
    `SELECT seq, id, kind, area, parent_id, locked, trash, copy_of, created_at, updated_at, deleted_at, shown_in,
       protected, title, preview, vault_id, head
     FROM records WHERE ${where} AND (${timeColumn}, seq) < (?, ?) ORDER BY ${timeColumn} DESC, seq DESC LIMIT ?`,
    [...params, ...after, count + 1],
  );
  const last = rows.length > count ? rows[count - 1] : undefined;
  return {
    rows: rows.slice(0, count).map((row) => entryOf(row, window)),
    cursor: last ? `${last[timeColumn]}:${last.seq}` : null,
  };
}
