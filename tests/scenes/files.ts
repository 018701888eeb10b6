import { PDFDocument } from '@cantoo/pdf-lib';
import {
  button,
  drawSignature,
  importInto,
  pageToSign,
  seal,
  signaturePad,
  upload,
} from '../e2e/support/media';
import type { Tour } from '../gallery/tour';
import { landscapePng, makePdf, storeFile } from '../support/files';

const LYRICS =
  'Harbour song\n\nThe lamps go out along the pier,\nthe boats come home by ear.\nI kept your coat, I kept the key,\nI left the rest to sea.';

const LOOPS = Array.from({ length: 80 }, (_, step) => [
  0.14 + step * 0.009 + 0.05 * Math.cos(step / 2),
  0.55 - (0.3 - step * 0.003) * Math.sin(step / 2),
]);

export const tour: Tour = {
  options: { path: null },
  async play(app, show) {
    const { page, workspace } = app;
    const statement = await PDFDocument.load(await makePdf());
    statement.encrypt({ userPassword: 'royalties' });
    await storeFile(workspace, 'Royalty statement.pdf', await statement.save());
    await storeFile(workspace, 'Lyrics.txt', Buffer.from(LYRICS));
    await storeFile(workspace, 'Studio agreement.pdf', await makePdf(3));

    await app.open('/library/files');
    await importInto(page, [upload('Poster.png', landscapePng(2))]);
    await button(page, 'Poster.png').waitFor();
    await show('list');
    await button(page, 'Lyrics.txt').click();
    await page.getByText('Harbour song').waitFor();
    await show('text');
    await button(page, 'Back').click();
    await button(page, 'Royalty statement.pdf').click();
    await page.getByLabel('PDF password').waitFor();
    await show('pdf-password');
    await button(page, 'Back').click();

    await button(page, 'Studio agreement.pdf').click();
    await button(page, 'Sign').click();
    await drawSignature(page, LOOPS, 1);
    await show('signature-pad');
    await button(signaturePad(page), 'Save').click();
    await pageToSign(page).waitFor();
    await page.getByRole('dialog').locator('canvas').waitFor();
    await show('signing');

    await seal(page);
    await button(page, 'Verify').click();
    await page.getByText('Intact').waitFor();
    await page.locator('canvas:visible').first().waitFor();
    await show('sealed');
    await button(page, 'Receipt').click();
    await button(page, 'Export receipt').waitFor();
    await show('receipt');
  },
};
