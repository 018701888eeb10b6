import type { Page } from '@playwright/test';
import { expect, test } from '../e2e/harness';
import { press } from '../e2e/support/canvas';
import { pixelSize, playsOn } from '../e2e/support/media';
import { samplePath } from './support';

test.use({ appOptions: { path: '/library/boards' } });
test.beforeEach(({ app }) => app.page.getByRole('button', { name: 'New board' }).first().click());

async function place(page: Page, type: 'Image' | 'Video', file: string) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, `Add ${type.toLowerCase()}`);
  await (await chooser).setFiles(samplePath(file));
  const element = page.getByRole('application').getByRole('button', { name: type });
  await expect.poll(() => pixelSize(element.locator('img'))).not.toEqual([0, 0]);
  return element;
}

for (const name of ['exif-rotated.jpg', 'exif-mirrored.jpg', 'PHONE.HEIC']) {
  test(`${name} lies on a board in its upright proportions`, async ({ app }) => {
    const element = await place(app.page, 'Image', `images/${name}`);
    const [width, height] = await pixelSize(element.locator('img'));
    const box = (await element.boundingBox())!;
    expect(box.width / box.height).toBeCloseTo(width / height, 1);
  });
}

test('PORTRAIT.MOV stands upright on a board, and plays on a double click', async ({ app: { page } }) => {
  const { x, y, width, height } = (await (await place(page, 'Video', 'video/PORTRAIT.MOV')).boundingBox())!;
  expect(height).toBeGreaterThan(width);
  await page.mouse.dblclick(x + width / 2, y + height / 2);
  await playsOn(page.getByRole('dialog').locator('video'));
});
