import type { Page } from '@playwright/test';
import { expect, test, type App } from './harness';

test.use({ appOptions: { path: null } });

const cell = (page: Page, address: string) =>
  page.getByRole('cell', { name: new RegExp(`^${address}(,|$)`) });

async function enter(page: Page, address: string, input: string) {
  await cell(page, address).click();
  await page.keyboard.type(`${input}\n`);
}

async function openTable(app: App, cells: Record<string, string>, rows = 6, cols = 3) {
  const { id } = await app.workspace.items.create({
    kind: 'table',
    folderId: null,
    title: 'Budget',
    payload: { rows, cols, cells },
  });
  await app.open(`/item/table/${id}`);
  await cell(app.page, 'A1').click();
  return {
    route: `/item/table/${id}`,
    stored: async () => (await app.workspace.items.get(id, 'table')).payload,
  };
}

async function choose(page: Page, menu: string, name: string) {
  await page.getByRole('button', { name: menu }).click();
  await page.getByRole('menuitem', { name }).click();
}

test('formulas follow edits, find cycles and survive a kill @check-4', async ({ app }) => {
  const { page } = app;
  await app.open('/library/tables');
  await page.getByRole('button', { name: 'New table' }).first().click();
  await enter(page, 'A1', '4');
  await page.keyboard.type('6\n=SUM(A1:A2)\n');
  await expect(cell(page, 'A3')).toHaveText('10');
  await enter(page, 'A1', '5');
  await expect(cell(page, 'A3')).toHaveText('11');
  await enter(page, 'A4', '=A3+A4');
  await enter(page, 'B1', '=A4');
  await expect(cell(page, 'B1')).toHaveText('#CYCLE');
  await expect(cell(page, 'A4')).toHaveText('#CYCLE');

  await expect.poll(async () => (await app.workspace.items.ofKind('table'))[0]?.payload.cells.B1).toBe('=A4');
  await app.restart('/library/tables');
  await page.getByRole('article').getByRole('button').first().click();
  await expect(cell(page, 'A3')).toHaveText('11');
  await expect(cell(page, 'B1')).toHaveText('#CYCLE');
});

test('adding and deleting rows adjusts references, and can be undone', async ({ app }) => {
  const { page } = app;
  await openTable(app, { A1: '4', A2: '6', B3: '=SUM(A1:A2)', C3: '=A1' });
  await choose(page, 'Rows', 'Add row below');
  await expect(cell(page, 'B4')).toHaveText('10');
  await enter(page, 'A2', '1');
  await expect(cell(page, 'B4')).toHaveText('11');
  await cell(page, 'A1').click();
  await choose(page, 'Rows', 'Delete row');
  await expect(cell(page, 'B3')).toHaveText('7');
  await cell(page, 'C3').click();
  await expect(cell(page, 'C3')).toHaveText('#REF');
  await expect(page.getByText('names a cell that does not exist')).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(cell(page, 'C4')).toHaveText('4');
});

test('the keyboard moves, replaces, clears and cancels', async ({ app }) => {
  const { keyboard } = app.page;
  const { stored } = await openTable(app, { A1: 'keep', B1: 'clear', B2: 'replace', C2: 'ex' });
  await keyboard.type('never');
  for (const key of ['Escape', 'ArrowRight', 'Delete', 'ArrowDown', 'x', 'Tab', 'F2', 't'])
    await keyboard.press(key);
  await expect.poll(async () => (await stored()).cells).toEqual({ A1: 'keep', B2: 'x', C2: 'ext' });
});

test('a full table draws only what is in view, and says that it is full', async ({ app }) => {
  const { page } = app;
  await openTable(app, { A1: '=AX500*2', AX500: '21' }, 500, 50);
  await expect(cell(page, 'A1')).toHaveText('42');
  await page.mouse.wheel(10_000, 30_000);
  await expect(cell(page, 'AX500')).toBeInViewport();
  expect(await page.getByRole('cell').count()).toBeLessThan(600);
  for (let presses = 0; presses < 3; presses++) await page.keyboard.press('PageDown');
  await expect(cell(page, 'A31')).toBeInViewport();
  await choose(page, 'Columns', 'Add column after');
  await expect(page.getByText('up to 500 rows and 50 columns')).toBeVisible();
});

test('numbers are typed in one locale and mean the same in another', async ({ launch }) => {
  const app = await launch({ locale: 'en-DE', path: null });
  const { stored } = await openTable(app, {});
  await app.page.keyboard.type('1,5\n=A1×2,5\n');
  await expect(cell(app.page, 'A2')).toHaveText('3,75');
  await expect.poll(async () => (await stored()).cells).toEqual({ A1: '1.5', A2: '=A1×2.5' });
});
