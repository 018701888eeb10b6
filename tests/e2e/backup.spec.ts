import fs from 'node:fs';
import path from 'node:path';
import { sha256, storeFile } from '../support/files';
import { expect, test } from './harness';
import { addFolder, addNote, button, card } from './support/library';
import { enterPassword, PASSWORD } from './support/lock';

async function restoreFrom(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Restore a backup').click();
  await (await chooser).setFiles(file);
}

test('a backup is saved, restores into another app, and offers back what was deleted', async ({ launch }) => {
  const app = await launch({ path: '/settings' });
  const note = await addNote(app, 'Harbour', 'second verse');
  const download = app.page.waitForEvent('download');
  await button(app.page, 'Save a backup').click();
  expect((await download).suggestedFilename()).toMatch(/\.zip$/);
  const zip = await (await download).path();

  const other = await launch({ path: '/settings' });
  await restoreFrom(other.page, {
    name: 'notes.zip',
    mimeType: 'application/zip',
    buffer: Buffer.from('notes'),
  });
  await expect(other.page.getByText('This is not a Creative Notes backup.')).toBeVisible();
  await restoreFrom(other.page, zip);
  await expect(other.page.getByText('Items restored: 1.')).toBeVisible();
  await other.open('/library/notes');
  await expect(card(other.page, 'Harbour')).toContainText('second verse');

  await app.workspace.trash.add([note.id]);
  await app.workspace.trash.empty();
  await restoreFrom(app.page, zip);
  await button(app.page, 'Bring back').click();
  await expect
    .poll(() => app.workspace.library.entry(note.id))
    .toMatchObject({ title: 'Harbour', deletedAt: null });
});

test('a backup that lacks a file says so when it is saved, and when it is restored', async ({ launch }) => {
  const app = await launch({ path: '/settings' });
  const lyrics = Buffer.from('second verse');
  await storeFile(app.workspace, 'lyrics.txt', lyrics);
  fs.rmSync(path.join(app.dataDir, 'blobs', `${sha256(lyrics)}.txt`));
  const download = app.page.waitForEvent('download');
  await button(app.page, 'Save a backup').click();
  const notice = /1 media file could not be read.*\sFiles · lyrics\.txt/;
  await expect(app.page.getByText(notice)).toBeVisible();

  const other = await launch({ path: '/settings' });
  await restoreFrom(other.page, await (await download).path());
  await expect(other.page.getByText(notice)).toBeVisible();
});

test('an item that comes back without its locked folder is listed as locked, and opens', async ({
  launch,
}) => {
  const app = await launch({ path: '/settings' });
  const { lock, trash } = app.workspace;
  const folder = await addFolder(app, 'Diary');
  const note = await addNote(app, 'Harbour', 'second verse', folder.id);
  await lock.setPassword(PASSWORD);
  await lock.lock([folder.id]);
  await lock.grant(folder.id, { password: PASSWORD });
  await trash.add([note.id]);
  await trash.add([folder.id]);
  await trash.restore([note.id]);
  const download = app.page.waitForEvent('download');
  await button(app.page, 'Save a backup').click();

  const other = await launch({ path: '/settings' });
  const { page } = other;
  await restoreFrom(page, await (await download).path());
  await expect(page.getByText('Items restored: 1.')).toBeVisible();
  await other.open('/library/notes');
  await button(page, 'Locked item, Locked').click();
  await enterPassword(page);
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Harbour');
});
