import type { Locator } from '@playwright/test';
import { expect, test } from '../e2e/harness';
import { button, choose, importInto, pixelSize, saved, upload } from '../e2e/support/media';
import { importSample, sampleBytes, samplePath } from './support';

test.use({ appOptions: { path: null } });

const CELLS = 20;

/** Looks at a loaded image as a grid of 20 × 20 colours. */
async function look(image: Locator) {
  await expect.poll(() => pixelSize(image)).not.toEqual([0, 0]);
  const [width, height] = await pixelSize(image);
  const data = await image.evaluate((element: HTMLImageElement, cells) => {
    const context = new OffscreenCanvas(cells, cells).getContext('2d');
    context.imageSmoothingQuality = 'high';
    context.drawImage(element, 0, 0, cells, cells);
    return [...context.getImageData(0, 0, cells, cells).data];
  }, CELLS);
  const at = (x: number, y: number) => {
    const [red, green, blue, alpha] = data.slice((y * CELLS + x) * 4);
    return { red, green, blue, alpha };
  };
  return { shape: width / height, at };
}

function blueAboveCoral({ at }) {
  expect(at(2, 1).blue - at(2, 1).red).toBeGreaterThan(80);
  expect(at(2, 18).red - at(2, 18).blue).toBeGreaterThan(80);
}

const SAMPLES = {
  // Sky at the top left, a cliff at the top right.
  'exif-rotated.jpg'({ shape, at }) {
    expect(shape).toBeCloseTo(3 / 2, 1);
    expect(at(1, 3).blue - at(19, 3).blue).toBeGreaterThan(80);
    expect(at(1, 3).blue - at(1, 17).blue).toBeGreaterThan(80);
  },
  // A dark figure, left of the middle and below it.
  'exif-mirrored.jpg'({ shape, at }) {
    expect(shape).toBeCloseTo(2 / 3, 1);
    expect(at(11, 13).green - at(8, 13).green).toBeGreaterThan(80);
  },
  'PHONE.HEIC': blueAboveCoral,
  'picture.webp': blueAboveCoral,
  'transparent.png'({ at }) {
    expect([at(0, 0).alpha, at(10, 10).alpha]).toEqual([0, 255]);
  },
};

for (const [name, check] of Object.entries(SAMPLES)) {
  test(`${name} is shown as it was taken in the grid and the viewer, and its bytes are kept`, async ({
    app,
  }) => {
    const card = await importSample(app, 'images', `images/${name}`);
    check(await look(card.locator('img')));
    await card.click();
    check(await look(app.page.getByRole('img', { name })));
    expect(await saved(button(app.page, 'Export'))).toEqual({ name, bytes: sampleBytes(`images/${name}`) });
  });

  test(`${name} is shown as it was taken in a note and on a board`, async ({ app }) => {
    const { page } = app;
    await app.open('/library/notes');
    await button(page, 'New note').click();
    await choose(button(page, 'Image'), samplePath(`images/${name}`));
    check(await look(page.frameLocator('iframe').locator('img[src^="data:"]')));

    await app.open('/library/boards');
    await button(page, 'New board').click();
    await choose(button(page, 'Add image'), samplePath(`images/${name}`));
    check(await look(page.getByRole('application').locator('img')));
  });
}

test('a HEIC that is cut short is named, and the whole one beside it arrives', async ({ app }) => {
  const whole = sampleBytes('images/PHONE.HEIC');
  await app.open('/library/images');
  await importInto(app.page, [
    upload('header.heic', whole.subarray(0, 64)),
    upload('half.heic', whole.subarray(0, whole.length / 2)),
    upload('whole.heic', whole),
  ]);
  const report = app.page.getByRole('dialog', { name: 'Not imported' });
  await expect(report).toContainText(/header\.heic.*half\.heic/);
  await button(report, 'Close').click();
  await expect(app.page.getByRole('article')).toHaveText(['whole.heic']);
});
