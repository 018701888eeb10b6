import fs from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { openTestDevice, PASSWORD, type TestDevice } from '../../support/core';
import { addNote, notePayload } from '../../support/library';
import { noteTexts, pair } from '../../support/sync/steps';

async function pairedOverTcp() {
  const [phone, laptop] = [await openTestDevice(), await openTestDevice()];
  await pair(laptop.workspace, phone.workspace);
  return { phone, laptop };
}

function filesHolding({ dataDir }: TestDevice, text: string) {
  return fs.readdirSync(dataDir, { recursive: true, encoding: 'utf8' }).filter((name) => {
    const file = path.join(dataDir, name);
    return fs.statSync(file).isFile() && fs.readFileSync(file).includes(text);
  });
}

test('a lock that arrives by sync removes the plaintext from the disk', async () => {
  const { phone, laptop } = await pairedOverTcp();
  const folder = await phone.workspace.library.createFolder({ area: 'notes', parentId: null, name: 'Diary' });
  const { id } = await phone.upload(Buffer.from('quokka picture'), 'png');
  const payload = notePayload('quokka text', [id]);
  await phone.workspace.items.create({ kind: 'note', folderId: folder.id, title: 'quokka title', payload });
  await laptop.workspace.sync.run();
  expect(await laptop.workspace.library.search({ text: 'quokka', limit: 9 })).toHaveLength(1);
  expect(filesHolding(laptop, 'quokka').length).toBeGreaterThan(1);

  await phone.workspace.lock.setPassword(PASSWORD);
  await phone.workspace.lock.lock([folder.id]);
  await expect.poll(async () => (await phone.workspace.sync.status()).progress).toBeNull();
  expect(await laptop.workspace.sync.run()).toMatchObject([{ received: 2, failure: null }]);
  expect(filesHolding(laptop, 'quokka')).toEqual([]);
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
