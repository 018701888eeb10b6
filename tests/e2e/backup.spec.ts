import { expect, test } from './harness';
import { addNote, button, card } from './support/library';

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
