import fs from 'node:fs';
import path from 'node:path';
import { PDFDocument, PDFName, PDFString, degrees } from '@cantoo/pdf-lib';
import { AnnotationMode, OPS, PermissionFlag, Util, getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { describe, expect, onTestFinished, test } from 'vitest';
import { openPdf } from '@/core/seal/pdf';
import { keepOnPage } from '@/core/seal/placement';
import { PASSWORD, openTestDevice } from '../support/core';
import { makePdf, makeSignedPdf, sha256, storeFile, storedBytes } from '../support/files';

/** A triangle, so that any turn or flip shows. */
const SIGNATURE = { paths: ['M100 50L300 50L100 150Z'], box: { x: 100, y: 50, width: 200, height: 100 } };
const PLACEMENT = { x: 0.2, y: 0.6, width: 0.25 };

/** pdf.js is the independent reader. */
async function read(bytes: Uint8Array, password?: string) {
  const task = getDocument({ data: new Uint8Array(bytes), password, verbosity: 0 });
  onTestFinished(() => task.destroy());
  return task.promise;
}

async function textOf(page) {
  return (await page.getTextContent()).items.map((item) => item.str).join(' ');
}

/** The corners of a page's last path, in points from the top left of the page as shown. */
async function lastPath(page) {
  const { fnArray, argsArray } = await page.getOperatorList({ annotationMode: AnnotationMode.DISABLE });
  let matrix = page.getViewport({ scale: 1 }).transform;
  const saved = [];
  let corners;
  fnArray.forEach((operator, at) => {
    if (operator === OPS.save) saved.push(matrix);
    if (operator === OPS.restore) matrix = saved.pop();
    if (operator === OPS.transform) matrix = Util.transform(matrix, argsArray[at]);
    if (operator !== OPS.constructPath) return;
    const [steps] = argsArray[at][1];
    corners = [1, 4, 7].flatMap((step) =>
      Util.transform(matrix, [1, 0, 0, 1, steps[step], steps[step + 1]]).slice(4),
    );
  });
  return corners;
}

const signed = async (bytes, password?: string) =>
  (await openPdf(bytes, password)).sign(0, SIGNATURE, PLACEMENT);

describe('signing a PDF', () => {
  test.each([0, 90, 180, 270, -90])(
    'the ink is upright and in place on a cropped page turned by %i°',
    async (angle) => {
      const original = await makePdf(1, (page) => {
        page.setRotation(degrees(angle));
        // It overhangs the media box on the right, where readers cut it.
        page.setCropBox(40, 90, 700, 700);
      });
      const page = await (await read(await signed(original))).getPage(1);
      const { width, height } = page.getViewport({ scale: 1 });
      const [left, top, span] = [0.2 * width, 0.6 * height, 0.25 * width];

      expect((await openPdf(original)).pages).toEqual([{ width, height }]);
      expect(await lastPath(page)).toEqual(
        [left, top, left + span, top, left, top + span / 2].map((value) => expect.closeTo(value, 2)),
      );
      expect(await textOf(page)).toContain('Studio agreement');
    },
  );

  test('it only appends, so that what an earlier signature covers stays', async () => {
    const original = await makePdf();
    const once = Buffer.from(await signed(original));
    const twice = Buffer.from(await (await openPdf(once)).sign(0, SIGNATURE, { x: 0, y: 0, width: 0.1 }));
    expect(twice.subarray(0, once.length)).toEqual(once);
    expect(once.subarray(0, original.length)).toEqual(original);
    const { fnArray } = await (await (await read(twice)).getPage(1)).getOperatorList();
    expect(fnArray.filter((operator) => operator === OPS.constructPath)).toHaveLength(2);
  });

  test.each(['AES-256', 'AES-128', 'RC4-128'] as const)(
    'a file under %s keeps its bytes, both passwords, restrictions, text and strings',
    async (algorithm) => {
      const document = await PDFDocument.load(await makePdf());
      document.setTitle('Lease');
      const field = document.getForm().createTextField('artist');
      field.addToPage(document.getPage(0));
      field.acroField.dict.set(PDFName.of('V'), PDFString.of('Ada \\(voice'));
      const permissions = { printing: true, copying: false };
      document.encrypt({
        userPassword: 'open',
        ownerPassword: 'own',
        algorithm,
        allowWeakCryptography: true,
        permissions,
      });
      // The catalogue stays outside the object streams, so its string is encrypted by itself.
      const { objectNumber } = document.context.trailerInfo.Root;
      const language = document.context.security.getEncryptFn(objectNumber, 0)(Buffer.from('en\\(x'));
      const escaped = [...language].map((byte) => `\\${byte.toString(8).padStart(3, '0')}`).join('');
      document.catalog.set(PDFName.of('Lang'), PDFString.of(escaped));
      const original = await document.save({ updateFieldAppearances: false });

      await expect(openPdf(original)).rejects.toThrow('seal.wrongPassword');
      await expect(openPdf(original, 'guess')).rejects.toThrow('seal.wrongPassword');
      const copy = await signed(await signed(original, 'own'), 'open');
      expect(copy.subarray(0, original.length)).toEqual(original);
      expect((await read(copy, 'own')).numPages).toBe(1);
      await expect(read(copy)).rejects.toMatchObject({ name: 'PasswordException' });

      const pdf = await read(copy, 'open');
      const page = await pdf.getPage(1);
      expect(await textOf(page)).toContain('Studio agreement');
      expect(await lastPath(page)).toEqual(
        await lastPath(await (await read(await signed(await makePdf()))).getPage(1)),
      );
      expect(await page.getAnnotations()).toMatchObject([{ fieldName: 'artist', fieldValue: 'Ada (voice' }]);
      expect((await pdf.getMetadata()).info).toMatchObject({ Language: 'en\\(x', Title: 'Lease' });
      expect(await pdf.getPermissions()).toContain(PermissionFlag.PRINT);
      expect(await pdf.getPermissions()).not.toContain(PermissionFlag.COPY);
    },
  );

  test('a digital signature is noticed, and a field that waits for one is not', async () => {
    expect((await openPdf(await makeSignedPdf())).digitallySigned).toBe(true);
    expect((await openPdf(await makeSignedPdf(null))).digitallySigned).toBe(false);
  });

  test('a file that is cut short, or is no PDF, is damaged', async () => {
    const whole = await makePdf(3);
    for (const bytes of [whole.subarray(0, -40), Buffer.from('%PDF-1.4\n%%EOF'), Buffer.alloc(0)]) {
      await expect(openPdf(bytes)).rejects.toThrow('seal.damaged');
    }
  });

  test('a signature is kept on the page, however tall', () => {
    const page = { width: 800, height: 400 };
    expect(keepOnPage({ x: 2, y: 2, width: 0.9 }, { width: 100, height: 200 }, page)).toEqual({
      x: 0.75,
      y: 0,
      width: 0.25,
    });
  });
});

describe('sealing', () => {
  async function prepared(adapt?) {
    const device = await openTestDevice(adapt);
    const original = await makePdf(2);
    const itemId = await storeFile(device.workspace, 'lease.pdf', original);
    const signature = await device.workspace.items.create({
      kind: 'signature',
      folderId: null,
      title: '',
      payload: SIGNATURE,
    });
    const request = { itemId, signatureId: signature.id, page: 1, placement: PLACEMENT, title: 'sealed.pdf' };
    return { device, original, itemId, seal: () => device.workspace.seal.seal(request) };
  }

  const blobsOf = ({ dataDir }) =>
    fs
      .readdirSync(path.join(dataDir, 'blobs'), { recursive: true, encoding: 'utf8' })
      .map((file) => path.join(dataDir, 'blobs', file))
      .filter((file) => fs.statSync(file).isFile());

  test('makes a copy whose receipt holds both hashes, and leaves the original as it was', async () => {
    const { device, original, itemId, seal } = await prepared();
    const { workspace } = device;
    const copyId = await seal();
    expect((await workspace.items.get(copyId, 'file')).payload.receipt).toMatchObject({
      itemId,
      originalSha256: sha256(original),
      sealedSha256: sha256(await storedBytes(workspace, copyId)),
    });
    expect(await storedBytes(workspace, itemId)).toEqual(original);
    expect((await workspace.library.counts()).files).toBe(2);
  });

  const flip = (file) => {
    const bytes = fs.readFileSync(file);
    bytes[100] ^= 1;
    fs.writeFileSync(file, bytes);
  };
  describe.each([false, true])('with the original locked: %s', (locked) => {
    test.each([
      ['one bit flipped', flip],
      ['a byte appended', (file) => fs.appendFileSync(file, ' ')],
      ['its end cut off', (file) => fs.truncateSync(file, 200)],
      ['its file removed', (file) => fs.rmSync(file)],
    ])('Verify notices %s', async (_, tamper) => {
      const { device, itemId, seal } = await prepared();
      const { workspace } = device;
      if (locked) {
        await workspace.lock.setPassword(PASSWORD);
        await workspace.lock.lock([itemId]);
        await workspace.lock.grant(itemId, { password: PASSWORD });
      }
      const before = blobsOf(device);
      const copyId = await seal();
      if (locked) await workspace.lock.grant(copyId, { password: PASSWORD });
      expect(await workspace.seal.verify(copyId)).toBe(true);
      tamper(blobsOf(device).find((file) => !before.includes(file)));
      expect(await workspace.seal.verify(copyId)).toBe(false);
    });
  });

  test('the copy of a locked PDF is locked, and never reaches the disk in the clear', async () => {
    let written = [];
    const { device, itemId, seal } = await prepared(({ files }) => ({
      files: {
        ...files,
        async open(file, mode) {
          const handle = await files.open(file, mode);
          const write = (offset, bytes) => (written.push(Buffer.from(bytes)), handle.write(offset, bytes));
          return { ...handle, write };
        },
      },
    }));
    const { lock, library, seal: api } = device.workspace;
    await lock.setPassword(PASSWORD);
    await lock.lock([itemId]);
    await expect(seal()).rejects.toThrow('lock.needsGrant');
    await lock.grant(itemId, { password: PASSWORD });

    written = [];
    const copyId = await seal();
    expect(written).not.toEqual([]);
    expect(Buffer.concat(written).includes('%PDF')).toBe(false);
    expect(await library.entry(copyId)).toMatchObject({ locked: true, preview: null });
    await expect(api.verify(copyId)).rejects.toThrow('lock.needsGrant');
  });

  test('a failure at any write loses nothing, and leaves a whole sealed copy or none', async () => {
    let untilFailure = Infinity;
    const failing = (port, names) =>
      Object.fromEntries(
        names.map((name) => [
          name,
          (...args) => {
            if (untilFailure-- === 0) throw new Error('ENOSPC');
            return port[name](...args);
          },
        ]),
      );
    const { device, original, itemId, seal } = await prepared(({ files, database }) => ({
      database: { ...database, ...failing(database, ['run']) },
      files: {
        ...files,
        ...failing(files, ['rename']),
        async open(file, mode) {
          const handle = await files.open(file, mode);
          return { ...handle, ...failing(handle, ['write', 'flush']) };
        },
      },
    }));

    let step = 0;
    for (let sealed = false; !sealed; step++) {
      untilFailure = step;
      sealed = await seal().then(
        () => true,
        (error) => (expect(error.code).toBe('core.diskFull'), false),
      );
      untilFailure = Infinity;
      await device.crash();

      const { workspace } = device;
      const { rows } = await workspace.library.list({ area: 'files', folderId: 'all', limit: 10 });
      const copies = rows.filter(({ id }) => id !== itemId);
      expect(await storedBytes(workspace, itemId)).toEqual(original);
      expect(await Promise.all(copies.map(({ id }) => workspace.seal.verify(id)))).toEqual(
        sealed ? [true] : [],
      );
      expect(blobsOf(device)).toHaveLength(rows.length);
    }
    expect(step).toBeGreaterThan(4);
  });
});
