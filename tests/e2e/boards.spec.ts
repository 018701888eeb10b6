import type { Locator, Page } from '@playwright/test';
import type { BoardElement } from '@/core/boards/schema';
import { expect, test, type App } from './harness';
import { drag, draw, locate, pickImage, press } from './support/canvas';

const boardOf = (page: Page) => page.getByRole('application', { name: 'Canvas' });
const elementOf = (page: Page, name: string) => boardOf(page).getByRole('button', { name, exact: true });
const namesOf = (page: Page) =>
  boardOf(page)
    .getByRole('button')
    .evaluateAll((all) => all.map((one) => one.ariaLabel));

async function pull(page: Page, handle: Locator, dx: number, dy: number) {
  const box = (await handle.boundingBox())!;
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await drag(
    page,
    [0, 0.5, 1].map((share) => ({ x: x + dx * share, y: y + dy * share })),
  );
}

const card = (text: string, x: number): BoardElement => ({
  id: text,
  x,
  y: 0,
  w: 120,
  h: 80,
  rot: 0,
  content: { type: 'text', text },
});

async function openBoard(app: App) {
  const payload = { elements: [card('Salt', -80), card('Rope', 80)] };
  const { id } = await app.workspace.items.create({ kind: 'board', folderId: null, title: 'Mood', payload });
  await app.open(`/item/board/${id}`);
  await elementOf(app.page, 'Salt').waitFor();
  return async () => (await app.workspace.items.get(id, 'board')).payload.elements;
}

test('elements are added, dragged, resized, turned and re-layered, and survive a kill @phone', async ({
  app,
}) => {
  const { page } = app;
  await app.open('/library/boards');
  await page.getByRole('button', { name: 'New board' }).first().click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Harbour');
  await pickImage(page, 'Add image');
  await pull(page, elementOf(page, 'Image'), -30, -140);
  await pull(page, page.getByTestId('resize-handle'), -60, -40);
  await press(page, 'Add text');
  await page.getByRole('textbox', { name: 'Text' }).fill('Wet stone');
  await press(page, 'Done');
  await pull(page, page.getByTestId('rotate-handle'), 90, 0);
  await press(page, 'Add drawing');
  await draw(page, [0.2, 0.2], [0.5, 0.7], [0.8, 0.3]);
  await press(page, 'Done');
  await press(page, 'Send backward');
  await press(page, 'Back');
  await expect(page.getByRole('article').getByText('Wet stone')).toBeVisible();

  await app.restart('/library/boards');
  const [hit] = await app.workspace.library.search({ text: 'stone', limit: 1 });
  const [image, , text] = (await app.workspace.items.get(hit!.item.id, 'board')).payload.elements;
  expect([image!.x, image!.y, image!.w, image!.h, text!.rot].map(Math.round)).toEqual([
    -60, -160, 180, 120, 45,
  ]);
  await page.getByRole('button', { name: /^Harbour/ }).click();
  await expect.poll(() => namesOf(page)).toEqual(['Image', 'Drawing', 'Wet stone']);
  await expect(elementOf(page, 'Image').locator('img')).toHaveJSProperty('naturalWidth', 480);
  await expect(elementOf(page, 'Drawing').locator('path')).toHaveCount(1);
});

test('the keyboard alone moves, resizes, turns, re-layers, edits and deletes', async ({ app }) => {
  const { page } = app;
  const stored = await openBoard(app);
  await boardOf(page).focus();
  for (const key of ['Tab', 'ArrowDown', 'Shift+ArrowLeft', '+', 'r', 'PageUp', 'Enter'])
    await page.keyboard.press(key);
  await page.getByRole('textbox', { name: 'Text' }).fill('Sea salt');
  await page.keyboard.press('Escape');
  await expect
    .poll(stored)
    .toMatchObject([{ id: 'Rope' }, { x: -120, y: 8, w: 132, rot: 15, content: { text: 'Sea salt' } }]);
  await page.keyboard.press('Delete');
  await expect.poll(() => namesOf(page)).toEqual(['Rope']);
  await page.keyboard.press('Control+z');
  await expect.poll(() => namesOf(page)).toEqual(['Rope', 'Sea salt']);
});

test('panning and zooming move the view and change nothing', async ({ app }) => {
  const { page } = app;
  await openBoard(app);
  const box = () => elementOf(page, 'Salt').boundingBox();
  const start = (await box())!;
  const [ground] = await locate(boardOf(page), [0.1, 0.1]);
  await drag(page, [ground!, { x: ground!.x + 50, y: ground!.y + 30 }]);
  await page.mouse.move(ground!.x, ground!.y);
  await page.mouse.wheel(0, 100);
  await expect.poll(box).toEqual({ ...start, x: start.x + 50, y: start.y - 70 });
  await press(page, 'Zoom in');
  await expect.poll(async () => (await box())!.width).toBe(start.width * 1.25);
  await press(page, 'Show all');
  await expect.poll(box).toEqual(start);
  await expect(page.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('an image that was deleted and saved comes back with undo', async ({ app }) => {
  const { page } = app;
  const stored = await openBoard(app);
  await pickImage(page, 'Add image');
  await expect.poll(stored).toHaveLength(3);
  await press(page, 'Delete');
  await expect.poll(stored).toHaveLength(2);
  await press(page, 'Undo');
  await expect.poll(stored).toHaveLength(3);
  await app.restart(new URL(page.url()).pathname);
  await expect(elementOf(page, 'Image').locator('img')).toHaveJSProperty('naturalWidth', 480);
});

test('ink in an open pad is dropped only after a question, and kept when the app is left', async ({
  app,
}) => {
  const { page } = app;
  const stored = await openBoard(app);
  await press(page, 'Add drawing');
  await draw(page, [0.2, 0.2], [0.8, 0.3]);
  await press(page, 'Cancel');
  await press(page.getByRole('dialog', { name: 'Discard these changes?' }), 'Cancel');
  await app.setHidden(true);
  await expect
    .poll(async () => (await stored())[2]?.content)
    .toMatchObject({ drawing: { strokes: [{ tool: 'pen' }] } });
});
