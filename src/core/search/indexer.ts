import { createQueue } from '../jobs/queue';
import { definitionOf } from '../kinds';
import type { Ports } from '../ports';
import { parsePayload } from '../records/describe';
import type { RecordRow } from '../records/rows';
import { metaValue, type MetaValue } from '../storage/meta';
import { transact } from '../storage/transaction';
import { fold } from './fold';

const BATCH = 50;
/** Past this many, rewriting the whole index costs less than wiping each item's words where they stand. */
const MOST_TO_WIPE_IN_PLACE = 100;
const REWRITE_STEP_PAGES = 200;

export type IndexedRow = RecordRow & { payload: string | null };

export function textOf({ kind, payload }: IndexedRow): string {
  const parsed = payload === null ? undefined : parsePayload(kind, payload);
  return parsed === undefined ? '' : (definitionOf(kind)?.text(parsed) ?? '');
}

/** Brings the index in line with the records. Writes only queue theirs, as wiping old words costs more than a save. */
export class Indexer {
  private readonly inTurn = createQueue();
  private readonly needsRewrite: MetaValue<boolean>;

  constructor(private readonly ports: Ports) {
    this.needsRewrite = metaValue(ports.database, 'index-needs-rewrite', false);
  }

  /** Whether the index may still hold words that the records no longer show. */
  isBehind(): boolean {
    return this.needsRewrite.get() || this.queuedBeyond(0);
  }

  catchUp(): Promise<void> {
    return this.inTurn(async () => {
      while (this.isBehind()) {
        transact(this.ports.database, () => (this.queuedBeyond(0) ? this.indexBatch() : this.rewriteStep()));
        await this.ports.scheduler.breathe();
      }
    });
  }

  private queuedBeyond(count: number): boolean {
    return this.ports.database.get('SELECT 1 FROM unindexed LIMIT 1 OFFSET ?', [count]) !== undefined;
  }

  private indexBatch(): void {
    const { database } = this.ports;
    const rows = database.all<IndexedRow>(`
      SELECT records.*, payload FROM unindexed CROSS JOIN records USING (seq) LEFT JOIN contents USING (seq)
      ORDER BY unindexed.seq LIMIT ${BATCH}`);
    this.remove(rows.filter(({ seq }) => database.get('SELECT 1 FROM search WHERE rowid = ?', [seq])));
    for (const row of rows) {
      database.run('DELETE FROM unindexed WHERE seq = ?', [row.seq]);
      if (row.protected || row.kind === 'folder' || row.title === null) continue;
      const values = [row.seq, fold(row.title), fold(textOf(row))];
      database.run('INSERT INTO search (rowid, title, body) VALUES (?, ?, ?)', values);
    }
  }

  private remove(rows: RecordRow[]): void {
    if (rows.length === 0) return;
    // Wiping in place can leave a word's first letters as a page's key, which will not do for a lock.
    const byRewrite =
      this.needsRewrite.get() ||
      this.queuedBeyond(MOST_TO_WIPE_IN_PLACE) ||
      rows.some((row) => row.protected);
    if (byRewrite) this.command('secure-delete', 0);
    for (const { seq } of rows) this.ports.database.run('DELETE FROM search WHERE rowid = ?', [seq]);
    if (!byRewrite) return;
    this.command('secure-delete', 1);
    this.needsRewrite.set(true);
  }

  /** FTS5's `optimize`, a little at a time. A step that finds no work counts fewer than two changes. */
  private rewriteStep(): void {
    const changes = (): number =>
      this.ports.database.get<{ count: number }>('SELECT total_changes() AS count')?.count ?? 0;
    const before = changes();
    this.command('merge', -REWRITE_STEP_PAGES);
    if (changes() - before < 2) this.needsRewrite.set(false);
  }

  /** FTS5 wants an integer, and a bound number arrives as a real. */
  private command(name: 'secure-delete' | 'merge', value: number): void {
    this.ports.database.run(`INSERT INTO search (search, rank) VALUES ('${name}', ${value})`);
  }
}
