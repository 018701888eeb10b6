import { randomBytes } from 'node:crypto';
import { rmSync, truncateSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { openTestDevice, PASSWORD } from '../support/core';
import {
  addFolder,
  addNote,
  filesHolding,
  filesUnder,
  notePayload,
  titlesFound,
  titlesIn,
} from '../support/library';

const MARKER = 'quillmarker';
const password = { password: PASSWORD };
const PICTURE = Buffer.concat([randomBytes(200_000), Buffer.from(MARKER), randomBytes(777)]);

/** A folder with the marker in a title, a text, an image and a subfolder's name. */
async function withSecrets(adapt?) {
  const device = await openTestDevice(adapt);
  const { workspace } = device;
  await workspace.lock.setPassword(PASSWORD);
  for (let count = 0; count < 30; count++) await addNote(workspace, `Plain ${count}`, 'filler '.repeat(100));
  const folder = await addFolder(workspace, 'Diary');
  const subfolder = await addFolder(workspace, `${MARKER} folder`, folder);
  const image = await device.upload(PICTURE, 'png');
  const note = await addNote(workspace, `${MARKER} title`, `${MARKER} text`, subfolder, [image.id]);
  expect(await titlesFound(workspace, MARKER)).toHaveLength(1);
  return { device, folder, subfolder, image, note };
}

async function expectWhole({ device: { workspace }, note, image }, credential = password) {
  if (await workspace.lock.gate(note.id)) await workspace.lock.grant(note.id, credential);
  expect((await workspace.items.get(note.id, 'note')).payload).toEqual(note.payload);
  expect(PICTURE.equals(await workspace.media.read(note.id, image.id))).toBe(true);
}

describe('a locked folder', () => {
  test('leaves its contents in no file, and gives them through no call or URL', async () => {
    const secrets = await withSecrets();
    const { device, folder, subfolder, note, image } = secrets;
    const { library, items, media, trash, lock } = device.workspace;
    const trashed = await addNote(device.workspace, `${MARKER} trashed`, 'x', folder);
    await trash.add([trashed.id]);
    const url = await media.url(note.id, image.id);
    await items.get(note.id, 'note');
    await lock.lock([folder]);

    expect(filesHolding(device.dataDir, MARKER)).toEqual([]);
    await expect(device.fetch(url)).rejects.toThrow();
    const answers = await Promise.all([
      library.recent(99),
      library.folders('notes'),
      library.entry(note.id),
      library.entry(subfolder),
      items.ofKind('note'),
      library.search({ text: MARKER, limit: 9 }),
      library.list({ area: 'notes', folderId: 'all', limit: 99 }),
      trash.list({ limit: 9 }),
    ]);
    expect(JSON.stringify(answers)).not.toContain(MARKER);
    for (const call of [
      () => titlesIn(device.workspace, subfolder),
      () => items.get(note.id, 'note'),
      () => media.read(note.id, image.id),
      () => media.url(note.id, image.id),
      () => media.copy(note.id, image.id),
      () => library.rename(folder, 'x'),
      () => library.move([note.id], null),
      () => trash.add([folder]),
      () => trash.erase([trashed.id]),
      () => lock.unlock([folder]),
    ])
      await expect(call()).rejects.toThrow('lock.needsGrant');
    expect(await trash.empty()).toEqual([trashed.id]);
    expect(await library.entry(folder)).toMatchObject({ title: 'Diary', locked: true });
    await expectWhole(secrets);
  });

  test('opens for one window, until it is left, and what is added meanwhile is never plain', async () => {
    const { device, folder, note, image } = await withSecrets();
    const { lock, items, media } = device.workspace;
    await lock.lock([folder]);
    await expect(lock.grant(folder, { password: 'wrong one' })).rejects.toThrow('lock.wrongPassword');
    await lock.grant(folder, password);
    await expect(device.core.connect().workspace.items.get(note.id, 'note')).rejects.toThrow(
      'lock.needsGrant',
    );
    const added = await device.upload(PICTURE, 'png', { folderId: folder });
    await addNote(device.workspace, MARKER, MARKER, folder, [added.id]);
    expect(filesHolding(device.dataDir, MARKER)).toEqual([]);
    const url = await media.url(note.id, image.id);
    expect(await device.fetch(url, 65_000, 131_080)).toEqual(PICTURE.subarray(65_000, 131_080));
    await lock.release(folder);
    await expect(device.fetch(url)).rejects.toThrow();
    await expect(items.get(note.id, 'note')).rejects.toThrow('lock.needsGrant');
  });

  test('protects what is moved in, and frees what is moved out', async () => {
    const secrets = await withSecrets();
    const { device, subfolder } = secrets;
    const { lock, library } = device.workspace;
    const safe = await addFolder(device.workspace, 'Safe');
    await lock.lock([safe]);
    await library.move([subfolder], safe);
    expect(filesHolding(device.dataDir, MARKER)).toEqual([]);
    await lock.grant(safe, password);
    await library.move([subfolder], null);
    await lock.release(safe);
    expect(await titlesFound(device.workspace, MARKER)).toHaveLength(1);
    expect(filesHolding(device.dataDir, MARKER).join()).toContain(secrets.image.sha256);
  });

  test('keeps a locked item inside it locked, and hides its name until the folder is unlocked', async () => {
    const { device, folder, subfolder, note } = await withSecrets();
    const { lock, items } = device.workspace;
    await lock.lock([note.id]);
    await lock.lock([folder]);
    expect(filesHolding(device.dataDir, MARKER)).toEqual([]);
    await lock.grant(folder, password);
    await expect(items.get(note.id, 'note')).rejects.toThrow('lock.needsGrant');
    await lock.unlock([folder]);
    await lock.release(folder);
    const { rows } = await device.workspace.library.list({ area: 'notes', folderId: subfolder, limit: 9 });
    expect(rows).toMatchObject([{ title: note.title, locked: true, preview: null }]);
    await expect(device.workspace.trash.add([folder])).rejects.toThrow('lock.needsGrant');
  });

  test('is encrypted though one of its files has gone missing', async () => {
    const { device, folder, image } = await withSecrets();
    rmSync(`${device.dataDir}/blobs/${image.sha256}.png`);
    await device.workspace.lock.lock([folder]);
    expect(filesHolding(device.dataDir, MARKER)).toEqual([]);
  });

  test('does not fill the disk with a copy that cannot fit, and is encrypted once there is room', async () => {
    let free = Infinity;
    const secrets = await withSecrets(({ files }) => ({ files: { ...files, freeBytes: async () => free } }));
    const { device, folder, note } = secrets;
    const open = await addNote(device.workspace, 'Lyrics', 'inkmarker');
    await device.workspace.items.get(note.id, 'note');
    free = PICTURE.length;
    await expect(device.workspace.lock.lock([folder, open.id])).rejects.toThrow('core.diskFull');
    expect(filesHolding(device.dataDir, 'inkmarker')).toEqual([]);
    free = Infinity;
    await device.restart();
    expect(filesHolding(device.dataDir, MARKER)).toEqual([]);
    await expectWhole(secrets);
  });

  test('with a damaged file unlocks, says so once, and keeps that file', async () => {
    const { device, folder } = await withSecrets();
    await device.workspace.lock.lock([folder]);
    const [file] = filesUnder(`${device.dataDir}/blobs`);
    truncateSync(file, 100_000);
    await device.workspace.lock.grant(folder, password);
    await expect(device.workspace.lock.unlock([folder])).rejects.toThrow('core.damagedMedia');
    await device.device.settler.settle();
    expect(await titlesFound(device.workspace, MARKER)).toHaveLength(1);
    expect(filesUnder(`${device.dataDir}/blobs`)).toEqual([file]);
  });

  test('names an unlocked item that holds the same media', async () => {
    const { device, folder, note, image } = await withSecrets();
    await addNote(device.workspace, 'Board', 'x', null, [
      (await device.workspace.media.copy(note.id, image.id)).id,
    ]);
    expect(await device.workspace.lock.lock([folder])).toMatchObject([{ title: 'Board' }]);
  });
});

describe('a failure at any write', () => {
  const operations = {
    lock: ({ lock }, { folder }) => lock.lock([folder]),
    unlock: ({ lock }, { folder }) => lock.unlock([folder]),
    'password change': ({ lock }) => lock.changePassword(PASSWORD, 'another one'),
  };
  test.each(Object.keys(operations))(
    'of %s loses nothing, and the next launch finishes the work',
    async (name) => {
      for (let failAt = 0, failed = true; failed; failAt += 1 + Math.floor(failAt / 12)) {
        let writesLeft = Infinity;
        const dying = (target, methods) => ({
          ...target,
          ...Object.fromEntries(
            methods.map((method) => [
              method,
              (...args) => {
                if (writesLeft-- <= 0) throw new Error('The process has died');
                return target[method](...args);
              },
            ]),
          ),
        });
        const secrets = await withSecrets(({ database, files, secrets: store }) => ({
          database: dying(database, ['run', 'exec']),
          files: dying(files, ['open', 'rename', 'remove']),
          secrets: dying(store, ['set']),
        }));
        const { device, folder } = secrets;
        if (name !== 'lock') await device.workspace.lock.lock([folder]);
        if (name === 'unlock') await device.workspace.lock.grant(folder, password);
        await device.device.underWay.finished();
        writesLeft = failAt;
        failed = await operations[name](device.workspace, secrets).then(
          () => false,
          () => true,
        );
        await device.device.finishWork();
        writesLeft = Infinity;
        await device.crash();

        if (await device.workspace.lock.gate(folder))
          expect(filesHolding(device.dataDir, MARKER)).toEqual([]);
        await expectWhole(secrets).catch(() => expectWhole(secrets, { password: 'another one' }));
        expect(failed || failAt > 2).toBe(true);
      }
    },
  );
});

describe('the password', () => {
  test('has six characters, opens in any Unicode form, and is stored nowhere', async () => {
    const { workspace, dataDir } = await openTestDevice();
    await expect(workspace.lock.setPassword('short')).rejects.toThrow('lock.tooShort');
    await workspace.lock.setPassword('caf\u00e9 noir');
    await workspace.lock.setAppLock(true, 'cafe\u0301 noir');
    expect((await workspace.lock.state()).appLock).toBe(true);
    expect(filesHolding(dataDir, ' noir')).toEqual([]);
  });

  test('five wrong ones add a 30 s wait that a restart does not clear', async () => {
    const device = await openTestDevice();
    await device.workspace.lock.setPassword(PASSWORD);
    await device.workspace.lock.setAppLock(true, PASSWORD);
    const tries = await Promise.allSettled(
      Array.from({ length: 7 }, () => device.workspace.lock.unlockApp({ password: 'guess' })),
    );
    expect(tries.map(({ reason }) => reason.code)).toEqual([
      ...Array(5).fill('lock.wrongPassword'),
      'lock.wait',
      'lock.wait',
    ]);
    await device.crash();
    await expect(device.workspace.lock.unlockApp(password)).rejects.toThrow('lock.wait');
    device.clock.advance(30_000);
    await device.workspace.lock.unlockApp(password);
    expect(await device.workspace.lock.state()).toMatchObject({ locked: false, waitMs: 0 });
  });

  test('is changed without touching content, and cannot be removed while anything is locked', async () => {
    const secrets = await withSecrets();
    const { lock, trash } = secrets.device.workspace;
    await lock.lock([secrets.folder]);
    const biometricKey = await lock.enableBiometrics(PASSWORD);
    await lock.changePassword(PASSWORD, 'another one');
    await expect(lock.grant(secrets.folder, password)).rejects.toThrow('lock.wrongPassword');
    await expectWhole(secrets, { biometricKey });
    await trash.add([secrets.folder]);
    await expect(lock.removePassword('another one')).rejects.toThrow('lock.stillInUse');
    await trash.empty();
    await lock.removePassword('another one');
    expect(await lock.state()).toMatchObject({ hasPassword: false, biometrics: false });
  });
});

describe('the app lock', () => {
  async function withAppLock() {
    const device = await openTestDevice();
    await device.workspace.lock.setPassword(PASSWORD);
    await device.workspace.lock.setAppLock(true, PASSWORD);
    const stayAway = async (ms) => {
      await device.workspace.lock.away();
      device.clock.advance(ms);
      await device.workspace.lock.back();
      return (await device.workspace.lock.state()).locked;
    };
    return { device, stayAway };
  }

  test('closes after 60 s away, or when the clock went back', async () => {
    const { device, stayAway } = await withAppLock();
    expect(await stayAway(50_000)).toBe(false);
    expect(await stayAway(61_000)).toBe(true);
    await device.workspace.lock.unlockApp(password);
    expect(await stayAway(-3_600_000)).toBe(true);
  });

  test('refuses every method but these, from launch on', async () => {
    const { device } = await withAppLock();
    await device.restart();
    const answering = [];
    for (const [topic, methods] of Object.entries(device.workspace)) {
      for (const [name, method] of Object.entries(methods)) {
        const refused = await method({}).then(
          () => false,
          ({ code }) => code === 'lock.appLocked',
        );
        if (!refused) answering.push(`${topic}.${name}`);
      }
    }
    expect(answering.sort()).toMatchInlineSnapshot(`
      [
        "audio.appendTake",
        "audio.discardTake",
        "audio.finishMemo",
        "audio.finishTake",
        "items.close",
        "items.create",
        "lock.away",
        "lock.back",
        "lock.release",
        "lock.state",
        "lock.unlockApp",
        "media.abort",
        "media.append",
        "media.endBatch",
        "media.finish",
        "media.release",
        "settings.get",
        "sync.setAway",
        "sync.withdrawCode",
      ]
    `);
    await expect(addNote(device.workspace, 'New')).rejects.toThrow('lock.appLocked');
  });

  test('lets a pending save into a locked note, and an import, finish unread', async () => {
    const { device, stayAway } = await withAppLock();
    const { lock, items, media } = device.workspace;
    const image = await device.upload(PICTURE, 'png');
    const { id } = await addNote(device.workspace, 'Song', 'first', null, [image.id]);
    await lock.lock([id]);
    await lock.grant(id, password);
    const { version } = await items.get(id, 'note');
    await media.beginBatch();
    await stayAway(61_000);

    await items.save(id, version, { title: 'Song', payload: notePayload('second', [image.id]) });
    await addNote(device.workspace, 'Imported', 'x', null, [
      (await device.upload(Buffer.from('late'), 'png')).id,
    ]);
    await media.endBatch();
    await expect(device.upload(Buffer.from('new'), 'png')).rejects.toThrow('lock.appLocked');
    await lock.unlockApp(password);
    await expectWhole({ device, image, note: { id, payload: notePayload('second', [image.id]) } });
    expect(await titlesIn(device.workspace, null)).toEqual(['Imported', 'Song']);
  });
});
