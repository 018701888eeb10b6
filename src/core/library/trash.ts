import { metaOf, type RecordRow } from '../records/rows';
import type { RecordStore } from '../records/store';
import { changed, LIVE, stateOf, TRASHED } from '../records/versions';
import type { Database } from '../ports';
import type { AppWindow } from '../workspace/appWindow';
import { pageOf } from './entries';
import { TRASH_DAYS, type TrashApi } from './types';

const DAY_MS = 24 * 60 * 60 * 1000;

/** What was deleted at the same moment as its folder went with it. */
const ON_TOP = `trash % 3 = 1 AND NOT EXISTS (SELECT 1 FROM records AS folder
  WHERE folder.id = records.parent_id AND folder.trash % 3 = 1 AND folder.deleted_at = records.deleted_at)`;

function entomb(records: RecordStore, rows: RecordRow[]): void {
  records.write(() => {
    for (const row of rows) {
      records.put({ ...changed(metaOf(row), records.deviceId), trash: row.trash + 1, content: null });
    }
  });
}

export function expireTrash(records: RecordStore, database: Database, now: number): void {
  const sql = 'SELECT * FROM records WHERE trash % 3 = 1 AND deleted_at <= ?';
  entomb(records, database.all<RecordRow>(sql, [now - TRASH_DAYS * DAY_MS]));
}

export function createTrashApi(window: AppWindow): TrashApi {
  const { access, device } = window;
  const { records, ports } = device;

  /** Those of the ids that are in `state`, each with what `goesWith` it, and none twice. */
  function gather(
    ids: string[],
    state: number,
    goesWith: (child: RecordRow, top: RecordRow) => boolean,
  ): RecordRow[] {
    const tops = ids.flatMap((id) => records.row(id) ?? []).filter((row) => stateOf(row) === state);
    const rows = tops.flatMap((top) =>
      records.subtree(top, (child) => stateOf(child) === state && goesWith(child, top)),
    );
    return [...new Map(rows.map((row) => [row.id, row])).values()];
  }

  function deletedWith(ids: string[]): RecordRow[] {
    return gather(ids, TRASHED, (child, top) => child.deleted_at === top.deleted_at);
  }

  async function erase(rows: RecordRow[]): Promise<void> {
    entomb(records, rows);
    const erased = new Set<string | null>(rows.map(({ id }) => id));
    window.holds.dropWhere(({ itemId }) => erased.has(itemId));
    await device.blobs.collect();
    await device.indexer.catchUp();
    // The log still holds the pages that were just wiped.
    ports.database.get('PRAGMA wal_checkpoint(TRUNCATE)');
  }

  return {
    async add(ids) {
      const rows = gather(ids, LIVE, () => true);
      for (const row of rows) access.require(row);
      const deletedAt = records.now();
      records.write(() => {
        for (const row of rows) {
          records.putMeta({ ...changed(metaOf(row), records.deviceId), trash: row.trash + 1, deletedAt });
        }
      });
    },
    async list(page) {
      expireTrash(records, ports.database, ports.clock.now());
      return pageOf(window, 'deleted_at', ON_TOP, [], page);
    },
    async restore(ids) {
      records.write(() => {
        for (const row of deletedWith(ids)) {
          records.putMeta({
            ...changed(metaOf(row), records.deviceId),
            trash: row.trash + 2,
            deletedAt: null,
          });
        }
      });
    },
    async erase(ids) {
      const rows = deletedWith(ids);
      for (const row of rows) access.require(row);
      await erase(rows);
    },
    async empty() {
      const groups = ports.database
        .all<{ id: string }>(`SELECT id FROM records WHERE ${ON_TOP}`)
        .map(({ id }) => ({ id, rows: deletedWith([id]) }));
      const kept = groups.filter(({ rows }) => !rows.every((row) => access.canOpen(row)));
      await erase(groups.filter((group) => !kept.includes(group)).flatMap(({ rows }) => rows));
      return kept.map(({ id }) => id);
    },
  };
}
