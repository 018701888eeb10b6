import fs from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { parseWav, phrases, seedRecording } from '../../../tests/support/audio';
import { openTestDevice, PASSWORD } from '../../../tests/support/core';

const RATE = 8000;
const SONG = phrases(10, RATE);
const credential = { password: PASSWORD };

const start = (device, destination = {}) =>
  device.workspace.audio.startTake({ title: 'Take', sampleRate: RATE, destination });
const recordings = async ({ workspace }, folderId = 'all') =>
  (await workspace.library.list({ area: 'recordings', folderId, limit: 10 })).rows;

async function sing(device, takeId, pcm = SONG) {
  for (let at = 0; at < pcm.length; at += RATE / 5)
    await device.workspace.audio.appendTake(takeId, pcm.subarray(at, at + RATE / 5));
}

async function heard(device, id) {
  const { payload } = await device.workspace.items.get(id, 'recording');
  return Buffer.from(
    parseWav(await device.fetch(await device.workspace.audio.recordingUrl(id, payload))).samples.buffer,
  );
}

function storedInTheClear({ dataDir }, bytes) {
  return fs
    .readdirSync(dataDir, { recursive: true })
    .map((name) => path.join(dataDir, name))
    .some((file) => fs.statSync(file).isFile() && fs.readFileSync(file).includes(bytes));
}
const PHRASE = SONG.subarray(16_000, 16_064);

async function lockedFolder({ workspace }, area) {
  await workspace.lock.setPassword(PASSWORD);
  const { id } = await workspace.library.createFolder({ area, parentId: null, name: 'Private' });
  await workspace.lock.lock([id]);
  return id;
}

describe('a take', () => {
  it('becomes a recording that plays back what was heard, and shows its length', async () => {
    const device = await openTestDevice();
    const id = await seedRecording(device.workspace, 'Harbour', SONG, { sampleRate: RATE });
    await device.restart();
    expect(await recordings(device)).toMatchObject([{ title: 'Harbour', preview: { durationMs: 10_000 } }]);
    expect((await heard(device, id)).equals(SONG)).toBe(true);
    expect(storedInTheClear(device, PHRASE)).toBe(true);
  });

  it('stops at exactly 2 h, and is kept', async () => {
    const device = await openTestDevice();
    const takeId = await start(device);
    const sevenMinutes = new Uint8Array(7 * 60 * RATE * 2);
    const limits = [];
    for (let round = 0; round < 19; round++)
      limits.push(await device.workspace.audio.appendTake(takeId, sevenMinutes));
    expect(limits.indexOf('length')).toBe(17);
    await device.workspace.audio.finishTake(takeId);
    expect(await recordings(device)).toMatchObject([{ preview: { durationMs: 7_200_000 } }]);
  });

  it('stops below 200 MB free and is kept, and no new one starts', async () => {
    let free = 200_000_000;
    const device = await openTestDevice(({ files }) => ({
      files: { ...files, freeBytes: async () => free },
    }));
    const takeId = await start(device);
    expect(await device.workspace.audio.appendTake(takeId, SONG)).toBeNull();
    free--;
    expect(await device.workspace.audio.appendTake(takeId, SONG)).toBe('storage');
    await device.workspace.audio.finishTake(takeId);
    expect(await recordings(device)).toMatchObject([{ preview: { durationMs: 20_000 } }]);
    await expect(start(device)).rejects.toMatchObject({ code: 'recordings.lowStorage' });
  });

  it('leaves nothing when it is discarded, under 100 ms, or killed before a sound', async () => {
    const device = await openTestDevice();
    const [discarded, short] = [await start(device), await start(device), await start(device)];
    await sing(device, discarded);
    await device.workspace.audio.discardTake(discarded);
    await sing(device, short, SONG.subarray(0, 0.099 * RATE * 2));
    await expect(device.workspace.audio.finishTake(short)).rejects.toMatchObject({
      code: 'recordings.tooShort',
    });
    await expect(sing(device, short)).rejects.toMatchObject({ code: 'recordings.takeEnded' });
    await device.crash();
    expect(await recordings(device)).toEqual([]);
    expect(
      fs.readdirSync(device.dataDir, { recursive: true }).filter((name) => /^(blobs|uploads)./.test(name)),
    ).toEqual([]);
  });

  it.each(['crash', 'restart'])('is recovered into its folder, once, after a %s', async (ending) => {
    const device = await openTestDevice();
    const folder = await device.workspace.library.createFolder({
      area: 'recordings',
      parentId: null,
      name: 'Demos',
    });
    await sing(device, await start(device, { folderId: folder.id }));
    await device[ending]();
    await device.restart();
    const rows = await recordings(device, folder.id);
    expect(rows).toMatchObject([{ title: 'Take', preview: { durationMs: 10_000 } }]);
    expect((await heard(device, rows[0].id)).equals(SONG)).toBe(true);
  });

  it('is kept when its folder is deleted meanwhile', async () => {
    const device = await openTestDevice();
    const folder = await device.workspace.library.createFolder({
      area: 'recordings',
      parentId: null,
      name: 'Demos',
    });
    const takeId = await start(device, { folderId: folder.id });
    await sing(device, takeId);
    await device.workspace.trash.add([folder.id]);
    await device.workspace.audio.finishTake(takeId);
    expect(await recordings(device, null)).toHaveLength(1);
  });
});

