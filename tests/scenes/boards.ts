import type { BoardElement, ElementContent } from '@/core/boards/schema';
import { draw, press } from '../e2e/support/canvas';
import type { Tour } from '../gallery/tour';
import { harbour } from '../support/drawings';
import { stagedImage } from './support/pictures';

const placed = (
  content: ElementContent,
  x: number,
  y: number,
  w: number,
  h: number,
  rot: number,
): BoardElement => ({ id: `${x} ${y}`, x, y, w, h, rot, content });

export const tour: Tour = {
  options: { path: null },
  async play(app, show) {
    const { page, workspace } = app;
    const elements = [
      placed(await stagedImage(app, 'dawn'), -110, -150, 330, 220, -4),
      placed({ ...(await stagedImage(app, 'dusk')), type: 'video' }, 130, 170, 270, 180, 3),
      placed({ type: 'drawing', drawing: harbour(1000, 1000) }, -140, 120, 240, 240, -2),
      placed({ type: 'text', text: 'Salt, rope and early light' }, 150, -40, 240, 130, 6),
    ];
    await workspace.items.create({
      kind: 'board',
      folderId: null,
      title: 'Album cover',
      payload: { elements },
    });
    await app.open('/library/boards');
    const card = page.getByRole('button', { name: 'Album cover' });
    await page.getByRole('article').locator('img').first().waitFor();
    await show('library');
    await card.click();
    const board = page.getByRole('application');
    await board.locator('img').first().waitFor();
    await board.getByRole('button', { name: 'Salt' }).focus();
    await show('editor');
    await press(page, 'Edit');
    await page.getByRole('textbox', { name: 'Text' }).waitFor();
    await show('text');
    await press(page, 'Done');
    await press(page, 'Add drawing');
    await draw(page, [0.2, 0.6], [0.3, 0.3], [0.45, 0.35], [0.55, 0.7], [0.7, 0.65], [0.8, 0.35]);
    await show('drawing');
    await press(page, 'Done');
    await press(page, 'Back');
    await page.getByRole('button', { name: 'New board' }).first().click();
    await page.getByText('An empty board').waitFor();
    await show('empty');
  },
};
