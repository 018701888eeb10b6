import { randomBytes } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { AppError } from '@/core/errors';
import { SEARCH_MS } from '@/core/sync/finder';
import { PASSWORD } from '../../support/core';
import { openFleet, type Member } from '../../support/sync/fleet';
import { addNote } from '../../support/library';
import { editNote, noteTexts } from '../../support/sync/steps';

const MIB = 1 << 20;
const picture = (size: number) => new Uint8Array(randomBytes(size));
const lastResult = async ({ workspace }: Member) => (await workspace.sync.status()).results[0];

async function expectPicture(
  member: Member,
  { id, attachmentId }: { id: string; attachmentId: string },
  bytes: Uint8Array,
) {
  expect(Buffer.compare(await member.workspace.media.read(id, attachmentId), bytes)).toBe(0);
}

/** Runs `action` once this many bytes have crossed the link. */
function midway(
  network: Awaited<ReturnType<typeof openFleet>>['network'],
  budget: number,
  action: () => unknown,
) {
  network.tap = (bytes) => {
    if ((budget -= bytes.length) < 0) {
      network.mend();
      queueMicrotask(action);
    }
    return bytes;
  };
}

test('one tap syncs both ways, and tells both devices', async () => {
  const { fleet, phone, laptop } = await openFleet();
  for (let index = 0; index < 450; index++) await addNote(phone.workspace, '', `Idea ${index}`);
  const bytes = picture(2 * MIB + 17);
  const added = await laptop.addPicture('Harbour', bytes);
  const events = vi.fn();
  phone.connection.subscribe(events);

  expect(await fleet.sync(phone, laptop)).toMatchObject({
    sent: 450,
    received: 1,
    skipped: [],
    failure: null,
  });
  expect(await lastResult(laptop)).toMatchObject({ sent: 1, received: 450, failure: null });
  expect(await noteTexts(laptop.workspace)).toEqual(await noteTexts(phone.workspace));
  await expectPicture(phone, added, bytes);
  expect(events).toHaveBeenCalledWith({ type: 'records', ids: [added.id] });
  for (const { workspace, clock } of [phone, laptop]) {
    expect((await workspace.sync.status()).devices).toMatchObject([{ lastSyncAt: clock.time }]);
  }
});

test('media that is held already is not sent again, after an edit or a lock', async () => {
  const { fleet, network, phone, laptop } = await openFleet();
  const bytes = picture(MIB);
  const added = await phone.addPicture('Harbour', bytes);
  await fleet.sync(phone, laptop);
  const capture = network.capture();

  await phone.workspace.library.rename(added.id, 'Quay');
  await fleet.sync(phone, laptop);
  await phone.workspace.lock.setPassword(PASSWORD);
  await phone.workspace.lock.lock([added.id]);
  await fleet.sync(phone, laptop);

  expect(capture.bytes().length).toBeLessThan(MIB / 10);
  expect(laptop.device.records.get(added.id)?.content).toMatchObject({ form: 'sealed', title: 'Quay' });
  await laptop.workspace.lock.grant(added.id, { password: PASSWORD });
  await expectPicture(laptop, added, bytes);
});

test('a dropped link reports what was written, notes before media, and the next sync carries on', async () => {
  const { fleet, network, phone, laptop } = await openFleet();
  const bytes = picture(3 * MIB);
  const added = await laptop.addPicture('Film', bytes);
  await laptop.addPicture('Photo', picture(1_000));
  await addNote(laptop.workspace, '', 'Note');
  network.cutAfter(2 * MIB);

  expect(await fleet.sync(phone, laptop)).toMatchObject({ received: 2, failure: { code: 'sync.dropped' } });
  expect(await noteTexts(phone.workspace)).toEqual(['Note', 'Photo']);
  expect(await phone.ports.files.list('uploads')).toEqual([]);
  expect((await phone.workspace.sync.status()).devices).toMatchObject([{ lastSyncAt: null }]);

  network.mend();
  expect(await fleet.sync(phone, laptop)).toMatchObject({ received: 1, failure: null });
  await expectPicture(phone, added, bytes);
});

test('media that would leave under 200 MB is skipped and named, and the rest goes on', async () => {
  const { fleet, phone, laptop } = await openFleet();
  const film = await laptop.addPicture('Film', picture(2 * MIB));
  await laptop.addPicture('Photo', picture(1_000));
  const free = vi.spyOn(phone.ports.files, 'freeBytes').mockResolvedValue(201_000_000);

  const skipped = [{ id: film.id, title: 'Film', reason: 'space' }];
  expect(await fleet.sync(laptop, phone)).toMatchObject({ sent: 1, skipped, failure: null });
  expect(await lastResult(phone)).toMatchObject({ received: 1, skipped });
  free.mockRestore();
  expect(await fleet.sync(laptop, phone)).toMatchObject({ sent: 1, skipped: [] });
});

