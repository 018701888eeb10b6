import { expect, test } from '../e2e/harness';
import { button, pixelSize, playsOn, saved } from '../e2e/support/media';
import { importSample, sampleBytes } from './support';

test.use({ appOptions: { path: null } });

for (const [name, portrait] of [
  ['clip.mp4', false],
  ['clip.webm', false],
  ['PORTRAIT.MOV', true],
] as const) {
  test(`${name} has a poster and plays`, async ({ app }) => {
    const card = await importSample(app, 'videos', `video/${name}`);
    await expect.poll(() => pixelSize(card.locator('img'))).not.toEqual([0, 0]);
    const [width, height] = await pixelSize(card.locator('img'));
    expect(height > width).toBe(portrait);

    await card.click();
    const video = app.page.locator('video');
    await playsOn(video);
    expect(await video.evaluate((player: HTMLVideoElement) => player.videoHeight > player.videoWidth)).toBe(
      portrait,
    );
  });
}

test('hevc.mov is kept, and either plays or names its codec', async ({ app }) => {
  const { page } = app;
  await (await importSample(app, 'videos', 'video/hevc.mov')).click();
  const decodes = await page.evaluate(() =>
    MediaSource.isTypeSupported('video/mp4; codecs="hvc1.1.6.L93.B0"'),
  );
  if (decodes) await playsOn(page.locator('video'));
  else await expect(page.getByText('This device cannot play this HEVC (H.265) video.')).toBeVisible();
  expect((await saved(button(page, decodes ? 'Export' : 'Open in…'))).bytes).toEqual(
    sampleBytes('video/hevc.mov'),
  );
});
