import { AppError } from '../../errors';
import type { Device } from '../../workspace/service';
import type { Channel } from '../link/channel';
import { MAX_RECORDS, PAGE_LENGTH, type Message, type MessageOf } from '../messages';
import type { Inventory } from './inventory';
import type { Tally } from './tally';

/** What either side needs for one turn, in which records move one way. */
export interface Turn {
  device: Device;
  channel: Channel;
  inventory: Inventory;
  tally: Tally;
}

/** A long list as pages, and the `end` that closes them. */
export async function sendSeries<Entry>(
  channel: Channel,
  entries: Entry[],
  toMessage: (page: Entry[]) => Message,
): Promise<void> {
  for (let start = 0; start < entries.length; start += PAGE_LENGTH) {
    await channel.send(toMessage(entries.slice(start, start + PAGE_LENGTH)));
  }
  await channel.send({ type: 'end' });
}

/** Messages of one type, up to the `end` that closes their series. */
export async function* receiveSeries<Type extends Exclude<Message['type'], 'end'>>(
  channel: Channel,
  type: Type,
): AsyncGenerator<MessageOf<Type>> {
  for (;;) {
    const message: Message = await channel.receive<Type | 'end'>(type, 'end');
    if (message.type === 'end') return;
    yield message as MessageOf<Type>;
  }
}

export function assertCount(count: number, limit: number = MAX_RECORDS): void {
  if (count > limit) throw new AppError('sync.badMessage');
}
