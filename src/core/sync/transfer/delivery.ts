import { AppError, hasCode } from '../../errors';
import { MIN_FREE_BYTES, type BlobWriter } from '../../media/blobs';
import { blobsNeeded, mergeRecords } from '../../merge/merge';
import type { Stop } from '../../ports';
import type { StoredRecord } from '../../records/types';
import type { Skip } from '../messages';
import { awaitedLater, Downloads } from './downloads';
import type { OfferedItem } from './items';
import { RECORD_WEIGHT } from './tally';
import { sendSeries, type Turn } from './turn';

/** Blobs are made durable while the next ones arrive. */
const FILING_AT_ONCE = 3;
/** Each merge waits for the disk, so photos share one. */
const MERGE_EVERY_BYTES = 32 << 20;

interface Parcel {
  record: StoredRecord;
  blobs: string[];
  skip?: Skip['reason'];
}

/** One batch on its way in: asks for the blobs that are missing, and merges each record once its own are here. */
export class Delivery {
  private readonly parcels: Parcel[] = [];
  /** Sizes of the blobs still to arrive, in their order. */
  private readonly awaited = new Map<string, number>();
  private readonly held = new Set<string>();
  private readonly pins: Stop[] = [];
  private written = 0;
  private unmergedBytes = 0;

  constructor(
    private readonly turn: Turn,
    private readonly batch: OfferedItem[],
  ) {}

  /** Returns how many records were written. */
  async run(): Promise<number> {
    const { channel } = this.turn;
    const downloads = new Downloads(this.turn);
    const filings: Promise<void>[] = [];
    try {
      await this.plan();
      const requests = [...this.awaited];
      await sendSeries(channel, [...this.awaited.keys()], (blobs) => ({ type: 'need', blobs }));
      await this.mergeReady();
      for (const [name, size] of requests) {
        if (filings.length >= FILING_AT_ONCE) await filings.shift();
        filings.push(awaitedLater(this.file(name, await downloads.receive(size))));
      }
      await Promise.all(filings);
      await channel.send({ type: 'end' });
      return this.written;
    } catch (error) {
      // Whatever arrived whole is kept. If that fails too, the first error is still the one to tell.
      await Promise.allSettled(filings);
      await Promise.allSettled([this.mergeReady()]);
      throw error;
    } finally {
      for (const release of this.pins) release();
    }
  }

  private async plan(): Promise<void> {
    const { records, blobs: store, ports } = this.turn.device;
    let room = (await ports.files.freeBytes()) - MIN_FREE_BYTES;
    for (const { record, sizes } of this.batch) {
      const blobs = blobsNeeded(records, record);
      const missing = new Map<string, number>();
      const parcel: Parcel = { record, blobs };
      for (const name of blobs) {
        this.pins.push(store.pin(name));
        const size = sizes.get(name);
        if (this.awaited.has(name)) continue;
        if ((await store.size(name)) !== null) this.held.add(name);
        else if (typeof size === 'number') missing.set(name, size);
        else parcel.skip = 'damaged';
      }
      const bytes = [...missing.values()].reduce((sum, size) => sum + size, 0);
      if (bytes > 0 && bytes > room) parcel.skip ??= 'space';
      if (!parcel.skip) {
        room -= bytes;
        for (const [name, size] of missing) this.awaited.set(name, size);
      }
      this.parcels.push(parcel);
    }
  }

  /** The link is authenticated, so a wrong hash means a file that is damaged on the other device. */
  private async file(name: string, writer: BlobWriter): Promise<void> {
    try {
      const blob = await writer.commit(name.split('.')[1] ?? '', (actual) => {
        if (actual !== name) throw new AppError('core.damagedItem');
      });
      this.pins.push(blob.release);
      this.held.add(name);
    } catch (error) {
      await writer.abandon();
      if (!hasCode(error, 'core.damagedItem')) throw error;
    }
    this.unmergedBytes += this.awaited.get(name) ?? 0;
    this.awaited.delete(name);
    const [nextSize = Infinity] = this.awaited.values();
    if (this.unmergedBytes + nextSize >= MERGE_EVERY_BYTES) await this.mergeReady();
  }

  /** Keeps the sender's order, so a record waits for those before it. */
  private async mergeReady(): Promise<void> {
    const { device, channel, tally } = this.turn;
    const waits = ({ blobs, skip }: Parcel): boolean => !skip && blobs.some((name) => this.awaited.has(name));
    const firstWaiting = this.parcels.findIndex(waits);
    const parcels = this.parcels.splice(0, firstWaiting < 0 ? this.parcels.length : firstWaiting);
    if (parcels.length === 0) return;
    this.unmergedBytes = 0;

    const isHeld = (name: string): boolean => this.held.has(name);
    const ready: StoredRecord[] = [];
    const skipped: Skip[] = [];
    for (const { record, blobs, skip } of parcels) {
      if (skip || !blobs.every(isHeld)) skipped.push(this.skip(record, skip ?? 'damaged'));
      // A save made meanwhile can change which blobs the merge keeps. The next turn then brings them.
      else if (blobsNeeded(device.records, record).every(isHeld)) ready.push(record);
    }
    const { written, conflictIds } = mergeRecords(device.records, ready);
    this.written += written.length;
    for (const id of written) tally.received.add(id);
    for (const id of conflictIds) tally.conflictIds.add(id);
    tally.advance(parcels.length * RECORD_WEIGHT);
    await channel.send({ type: 'written', ids: written, skipped });
  }

  private skip(record: StoredRecord, reason: Skip['reason']): Skip {
    const { device, tally } = this.turn;
    const title = device.records.showsTitle(record) ? (record.content?.title ?? null) : null;
    tally.skipped.set(record.id, { id: record.id, title, reason });
    return { id: record.id, reason };
  }
}
