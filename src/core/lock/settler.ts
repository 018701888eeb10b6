import { hasCode } from '../errors';
import { createQueue } from '../jobs/queue';
import type { BlobStore } from '../media/blobs';
import { attachmentSink, openStored, type HeldAttachment } from '../media/cipher';
import type { Holds } from '../media/holds';
import type { BlobReader } from '../media/types';
import { bytesSource, piecesOf } from '../media/upload';
import type { Ports } from '../ports';
import { metaOf, type RecordRow } from '../records/rows';
import type { RecordStore } from '../records/store';
import type { PlainContent, StoredAttachment } from '../records/types';
import type { Indexer } from '../search/indexer';
import type { Vaults } from './vaults';

type Progress = (done: number, total: number) => void;
/** Converted attachments, by the name of the blob that each replaces. */
type Conversions = Map<string, HeldAttachment>;

const BATCH = 25;
const NO_BYTES: BlobReader = { ...bytesSource(new Uint8Array()), close: async () => undefined };

/**
 * Brings stored bytes in line with protection: encrypts what is protected, decrypts what no longer is,
 * and then wipes the plaintext left behind. Its queue is in the database, so it resumes after a kill.
 */
export class Settler {
  private readonly inTurn = createQueue();
  private readonly watchers = new Set<Progress>();

  constructor(
    private readonly ports: Ports,
    private readonly records: RecordStore,
    private readonly blobs: BlobStore,
    private readonly vaults: Vaults,
    private readonly indexer: Indexer,
    private readonly windowHolds: () => Holds[],
  ) {}

  /** One record's failure does not hold up the rest; the first is thrown at the end. */
  async settle(onProgress: Progress = () => undefined): Promise<void> {
    this.watchers.add(onProgress);
    try {
      await this.inTurn(() => this.run());
    } finally {
      this.watchers.delete(onProgress);
    }
  }

  private async run(): Promise<void> {
    const { database, scheduler } = this.ports;
    const queued = database.all<{ id: string; size: number }>(`
      SELECT id, (SELECT total(size) FROM record_blobs JOIN blobs ON name = blob WHERE seq = unsettled.seq) AS size
      FROM unsettled CROSS JOIN records USING (seq)`);
    const total = queued.reduce((sum, { size }) => sum + size + 1, 0);
    let done = 0;
    const advance = (amount: number): Promise<void> => {
      done += amount;
      for (const watcher of this.watchers) watcher(Math.min(done, total), total);
      return scheduler.breathe();
    };
    const failures: unknown[] = [];
    const conversions: Conversions = new Map();
    const convertHolds = (): Promise<unknown> =>
      this.convertHolds(conversions).catch((error: unknown) => failures.push(error));
    try {
      for (let start = 0; start < queued.length; start += BATCH) {
        const ids = queued.slice(start, start + BATCH).map(({ id }) => id);
        for (const id of ids)
          await this.convertRecord(id, conversions, advance).catch((error: unknown) => {
            failures.push(error);
            if (hasCode(error, 'core.damagedMedia')) this.dequeue(id);
          });
        this.records.write(() => ids.forEach((id) => this.store(id, conversions)));
        await convertHolds();
        for (const { release } of conversions.values()) release();
        conversions.clear();
        // Freeing each batch's old blobs keeps the extra space small.
        await this.blobs.collect();
        await advance(ids.length);
      }
      if (this.records.needsScrub.get()) await convertHolds();
    } finally {
      for (const { release } of conversions.values()) release();
    }
    await this.blobs.collect();
    await this.scrub();
    if (failures.length > 0) throw failures[0];
  }

  /** False when it was not queued. Ciphertext that is damaged will never decrypt, and is left as it is. */
  private dequeue(id: string): boolean {
    const sql = 'DELETE FROM unsettled WHERE seq = (SELECT seq FROM records WHERE id = ?) RETURNING seq';
    return this.ports.database.all(sql, [id]).length > 0;
  }

