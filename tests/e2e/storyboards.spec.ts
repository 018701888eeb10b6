import type { Page } from '@playwright/test';
import { blankPanel } from '@/core/storyboards/schema';
import { expect, test } from './harness';
import { choose, drag, draw, locate, pickImage, press } from './support/canvas';

const panelOf = (page: Page, number: number) => page.getByTestId('panel').nth(number - 1);
const gripOf = (page: Page, number: number) => page.getByRole('button', { name: `Reorder panel ${number}` });

async function addPanel(page: Page, caption: string, seconds: string) {
  await press(page, 'Add panel');
  await page.getByRole('textbox', { name: 'Caption' }).fill(caption);
  await page.getByRole('textbox', { name: 'Duration in seconds' }).fill(seconds);
}

test('panels are filled in, reordered by dragging and timed, and survive a kill @phone', async ({ app }) => {
  const { page } = app;
  await app.open('/library/storyboards');
  await page.getByRole('button', { name: 'New storyboard' }).first().click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Opening');
  await addPanel(page, 'The harbour at dawn', '60');
  await pickImage(page, 'Image');
  await page.getByRole('button', { name: 'Remove picture' }).waitFor();
  await press(page, 'Done');
  await addPanel(page, 'Hands on the rope', '2.5');
  await choose(page, 'Close-up');
  await press(page, 'Draw');
  await draw(page, [0.2, 0.2], [0.5, 0.7], [0.8, 0.3]);
  await press(page, 'Done');
  await press(page, 'Done');
  await expect(page.getByRole('main').getByText('2 panels · 1:02.5')).toBeVisible();

  const [[from], [to]] = [
    await locate(gripOf(page, 2), [0.5, 0.5]),
    await locate(gripOf(page, 1), [0.5, 0.3]),
  ];
  await drag(
    page,
    [0, 0.1, 0.2, 0.4, 0.6, 0.8, 1].map((share) => ({ x: from!.x, y: from!.y + (to!.y - from!.y) * share })),
    // The other panel makes way before this one is let go.
    () => expect.poll(async () => (await gripOf(page, 1).boundingBox())!.y).toBeGreaterThan(to!.y),
  );
  await expect(panelOf(page, 1)).toContainText('Hands on the rope');
  await press(page, 'Back');
  await expect(page.getByRole('article')).toContainText('2 panels · 1:02.5');

  await app.restart('/library/storyboards');
  await page.getByRole('button', { name: /^Opening/ }).click();
  await expect(panelOf(page, 1)).toContainText(/Close-up · 2.5 s.*Hands on the rope/);
  await expect(panelOf(page, 1).locator('path')).toHaveCount(1);
  await expect(panelOf(page, 2).locator('img')).toHaveJSProperty('complete', true);
  await expect(panelOf(page, 2).locator('img')).not.toHaveJSProperty('naturalWidth', 0);
});

test('the keyboard reorders, a bad duration is refused, and a deleted panel comes back with undo', async ({
  app,
}) => {
  const { page, workspace } = app;
  const payload = { panels: ['a', 'b', 'c'].map(blankPanel) };
  const { id } = await workspace.items.create({
    kind: 'storyboard',
    folderId: null,
    title: 'Opening',
    payload,
  });
  const order = async () =>
    (await workspace.items.get(id, 'storyboard')).payload.panels.map((panel) => panel.id).join('');
  await app.open(`/item/storyboard/${id}`);
  await gripOf(page, 1).focus();
  for (const key of ['ArrowUp', 'ArrowDown', 'ArrowDown', 'ArrowDown']) await page.keyboard.press(key);
  await expect.poll(order).toBe('bca');
  await expect(gripOf(page, 3)).toBeFocused();

  await panelOf(page, 2).click();
  await page.getByRole('textbox', { name: 'Duration in seconds' }).fill('0');
  await expect(page.getByRole('alert')).toHaveText('Enter 0.1 to 3600');
  await press(page, 'Delete');
  await expect(page.getByText('2 panels · 0:06')).toBeVisible();
  await press(page, 'Undo');
  await expect(page.getByText('3 panels · 0:09')).toBeVisible();
});