test.each(['altered', 'missing'])(
  'media that is %s on the sender is named and holds nothing up',
  async (damage) => {
    const { fleet, phone, laptop } = await openFleet();
    const bad = await laptop.addPicture('Bad', picture(1_000));
    const path = `blobs/${(await laptop.ports.files.list('blobs'))[0]}`;
    if (damage === 'missing') await laptop.ports.files.remove(path);
    else await (await laptop.ports.files.open(path, 'write')).write(0, picture(10));
    await laptop.addPicture('Good', picture(2_000));

    expect(await fleet.sync(phone, laptop)).toMatchObject({
      skipped: [{ id: bad.id, reason: 'damaged' }],
      failure: null,
    });
    expect(await noteTexts(phone.workspace)).toEqual(['Good']);
    expect(await phone.ports.files.list('blobs')).toHaveLength(1);
  },
);

test('a disk that fills up stops both devices with the cause', async () => {
  const { fleet, phone, laptop } = await openFleet();
  await addNote(laptop.workspace, '', 'Note');
  await laptop.addPicture('Film', picture(3 * MIB));
  const { open } = phone.ports.files;
  phone.ports.files.open = async (path, mode) => ({
    ...(await open(path, mode)),
    write: () => Promise.reject(new Error('ENOSPC: no space left on device')),
  });

  expect(await fleet.sync(laptop, phone)).toMatchObject({ sent: 1, failure: { code: 'sync.otherFull' } });
  expect(await lastResult(phone)).toMatchObject({ received: 1, failure: { code: 'core.diskFull' } });
  expect(await phone.ports.files.list('uploads')).toEqual([]);
});

test.each(['sender', 'receiver'])('the %s can cancel midway', async (side) => {
  const { fleet, network, phone, laptop } = await openFleet();
  await phone.addPicture('Film', picture(6 * MIB));
  const [cancelling, other] = side === 'sender' ? [phone, laptop] : [laptop, phone];
  midway(network, MIB, () => cancelling.workspace.sync.cancel());

  await fleet.sync(phone, laptop);
  expect(await lastResult(cancelling)).toMatchObject({ failure: { code: 'sync.cancelled' } });
  expect(await lastResult(other)).toMatchObject({ failure: { code: 'sync.otherCancelled' } });
  expect(await noteTexts(laptop.workspace)).toEqual([]);
});

test('a save made while its media arrives is kept beside the incoming text', async () => {
  const { fleet, network, phone, laptop } = await openFleet();
  const { id } = await addNote(phone.workspace, '', 'Verse');
  await fleet.sync(phone, laptop);
  const source = await phone.addPicture('With film', picture(4 * MIB));
  const { payload } = await phone.workspace.items.get(source.id, 'note');
  payload.attachments[0]!.id = (await phone.workspace.media.copy(source.id, source.attachmentId)).id;
  await phone.workspace.items.save(id, (await phone.workspace.items.get(id, 'note')).version, {
    title: '',
    payload,
  });
  await phone.workspace.trash.add([source.id]);
  midway(network, MIB, () => editNote(laptop.workspace, id, 'meanwhile'));

  expect((await fleet.sync(phone, laptop)).conflictIds).toHaveLength(1);
  expect(await noteTexts(phone.workspace)).toEqual(['With film', 'meanwhile']);
});

test('a sync under way finishes across a re-lock, and no new one starts', async () => {
  const { fleet, network, phone, laptop } = await openFleet();
  const added = await phone.addPicture('Film', picture(6 * MIB));
  const { lock, sync } = laptop.workspace;
  await lock.setPassword(PASSWORD);
  await lock.setAppLock(true, PASSWORD);
  await lock.away();
  laptop.clock.time += 61_000;
  midway(network, MIB, () => lock.back());

  expect(await sync.run()).toMatchObject([{ received: 1, failure: null }]);
  await fleet.idle();
  expect(laptop.device.isAppLocked()).toBe(true);
  expect(laptop.device.records.row(added.id)).toBeDefined();
  await expect(sync.run()).rejects.toThrow('lock.appLocked');
  expect(await phone.workspace.sync.run()).toMatchObject([{ failure: { code: 'sync.otherLocked' } }]);
});

test('a device that is syncing turns a second sync away', async () => {
  const { fleet, network, phone, laptop } = await openFleet();
  const tablet = await fleet.add('tablet');
  // Devices are synced in the order of their pairing.
  laptop.clock.time += 1_000;
  await fleet.pair(laptop, tablet);
  await phone.workspace.sync.setAway(true);
  network.discovery = false;
  const searching = laptop.workspace.sync.run();

  await expect(laptop.workspace.sync.run()).rejects.toThrow('sync.busy');
  expect(await tablet.workspace.sync.run()).toMatchObject([{ failure: { code: 'sync.otherBusy' } }]);
  expect(await fleet.after(SEARCH_MS, searching)).toMatchObject([
    { deviceName: 'phone', failure: { code: 'sync.notFound' } },
    { deviceName: 'tablet', failure: null },
  ]);
});

test('a refused connection and a refused permission are each named', async () => {
  const { fleet, phone, laptop } = await openFleet();
  const deviceId = (await phone.workspace.sync.status()).devices[0]!.id;
  await laptop.workspace.sync.setAway(true);
  expect(await phone.workspace.sync.run({ deviceId, address: 'laptop:9' })).toMatchObject([
    { failure: { code: 'sync.refused' } },
  ]);

  phone.ports.network.browse = (_onFound, onError) => (onError(new AppError('sync.localNetwork')), () => {});
  expect(await fleet.after(SEARCH_MS, phone.workspace.sync.run())).toMatchObject([
    { failure: { code: 'sync.localNetwork' } },
  ]);
});
