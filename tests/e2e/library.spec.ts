import { expect, test } from './harness';
import { addFolder, addNote, button, card, choose } from './support/library';

test.use({ appOptions: { path: null } });

test('a fresh install has no notes @check-1', async ({ app, app: { page } }) => {
  await app.open('/');
  await expect(page.getByRole('button', { name: /, 0 items$/ })).toHaveCount(11);
  await button(page, 'Notes, 0 items').click();
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  await expect(page.getByText('0 items', { exact: true })).toBeVisible();
  await expect(button(page, 'New note')).toBeVisible();
});

test('folders are made, nested and renamed, and hold what is moved into them @phone', async ({
  app,
  app: { page },
}) => {
  await addNote(app, 'Harbour');
  await addNote(app, 'Groceries');
  await app.open('/library/notes');

  await button(page, 'New folder').click();
  const name = page.getByRole('textbox', { name: 'Folder name' });
  await name.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('Enter a name');
  await name.fill('x'.repeat(81));
  await name.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('Use at most 80 characters');
  await name.fill('Songs');
  await name.press('Enter');

  await button(page, 'Songs').click();
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  await button(page, 'New folder').click();
  await name.fill('Verses');
  await button(page, 'Create').click();
  await expect(button(page, 'Verses')).toBeVisible();

  await button(page, 'Folder options').click();
  await page.getByRole('menuitem', { name: 'Move' }).click();
  const sheet = page.getByRole('dialog', { name: 'Move to' });
  await expect(sheet.getByRole('button', { name: 'No folder' })).toBeDisabled();
  await expect(sheet.getByRole('button', { name: /Songs|Verses/ })).toHaveCount(0);
  await button(page, 'Close').click();

  await button(page, 'All').click();
  await choose(page, 'Harbour', 'Move');
  await sheet.getByRole('button', { name: 'Verses' }).click();
  await expect(card(page, 'Harbour')).toContainText('Verses');

  await button(page, 'Songs').click();
  await button(page, 'Verses').click();
  await button(page, 'Folder options').click();
  await page.getByRole('menuitem', { name: 'Rename' }).click();
  await name.fill('Choruses');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Choruses' })).toBeVisible();
  await expect(page.getByRole('article')).toHaveText([/Harbour/]);
});

test('a selection is moved, deleted and brought back by Undo @phone', async ({ app, app: { page } }) => {
  const folder = await addFolder(app, 'Songs');
  for (const title of ['One', 'Two', 'Three']) await addNote(app, title);
  await app.open('/library/notes');

  await choose(page, 'One', 'Select');
  await page.getByRole('checkbox', { name: 'Three' }).click();
  await expect(page.getByText('2 selected')).toBeVisible();
  await button(page, 'Move').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Songs' }).click();
  await expect(page.getByRole('toolbar')).toBeHidden();
  const moved = await app.workspace.library.list({ area: 'notes', folderId: folder.id, limit: 9 });
  expect(moved.rows.map(({ title }) => title).sort()).toEqual(['One', 'Three']);

  await choose(page, 'Two', 'Select');
  await button(page, 'Select all').click();
  await expect(page.getByText('3 selected')).toBeVisible();
  await button(page, 'Delete').click();
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(page.getByRole('article')).toHaveCount(3);
});