describe('under a lock', () => {
  it('a take into a locked folder survives a re-lock, and is never stored in the clear', async () => {
    const device = await openTestDevice();
    const { audio, lock } = device.workspace;
    const folderId = await lockedFolder(device, 'recordings');
    await lock.setAppLock(true, PASSWORD);
    const takeId = await start(device, { folderId });
    await sing(device, takeId, SONG.subarray(0, 80_000));
    await lock.away();
    device.clock.advance(61_000);
    await lock.back();
    await expect(start(device)).rejects.toMatchObject({ code: 'lock.appLocked' });
    await sing(device, takeId, SONG.subarray(80_000));
    expect(storedInTheClear(device, PHRASE)).toBe(false);
    const id = await audio.finishTake(takeId);

    await lock.unlockApp(credential);
    await expect(heard(device, id)).rejects.toMatchObject({ code: 'lock.needsGrant' });
    await lock.grant(id, credential);
    expect((await heard(device, id)).equals(SONG)).toBe(true);
    expect(storedInTheClear(device, PHRASE)).toBe(false);
  });

  it('a killed take returns to its locked folder with at least 8 s of 10', async () => {
    const device = await openTestDevice();
    const folderId = await lockedFolder(device, 'recordings');
    const pcm = phrases(10);
    await sing(
      device,
      await device.workspace.audio.startTake({
        title: 'Take',
        sampleRate: 48_000,
        destination: { folderId },
      }),
      pcm,
    );
    await device.crash();
    await device.workspace.lock.grant(folderId, credential);
    await expect.poll(() => recordings(device, folderId)).toHaveLength(1);
    const recovered = await heard(device, (await recordings(device, folderId))[0].id);
    expect(recovered.length).toBeGreaterThan(pcm.length * 0.8);
    expect(recovered.equals(pcm.subarray(0, recovered.length))).toBe(true);
  });

  it('a memo that never reaches its protected note becomes a locked recording', async () => {
    const device = await openTestDevice();
    const folderId = await lockedFolder(device, 'notes');
    const itemId = await device.workspace.items.newId();
    const takeId = await start(device, { folderId, itemId });
    await device.workspace.items.close(itemId);
    await sing(device, takeId);
    await device.workspace.audio.finishTake(takeId);
    expect(await recordings(device)).toMatchObject([{ locked: true, folderId: null, preview: null }]);
    expect(storedInTheClear(device, PHRASE)).toBe(false);
  });
});

it('plays a memo before its item is saved', async () => {
  const device = await openTestDevice();
  const itemId = await device.workspace.items.newId();
  const takeId = await start(device, { itemId });
  await sing(device, takeId);
  const memo = await device.workspace.audio.finishMemo(takeId);
  expect(memo.durationMs).toBe(10_000);
  const { samples } = parseWav(
    await device.fetch(await device.workspace.audio.memoUrl(itemId, memo.attachmentId)),
  );
  expect(Buffer.from(samples.buffer).equals(SONG)).toBe(true);
});
