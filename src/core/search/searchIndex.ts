import { createQueue } from '../jobs/queue';
import { definitionOf } from '../kinds';
import type { Area } from '../kinds/areas';
import type { TextRun } from '../library/types';
import type { Ports } from '../ports';
import { parsePayload } from '../records/describe';
import type { RecordRow } from '../records/rows';
import { transact } from '../storage/transaction';
import { fold } from './fold';
import { createHighlighter } from './highlight';

const BATCH = 50;
const MAX_QUERY_LENGTH = 200;

interface Found {
  row: RecordRow;
  title: TextRun[];
  snippet: TextRun[];
}

type IndexedRow = RecordRow & { payload: string | null };

function textOf({ kind, payload }: IndexedRow): string {
  const parsed = payload === null ? undefined : parsePayload(kind, payload);
  return parsed === undefined ? '' : (definitionOf(kind)?.text(parsed) ?? '');
}

/** Saves only queue their item, as securely replacing its terms costs more than the save. A search catches up first. */
export class SearchIndex {
  private readonly inTurn = createQueue();

  constructor(private readonly ports: Ports) {}

  catchUp(): Promise<void> {
    return this.inTurn(async () => {
      while (this.indexBatch()) await this.ports.scheduler.breathe();
    });
  }

  private indexBatch(): boolean {
    const { database } = this.ports;
    const rows = database.all<IndexedRow>(`
      SELECT records.*, payload FROM unindexed CROSS JOIN records USING (seq) LEFT JOIN contents USING (seq)
      ORDER BY unindexed.seq LIMIT ${BATCH}`);
    if (rows.length === 0) return false;
    transact(database, () => {
      for (const row of rows) {
        database.run('DELETE FROM unindexed WHERE seq = ?', [row.seq]);
        if (row.protected || row.kind === 'folder' || row.title === null) continue;
        const values = [row.seq, fold(row.title), fold(textOf(row))];
        database.run('INSERT OR REPLACE INTO search (rowid, title, body) VALUES (?, ?, ?)', values);
      }
    });
    return true;
  }

  async find(text: string, area: Area | undefined, limit: number): Promise<Found[]> {
    const words = text.slice(0, MAX_QUERY_LENGTH).split(/\s+/).map(fold).filter(Boolean);
    if (words.length === 0) return [];
    await this.catchUp();
    // Folding leaves only letters, digits and spaces, so nothing typed can be read as query syntax.
    const query = words.map((word) => `"${word}"*`).join(' ');
    const rows = this.ports.database.all<IndexedRow>(
      `SELECT records.*, payload FROM (
         SELECT seq, bm25(search, 8, 1) AS score FROM search CROSS JOIN records ON seq = search.rowid
         WHERE search MATCH ? AND listed AND NOT protected AND area = coalesce(?, area)
         ORDER BY score, updated_at DESC LIMIT ?
       ) CROSS JOIN records USING (seq) CROSS JOIN contents USING (seq)`,
      [query, area ?? null, limit],
    );
    const highlight = createHighlighter(words.map((word) => word.split(' ')));
    const found: Found[] = [];
    for (const row of rows) {
      found.push({ row, title: highlight(row.title ?? '', false), snippet: highlight(textOf(row), true) });
      await this.ports.scheduler.breathe();
    }
    // One may have been locked meanwhile.
    const sql = 'SELECT 1 FROM records WHERE seq = ? AND NOT protected';
    return found.filter(({ row }) => this.ports.database.get(sql, [row.seq]));
  }
}
