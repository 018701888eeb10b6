import type { Database } from '../ports';
import type { BackupGaps } from './types';

/** Undefined when no record needs any of these blobs. */
export function gapsFor(database: Database, blobs: string[]): BackupGaps | undefined {
  const sql = 'SELECT id FROM record_blobs JOIN records USING (seq) WHERE blob = ?';
  const holders = blobs
    .map((blob) => database.all<{ id: string }>(sql, [blob]).map(({ id }) => id))
    .filter((ids) => ids.length > 0);
  return holders.length > 0 ? { files: holders.length, itemIds: [...new Set(holders.flat())] } : undefined;
}
