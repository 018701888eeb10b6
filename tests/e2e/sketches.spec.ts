import fs from 'node:fs';
import type { Page } from '@playwright/test';
import { EXPORT_CANVAS } from '@/theme/inks';
import { drawingOf } from '../support/drawings';
import { readPng } from '../support/pixels';
import { expect, test, type App } from './harness';
import { choose, draw, locate, paperOf, press } from './support/canvas';

const marks = (page: Page) => paperOf(page).locator('path');

async function openSketch(app: App) {
  const { id } = await app.workspace.items.create({
    kind: 'sketch',
    folderId: null,
    title: 'Study',
    payload: drawingOf([]),
  });
  await app.open(`/item/sketch/${id}`);
  return async () => (await app.workspace.items.get(id, 'sketch')).payload.strokes;
}

test('a sketch is drawn with every tool, survives a kill, and exports in dark ink on white @phone', async ({
  launch,
}) => {
  const app = await launch({ settings: { theme: 'dark' }, path: '/library/sketches' });
  const { page } = app;
  await page.getByRole('button', { name: 'New sketch' }).first().click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Window');
  await choose(page, 'Width 4');
  for (const [tool, from, to] of [
    ['Pencil', [0.1, 0.8], [0.9, 0.8]],
    ['Pen', [0.1, 0.9], [0.9, 0.9]],
    ['Eraser', [0.7, 0.75], [0.7, 0.95]],
    ['Rectangle', [0.2, 0.2], [0.8, 0.6]],
    ['Line', [0.6, 0.1], [0.6, 0.7]],
    ['Ellipse', [0.3, 0.3], [0.5, 0.5]],
  ] as const) {
    await choose(page, tool);
    await draw(page, [...from], [...to]);
  }
  await press(page, 'Colour');
  await press(page, 'Red');
  await choose(page, 'Fill');
  await draw(page, [0.25, 0.25]);
  await expect(marks(page)).toHaveCount(7);
  const drawn = await paperOf(page).innerHTML();
  await press(page, 'Back');
  const card = page.getByRole('button', { name: /^Window/ });
  await expect(page.getByRole('article').locator('path[stroke-opacity]')).toHaveCount(5);

  await app.restart('/library/sketches');
  await card.click();
  await expect.poll(() => paperOf(page).innerHTML()).toBe(drawn);

  const download = page.waitForEvent('download');
  await press(page, 'More');
  await page.getByRole('menuitem', { name: 'Export PNG' }).click();
  expect((await download).suggestedFilename()).toBe('Window.png');
  const { at } = readPng(fs.readFileSync(await (await download).path()));
  const { paper, inks } = EXPORT_CANVAS;
  expect({
    filled: at(0.55, 0.55),
    island: at(0.4, 0.4),
    beyondLine: at(0.7, 0.4),
    outside: at(0.1, 0.4),
    pen: at(0.3, 0.9),
    erased: at(0.7, 0.9),
  }).toEqual({
    filled: inks.red,
    island: paper,
    beyondLine: paper,
    outside: paper,
    pen: inks.ink,
    erased: paper,
  });
});

test('undo goes back a hundred steps, and redo returns', async ({ app }) => {
  const { page } = app;
  await openSketch(app);
  const spots = await locate(
    paperOf(page),
    ...Array.from({ length: 102 }, (_, n): [number, number] => [0.1 + n / 130, 0.5]),
  );
  for (const { x, y } of spots) await page.mouse.click(x, y);
  // By now the first hundred are one bitmap.
  await expect(marks(page)).toHaveCount(2);
  const shown = readPng(await paperOf(page).screenshot());
  expect(shown.at(0.1, 0.5)).not.toBe(shown.at(0.1, 0.4));
  for (let step = 0; step < spots.length; step++) await page.keyboard.press('Control+z');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeDisabled();
  await expect(marks(page)).toHaveCount(2);
  await press(page, 'Redo');
  await page.keyboard.press('Control+Shift+z');
  await expect(marks(page)).toHaveCount(4);
  await draw(page, [0.5, 0.2]);
  await expect(page.getByRole('button', { name: 'Redo' })).toBeDisabled();
});

test('a resting palm leaves no mark beside a pen, and right to left mirrors nothing', async ({ launch }) => {
  const app = await launch({ size: 'tablet', settings: { language: 'ar' }, path: null });
  const stored = await openSketch(app);
  const paper = app.page.locator('[role=img][dir=ltr]');
  const [palm, slid, from, to] = await locate(paper, [0.8, 0.8], [0.7, 0.9], [0.1, 0.1], [0.4, 0.1]);
  const session = await app.page.context().newCDPSession(app.page);
  const pen = { pointerType: 'pen', button: 'left', clickCount: 1 } as const;
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [palm!] });
  await session.send('Input.dispatchMouseEvent', { type: 'mousePressed', ...from!, ...pen });
  await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [slid!] });
  await session.send('Input.dispatchMouseEvent', { type: 'mouseMoved', ...to!, ...pen });
  await session.send('Input.dispatchMouseEvent', { type: 'mouseReleased', ...to!, ...pen });
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect
    .poll(async () => (await stored()).map(({ points }) => points.map(Math.round)))
    .toEqual([[40, 30, 160, 30]]);
  const mark = (await paper.locator('path').boundingBox())!;
  expect(mark.x + mark.width / 2).toBeCloseTo((from!.x + to!.x) / 2, -1);
});
