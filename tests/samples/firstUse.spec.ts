import { expect, test } from '../e2e/harness';
import { button, card, choose } from '../e2e/support/library';
import { importInto } from '../e2e/support/media';
import { noteBody } from '../support/notes';
import { samplePath } from './support';

test('a new user writes, records and imports, files it all, and finds it after a restart', async ({
  launch,
}) => {
  const app = await launch({ firstLaunch: true });
  const { page } = app;
  const title = page.getByRole('textbox', { name: 'Title' });
  for (const step of ['Continue', 'Continue', 'Skip']) await button(page, step).click();

  await button(page, 'Create').click();
  await button(page, 'New note').click();
  await expect(noteBody(page)).toBeFocused();
  await button(page, 'Checklist').click();
  await expect(noteBody(page).getByRole('checkbox')).toHaveCount(1);
  await page.keyboard.type('Strings\nCapo');
  await title.fill('Gig bag');
  await button(page, 'Back').click();

  await button(page, 'Create').click();
  await button(page, 'New recording').click();
  await page
    .getByRole('dialog')
    .getByText(/0:0[2-9]/)
    .waitFor();
  await button(page, 'Stop').click();
  await title.fill('Harbour chorus');
  await button(page, 'Back').click();

  await button(page, 'Create').click();
  await importInto(page, samplePath('images/exif-rotated.jpg'));
  await expect(card(page, 'exif-rotated')).toBeVisible();

  const made = [
    { area: 'Notes', name: 'Gig bag', query: 'capo' },
    { area: 'Recordings', name: 'Harbour chorus', query: 'chor' },
    { area: 'Images', name: 'exif-rotated', query: 'rotated' },
  ];
  for (const { area, name } of made) {
    await page.getByRole('link', { name: area }).click();
    await page.getByRole('heading', { name: area, level: 1 }).waitFor();
    await button(page, 'New folder').click();
    await page.getByRole('textbox', { name: 'Folder name' }).fill('Tour');
    await page.keyboard.press('Enter');
    await choose(page, name, 'Move');
    await page.getByRole('dialog', { name: 'Move to' }).getByRole('button', { name: 'Tour' }).click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }

  await app.restart();
  for (const { name, query } of made) {
    await page.getByRole('searchbox').fill(query);
    await expect(page.getByRole('article')).toHaveText([new RegExp(name)]);
    const [{ item }] = await app.workspace.library.search({ text: query, limit: 1 });
    expect(await app.workspace.library.entry(item.folderId)).toMatchObject({ title: 'Tour' });
  }
});
