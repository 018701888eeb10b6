import { createHash } from 'node:crypto';
import { PDFDocument, type PDFPage } from '@cantoo/pdf-lib';
import { PNG } from 'pngjs';
import { importFile } from '@/core/files/import';
import { bytesSource } from '@/core/media/upload';

export const sha256 = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');

function paintPng(width: number, height: number, colourAt: (x: number, y: number) => number[]) {
  const png = new PNG({ width, height });
  for (let at = 0; at < width * height; at++) {
    const [red, green, blue, alpha = 255] = colourAt(at % width, Math.floor(at / width));
    png.data.set([red, green, blue, alpha], at * 4);
  }
  return PNG.sync.write(png);
}

/** Hills under a sky, different for each seed. */
export function landscapePng(seed: number, width = 480, height = 360) {
  const tone = (phase: number, depth: number) => depth * (0.72 + 0.28 * Math.sin(seed * 1.7 + phase));
  return paintPng(width, height, (x, y) => {
    const [across, down] = [x / width, y / height];
    const ridges = [0.5, 0.64, 0.8].filter(
      (top, n) => down > top + 0.07 * Math.sin(across * (5 + n) + seed + n * 2),
    );
    if (ridges.length === 0 && Math.hypot(x - width * 0.68, y - height * 0.26) < height * 0.09)
      return [255, 244, 214];
    const depth = ridges.length === 0 ? 180 + 125 * down : 175 - 42 * ridges.length;
    return [tone(0, depth), tone(1, depth), tone(2.4, depth)];
  });
}

export async function makePdf(pages = 1, shape: (page: PDFPage, document: PDFDocument) => void = () => {}) {
  const document = await PDFDocument.create();
  for (let number = 1; number <= pages; number++) {
    const page = document.addPage([595, 842]);
    page.drawText(`Studio agreement, page ${number}`, { x: 72, y: 740, size: 22 });
    page.drawText('The artist keeps every right in the recordings.', { x: 72, y: 700, size: 13 });
    shape(page, document);
  }
  return Buffer.from(await document.save());
}

function box(type: string, ...parts: Buffer[]) {
  const bytes = Buffer.concat([Buffer.alloc(4), Buffer.from(type), ...parts]);
  bytes.writeUInt32BE(bytes.length);
  return bytes;
}

/** An MP4 that names its codecs and holds no frames, so no device plays it. Its index follows its data. */
export function hollowMp4(...codecs: string[]) {
  const track = (codec: string) =>
    ['stbl', 'minf', 'mdia', 'trak'].reduce(
      (inner, type) => box(type, inner),
      box('stsd', Buffer.alloc(8), box(codec, Buffer.alloc(16))),
    );
  const brand = box('ftyp', Buffer.from('isom\0\0\0\0isom'));
  return Buffer.concat([brand, box('mdat', Buffer.alloc(40_000)), box('moov', ...codecs.map(track))]);
}

const refuse = async () => Promise.reject(new Error('No decoder'));
export const NO_DECODERS = { drawImage: refuse, drawVideo: refuse };

export const named = (name: string, bytes: Uint8Array) => ({ name, ...bytesSource(bytes) });

/** Puts a file in Files without the interface. */
export const storeFile = (workspace, name: string, bytes: Uint8Array, folderId: string | null = null) =>
  importFile(workspace, named(name, bytes), { kind: 'file', folderId }, NO_DECODERS);

/** Puts a PNG in Images without the interface, as its own thumbnail. */
export function storePhoto(workspace, name: string, bytes: Buffer, folderId: string | null = null) {
  const size = { width: bytes.readUInt32BE(16), height: bytes.readUInt32BE(20) };
  const drawImage = async () => ({ ...size, thumbnail: { bytes, extension: 'png' } });
  return importFile(
    workspace,
    named(name, bytes),
    { kind: 'image', folderId },
    { ...NO_DECODERS, drawImage },
  );
}

export async function storedBytes(workspace, id: string, kind = 'file') {
  const { payload } = await workspace.items.get(id, kind);
  return Buffer.from(await workspace.media.read(id, payload.attachmentId));
}

/** With a signature field, whose `value` has the shape of a digital signature and signs nothing. */
export const makeSignedPdf = (value: object | null = { Type: 'Sig', ByteRange: [0, 1, 2, 1] }) =>
  makePdf(1, (_, document) => {
    const { context } = document;
    document.catalog.getOrCreateAcroForm().addField(context.register(context.obj({ FT: 'Sig', V: value })));
  });
