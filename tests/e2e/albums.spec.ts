import fs from 'node:fs';
import { hollowMp4, landscapePng, storePhoto } from '../support/files';
import { expect, test } from './harness';
import { card } from './support/library';
import {
  button,
  dragThrough,
  importInto,
  pixelSize,
  playsOn,
  recordClip,
  saved,
  stallImport,
  upload,
} from './support/media';

test.use({ appOptions: { path: '/library/images' } });

const title = (page) => page.getByRole('textbox', { name: 'Title' });

test('a batch arrives with real thumbnails, its bad file is named, and the original exports @phone', async ({
  app,
}) => {
  const { page } = app;
  const large = landscapePng(1, 1024, 768);
  await importInto(page, [
    upload('harbour 🌅.PNG', large),
    upload('broken.jpg', 'not a photo'),
    upload('東京', landscapePng(2)),
  ]);

  const report = page.getByRole('dialog', { name: 'Not imported' });
  await expect(report).toContainText('broken.jpg');
  await button(report, 'Close').click();
  await expect(page.getByRole('article')).toHaveCount(2);
  await expect(button(page, '東京')).toBeVisible();
  await expect.poll(() => pixelSize(card(page, 'harbour 🌅.PNG').locator('img'))).toEqual([512, 384]);

  await button(page, 'harbour 🌅.PNG').click();
  await expect.poll(() => pixelSize(page.getByRole('img', { name: 'harbour' }))).toEqual([1024, 768]);
  expect(await saved(button(page, 'Export'))).toEqual({ name: 'harbour 🌅.PNG', bytes: large });
});

test('dropped files go into the open album', async ({ app }) => {
  const { page, workspace } = app;
  const album = await workspace.library.createFolder({ area: 'images', parentId: null, name: 'Tour' });
  await app.open(`/library/images?folder=${album.id}`);
  await page.getByText('Nothing here yet').waitFor();
  const dataTransfer = await page.evaluateHandle(
    (bytes) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([new Uint8Array(bytes)], 'stage.png'));
      return transfer;
    },
    [...landscapePng(3, 40, 30)],
  );

  await page.dispatchEvent('body', 'dragover', { dataTransfer });
  await expect(page.getByText('Drop to import')).toBeVisible();
  await page.dispatchEvent('body', 'drop', { dataTransfer });
  await expect(page.getByRole('article')).toHaveText(['stage.png']);
  const { rows } = await workspace.library.list({ area: 'images', folderId: album.id, limit: 9 });
  expect(rows).toHaveLength(1);
});

test('the viewer zooms, and steps through the album by button, key and swipe @phone', async ({ app }) => {
  const { page, workspace } = app;
  for (const seed of [3, 2, 1]) await storePhoto(workspace, `${seed}.png`, landscapePng(seed));
  await button(page, '1.png').click();

  const width = async () => (await page.getByRole('img', { name: '1.png' }).boundingBox()).width;
  await expect(button(page, 'Previous')).toBeDisabled();
  const fitted = await width();
  await button(page, 'Zoom in').click();
  await expect.poll(width).toBeCloseTo(2 * fitted, 0);

  await button(page, 'Next').click();
  await expect(title(page)).toHaveValue('2.png');
  await expect(page.getByText('2 of 3')).toBeVisible();
  await page.keyboard.press('ArrowRight');
  await expect(title(page)).toHaveValue('3.png');
  await expect(button(page, 'Next')).toBeDisabled();
  await dragThrough(page, await page.getByRole('img', { name: '3.png' }).boundingBox(), [
    [0.2, 0.5],
    [0.7, 0.5],
  ]);
  await expect(title(page)).toHaveValue('2.png');

  await button(page, 'Back').click();
  await expect(page.getByRole('article')).toHaveCount(3);
});

