import { createHash, randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import fc from 'fast-check';
import { bytesSource, uploadAttachment } from '@/core/media/upload';
import { DATABASE_FILE } from '@/platform/shared/names';
import { phrases } from '../support/audio';
import { notePayload } from '../support/library';
import { expect, test } from './harness';

const KILLS = Number(process.env.KILLS ?? 6);
const password = { password: 'harbour lights' };
const SECOND_OF_SOUND = phrases(1, 16_000);
const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');

test('kills during saves, imports, recordings, locks and syncs lose nothing that was acknowledged', async ({
  launch,
}) => {
  test.setTimeout(60_000 + KILLS * 30_000);
  const [app, peer] = [await launch({ path: null }), await launch({ path: null })];
  await app.workspace.lock.setPassword(password.password);
  await peer.workspace.sync.offerCode();
  const { offer, addresses } = await peer.workspace.sync.status();
  const [address] = addresses;
  const { id: deviceId } = await app.workspace.sync.pair(offer.code, address);
  const note = await app.workspace.items.create({
    kind: 'note',
    folderId: null,
    title: '0',
    payload: notePayload('0'),
  });
  const vault = await app.workspace.library.createFolder({ area: 'notes', parentId: null, name: 'Vault' });
  let savedCount = 0;

  for (const [round, delayMs] of fc
    .sample(fc.noBias(fc.integer({ min: 20, max: 900 })), { seed: 5, numRuns: KILLS })
    .entries()) {
    const { items, media, audio, lock, sync, library } = app.workspace;
    const imported = [];
    const received = [];
    let recordedSeconds = 0;
    const folder = await library.createFolder({ area: 'notes', parentId: vault.id, name: `Round ${round}` });
    await lock.lock([folder.id]);
    await lock.grant(folder.id, password);
    const takeId = await audio.startTake({ title: `Take ${round}`, sampleRate: 16_000, destination: {} });
    const { version: firstVersion } = await items.get(note.id, 'note');
    let version = firstVersion;

    const workloads = [
      async () => {
        const title = String(savedCount + 1);
        ({ version } = await items.save(note.id, version, { title, payload: notePayload(title) }));
        savedCount += 1;
      },
      async () => {
        const bytes = randomBytes(150_000);
        const image = await uploadAttachment(media, bytesSource(bytes), {
          extension: 'png',
          folderId: folder.id,
        });
        const { id } = await items.create({
          kind: 'note',
          folderId: folder.id,
          title: '',
          payload: notePayload('x', [image.id]),
        });
        imported.push({ id, attachmentId: image.id, hash: sha256(bytes) });
      },
      async () => {
        await audio.appendTake(takeId, SECOND_OF_SOUND);
        recordedSeconds += 1;
      },
      async () => {
        await lock.unlock([folder.id]);
        await lock.lock([folder.id]);
      },
      async () => {
        const { id } = await peer.workspace.items.create({
          kind: 'note',
          folderId: null,
          title: 'Peer',
          payload: notePayload('y'),
        });
        const [{ failure }] = await sync.run({ deviceId, address });
        if (!failure) received.push(id);
      },
    ];
    const running = workloads.map(async (work) => {
      for (;;) await work().then(() => sleep(15));
    });
    const endings = Promise.allSettled(running);
    await sleep(delayMs);
    await app.kill();
    expect((await endings).map(({ reason }) => reason.code)).toEqual(
      workloads.map(() => 'core.disconnected'),
    );

    // On a copy, so that the app itself meets the log as the kill left it.
    const copy = test.info().outputPath('copy.db');
    for (const suffix of ['', '-wal'])
      fs.copyFileSync(path.join(app.dataDir, DATABASE_FILE + suffix), copy + suffix);
    const database = new Sqlite(copy);
    expect(database.pragma('integrity_check', { simple: true })).toBe('ok');
    database.close();

    await app.restart(null);
    const after = app.workspace;
    const stored = await after.items.get(note.id, 'note');
    expect([savedCount, savedCount + 1]).toContain(Number(stored.title));
    expect(stored.payload).toEqual(notePayload(stored.title));
    savedCount = Number(stored.title);
    for (const { id, attachmentId, hash } of imported) {
      // A note unlocked during a sync can come back locked by itself, from a peer whose folder still was.
      if ((await after.lock.gate(id))?.open === false) await after.lock.grant(id, password);
      expect(sha256(await after.media.read(id, attachmentId))).toBe(hash);
    }
    for (const id of received) expect(await after.library.entry(id)).toMatchObject({ title: 'Peer' });
    const recoveredMs = async () =>
      (await after.items.ofKind('recording')).find(({ title }) => title === `Take ${round}`)?.payload
        .durationMs ?? 0;
    await expect.poll(recoveredMs).toBeGreaterThanOrEqual(recordedSeconds * 1000);
  }
});
