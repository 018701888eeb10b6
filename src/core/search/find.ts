import type { Area } from '../kinds/areas';
import type { TextRun } from '../library/types';
import type { RecordRow } from '../records/rows';
import type { LocalDevice } from '../workspace/localDevice';
import { fold } from './fold';
import { createHighlighter } from './highlight';
import { textOf, type IndexedRow } from './indexer';

const MAX_QUERY_LENGTH = 200;

interface Found {
  row: RecordRow;
  title: TextRun[];
  snippet: TextRun[];
}

export async function find(
  { indexer, ports: { database, scheduler } }: LocalDevice,
  text: string,
  area: Area | undefined,
  limit: number,
): Promise<Found[]> {
  const words = text.slice(0, MAX_QUERY_LENGTH).split(/\s+/).map(fold).filter(Boolean);
  if (words.length === 0) return [];
  await indexer.catchUp();
  // Folding leaves only letters, digits and spaces, so nothing typed can be read as query syntax.
  const query = words.map((word) => `"${word}"*`).join(' ');
  const rows = database.all<IndexedRow>(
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
    await scheduler.breathe();
  }
  // One may have been locked meanwhile.
  const sql = 'SELECT 1 FROM records WHERE seq = ? AND NOT protected';
  return found.filter(({ row }) => database.get(sql, [row.seq]));
}
