import { drawSvgPath, PDFArray, PDFDict, PDFDocument, PDFName, rgb, type PDFPage } from '@cantoo/pdf-lib';
import { strFromU8 } from 'fflate';
import type { Size } from '../drawing/points';
import { AppError } from '../errors';
import { encryptChanges } from './encryption';
import { keepOnPage, type Placement } from './placement';
import type { Signature } from './signature';
import type { PdfFacts } from './types';

type Matrix = [number, number, number, number, number, number];

export interface Pdf extends PdfFacts {
  /** The signed file's bytes. It can be called once. */
  sign(page: number, signature: Signature, placement: Placement): Promise<Uint8Array>;
}

const INK = rgb(0.06, 0.07, 0.15);
/** Readers look this far back for the end marker. */
const TAIL_BYTES = 4096;

function edgesOf({ x, y, width, height }: ReturnType<PDFPage['getMediaBox']>) {
  // A box may name any two opposite corners.
  const [left, bottom] = [Math.min(x, x + width), Math.min(y, y + height)];
  return { left, bottom, right: left + Math.abs(width), top: bottom + Math.abs(height) };
}

/** The page as a reader shows it, and the matrix from that view, y upwards, to the page's own space. */
function viewOf(page: PDFPage): Size & { matrix: Matrix } {
  const [media, crop] = [edgesOf(page.getMediaBox()), edgesOf(page.getCropBox())];
  const [left, bottom] = [Math.max(media.left, crop.left), Math.max(media.bottom, crop.bottom)];
  const [right, top] = [Math.min(media.right, crop.right), Math.min(media.top, crop.top)];
  if (!(right > left && top > bottom)) throw new AppError('seal.damaged');

  const upright = { width: right - left, height: top - bottom };
  const sideways = { width: upright.height, height: upright.width };
  switch (((page.getRotation().angle % 360) + 360) % 360) {
    case 90:
      return { ...sideways, matrix: [0, 1, -1, 0, right, bottom] };
    case 180:
      return { ...upright, matrix: [-1, 0, 0, -1, right, top] };
    case 270:
      return { ...sideways, matrix: [0, -1, 1, 0, left, top] };
    default:
      return { ...upright, matrix: [1, 0, 0, 1, left, bottom] };
  }
}

/** It changes the page's list of contents and nothing else, which the page's own drawing methods would. */
function draw(page: PDFPage, { paths, box }: Signature, wanted: Placement): void {
  const view = viewOf(page);
  const placement = keepOnPage(wanted, box, view);
  const scale = (placement.width * view.width) / box.width;
  const x = placement.x * view.width - box.x * scale;
  const y = (1 - placement.y) * view.height + box.y * scale;
  const style = { matrix: view.matrix, x, y, scale, color: INK, borderColor: undefined, borderWidth: 0 };
  const { context } = page.doc;
  const ink = context.register(context.contentStream(paths.flatMap((path) => drawSvgPath(path, style))));
  const contents = page.node.Contents();
  const former =
    contents instanceof PDFArray ? contents.asArray() : contents ? [page.node.get(PDFName.Contents)] : [];
  const [save, restore] = [
    context.getPushGraphicsStateContentStream(),
    context.getPopGraphicsStateContentStream(),
  ];
  page.node.set(PDFName.Contents, context.obj([save, ...former, restore, ink]));
}

/** A signature's dictionary is an object of its own, or the value of a form field. */
function isDigitallySigned({ context }: PDFDocument): boolean {
  const isSignature = (object: unknown): boolean =>
    object instanceof PDFDict && object.has(PDFName.of('ByteRange'));
  return context
    .enumerateIndirectObjects()
    .some(
      ([, object]) =>
        isSignature(object) || (object instanceof PDFDict && isSignature(object.get(PDFName.of('V')))),
    );
}

async function parse(bytes: Uint8Array, password: string): Promise<Pdf> {
  const options = { updateMetadata: false, preserveXFA: true, forIncrementalUpdate: true };
  const stored = await PDFDocument.load(bytes, { ...options, ignoreEncryption: true });
  const document = stored.isEncrypted ? await PDFDocument.load(bytes, { ...options, password }) : stored;
  const pages = document.getPages();
  if (pages.length === 0) throw new AppError('seal.damaged');

  return {
    pages: pages.map(viewOf).map(({ width, height }) => ({ width, height })),
    digitallySigned: isDigitallySigned(document),
    async sign(index, signature, placement) {
      const page = pages[index];
      if (!page) throw new RangeError(`The PDF has no page ${index + 1}`);
      draw(page, signature, placement);
      if (stored.isEncrypted) encryptChanges(document.context, stored.context);
      // Appending keeps every original byte, and so its passwords and what an earlier digital signature covers.
      return document.save({ useObjectStreams: stored.context.pdfFileDetails.useObjectStreams });
    },
  };
}

export async function openPdf(bytes: Uint8Array, password = ''): Promise<Pdf> {
  // The parser would make do with the first part of a file, and lose the rest without a word.
  if (!strFromU8(bytes.subarray(-TAIL_BYTES), true).includes('%%EOF')) throw new AppError('seal.damaged');
  try {
    return await parse(bytes, password);
  } catch (error) {
    const refused = /needs password|password incorrect/i.test(String(error));
    throw new AppError(refused ? 'seal.wrongPassword' : 'seal.damaged');
  }
}
