import { AppError } from '../../errors';
import { inMergeOrder } from '../../merge/order';
import type { Stop } from '../../ports';
import { blobsOf } from '../../records/rows';
import type { RecordMeta, StoredRecord } from '../../records/types';
import { isProtected } from '../../records/versions';
import { CHUNK_BYTES } from '../messages';
import { queueItem } from './items';
import { RECORD_WEIGHT } from './tally';
import { assertCount, receiveSeries, sendSeries, type Turn } from './turn';

const BATCH_RECORDS = 200;
const BATCH_BYTES = 2 << 20;

interface Wanted extends Pick<RecordMeta, 'id' | 'kind' | 'copyOf'> {
  protected: number;
  mediaBytes: number;
}

/** Gives the other device what it lacks. Returns how many records it wrote. */
export async function sendTurn(turn: Turn): Promise<number> {
  const { device, channel, tally } = turn;
  await sendManifest(turn);
  const wanted = await receiveWants(turn);
  const weight = wanted.reduce((sum, { mediaBytes }) => sum + RECORD_WEIGHT + mediaBytes, 0);
  const vaults = wanted.some((record) => record.protected) ? device.vaults.all() : [];
  tally.begin('sending', weight);
  channel.queue({ type: 'offer', weight, vaults });

  let written = 0;
  const waiting = wanted.reverse();
  while (waiting.length > 0) written += await sendBatch(turn, waiting);
  await channel.send({ type: 'end' });
  return written;
}

async function sendManifest({ channel, inventory }: Turn): Promise<void> {
  const own = await inventory.digest();
  const { buckets } = await channel.receive('digest');
  await sendSeries(channel, await inventory.differences(own, buckets), (items) => ({
    type: 'manifest',
    items,
  }));
}

/** In the order of sending: merge order and, within it, small records before large media. */
async function receiveWants({ device, channel }: Turn): Promise<Wanted[]> {
  const wanted: Wanted[] = [];
  for await (const { ids } of receiveSeries(channel, 'want')) {
    const rows = device.ports.database.all<Wanted>(
      `SELECT id, kind, copy_of AS copyOf, protected,
         (SELECT total(size) FROM record_blobs JOIN blobs ON name = blob WHERE seq = records.seq) AS mediaBytes
       FROM records WHERE id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(ids)],
    );
    assertCount(wanted.push(...rows));
  }
  return inMergeOrder(wanted.sort((a, b) => a.mediaBytes - b.mediaBytes));
}

/** Takes a batch off the end of `waiting`: all the folders, or some items. */
async function sendBatch(turn: Turn, waiting: Wanted[]): Promise<number> {
  const { device, channel } = turn;
  const folders = waiting.at(-1)?.kind === 'folder';
  const sizes = new Map<string, number | null>();
  const pins: Stop[] = [];
  let count = 0;
  let bytes = 0;
  try {
    while (folders ? waiting.at(-1)?.kind === 'folder' : count < BATCH_RECORDS && bytes < BATCH_BYTES) {
      const next = waiting.pop();
      if (!next) break;
      const item = device.records.get(next.id);
      if (!item || !isSettled(item)) continue;
      const blobs = blobsOf(item.content);
      for (const name of blobs) pins.push(device.blobs.pin(name));
      for (const name of blobs) sizes.set(name, await device.blobs.size(name));
      bytes += queueItem(channel, { record: item, sizes });
      count++;
    }
    if (count === 0) return 0;
    await channel.send({ type: 'end' });

    const needed: string[] = [];
    for await (const { blobs } of receiveSeries(channel, 'need'))
      assertCount(needed.push(...blobs), sizes.size);
    if (needed.some((name) => typeof sizes.get(name) !== 'number')) throw new AppError('sync.badMessage');
    const [written] = await Promise.all([receiveReceipts(turn), sendBlobs(turn, needed)]);
    return written;
  } finally {
    for (const release of pins) release();
  }
}

/** A record that was locked or unlocked a moment ago waits until its stored bytes have followed. */
function isSettled(record: StoredRecord): boolean {
  const { content } = record;
  return content?.form !== 'plain' || !(isProtected(record) || content.attachments.some(({ key }) => key));
}

async function sendBlobs({ device, channel, tally }: Turn, names: string[]): Promise<void> {
  for (const name of names) {
    const reader = await device.blobs.open(name);
    try {
      let sending: Promise<void> | undefined;
      for (let offset = 0; offset < reader.size; offset += CHUNK_BYTES) {
        const [chunk] = await Promise.all([reader.read(offset, CHUNK_BYTES), sending]);
        sending = channel.sendChunk(chunk);
        tally.advance(chunk.length);
      }
      await sending;
    } finally {
      await reader.close();
    }
  }
}

async function receiveReceipts({ device, channel, tally }: Turn): Promise<number> {
  let written = 0;
  for await (const { ids, skipped } of receiveSeries(channel, 'written')) {
    for (const id of ids) tally.sent.add(id);
    for (const skip of skipped) {
      const row = device.records.row(skip.id);
      if (row) tally.skipped.set(row.id, { ...skip, title: row.title });
    }
    assertCount(tally.sent.size);
    written += ids.length;
    tally.advance((ids.length + skipped.length) * RECORD_WEIGHT);
  }
  return written;
}
