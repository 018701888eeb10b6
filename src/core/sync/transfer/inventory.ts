import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Ports } from '../../ports';
import type { Vector } from '../../records/types';
import { revOf } from '../../records/versions';
import type { Device } from '../../workspace/service';
import { BUCKETS, type ManifestEntry } from '../messages';

const HASH_BYTES = 16;
const VECTOR = "json_extract(versions, '$.vector') AS vector";
const PREFIXES = Array.from({ length: BUCKETS }, (_, bucket) => bucket.toString(16).padStart(2, '0'));

type Row = Omit<ManifestEntry, 'rev' | 'vector'> & { vector: string };

/** Which versions this device holds. Hashes of buckets narrow the manifest to where two devices differ. */
export class Inventory {
  private readonly ports: Ports;
  /** By the first two digits of an id. A write drops its bucket's. */
  private readonly hashes = new Map<string, string>();

  constructor({ ports, records }: Device) {
    this.ports = ports;
    records.watchers.add((ids) => ids.forEach((id) => this.hashes.delete(id.slice(0, 2))));
  }

  async digest(): Promise<string[]> {
    const digest: string[] = [];
    for (const prefix of PREFIXES) {
      digest.push(this.hashes.get(prefix) ?? this.rehash(prefix));
      await this.ports.scheduler.breathe();
    }
    return digest;
  }

  /** This device's entries, for each bucket in which the two digests differ. */
  async differences(own: string[], other: string[]): Promise<ManifestEntry[]> {
    const entries: ManifestEntry[] = [];
    for (const prefix of PREFIXES.filter((_, bucket) => own[bucket] !== other[bucket])) {
      for (const row of this.rowsIn(prefix)) {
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

  private rowsIn(prefix: string): Row[] {
    return this.ports.database.all<Row>(
      `SELECT id, updated_at AS updatedAt, deleted_at AS deletedAt, ${VECTOR}
       FROM records WHERE id > ? AND id < ? ORDER BY id`,
      [prefix, `${prefix}g`],
    );
  }

  private rehash(prefix: string): string {
    // Equal vectors may list their devices in different orders.
    const lines = this.rowsIn(prefix).map(
      ({ id, vector }) => `${id}${vector.slice(1, -1).split(',').sort().join()}`,
    );
    let hash = '';
    if (lines.length > 0) {
      const hasher = this.ports.crypto.createSha256();
      hasher.update(utf8ToBytes(lines.join('\n')));
      hash = bytesToHex(hasher.digest().subarray(0, HASH_BYTES));
    }
    this.hashes.set(prefix, hash);
    return hash;
  }
}
