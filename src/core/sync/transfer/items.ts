import { AppError } from '../../errors';
import { recordSchema } from '../../merge/schema';
import { blobsOf } from '../../records/rows';
import type { StoredRecord } from '../../records/types';
import { MAX_MESSAGE_BYTES, type Channel } from '../link/channel';
import type { MessageOf } from '../messages';

export interface OfferedItem {
  record: StoredRecord;
  /** By blob name. Null for a blob that the sender has lost. */
  sizes: Map<string, number | null>;
}

/** Returns its size on the link. */
export function queueItem(channel: Channel, { record, sizes }: OfferedItem): number {
  const { content } = record;
  const blobs = blobsOf(content);
  const message = { type: 'item' as const, blobs, sizes: blobs.map((name) => sizes.get(name) ?? null) };
  if (content?.form !== 'sealed') return channel.queue({ ...message, item: record });
  const { head, body, ...rest } = content;
  const size = channel.queue({ ...message, item: { ...record, content: rest } });
  return size + channel.queueChunk(head) + channel.queueChunk(body);
}

export async function readItem(
  channel: Channel,
  { item, blobs, sizes }: MessageOf<'item'>,
): Promise<OfferedItem> {
  if (item.content?.form === 'sealed') {
    const head = await channel.receiveChunk(MAX_MESSAGE_BYTES);
    Object.assign(item.content, { head, body: await channel.receiveChunk(MAX_MESSAGE_BYTES) });
  }
  const parsed = recordSchema.safeParse(item);
  if (!parsed.success) throw new AppError('sync.badMessage');
  return { record: parsed.data, sizes: new Map(blobs.map((name, index) => [name, sizes[index] ?? null])) };
}
