import { expect, test } from 'vitest';
import { openTestDevice, PASSWORD, type TestDevice } from '../../support/core';
import { addEveryKind, expectEveryKind, SAMPLE_WORD } from '../../support/everyKind';
import { addNote, filesHolding, notePayload } from '../../support/library';
import { noteTexts, pair } from '../../support/sync/steps';

async function pairedOverTcp() {
  const [phone, laptop] = [await openTestDevice(), await openTestDevice()];
  await pair(laptop.workspace, phone.workspace);
  return { phone, laptop };
}

/** The device that was called ends a moment after the caller. */
function idle({ workspace }: TestDevice) {
  return expect.poll(async () => (await workspace.sync.status()).progress, { timeout: 30_000 }).toBeNull();
}

test('an item of every kind syncs, in the clear and locked', async () => {
  const { phone, laptop } = await pairedOverTcp();
  const items = await addEveryKind(phone.workspace);
  expect(await laptop.workspace.sync.run()).toMatchObject([{ received: items.length, failure: null }]);
  await expectEveryKind(laptop.workspace, items);

  await phone.workspace.lock.setPassword(PASSWORD);
  await phone.workspace.lock.lock(items.map(({ id }) => id));
  expect(filesHolding(phone.dataDir, SAMPLE_WORD)).toEqual([]);
  const tablet = await openTestDevice();
  await pair(phone.workspace, tablet.workspace);
  await idle(phone);
  expect(await tablet.workspace.sync.run()).toMatchObject([{ received: items.length, failure: null }]);
  expect(filesHolding(tablet.dataDir, SAMPLE_WORD)).toEqual([]);
  await expectEveryKind(tablet.workspace, items, PASSWORD);
});

test('a lock that arrives by sync removes the plaintext from the disk', async () => {
  const { phone, laptop } = await pairedOverTcp();
  const folder = await phone.workspace.library.createFolder({ area: 'notes', parentId: null, name: 'Diary' });
  const { id } = await phone.upload(Buffer.from('quokka picture'), 'png');
  const payload = notePayload('quokka text', [id]);
  await phone.workspace.items.create({ kind: 'note', folderId: folder.id, title: 'quokka title', payload });
  await laptop.workspace.sync.run();
  expect(await laptop.workspace.library.search({ text: 'quokka', limit: 9 })).toHaveLength(1);
  expect(filesHolding(laptop.dataDir, 'quokka').length).toBeGreaterThan(1);

  await phone.workspace.lock.setPassword(PASSWORD);
  await phone.workspace.lock.lock([folder.id]);
  await idle(phone);
  expect(await laptop.workspace.sync.run()).toMatchObject([{ received: 2, failure: null }]);
  expect(filesHolding(laptop.dataDir, 'quokka')).toEqual([]);
});

test('the pairing and the address outlast a restart', async () => {
  const { phone, laptop } = await pairedOverTcp();
  await addNote(laptop.workspace, '', 'Verse');
  await laptop.restart();
  await phone.restart();
  await laptop.workspace.sync.status();

  expect(await phone.workspace.sync.run()).toMatchObject([{ received: 1, failure: null }]);
});

test('a device whose key is gone takes a new identity, keeps its notes and pairs again', async () => {
  const { phone, laptop } = await pairedOverTcp();
  await addNote(phone.workspace, '', 'Verse');
  const { deviceId } = phone.device;
  await phone.ports.secrets.remove('sync-key');
  await phone.restart();

  expect((await phone.workspace.sync.status()).devices).toEqual([]);
  expect(phone.device.deviceId).not.toBe(deviceId);
  await pair(laptop.workspace, phone.workspace);
  await phone.workspace.sync.run();
  expect(await noteTexts(laptop.workspace)).toEqual(['Verse']);
});
