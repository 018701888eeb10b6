import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { embedsOf } from '@/core/notes/embeds';
import { createNote, insertInNote, noteBody, paragraph } from '../support/notes';
import { expect, test, type App } from './harness';

test.use({ appOptions: { path: null } });

async function openNote(app: App) {
  const { id } = await createNote(app.workspace, 'Harbour', [paragraph('Ideas')]);
  const route = `/item/note/${id}`;
  await app.open(route);
  await noteBody(app.page).click();
  const stored = () => app.workspace.items.get(id, 'note');
  return { route, stored, embeds: async () => embedsOf((await stored()).payload.doc) };
}

async function addImage(page: Page) {
  const png = new PNG({ width: 300, height: 100 });
  png.data.fill(200);
  const choosing = page.waitForEvent('filechooser');
  await insertInNote(page, 'Image');
  await (await choosing).setFiles({ name: 'quay.png', mimeType: 'image/png', buffer: PNG.sync.write(png) });
  await expectImage(page);
}

async function expectImage(page: Page) {
  const image = noteBody(page).getByRole('button', { name: 'Image' }).locator('img');
  await expect
    .poll(() => image.evaluate((shown: HTMLImageElement) => shown.naturalWidth / shown.naturalHeight))
    .toBe(3);
}

async function drawLine(page: Page, height: number) {
  const canvas = page.getByRole('dialog').getByLabel('Canvas');
  await canvas.hover({ position: { x: 40, y: height } });
  await page.mouse.down();
  await canvas.hover({ position: { x: 200, y: height } });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Done' }).click();
}

test('a memo, handwriting and an image survive a restart, and play or reopen in place @phone', async ({
  app,
}) => {
  const { page } = app;
  const inNote = (name: string) => noteBody(page).getByRole('button', { name });
  const { route, embeds } = await openNote(app);
  await insertInNote(page, 'Voice memo');
  await expect(page.getByRole('dialog')).toContainText(/0:0[2-9]/);
  await page.getByRole('dialog').getByRole('button', { name: 'Stop' }).click();
  await expect(inNote('Play')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(noteBody(page)).toBeFocused();
  await insertInNote(page, 'Handwriting');
  await drawLine(page, 40);
  await expect(inNote('Handwriting')).toBeVisible();
  await expect(noteBody(page)).toBeFocused();
  await addImage(page);
  await page.keyboard.type('The end');
  await expect(noteBody(page).locator('p').last()).toHaveText('The end');
  await expect
    .poll(async () => (await embeds()).map(({ type }) => type))
    .toEqual(['voiceMemo', 'handwriting', 'image']);

  await app.restart(route);
  await inNote('Play').click();
  await expect(noteBody(page).locator('.played').first()).toBeVisible();
  await inNote('Handwriting').click();
  await drawLine(page, 90);
  await expect.poll(async () => (await embeds())[1]?.attrs).toMatchObject({ drawing: { strokes: [{}, {}] } });
  await inNote('Image').click();
  await expect(page.getByRole('dialog').getByRole('img', { name: 'Image' })).toBeVisible();
  await expectImage(page);
});

test('a removed image goes from storage, and comes back with Undo or Paste', async ({ app }) => {
  const { page } = app;
  const { route, stored } = await openNote(app);
  const files = async () => Object.keys((await stored()).attachments).length;
  await addImage(page);
  await expect.poll(files).toBe(2);
  await noteBody(page).getByRole('button', { name: 'Remove' }).click();
  await expect.poll(files).toBe(0);
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect.poll(files).toBe(2);

  await page.keyboard.press('ControlOrMeta+A');
  await page.keyboard.press('ControlOrMeta+X');
  await expect.poll(files).toBe(0);
  await page.keyboard.press('ControlOrMeta+V');
  await expect.poll(files).toBe(2);
  await app.restart(route);
  await expectImage(page);
});
