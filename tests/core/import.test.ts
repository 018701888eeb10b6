import fs from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { videoCodec } from '@/core/albums/codec';
import { AppError } from '@/core/errors';
import { identify } from '@/core/files/fileType';
import { importFile } from '@/core/files/import';
import { titleFor } from '@/core/files/names';
import { readText } from '@/core/files/text';
import { bytesSource } from '@/core/media/upload';
import { openTestDevice } from '../support/core';
import {
  NO_DECODERS,
  hollowMp4,
  landscapePng,
  named,
  storeFile,
  storePhoto,
  storedBytes,
} from '../support/files';

const PNG = landscapePng(1, 8, 6);
const FILES = { kind: 'file', folderId: null } as const;

const mediaFiles = (dataDir: string) =>
  fs
    .readdirSync(dataDir, { recursive: true, encoding: 'utf8' })
    .filter((file) => /^(blobs|uploads)/.test(file) && fs.statSync(path.join(dataDir, file)).isFile());

describe('telling what a file is', () => {
  test.each([
    ['PHOTO.PNG', PNG, 'png', 'image/png'],
    ['no extension', PNG, 'png', 'image/png'],
    ['misnamed.jpg', PNG, 'png', 'image/png'],
    ['phone.jpg', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0'), 'heic', 'image/heic'],
    ['camera.jpeg', Buffer.from('ffd8ffe000104a4649460001', 'hex'), 'jpeg', 'image/jpeg'],
    ['scan 3.2027', Buffer.from('%PDF-1.7\n'), 'pdf', 'application/pdf'],
    ['logo.ai', Buffer.from('%PDF-1.7\n'), 'ai', 'application/postscript'],
    ['clip', hollowMp4('avc1'), 'mp4', 'video/mp4'],
    ['LYRICS', Buffer.from('la la la'), '', 'text/plain'],
    ['.hidden', Buffer.from([1, 0, 2]), '', 'application/octet-stream'],
  ])('%s', (name, bytes, extension, mime) => {
    expect(identify(name, bytes)).toEqual({ extension, mime });
  });

  test('a long name keeps its extension and whole characters', () => {
    expect(titleFor(`a${'🎵'.repeat(100)}.WAV`)).toBe(`a${'🎵'.repeat(57)}.WAV`);
    expect(titleFor('lease.pdf', ' (sealed)')).toBe('lease (sealed).pdf');
  });

  test('a video names its codec, wherever its track and index lie', async () => {
    expect(await videoCodec(bytesSource(hollowMp4('mp4a', 'hvc1')))).toBe('HEVC (H.265)');
    expect(await videoCodec(bytesSource(hollowMp4('mp4a')))).toBeNull();
    expect(await videoCodec(bytesSource(Buffer.from('\x1a\x45\xdf\xa3..\x86\x85V_AV1\x83', 'latin1')))).toBe(
      'AV1',
    );
  });

  test('no damage to a video makes the search for its codec fail', async () => {
    const damage = fc.array(fc.tuple(fc.integer({ min: -140, max: 27 }), fc.nat(255)), { maxLength: 12 });
    await fc.assert(
      fc.asyncProperty(damage, fc.nat(120), async (changes, cut) => {
        const bytes = new Uint8Array(hollowMp4('mp4a', 'hvc1'));
        for (const [at, value] of changes) bytes[(at + bytes.length) % bytes.length] = value;
        expect(['HEVC (H.265)', null]).toContain(
          await videoCodec(bytesSource(bytes.slice(0, bytes.length - cut))),
        );
      }),
      { seed: 4, numRuns: 200 },
    );
  });

  test('text is read as UTF-8, or as UTF-16 when it says so, with any line ends', () => {
    const utf16 = () => Buffer.from('\ufeffŁódź\r\n🎵', 'utf16le');
    for (const bytes of [Buffer.from('\ufeffŁódź\r🎵'), Buffer.from('Łódź\n🎵'), utf16(), utf16().swap16()]) {
      expect(readText(bytes, false)).toEqual({ text: 'Łódź\n🎵', garbled: false });
      expect(readText(bytes.subarray(0, -2), true)).toEqual({ text: 'Łódź\n', garbled: false });
    }
  });

  test('text in another encoding is known to be garbled', () => {
    expect(readText(Buffer.from('Café', 'latin1'), false).garbled).toBe(true);
    expect(readText(Buffer.from('Cafe', 'utf16le'), false).garbled).toBe(true);
  });
});

describe('importing', () => {
  test('keeps the name and bytes of any file', async () => {
    const { workspace } = await openTestDevice();
    for (const name of ['two words.TXT', '🎸 riff', 'أغنية.مقطع', '../up.a b', '.env']) {
      const id = await storeFile(workspace, name, Buffer.from(name));
      expect((await workspace.library.entry(id)).title).toBe(name);
      expect((await storedBytes(workspace, id)).toString()).toBe(name);
    }
    expect(await storedBytes(workspace, await storeFile(workspace, 'empty', Buffer.alloc(0)))).toHaveLength(
      0,
    );
  });

  test('never reads more than a small piece of a large file', async () => {
    const { workspace } = await openTestDevice();
    const file = named('film.mp4', Buffer.concat([hollowMp4('hvc1'), Buffer.alloc(5 << 20)]));
    const lengths = [];
    const read = (offset, length) => (lengths.push(length), file.read(offset, length));
    const id = await importFile(workspace, { ...file, read }, { kind: 'video', folderId: null }, NO_DECODERS);
    expect(Math.max(...lengths)).toBeLessThanOrEqual(1 << 20);
    expect((await workspace.items.get(id, 'video')).payload).toMatchObject({
      size: file.size,
      picture: null,
      video: { codec: 'HEVC (H.265)' },
    });
  });

  test.each([
    ['image', 'broken.jpg', 10, 'albums.notAnImage'],
    ['image', 'song.mp3', 10, 'albums.notAnImage'],
    ['image', 'huge.png', 1e9, 'albums.imageTooLarge'],
    ['video', 'broken.mp4', 10, 'albums.notAVideo'],
  ] as const)('refuses as an %s: %s', async (kind, name, size, code) => {
    const { workspace } = await openTestDevice();
    const file = { name, size, read: async (_, length) => new Uint8Array(Math.min(length, 10)) };
    await expect(importFile(workspace, file, { kind, folderId: null }, NO_DECODERS)).rejects.toMatchObject({
      code,
    });
  });

  test('leaves nothing behind when it is cancelled, or when the item cannot be written', async () => {
    const { workspace, dataDir } = await openTestDevice();
    const cancel = (done) => {
      if (done > 1 << 20) throw new AppError('core.cancelled');
    };
    const large = named('take.wav', Buffer.alloc(3 << 20));
    await expect(importFile(workspace, large, FILES, NO_DECODERS, cancel)).rejects.toThrow('core.cancelled');

    const full = { ...workspace, items: { create: () => Promise.reject(new AppError('core.diskFull')) } };
    await expect(storePhoto(full, 'hills.png', PNG)).rejects.toThrow('core.diskFull');

    expect(mediaFiles(dataDir)).toEqual([]);
    await storePhoto(workspace, 'hills.png', PNG);
    expect(mediaFiles(dataDir)).toHaveLength(1);
  });
});
