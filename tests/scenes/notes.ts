import type { Tour } from '../gallery/tour';
import { landscapePng } from '../support/files';
import { checklist, createNote, heading, insertInNote, noteBody, paragraph } from '../support/notes';

const wave = (row: number) =>
  Array.from({ length: 90 }, (_, step) => [
    60 + step * 9 + 22 * Math.cos(step * 0.9),
    90 + row * 110 + 30 * Math.sin(step * 0.9),
  ]).flat();
const drawing = {
  width: 1000,
  height: 290,
  strokes: ['ink', 'blue'].map((color, row) => ({ tool: 'pen', color, width: 6, points: wave(row) })),
};

export const tour: Tour = {
  async play(app, show) {
    const { page, workspace } = app;
    await createNote(workspace, 'From a newer version', [
      paragraph('Which key suits the bridge?'),
      { type: 'poll' },
    ]);
    await createNote(workspace, 'Harbour song', [
      heading('Second verse'),
      paragraph('The ferries sleep along the quay, and every light is doubled in the water.'),
      checklist({
        'Find a rhyme for lantern': true,
        'Try it in D minor': false,
        'Record the gulls at dawn': false,
      }),
      { type: 'handwriting', attrs: { drawing } } as never,
      paragraph('البحر هادئ هذا المساء'),
    ]);
    await app.open('/library/notes');
    await page.getByText('1 of 3').waitFor();
    await show('cards');

    await page.getByRole('button', { name: 'Harbour song' }).click();
    await noteBody(page).getByText('The ferries').click();
    await insertInNote(page, 'Voice memo');
    await page
      .getByRole('dialog')
      .getByText(/0:0[1-9]/)
      .waitFor();
    await page.getByRole('dialog').getByRole('button', { name: 'Stop' }).click();
    await noteBody(page).getByRole('button', { name: 'Play' }).waitFor();
    await noteBody(page).pressSequentially('Slower, with the capo on two.');
    await show('editor');

    const choosing = page.waitForEvent('filechooser');
    await insertInNote(page, 'Image');
    await (
      await choosing
    ).setFiles({ name: 'quay.png', mimeType: 'image/png', buffer: landscapePng(2, 900, 600) });
    await noteBody(page).getByRole('button', { name: 'Image' }).click();
    await page.getByRole('dialog').getByRole('img', { name: 'Image' }).waitFor();
    await show('image');
    await page.keyboard.press('Escape');
    await page.getByRole('dialog').waitFor({ state: 'hidden' });

    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('button', { name: 'From a newer version' }).click();
    await page.getByText('needs a newer version').waitFor();
    await show('read-only');

    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('button', { name: 'New note' }).click();
    await noteBody(page).waitFor();
    await show('new');
  },
};
