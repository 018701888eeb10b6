import { button, importInto, recordClip, stallImport, upload } from '../e2e/support/media';
import type { Tour } from '../gallery/tour';
import { hollowMp4, landscapePng, storePhoto } from '../support/files';

const PHOTOS = ['Ridge at six', 'Salt flats', 'Cover idea', 'Blue hour', 'North shore', 'Harbour at dawn'];

export const tour: Tour = {
  options: { path: null },
  async play(app, show) {
    const { page, workspace } = app;
    for (const name of ['Album covers', 'Locations']) {
      await workspace.library.createFolder({ area: 'images', parentId: null, name });
    }
    for (const [seed, name] of PHOTOS.entries())
      await storePhoto(workspace, name, landscapePng(seed, 800, 600));
    await app.open('/library/images');
    await importInto(page, [upload('IMG_2041.jpg', 'cut short')]);
    await page.getByText('IMG_2041.jpg').waitFor();
    await show('not-imported');
    await button(page, 'Close').click();
    const resume = await stallImport(page);
    await show('grid');
    await button(page, 'Cancel').click();
    await resume();

    await button(page, 'North shore').click();
    await page.getByRole('img', { name: 'North shore' }).waitFor();
    await show('viewer');
    await button(page, 'More').click();
    await page.getByRole('menuitem', { name: 'Albums' }).click();
    await page.getByRole('checkbox', { name: 'Locations' }).check();
    await show('albums');

    await app.open('/library/videos');
    await importInto(page, [
      upload('Rehearsal.MOV', hollowMp4('hvc1')),
      upload('Tide.webm', await recordClip(page)),
    ]);
    await button(page, 'Tide.webm').click();
    await page.locator('video').waitFor();
    await show('video');
    await button(page, 'Next').click();
    await page.getByText('HEVC').waitFor();
    await show('missing-codec');
  },
};
