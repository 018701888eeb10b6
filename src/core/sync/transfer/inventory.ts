import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Ports } from '../../ports';
import type { Vector } from '../../records/types';
import { revOf } from '../../records/versions';
import { BUCKETS, type ManifestEntry } from '../messages';

const HASH_BYTES = 16;
const SCAN_ROWS = 2_000;

const VECTOR = "json_extract(versions, '$.vector') AS vector";

/** Which versions this device holds. Hashes of buckets narrow the manifest to where two devices differ. */
export class Inventory {
  private cached: { changes: number; digest: string[] } | null = null;

  constructor(private readonly ports: Ports) {}

  async digest(): Promise<string[]> {
    const changes = this.ports.database.get<{ n: number }>('SELECT total_changes() AS n')?.n ?? 0;
    if (this.cached?.changes !== changes) this.cached = { changes, digest: await this.scan() };
    return this.cached.digest;
  }

  /** This device's entries, for each bucket in which the two digests differ. */
  async differences(own: string[], other: string[]): Promise<ManifestEntry[]> {
    const entries: ManifestEntry[] = [];
    for (let bucket = 0; bucket < BUCKETS; bucket++) {
      if (own[bucket] === other[bucket]) continue;
      const prefix = bucket.toString(16).padStart(2, '0');
      const rows = this.ports.database.all<Omit<ManifestEntry, 'rev' | 'vector'> & { vector: string }>(
        `SELECT id, updated_at AS updatedAt, deleted_at AS deletedAt, ${VECTOR} FROM records WHERE id > ? AND id < ?`,
        [prefix, `${prefix}g`],
      );
      for (const row of rows) {
        const vector = JSON.parse(row.vector) as Vector;
        entries.push({ ...row, rev: revOf(vector), vector });
      }
      await this.ports.scheduler.breathe();
    }
    return entries;
  }

  /** Empty for a record that is not here. */
  vectorOf(id: string): Vector {
    const row = this.ports.database.get<{ vector: string }>(`SELECT ${VECTOR} FROM records WHERE id = ?`, [
      id,
    ]);
    return row ? (JSON.parse(row.vector) as Vector) : {};
  }

  private async scan(): Promise<string[]> {
    const { database, crypto, scheduler } = this.ports;
    const buckets = Array.from({ length: BUCKETS }, (): string[] => []);
    for (let after: number | undefined = 0; after !== undefined;) {
      const rows: { seq: number; id: string; vector: string }[] = database.all(
        `SELECT seq, id, ${VECTOR} FROM records WHERE seq > ? ORDER BY seq LIMIT ${SCAN_ROWS}`,
        [after],
      );
      for (const { id, vector } of rows) {
        // Equal vectors may list their devices in different orders.
        buckets[parseInt(id.slice(0, 2), 16)]?.push(`${id}${vector.slice(1, -1).split(',').sort().join()}`);
      }
      after = rows[SCAN_ROWS - 1]?.seq;
      await scheduler.breathe();
    }
    return buckets.map((lines) => {
      if (lines.length === 0) return '';
      const hasher = crypto.createSha256();
      hasher.update(utf8ToBytes(lines.sort().join('\n')));
      return bytesToHex(hasher.digest().subarray(0, HASH_BYTES));
    });
  }
}