test('a long list is drawn in part, and read to its end', async ({ app, app: { page } }) => {
  await addNote(app, 'The oldest');
  await app.advanceClock(1000);
  await Promise.all(Array.from({ length: 200 }, (_, index) => addNote(app, `Note ${index}`)));
  await app.open('/library/notes');

  await page
    .getByRole('button', { name: /^Note \d/ })
    .first()
    .click({ modifiers: ['ControlOrMeta'] });
  await button(page, 'Select all').click();
  await expect(page.getByText('201 selected')).toBeVisible();
  await button(page, 'Cancel').click();

  await page.mouse.move(800, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(card(page, 'The oldest')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
  expect(await page.getByRole('article').count()).toBeLessThan(60);
});

test('the trash restores a folder with its contents, erases and empties', async ({ app, app: { page } }) => {
  const folder = await addFolder(app, 'Songs');
  await addNote(app, 'Harbour', 'Words', folder.id);
  const loose = [await addNote(app, 'Draft'), await addNote(app, 'Scrap')];
  await app.workspace.trash.add(loose.map(({ id }) => id));
  await app.open(`/library/notes?folder=${folder.id}`);
  await button(page, 'Folder options').click();
  await page.getByRole('menuitem', { name: 'Delete' }).click();
  await expect(page.getByRole('heading', { name: 'Notes' })).toBeVisible();

  await page.getByRole('link', { name: 'Trash' }).click();
  await expect(page.getByRole('article')).toHaveCount(3);
  await expect(card(page, 'Songs')).toContainText('30 days left');
  await choose(page, 'Songs', 'Restore');

  await choose(page, 'Draft', 'Delete for ever');
  await button(page, 'Cancel').click();
  await choose(page, 'Scrap', 'Delete for ever');
  await button(page, 'Delete for ever').click();
  await expect(page.getByRole('article')).toHaveText([/Draft/]);
  await button(page, 'Empty trash').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Empty trash' }).click();
  await expect(page.getByText('Trash is empty')).toBeVisible();

  await page.getByRole('link', { name: 'Notes' }).click();
  await expect(page.getByRole('article')).toHaveText([/Harbour.*Songs/]);
});

test('search finds accents, CJK and Arabic, and marks the match', async ({ app, app: { page } }) => {
  await addNote(app, 'Café Łódź', 'Postcards');
  await addNote(app, 'Diary', '私は東京に住む');
  await addNote(app, 'Lyrics', 'هذه أغنية جديدة');
  await app.open('/');
  const search = page.getByRole('searchbox', { name: 'Search' });

  const cases = [
    ['cafe', 'Café'],
    ['lodz', 'Łódź'],
    ['東京', '東京'],
    ['اغنية', 'أغنية'],
  ];
  for (const [query, match] of cases) {
    await search.fill(query);
    await expect(page.getByTestId('match')).toHaveText([match]);
    await expect(page.getByRole('article')).toHaveCount(1);
  }
  await search.fill('"NEAR(* OR');
  await expect(page.getByText('No results')).toBeVisible();
  await search.press('Escape');
  await expect(page.getByRole('heading', { name: 'Recent' })).toBeVisible();

  await search.fill('postc');
  await expect(page.getByTestId('match')).toHaveCount(1);
  await button(page, 'Café Łódź').click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Café Łódź');
  await button(page, 'Back').click();
  await expect(search).toHaveValue('postc');
});

test('the keyboard walks cards and menus, and a dialog keeps and returns the focus', async ({
  app,
  app: { page },
}) => {
  await addNote(app, 'Older');
  await app.advanceClock(1000);
  await addNote(app, 'Newer');
  await app.open('/library/notes');
  const { keyboard } = page;

  await button(page, 'Newer').focus();
  await keyboard.press('ArrowRight');
  await expect(button(page, 'Older')).toBeFocused();
  await keyboard.press('Tab');
  await keyboard.press('Enter');
  await expect(page.getByRole('menuitem', { name: 'Select' })).toBeFocused();
  await keyboard.press('ArrowDown');
  await keyboard.press('Enter');

  const title = page.getByRole('textbox', { name: 'Title' });
  await expect(title).toBeFocused();
  for (const next of [button(page, 'Cancel'), button(page, 'Save'), title]) {
    await keyboard.press('Tab');
    await expect(next).toBeFocused();
  }
  await title.fill('Typed');
  await keyboard.press('Escape');
  await expect(page.getByRole('dialog', { name: 'Discard your changes?' })).toBeVisible();
  await keyboard.press('Escape');
  await expect(title).toHaveValue('Typed');
  await title.fill('Older');
  await keyboard.press('Escape');
  await expect(card(page, 'Older').getByRole('button', { name: 'More' })).toBeFocused();

  await keyboard.press('Shift+Tab');
  await keyboard.press('Delete');
  await expect(page.getByRole('article')).toHaveText([/Newer/]);
  await expect(button(page, 'Newer')).toBeFocused();
});

test('a swipe sends a card to the trash, and a short one does not', async ({ launch }) => {
  const app = await launch({ size: 'phone', path: null });
  const { page } = app;
  await addNote(app, 'Keep');
  await addNote(app, 'Scrap');
  await app.open('/library/notes');
  const touch = await page.context().newCDPSession(page);

  async function swipe(title: string, distance: number) {
    await card(page, title).waitFor();
    const box = (await card(page, title).boundingBox())!;
    const at = (moved: number) => [{ x: 300 - moved, y: box.y + box.height / 2 }];
    await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
    for (let moved = 20; moved <= distance; moved += 20) {
      await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(moved) });
    }
    await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  await swipe('Keep', 60);
  await swipe('Scrap', 220);
  await expect(page.getByRole('article')).toHaveText([/Keep/]);
  await button(page, 'Undo').click();
  await expect(page.getByRole('article')).toHaveCount(2);
});

test('a locked folder shows nothing of itself, and closes again when it is left', async ({
  app,
  app: { page },
}) => {
  const password = 'harbour lights';
  const diary = await addFolder(app, 'Diary');
  const inner = await addFolder(app, 'Hidden year', diary.id);
  await addNote(app, 'Hidden entry', 'Words', inner.id);
  await addNote(app, 'Plain');
  await app.workspace.lock.setPassword(password);
  await app.workspace.lock.lock([diary.id]);
  await app.open('/library/notes');
  const prompt = page.getByLabel('Password', { exact: true });

  await choose(page, 'Plain', 'Move');
  await expect(page.getByRole('dialog').getByRole('button', { name: 'Diary, Locked' })).toBeVisible();
  await expect(page.getByText('Hidden')).toHaveCount(0);
  await page.keyboard.press('Escape');

  await button(page, 'Diary, Locked').click();
  await prompt.fill(password);
  await prompt.press('Enter');
  await button(page, 'Hidden year').click();
  await button(page, 'Hidden entry').click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Hidden entry');
  await button(page, 'Back').click();
  await expect(card(page, 'Hidden entry')).toBeVisible();

  await page.getByRole('link', { name: 'Settings' }).click();
  await expect(page.getByText('Hidden')).toHaveCount(0);
  await button(page, 'Back').click();
  await button(page, 'Diary, Locked').click();
  await expect(prompt).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(card(page, 'Plain')).toBeVisible();
  await expect(page.getByText('Hidden')).toHaveCount(0);
});

test('an address that leads nowhere offers a way back', async ({ app, app: { page } }) => {
  await app.open('/library/notes?folder=gone');
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  await app.open('/library/poems');
  await expect(page.getByText('This page does not exist')).toBeVisible();
  await button(page, 'Home').click();
  await expect(page.getByRole('heading', { name: 'Recent' })).toBeVisible();
});

test('on a full disk, a rename says why it failed and keeps what was typed', async ({
  app,
  app: { page },
}) => {
  await addNote(app, 'Harbour');
  await app.open('/library/notes');
  await choose(page, 'Harbour', 'Rename');
  await page.getByRole('textbox', { name: 'Title' }).fill('Harbour song');
  await app.setFreeBytes(0);
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText(/full|space/);
  await app.setFreeBytes(null);
  await button(page, 'Save').click();
  await expect(button(page, 'Harbour song')).toBeVisible();
});

test('columns run from the right in Arabic', async ({ launch }) => {
  const app = await launch({ settings: { language: 'ar' }, path: null });
  await addNote(app, 'Older');
  await addNote(app, 'Newer');
  await app.open('/library/notes');
  const left = async (title: string) => (await card(app.page, title).boundingBox())!.x;
  await expect.poll(async () => (await left('Newer')) - (await left('Older'))).toBeGreaterThan(300);
});
