import type { Tour } from '../gallery/tour';

const LINES = [
  ['Item', 'Days', 'Cost', 'Rate'],
  ['Studio', '3', '=B2*D2', '240'],
  ['Drummer', '1.5', '=B3*D3', '185.5'],
  ['Mastering', 'ask', '=B4*D4', '120'],
  ['So far', '=SUM(B2:B4)', '=SUM(C2:C3)', '=AVG(D2:D4)'],
];

export const tour: Tour = {
  async play(app, show) {
    const { page } = app;
    const cells = Object.fromEntries(
      LINES.flatMap((line, row) => line.map((input, column) => ['ABCD'[column]! + (row + 1), input])),
    );
    await app.workspace.items.create({
      kind: 'table',
      folderId: null,
      title: 'Album budget',
      payload: { rows: 20, cols: 8, cells },
    });
    await app.open('/library/tables');
    await page.getByText('Drummer').waitFor();
    await show('cards');
    await page.getByRole('button', { name: 'Album budget' }).click();
    await page.getByRole('cell', { name: 'C4' }).click();
    await show('editor');
    await page.getByRole('button', { name: 'Rows' }).click();
    await show('rows-menu');
  },
};
