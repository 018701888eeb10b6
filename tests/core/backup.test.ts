import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { restoreBackup } from '@/core/backup/restore';
import { bytesSource } from '@/core/media/upload';
import { openTestDevice, PASSWORD } from '../support/core';
import { addFolder, addNote, filesHolding, filesUnder, notePayload, titlesIn } from '../support/library';

const PICTURE = randomBytes(1_500_000);

const backUp = async (device) => device.fetch(await device.workspace.backup.export());
const restore = (device, zip, revive = false) =>
  restoreBackup(device.workspace, bytesSource(zip), { shouldRevive: async () => revive, onProgress() {} });

async function filled() {
  const device = await openTestDevice();
  const { workspace } = device;
  await workspace.lock.setPassword(PASSWORD);
  const folder = await addFolder(workspace, 'Diary');
  const [image, hidden] = [
    await device.upload(PICTURE, 'png'),
    await device.upload(Buffer.from('quillmarker'), 'png'),
  ];
  const open = await addNote(workspace, 'Open', 'first', null, [image.id]);
  const secret = await addNote(workspace, 'quillmarker', 'quillmarker', folder, [hidden.id]);
  await workspace.lock.lock([folder]);
  return { device, folder, image, hidden, open, secret, zip: await backUp(device) };
}

test('an empty app and the password give everything back, and locked content is encrypted in the file', async () => {
  const { zip, open, image, secret, hidden } = await filled();
  expect(zip.includes('quillmarker')).toBe(false);
  const fresh = await openTestDevice();
  expect(await restore(fresh, zip)).toEqual({ restored: 2, conflicts: 0 });
  await fresh.restart();
  expect(PICTURE.equals(await fresh.workspace.media.read(open.id, image.id))).toBe(true);
  await fresh.workspace.lock.grant(secret.id, { password: PASSWORD });
  expect((await fresh.workspace.items.get(secret.id, 'note')).payload).toEqual(secret.payload);
  expect(Buffer.from(await fresh.workspace.media.read(secret.id, hidden.id)).toString()).toBe('quillmarker');
  expect(await restore(fresh, zip)).toEqual({ restored: 0, conflicts: 0 });
});

test('what came from a device with another password opens with the backup’s own', async () => {
  const { zip, secret } = await filled();
  const second = await openTestDevice();
  await second.workspace.lock.setPassword('second password');
  await restore(second, zip);
  await expect(second.workspace.lock.grant(secret.id, { password: 'second password' })).rejects.toThrow(
    'lock.otherPassword',
  );
  await second.workspace.lock.grant(secret.id, { password: PASSWORD });
  const third = await openTestDevice();
  await restore(third, await backUp(second));
  await third.workspace.lock.grant(secret.id, { password: 'second password' });
  expect((await third.workspace.items.get(secret.id, 'note')).title).toBe('quillmarker');
});

test('newer edits stay, and what was deleted since comes back only when wanted', async () => {
  const { device, zip, open, image } = await filled();
  const { items, trash, media } = device.workspace;
  await items.save(open.id, open.version, { title: 'Edited', payload: notePayload('second') });
  await restore(device, zip);
  expect(await titlesIn(device.workspace, null)).toEqual(['Edited']);
  await trash.add([open.id]);
  await trash.empty();
  await restore(device, zip);
  expect(await titlesIn(device.workspace, null)).toEqual([]);
  await restore(device, zip, true);
  expect(await titlesIn(device.workspace, null)).toEqual(['Open']);
  expect(PICTURE.equals(await media.read(open.id, image.id))).toBe(true);
});

test('a backup that was unpacked and compressed again inside a folder restores', async () => {
  const { zip, open, image } = await filled();
  const fresh = await openTestDevice();
  await restore(
    fresh,
    zipSync({ __MACOSX: { 'My backup': { '._backup.json': Buffer.alloc(9) } }, 'My backup': unzipSync(zip) }),
  );
  expect(PICTURE.equals(await fresh.workspace.media.read(open.id, image.id))).toBe(true);
});

