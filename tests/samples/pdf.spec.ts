import { execFileSync } from 'node:child_process';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { PNG } from 'pngjs';
import { expect, test } from '../e2e/harness';
import { button, dragThrough, pageToSign, saved, seal, startSigning } from '../e2e/support/media';
import { importSample, sampleBytes } from './support';

test.use({ appOptions: { path: null } });

const PIXELS_PER_POINT = 2;
const TOLERANCE_PT = 2;

function poppler(program: string, input: Buffer, args: string[], password?: string) {
  const unlock = password ? ['-upw', password] : [];
  return execFileSync(program, [...unlock, ...args], { input, stdio: 'pipe', maxBuffer: 1 << 28 });
}

const textOf = (pdf: Buffer, password?: string) => poppler('pdftotext', pdf, ['-', '-'], password).toString();

function render(pdf: Buffer, page: number, password?: string) {
  const args = ['-png', '-cropbox', '-r', `${72 * PIXELS_PER_POINT}`, '-f', `${page}`, '-l', `${page}`, '-'];
  return PNG.sync.read(poppler('pdftoppm', pdf, args, password));
}

/** Every point at which two renderings differ. */
function inkBetween(before: PNG, after: PNG) {
  const points = [];
  for (let at = 0; at < after.width * after.height; at++) {
    if (Math.abs(after.data[at * 4] - before.data[at * 4]) < 60) continue;
    points.push({
      x: ((at % after.width) + 0.5) / PIXELS_PER_POINT,
      y: (Math.floor(at / after.width) + 0.5) / PIXELS_PER_POINT,
    });
  }
  return points;
}

/** Signs one page of the open PDF through the interface, and measures the exported copy with poppler. */
async function signAndMeasure(page, original: Buffer, number: number, password?: string) {
  await startSigning(page);
  for (let at = 1; at < number; at++) await button(page, 'Next').click();
  await expect(page.getByText(`Page ${number} of`)).toBeVisible();
  const sheet = await pageToSign(page).boundingBox();
  await dragThrough(page, sheet, [
    [0.3, 0.3],
    [0.35, 0.7],
  ]);
  const placed = await page.getByTestId('placed-signature').boundingBox();
  await seal(page);
  await button(page, 'Verify').click();
  await expect(page.getByText('Intact', { exact: true })).toBeVisible();
  const { bytes } = await saved(button(page, 'Export'));

  const before = render(original, number, password);
  const ink = inkBetween(before, render(bytes, number, password));
  const scale = before.width / PIXELS_PER_POINT / sheet.width;
  const [left, top] = [(placed.x - sheet.x) * scale, (placed.y - sheet.y) * scale];
  const [right, bottom] = [left + placed.width * scale, top + placed.height * scale];
  const [xs, ys] = [ink.map(({ x }) => x), ink.map(({ y }) => y)];
  const misses = [
    Math.min(...xs) - left,
    Math.min(...ys) - top,
    Math.max(...xs) - right,
    Math.max(...ys) - bottom,
  ];
  expect(Math.max(...misses.map(Math.abs))).toBeLessThanOrEqual(TOLERANCE_PT);
  // An upright "L" leaves only its top right quarter empty.
  const quarters = ink.map(
    ({ x, y }) => `${y < (top + bottom) / 2 ? 'top' : 'bottom'} ${x < (left + right) / 2 ? 'left' : 'right'}`,
  );
  expect(new Set(quarters)).toEqual(new Set(['top left', 'bottom left', 'bottom right']));
  expect(textOf(bytes, password)).toBe(textOf(original, password));
  return bytes;
}

async function openSample(app, name: string) {
  await (await importSample(app, 'files', `pdf/${name}`)).click();
  return sampleBytes(`pdf/${name}`);
}

const expectPreview = (page) => expect(page.locator('canvas').first()).toBeVisible();

for (const [name, number] of [
  ['libreoffice.pdf', 1],
  ['four-pages.pdf', 4],
  ['google-docs.pdf', 1],
  ['rotated-pages.pdf', 1],
  ['rotated-pages.pdf', 2],
  ['rotated-pages.pdf', 3],
  ['rotated-pages.pdf', 4],
  ['cropped.pdf', 1],
  ['owner-restricted.pdf', 1],
] as const) {
  test(`${name} is previewed, and signed in place on page ${number}`, async ({ app }) => {
    const original = await openSample(app, name);
    await expectPreview(app.page);
    await signAndMeasure(app.page, original, number);
  });
}

test('form.pdf keeps its fields and their values', async ({ app }) => {
  async function fieldsOf(bytes: Buffer) {
    const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
    const fields = await pdf.getFieldObjects();
    await pdf.destroy();
    return fields;
  }
  const original = await openSample(app, 'form.pdf');
  const copy = await signAndMeasure(app.page, original, 1);
  expect(Object.keys(await fieldsOf(original))).not.toEqual([]);
  expect(await fieldsOf(copy)).toEqual(await fieldsOf(original));
});

test('needs-password.pdf asks for its password, and its sealed copy still needs it', async ({ app }) => {
  const { page } = app;
  const original = await openSample(app, 'needs-password.pdf');
  const field = page.getByLabel('PDF password');
  await field.fill('guess');
  await button(page, 'Open').click();
  await expect(page.getByText('That is not this PDF’s password.')).toBeVisible();
  await field.fill('openpassword');
  await button(page, 'Open').click();
  await expectPreview(page);

  const copy = await signAndMeasure(page, original, 1, 'openpassword');
  expect(() => textOf(copy)).toThrow(/Incorrect password/);
  await expect(field).toBeVisible();
});

test('cut-short.pdf is said to be damaged, and stays in Files', async ({ app }) => {
  await openSample(app, 'cut-short.pdf');
  await expect(app.page.getByText('This file is damaged.')).toBeVisible();
  await expect(button(app.page, 'Sign')).toBeHidden();
  const { rows } = await app.workspace.library.list({ area: 'files', folderId: 'all', limit: 9 });
  expect(rows).toMatchObject([{ title: 'cut-short.pdf' }]);
  await expect(app.workspace.seal.inspect(rows[0].id)).rejects.toThrow('seal.damaged');
});