  private plain(id: string): { row: RecordRow; content: PlainContent } | undefined {
    const row = this.records.row(id);
    const content = row && !row.head ? this.records.content(row) : null;
    return row && content?.form === 'plain' ? { row, content } : undefined;
  }

  private async convertRecord(
    id: string,
    conversions: Conversions,
    advance: (bytes: number) => Promise<void>,
  ): Promise<void> {
    const found = this.plain(id);
    for (const attachment of found?.content.attachments ?? []) {
      if (Boolean(attachment.key) !== Boolean(found?.row.protected))
        await this.convert(attachment, conversions, advance);
    }
  }

  /** Read afresh, since it may have been saved again while its blobs were converted. */
  private store(id: string, conversions: Conversions): void {
    const found = this.dequeue(id) && this.plain(id);
    if (!found) return;
    const { row, content } = found;
    const attachments = content.attachments.map((attachment) =>
      Boolean(attachment.key) === Boolean(row.protected) ? attachment : converted(attachment, conversions),
    );
    const stuck = attachments.some(({ key }) => Boolean(key) !== Boolean(row.protected));
    if (stuck || (row.protected && !this.vaults.choose())) {
      this.ports.database.run('INSERT INTO unsettled VALUES (?)', [row.seq]);
    } else {
      this.records.put({ ...metaOf(row), content: { ...content, attachments } });
    }
  }

  /** An open editor keeps attachments for undo; those of a protected item may not stay plain either. */
  private async convertHolds(conversions: Conversions): Promise<void> {
    for (const holds of this.windowHolds()) {
      for (const hold of holds.all()) {
        if (hold.attachment.key || !this.records.row(hold.itemId)?.protected) continue;
        await this.convert(hold.attachment, conversions, this.ports.scheduler.breathe);
        if (holds.find(hold.itemId, hold.attachment.id) !== hold) continue;
        const attachment = converted(hold.attachment, conversions);
        holds.add({ ...hold, attachment, release: this.blobs.pin(attachment.blob) });
      }
    }
  }

  private async convert(
    attachment: StoredAttachment,
    conversions: Conversions,
    advance: (bytes: number) => Promise<void>,
  ): Promise<void> {
    if (conversions.has(attachment.blob)) return;
    const { crypto } = this.ports;
    // A file that has gone missing becomes an empty one, or its record could never be encrypted.
    const missing = (await this.blobs.size(attachment.blob)) === null;
    const reader = missing ? NO_BYTES : await openStored(crypto, this.blobs, attachment);
    try {
      // Every later write retries this, and must not find the disk filled by the attempt.
      await this.blobs.requireRoom(reader.size);
      const sink = attachmentSink(
        crypto,
        await this.blobs.create(),
        attachment.key ? null : crypto.randomBytes(32),
      );
      try {
        for await (const piece of piecesOf(reader)) {
          await sink.append(piece);
          await advance(piece.length);
        }
        conversions.set(attachment.blob, await sink.commit(attachment.id, attachment.extension));
      } catch (error) {
        await sink.abandon();
        throw error;
      }
    } finally {
      await reader.close();
    }
  }

  /** `secure_delete` misses stale copies that page splits leave, and the log keeps old pages. */
  private async scrub(): Promise<void> {
    if (!this.records.needsScrub.get()) return;
    // Asked again at the end, since another item may have been locked meanwhile.
    while (this.indexer.isBehind()) await this.indexer.catchUp();
    this.ports.database.exec('VACUUM');
    this.ports.database.get('PRAGMA wal_checkpoint(TRUNCATE)');
    this.records.needsScrub.set(false);
  }
}

function converted(attachment: StoredAttachment, conversions: Conversions): StoredAttachment {
  const replacement = conversions.get(attachment.blob)?.attachment;
  return replacement ? { ...replacement, id: attachment.id } : attachment;
}
