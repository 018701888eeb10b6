import { AppError } from '../../errors';
import { covers } from '../../merge/order';
import { MAX_MESSAGE_BYTES } from '../link/channel';
import { Delivery } from './delivery';
import { readItem, type OfferedItem } from './items';
import { assertCount, receiveSeries, sendSeries, type Turn } from './turn';

/** Takes what the other device has and this one lacks. Returns how many records were written. */
export async function receiveTurn(turn: Turn): Promise<number> {
  const { device, channel, inventory, tally } = turn;
  await channel.send({ type: 'digest', buckets: await inventory.digest() });
  const wanted = await receiveManifest(turn);
  await sendSeries(channel, [...wanted], (ids) => ({ type: 'want', ids }));

  const { weight, vaults } = await channel.receive('offer');
  tally.begin('receiving', weight);
  for (const vault of vaults) device.vaults.add(vault);

  let written = 0;
  for (;;) {
    const batch = await receiveBatch(turn, wanted);
    if (batch.length === 0) return written;
    written += await new Delivery(turn, batch).run();
  }
}

async function receiveManifest({ device, channel, inventory }: Turn): Promise<Set<string>> {
  const wanted = new Set<string>();
  for await (const { items } of receiveSeries(channel, 'manifest')) {
    for (const { id, vector } of items) if (!covers(inventory.vectorOf(id), vector)) wanted.add(id);
    assertCount(wanted.size);
    await device.ports.scheduler.breathe();
  }
  return wanted;
}

async function receiveBatch({ device, channel }: Turn, wanted: Set<string>): Promise<OfferedItem[]> {
  const batch: OfferedItem[] = [];
  const start = channel.receivedBytes;
  for await (const message of receiveSeries(channel, 'item')) {
    const item = await readItem(channel, message);
    const { id, content } = item.record;
    const lacksVault = content?.form === 'sealed' && !device.vaults.get(content.vaultId);
    if (!wanted.delete(id) || lacksVault) throw new AppError('sync.badMessage');
    batch.push(item);
    assertCount(channel.receivedBytes - start, 2 * MAX_MESSAGE_BYTES);
    await device.ports.scheduler.breathe();
  }
  return batch;
}