test('a photo is added to a further album, and removed from it', async ({ app }) => {
  const { page, workspace } = app;
  const album = await workspace.library.createFolder({ area: 'images', parentId: null, name: 'Covers' });
  await storePhoto(workspace, 'hills.png', landscapePng(1));
  const inAlbum = async () =>
    (await workspace.library.list({ area: 'images', folderId: album.id, limit: 9 })).rows;

  await button(page, 'hills.png').click();
  await title(page).waitFor();
  await button(page, 'More').click();
  await page.getByRole('menuitem', { name: 'Albums' }).click();
  await page.getByRole('checkbox', { name: 'Covers' }).check();
  await expect.poll(inAlbum).toMatchObject([{ title: 'hills.png' }]);
  await page.getByRole('checkbox', { name: 'Covers' }).uncheck();
  await expect.poll(inAlbum).toEqual([]);
});

test('a video gets a poster and plays; one without a decoder is kept and names its codec', async ({
  app,
}) => {
  const { page } = app;
  await app.open('/library/videos');
  const hevc = hollowMp4('hvc1');
  await importInto(page, [upload('sea.webm', await recordClip(page)), upload('FILM.MOV', hevc)]);

  await expect.poll(() => pixelSize(card(page, 'sea.webm').locator('img'))).toEqual([320, 180]);
  await button(page, 'FILM.MOV').click();
  await expect(page.getByText('This device cannot play this HEVC (H.265) video.')).toBeVisible();
  expect(await saved(button(page, 'Open in…'))).toEqual({ name: 'FILM.MOV', bytes: hevc });

  await button(page, 'Next').click();
  await playsOn(page.getByLabel('sea.webm').and(page.locator('video')));
});

test.describe('an import under way', () => {
  test('is cancelled, keeping what has arrived', async ({ app }) => {
    const resume = await stallImport(app.page);
    await button(app.page, 'Cancel').click();
    await resume();
    await expect(app.page.getByRole('progressbar')).toBeHidden();
    await expect(app.page.getByRole('dialog')).toBeHidden();
    expect((await app.workspace.library.counts()).images).toBe(1);
    expect(fs.readdirSync(`${app.dataDir}/uploads`)).toEqual([]);
  });

  test('finishes behind the app lock', async ({ app }) => {
    const { page, workspace } = app;
    const password = 'harbour lights';
    await workspace.lock.setPassword(password);
    await workspace.lock.setAppLock(true, password);
    await app.open('/library/images');
    await page.getByLabel('Password', { exact: true }).fill(password);
    await page.keyboard.press('Enter');

    const resume = await stallImport(page);
    await app.setHidden(true);
    await app.advanceClock(61_000);
    await app.setHidden(false);
    await expect(page.getByLabel('Password', { exact: true })).toBeVisible();
    await resume();
    await expect.poll(async () => (await workspace.library.counts()).images).toBe(3);
  });
});

test('photos imported into a locked album are stored encrypted, and are stepped through on one unlock', async ({
  app,
}) => {
  const { page, workspace } = app;
  const password = 'harbour lights';
  const album = await workspace.library.createFolder({ area: 'images', parentId: null, name: 'Private' });
  await workspace.lock.setPassword(password);
  await workspace.lock.lock([album.id]);
  await app.open(`/library/images?folder=${album.id}`);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.keyboard.press('Enter');

  await importInto(
    page,
    [1, 2].map((seed) => upload(`${seed}.png`, landscapePng(seed))),
  );
  await button(page, '2.png').click();
  await button(page, 'Next').click();
  await expect.poll(() => pixelSize(page.getByRole('img', { name: '1.png' }))).toEqual([480, 360]);

  const blobs = fs
    .readdirSync(`${app.dataDir}/blobs`, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile());
  expect(blobs).toHaveLength(4);
  for (const { parentPath, name } of blobs) {
    expect(fs.readFileSync(`${parentPath}/${name}`, 'latin1')).not.toMatch(/IHDR|WEBPVP8/);
  }
});