test('a damaged, foreign or newer file is refused with its cause, and changes nothing', async () => {
  const { zip, image } = await filled();
  const files = unzipSync(zip);
  const picture = `media/${image.sha256}.png`;
  const edited = (name, change) =>
    zipSync({ ...files, [name]: strToU8(change(strFromU8(files[name]))) }, { level: 0 });
  const flipped = (offset) => Buffer.from(zip).fill(zip[offset] ^ 1, offset, offset + 1);
  const { [picture]: _left, ...incomplete } = files;
  const withPassword = Buffer.from(zip);
  withPassword[withPassword.lastIndexOf('PK\x01\x02') + 8] |= 1;
  const fresh = await openTestDevice();
  for (const [file, code] of [
    [zip.subarray(0, zip.length - 500), 'damaged'],
    [flipped(200), 'damaged'],
    [flipped(700_000), 'damaged'],
    [zipSync(incomplete), 'damaged'],
    [edited(picture, () => 'another picture'), 'damaged'],
    [edited('records.jsonl', (text) => `${text}{"id": "../x"}\n`), 'damaged'],
    [edited('backup.json', (text) => text.replace('"version": 1', '"version": 2')), 'newer'],
    [zipSync({ March: files, April: files }, { level: 0 }), 'foreign'],
    [withPassword, 'repacked'],
    [zipSync({ 'word/document.xml': strToU8('<x/>') }), 'foreign'],
    [Buffer.from('plain text'), 'foreign'],
    [Buffer.alloc(0), 'foreign'],
  ])
    await expect(restore(fresh, file)).rejects.toThrow(`backup.${code}`);
  expect(fresh.device.records.all()).toEqual([]);
  expect(filesUnder(path.join(fresh.dataDir, 'blobs'))).toEqual([]);
});

test.each([
  ['has rotted', (file) => fs.appendFileSync(file, 'rot')],
  ['is missing', (file) => fs.rmSync(file)],
  ['cannot be read', (file) => (fs.rmSync(file), fs.mkdirSync(file))],
])('a file that %s is reported, and does not cost the rest of the backup', async (_, spoil) => {
  const { device, image, open } = await filled();
  spoil(path.join(device.dataDir, 'blobs', `${image.sha256}.png`));
  const events = [];
  device.connection.subscribe((event) => events.push(event));
  const zip = await backUp(device);
  const gaps = { files: 1, itemIds: [open.id] };
  expect(events).toContainEqual({ type: 'backedUp', gaps });
  expect(await restore(await openTestDevice(), zip)).toMatchObject({ restored: 2, gaps });
});

test('a restore finishes though the app locks while its records are being read', async () => {
  const { zip } = await filled();
  const { workspace, clock } = await openTestDevice();
  await workspace.lock.setPassword(PASSWORD);
  await workspace.lock.setAppLock(true, PASSWORD);
  async function finish(id) {
    await workspace.lock.away();
    clock.advance(61_000);
    await workspace.lock.back();
    return workspace.media.finish(id);
  }
  const locking = { ...workspace, media: { ...workspace.media, finish } };
  expect(await restore({ workspace: locking }, zip)).toEqual({ restored: 2, conflicts: 0 });
});

test('what is locked during a backup leaves no plain file once the backup ends', async () => {
  const device = await openTestDevice();
  const { workspace } = device;
  await workspace.lock.setPassword(PASSWORD);
  const image = await device.upload(Buffer.concat([PICTURE, Buffer.from('quillmarker')]), 'png');
  const note = await addNote(workspace, 'Song', 'words', null, [image.id]);
  let sent = 0;
  for await (const piece of device.published.get(await workspace.backup.export()).stream()) {
    if ((sent += piece.length) > 1_000_000 && !(await workspace.lock.gate(note.id))) {
      await workspace.lock.lock([note.id]);
    }
  }
  expect(filesHolding(device.dataDir, 'quillmarker')).toEqual([]);
});
