import { filesHolding } from '../support/library';
import { expect, test } from './harness';
import { addFolder, addNote, button, card, choose } from './support/library';
import { enterPassword, PASSWORD, setNewPassword } from './support/lock';

test.use({ appOptions: { path: null } });

async function lockedDiary(app) {
  const folder = await addFolder(app, 'Diary');
  const note = await addNote(app, 'quillmarker title', 'quillmarker text', folder.id);
  await app.workspace.lock.setPassword(PASSWORD);
  await app.workspace.lock.lock([folder.id]);
  return { folder, note };
}

const diary = (page) => page.getByRole('button', { name: /^Diary/ }).first();
const prompt = (page) => page.getByRole('dialog', { name: 'Locked' });

async function stayAway(app, ms) {
  await app.setHidden(true);
  await app.advanceClock(ms);
  await app.setHidden(false);
}

test('a locked folder asks every time, and the wrong password leaves it closed @check-5', async ({
  app,
  app: { page },
}) => {
  await lockedDiary(app);
  await app.open('/library/notes');
  await diary(page).click();
  await enterPassword(page, 'not this one');
  await expect(prompt(page).getByRole('alert')).toHaveText('Wrong password.');
  expect(await page.content()).not.toContain('quillmarker');

  await enterPassword(page);
  await button(page, 'quillmarker title').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('quillmarker renamed');
  await button(page, 'Back').last().click();
  await expect(card(page, 'quillmarker renamed')).toBeVisible();
  expect(filesHolding(app.dataDir, 'quillmarker')).toEqual([]);

  await button(page, 'All').click();
  await expect(page.getByText('quillmarker')).toHaveCount(0);
  await diary(page).click();
  await prompt(page).getByRole('button', { name: 'Close' }).click();
  await expect(prompt(page)).toBeHidden();
  expect(await page.content()).not.toContain('quillmarker');
});

test('the app locks after 61 s in the background, and at launch @check-6', async ({ app, app: { page } }) => {
  await addNote(app, 'Harbour');
  await app.open('/settings');
  await button(page, 'App lock').click();
  await setNewPassword(page, 'Turn on');
  await expect(button(page, 'Change password')).toBeVisible();

  await stayAway(app, 20_000);
  await button(page, 'Change password').click();
  await stayAway(app, 61_000);
  await expect(page.getByRole('heading', { name: 'Locked' })).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await enterPassword(page);
  await expect(page.getByRole('heading', { name: 'Locked' })).toBeHidden();

  await app.restart();
  await expect(page.getByRole('heading', { name: 'Locked' })).toBeVisible();
  expect(await page.content()).not.toContain('Harbour');
  await enterPassword(page);
  await expect(card(page, 'Harbour')).toBeVisible();
});

test('a save that is still failing when the app locks goes through afterwards', async ({
  app,
  app: { page },
}) => {
  const { note } = await lockedDiary(app);
  await app.workspace.lock.setAppLock(true, PASSWORD);
  await app.open(`/item/note/${note.id}`);
  await enterPassword(page);
  await expect(prompt(page)).toBeVisible();
  await enterPassword(page);
  await page.getByRole('textbox', { name: 'Title' }).waitFor();
  await app.setFreeBytes(0);
  await page.getByRole('textbox', { name: 'Title' }).fill('Typed just before');
  await expect(page.getByText('Storage is full')).toBeVisible();
  await stayAway(app, 61_000);
  await expect(page.getByRole('heading', { name: 'Locked' })).toBeVisible();
  await app.setFreeBytes(null);

  await app.workspace.lock.grant(note.id, { password: PASSWORD });
  await expect
    .poll(() => app.workspace.items.get(note.id, 'note'))
    .toMatchObject({ title: 'Typed just before', payload: note.payload });
});

test('a note open in a locked folder asks once after a re-lock, and Back finds the folder open', async ({
  app,
  app: { page },
}) => {
  const { note } = await lockedDiary(app);
  await app.open('/library/notes');
  await diary(page).click();
  await enterPassword(page);
  await button(page, note.title).click();
  await page.getByRole('textbox', { name: 'Title' }).waitFor();
  await stayAway(app, 61_000);
  await enterPassword(page);
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue(note.title);
  await button(page, 'Back').last().click();
  await expect(card(page, note.title)).toBeVisible();

  await button(page, 'New note').click();
  await page.getByRole('textbox', { name: 'Title' }).waitFor();
  await stayAway(app, 61_000);
  await enterPassword(page);
  await page.getByRole('textbox', { name: 'Title' }).fill('Begun afterwards');
  await button(page, 'Back').last().click();
  await expect(card(page, 'Begun afterwards')).toBeVisible();
});

test('a note is locked with a first password, opened, and unlocked', async ({ app, app: { page } }) => {
  await addNote(app, 'Lyrics', 'quillmarker');
  await app.open('/library/notes');
  await choose(page, 'Lyrics', 'Lock');
  await page.getByLabel('Password', { exact: true }).fill('short');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert').first()).toHaveText('Use at least 6 characters.');
  await setNewPassword(page, 'Save');
  await expect(card(page, 'Lyrics')).not.toContainText('quillmarker');

  for (let visit = 0; visit < 2; visit++) {
    await button(page, 'Lyrics, Locked').click();
    await enterPassword(page);
    await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Lyrics');
    await button(page, 'Back').last().click();
  }
  await choose(page, 'Lyrics', 'Remove lock');
  await enterPassword(page);
  await expect(card(page, 'Lyrics')).toContainText('quillmarker');
});

test('locking from inside the editor saves first, and leaves it', async ({ app, app: { page } }) => {
  const { id } = await addNote(app, 'Lyrics', 'verse');
  await app.workspace.lock.setPassword(PASSWORD);
  await app.open('/library/notes');
  await button(page, 'Lyrics').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Final lyrics');
  await button(page, 'More').last().click();
  await page.getByRole('menuitem', { name: 'Lock' }).click();
  await expect(button(page, 'Final lyrics, Locked')).toBeVisible();
  await expect(prompt(page)).toHaveCount(0);
  expect(await app.workspace.lock.gate(id)).toEqual({ id, open: false });
});

test('five wrong passwords show a wait', async ({ app, app: { page } }) => {
  await lockedDiary(app);
  await app.open('/library/notes');
  await diary(page).click();
  for (let attempt = 0; attempt < 5; attempt++) {
    await enterPassword(page, `guess ${attempt}`);
    await expect(page.getByLabel('Password', { exact: true })).toHaveValue('');
  }
  await expect(prompt(page).getByRole('alert')).toContainText('Too many tries');
  await app.advanceClock(31_000);
  await expect(prompt(page).getByRole('alert')).toHaveText('Wrong password.');
  await enterPassword(page);
  await expect(card(page, 'quillmarker title')).toBeVisible();
});
