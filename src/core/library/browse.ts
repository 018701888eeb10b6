import { KINDS } from '../kinds';
import { AREAS, type Area } from '../kinds/areas';
import type { RecordRow } from '../records/rows';
import { stateOf, TOMBSTONE } from '../records/versions';
import { find } from '../search/find';
import type { AppWindow } from '../workspace/appWindow';
import { boundedLimit, entryOf, folderOf, pageOf, summaryOf } from './entries';
import type { ItemSummary, LibraryApi, Page } from './types';

type Browsing = Omit<LibraryApi, 'createFolder' | 'rename' | 'move'>;

const OUTSIDE_LOCKED_FOLDERS = `(NOT protected OR NOT EXISTS
  (SELECT 1 FROM records AS folder WHERE folder.id = records.shown_in AND folder.protected))`;
const IN_ALBUM = `seq IN (SELECT seq FROM records WHERE listed AND area = ? AND shown_in = ?
  UNION SELECT seq FROM album_members JOIN records USING (seq) WHERE album_id = ? AND listed AND NOT protected)`;

const COUNTED_UNLISTED = Object.entries(KINDS).flatMap(([kind, { unlisted }]) =>
  unlisted === 'counted' ? `'${kind}'` : [],
);
const COUNT = `SELECT (SELECT count(*) FROM records WHERE listed AND area = ?) +
  (SELECT count(*) FROM records WHERE kind IN (${COUNTED_UNLISTED.join()}) AND area = ? AND trash % 3 = 0) AS count`;

const SIZES = `
  SELECT iif(trash % 3 = 1, 'trash', area) AS place, total(
    coalesce(octet_length(payload), length(body)) +
    (SELECT total(size) FROM record_blobs JOIN blobs ON name = blob WHERE seq = records.seq)) AS size
  FROM records JOIN contents USING (seq) WHERE kind <> 'folder' GROUP BY place`;

function byArea(valueOf: (area: Area) => number): Record<Area, number> {
  return Object.fromEntries(AREAS.map((area) => [area, valueOf(area)])) as Record<Area, number>;
}

export function createBrowsing(window: AppWindow): Browsing {
  const { access, device } = window;
  const { records, ports } = device;
  const { database } = ports;

  function scopeOf(area: Area, folderId: string | null): [string, string[]] {
    if (folderId === 'all') return [`listed AND area = ? AND ${OUTSIDE_LOCKED_FOLDERS}`, [area]];
    if (folderId !== null) {
      access.open(folderId);
      if (database.get('SELECT 1 FROM album_members WHERE album_id = ?', [folderId])) {
        return [IN_ALBUM, [area, folderId, folderId]];
      }
    }
    return ['listed AND area = ? AND shown_in = ?', [area, folderId ?? '']];
  }

  return {
    counts: async () => byArea((area) => database.get<{ count: number }>(COUNT, [area, area])?.count ?? 0),
    recent: async (limit) =>
      pageOf(window, 'updated_at', 'listed AND NOT protected', [], { limit }).rows as ItemSummary[],
    async folders(area) {
      const sql = "SELECT * FROM records WHERE kind = 'folder' AND area = ? AND trash % 3 = 0";
      const rows = new Map(database.all<RecordRow>(sql, [area]).map((row) => [row.id, row]));
      const { compare } = new Intl.Collator(undefined, { numeric: true });
      return [...rows.values()]
        .filter((row) => {
          const parent = rows.get(row.shown_in);
          return !parent || access.canOpen(parent);
        })
        .map((row) => folderOf(row, window))
        .sort((first, second) => compare(first.title, second.title));
    },
    list: async ({ area, folderId, ...page }) =>
      pageOf(window, 'updated_at', ...scopeOf(area, folderId), page) as Page<ItemSummary>,
    async entry(id) {
      const row = records.row(id);
      return row && stateOf(row) !== TOMBSTONE ? entryOf(row, window) : null;
    },
    async search({ text, area, limit }) {
      const found = await find(device, text, area, boundedLimit(limit));
      return found.map(({ row, title, snippet }) => ({ item: summaryOf(row, window), title, snippet }));
    },
    async storage() {
      const sizes = new Map(
        database.all<{ place: string; size: number }>(SIZES).map(({ place, size }) => [place, size]),
      );
      return {
        areas: byArea((area) => sizes.get(area) ?? 0),
        trash: sizes.get('trash') ?? 0,
        free: await ports.files.freeBytes(),
      };
    },
  };
}
