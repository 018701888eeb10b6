import { strFromU8 } from 'fflate';
import { AppError } from '../errors';
import type { ByteSource } from '../media/upload';

/** By the sample entry of MP4 and QuickTime, or the codec id of Matroska and WebM. */
const CODECS: [name: string, ids: RegExp][] = [
  ['HEVC (H.265)', /hvc1|hev1|dvh[1e]|V_MPEGH/],
  ['H.264', /avc[13]|V_MPEG4\/ISO\/AVC/],
  ['AV1', /av01|V_AV1/],
  ['VP9', /vp09|V_VP9/],
  ['VP8', /vp08|V_VP8/],
  ['ProRes', /apc[hnso]|ap4[hx]|V_PRORES/],
  ['MPEG-4 Part 2', /mp4v|V_MPEG4/],
  ['H.263', /s263/],
  ['Motion JPEG', /jpeg|mjp[ab]|V_MJPEG/],
];

const PATH_TO_SAMPLES = ['moov', 'trak', 'mdia', 'minf', 'stbl', 'stsd'];
/** Ends the walk through a file that is not what it seems. */
const MAX_BOXES = 64;
const MATROSKA_HEAD_BYTES = 16_384;

async function readLatin1(source: ByteSource, offset: number, length: number): Promise<string> {
  return strFromU8(await source.read(offset, Math.max(0, Math.min(length, source.size - offset))), true);
}

/** The first sample entry of each track. Boxes are stepped over unread, so the index may lie at the end. */
async function sampleEntries(source: ByteSource, start: number, end: number, path: string[]) {
  const [wanted, ...deeper] = path;
  // A sample description opens with its version, its count and the first entry's size.
  if (!wanted) return [await readLatin1(source, start + 12, 4)];

  const entries: string[] = [];
  for (let offset = start, seen = 0; offset + 16 <= end && seen < MAX_BOXES; seen++) {
    const header = await source.read(offset, 16);
    const view = new DataView(header.buffer, header.byteOffset);
    const wide = view.getUint32(0) === 1;
    const size = wide ? view.getUint32(8) * 2 ** 32 + view.getUint32(12) : view.getUint32(0) || end - offset;
    if (strFromU8(header.subarray(4, 8), true) === wanted) {
      const boxEnd = Math.min(end, offset + size);
      entries.push(...(await sampleEntries(source, offset + (wide ? 16 : 8), boxEnd, deeper)));
    }
    offset += Math.max(size, 8);
  }
  return entries;
}

/** The name of a video's codec, for telling the user why it does not play; null when it is not known. */
export async function videoCodec(source: ByteSource): Promise<string | null> {
  const head = await readLatin1(source, 0, MATROSKA_HEAD_BYTES);
  const ids = head.startsWith('\x1a\x45\xdf\xa3')
    ? (head.match(/V_[A-Z0-9/]+/g) ?? [])
    : await sampleEntries(source, 0, source.size, PATH_TO_SAMPLES);
  return CODECS.find(([, known]) => ids.some((id) => known.test(id)))?.[0] ?? null;
}

export function unplayableError(codec: string | null): AppError {
  return codec ? new AppError('albums.missingCodec', { codec }) : new AppError('albums.unplayable');
}
