import fs from 'node:fs';
import { expect, type Locator, type Page } from '@playwright/test';
import { landscapePng } from '../../support/files';

export const button = (within: Page | Locator, name: string) =>
  within.getByRole('button', { name, exact: true });

export const upload = (name: string, buffer: Buffer | string) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(buffer),
});

/** Presses a control that opens the file picker, and picks these paths or uploads. */
export async function choose(control: Locator, files) {
  const [chooser] = await Promise.all([control.page().waitForEvent('filechooser'), control.click()]);
  await chooser.setFiles(files);
}

export const importInto = (page: Page, files) => choose(button(page, 'Import'), files);

/** Imports three photos, and stops as the second is read, until the returned function is called. */
export async function stallImport(page: Page) {
  await page.evaluate(`{
      const gate = new Promise((resolve) => (window.resumeImport = resolve));
      const { slice } = File.prototype;
      File.prototype.slice = function (...range) {
        const piece = slice.apply(this, range);
        return this.name === '2.png' ? { arrayBuffer: () => gate.then(() => piece.arrayBuffer()) } : piece;
      };
    }`);
  await importInto(
    page,
    [1, 2, 3].map((seed) => upload(`${seed}.png`, landscapePng(seed))),
  );
  await page.getByRole('progressbar', { name: 'Importing 2 of 3' }).waitFor();
  return () => page.evaluate('resumeImport()');
}

/** Presses a control that saves a file, and gives that file. */
export async function saved(control: Locator) {
  const [download] = await Promise.all([control.page().waitForEvent('download'), control.click()]);
  return { name: download.suggestedFilename(), bytes: fs.readFileSync(await download.path()) };
}

/** The size that an image has once it has loaded, and 0 × 0 before. */
export const pixelSize = (image: Locator) =>
  image.evaluate((element: HTMLImageElement) => [element.naturalWidth, element.naturalHeight]);

/** A second of changing colour, recorded by the browser. */
export async function recordClip(page: Page) {
  const bytes = await page.evaluate(`new Promise((resolve) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 320, height: 180 });
    const context = canvas.getContext('2d');
    const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm;codecs=vp8' });
    let frames = 0;
    const timer = setInterval(() => {
      context.fillStyle = 'hsl(' + (190 + frames) + ' 45% 45%)';
      context.fillRect(0, 0, 320, 180);
      if (++frames === 30) recorder.stop();
    }, 40);
    recorder.ondataavailable = async ({ data }) => {
      clearInterval(timer);
      resolve([...new Uint8Array(await data.arrayBuffer())]);
    };
    recorder.start();
  })`);
  return Buffer.from(bytes as number[]);
}

export async function playsOn(video: Locator) {
  await video.evaluate(async (element: HTMLVideoElement) => {
    element.muted = true;
    await element.play();
  });
  await expect
    .poll(() => video.evaluate((element: HTMLVideoElement) => element.currentTime))
    .toBeGreaterThan(0.2);
}

export async function dragThrough(page: Page, area: { x; y; width; height }, shares: number[][], steps = 6) {
  for (const [index, [x, y]] of shares.entries()) {
    await page.mouse.move(area.x + x * area.width, area.y + y * area.height, { steps: index ? steps : 1 });
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

/** An "L": its corner tells which way up it is. */
const LETTER = [
  [0.2, 0.2],
  [0.2, 0.8],
  [0.8, 0.8],
];

export const signaturePad = (page: Page) => page.getByRole('dialog', { name: 'New signature' });

export async function drawSignature(page: Page, shares = LETTER, steps?: number) {
  await dragThrough(page, await signaturePad(page).getByRole('img').first().boundingBox(), shares, steps);
}

/** Opens the signing screen for the first time, and saves a signature there. */
export async function startSigning(page: Page) {
  await button(page, 'Sign').click();
  await drawSignature(page);
  await button(signaturePad(page), 'Save').click();
  await page.getByTestId('placed-signature').waitFor();
}

export const pageToSign = (page: Page) => page.getByRole('application');

/** Seals, and waits for the sealed copy to open. */
export async function seal(page: Page) {
  await button(page, 'Seal').click();
  await button(page, 'Verify').waitFor();
}
