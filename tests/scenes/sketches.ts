import { paperOf, press } from '../e2e/support/canvas';
import type { Tour } from '../gallery/tour';
import { drawingOf, harbour, scribbles } from '../support/drawings';

export const tour: Tour = {
  options: { path: null },
  async play(app, show) {
    const { page, workspace } = app;
    const { width, height } = page.viewportSize()!;
    const sketches = {
      'Warming up': drawingOf(scribbles(60), 1500, 1000),
      'Sunday boat': width > height ? harbour() : harbour(1000, 1500),
    };
    for (const [title, payload] of Object.entries(sketches)) {
      await workspace.items.create({ kind: 'sketch', folderId: null, title, payload });
    }
    await app.open('/library/sketches');
    const card = page.getByRole('button', { name: 'Sunday boat' });
    await card.waitFor();
    await show('library');
    await card.click();
    await paperOf(page).waitFor();
    await show('editor');
    await press(page, 'Colour');
    await page.getByRole('button', { name: 'Violet' }).hover();
    await show('colours');
  },
};
