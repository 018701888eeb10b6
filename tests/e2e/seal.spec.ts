import fs from 'node:fs';
import path from 'node:path';
import { makePdf, makeSignedPdf, sha256, storeFile } from '../support/files';
import { expect, test } from './harness';
import {
  button,
  choose,
  dragThrough,
  importInto,
  pageToSign,
  saved,
  seal,
  signaturePad,
  startSigning,
  upload,
} from './support/media';

test.use({ appOptions: { path: '/library/files' } });

const CHANGED = 'Changed since sealing.';

test('a sealed PDF is intact until its file is replaced @check-7', async ({ app }) => {
  const { page } = app;
  const original = await makePdf(2);
  await importInto(page, [upload('lease.pdf', original)]);
  await button(page, 'lease.pdf').click();
  await startSigning(page);
  await seal(page);

  await button(page, 'Verify').click();
  await expect(page.getByText('Intact', { exact: true })).toBeVisible();

  const copy = await saved(button(page, 'Export'));
  expect(copy.name).toBe('lease (sealed).pdf');
  const changed = Buffer.concat([copy.bytes.subarray(0, -1), Buffer.from(' ')]);
  await choose(button(page, 'Check a copy'), [upload('returned.pdf', changed)]);
  await expect(page.getByText(CHANGED)).toBeVisible();
  await choose(button(page, 'Check a copy'), [upload('returned.pdf', copy.bytes)]);
  await expect(page.getByText('Intact', { exact: true })).toBeVisible();

  const blobs = path.join(app.dataDir, 'blobs');
  const stored = fs
    .readdirSync(blobs, { recursive: true, encoding: 'utf8' })
    .find((file) => file.includes(sha256(copy.bytes)));
  fs.writeFileSync(path.join(blobs, stored), changed);
  await button(page, 'Verify').click();
  await expect(page.getByText(CHANGED)).toBeVisible();

  await button(page, 'Receipt').click();
  const lines = (await saved(button(page, 'Export receipt'))).bytes.toString().trimEnd().split('\n');
  expect(lines).toContain(`# SHA-256 of the original: ${sha256(original)}`);
  // What `sha256sum -c` reads.
  expect(lines.filter((line) => !line.startsWith('#'))).toEqual([`${sha256(copy.bytes)}  ${copy.name}`]);
});

test('a signature is moved and resized, reused after a restart, and deleted', async ({ app }) => {
  const { page } = app;
  const route = `/item/file/${await storeFile(app.workspace, 'lease.pdf', await makePdf())}`;
  await app.open(route);
  await startSigning(page);
  const placed = () => page.getByTestId('placed-signature').boundingBox();
  const sheet = await pageToSign(page).boundingBox();

  await dragThrough(page, await placed(), [
    [0.5, 0.5],
    [-9, -9],
  ]);
  await expect.poll(placed).toMatchObject({ x: expect.closeTo(sheet.x, 0), y: expect.closeTo(sheet.y, 0) });
  const before = await placed();
  await dragThrough(page, before, [
    [1, 1],
    [2, 2],
  ]);
  await expect.poll(async () => (await placed()).width / before.width).toBeCloseTo(2, 1);
  await pageToSign(page).press('Shift+ArrowRight');
  await expect.poll(async () => (await placed()).x).toBeCloseTo(sheet.x + 0.05 * sheet.width, 0);

  await app.restart(route);
  await button(page, 'Sign').click();
  await expect(page.getByRole('radio', { name: 'Signature 1' })).toBeChecked();
  await expect(signaturePad(page)).toBeHidden();
  await button(page, 'Delete signature').click();
  await button(page, 'Delete').click();
  await expect(button(page, 'Seal')).toBeDisabled();
  await expect.poll(async () => (await app.workspace.trash.list({ limit: 9 })).rows).toEqual([]);
});

test('a PDF that has a digital signature is sealed only after a question', async ({ app }) => {
  const { page } = app;
  await app.open(`/item/file/${await storeFile(app.workspace, 'lease.pdf', await makeSignedPdf())}`);
  await startSigning(page);
  const question = page.getByRole('dialog', { name: 'Seal' });
  await button(page, 'Seal').click();
  await expect(question).toContainText('This PDF has a digital signature.');
  await button(question, 'Cancel').click();
  await expect(question).toBeHidden();
  await button(page, 'Seal').click();
  await button(question, 'Seal').click();
  await expect(button(page, 'Verify')).toBeVisible();
  expect((await app.workspace.library.counts()).files).toBe(2);
});
