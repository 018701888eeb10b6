import CRC32 from 'crc-32';
import { Inflate } from 'fflate';
import { AppError } from '../../errors';
import { piecesOf, type ByteSource } from '../../media/upload';
import {
  CENTRAL_HEADER,
  DEFLATED,
  END,
  LOCAL_HEADER,
  numberAt,
  SEE_ZIP64,
  STORED,
  ZIP64_EXTRA,
  ZIP64_LOCATOR,
} from './format';

export interface ZipEntry {
  size: number;
  /** Fails at its end when the checksum is wrong. */
  pieces(): AsyncGenerator<Uint8Array>;
}

const END_LENGTH = 22;
const LONGEST_TAIL = END_LENGTH + 0xffff + 20;
/** About a million entries. */
const MAX_DIRECTORY = 150 * 1024 * 1024;
/** Deflate expands a thousandfold at most, so a piece of this size stays small. */
const INFLATE_PIECE = 16 * 1024;

function damaged(): AppError {
  return new AppError('backup.damaged');
}

async function readDirectory(source: ByteSource): Promise<Uint8Array> {
  const tailStart = Math.max(0, source.size - LONGEST_TAIL);
  const tail = await source.read(tailStart, source.size - tailStart);
  let end = tail.length - END_LENGTH;
  while (end >= 0 && numberAt(tail, end, 4) !== END) end -= 1;
  if (end < 0) {
    const beganAsZip = numberAt(await source.read(0, Math.min(4, source.size)), 0, 4) === LOCAL_HEADER;
    throw beganAsZip ? damaged() : new AppError('backup.foreign');
  }
  let [size, offset] = [numberAt(tail, end + 12, 4), numberAt(tail, end + 16, 4)];
  if (end >= 20 && numberAt(tail, end - 20, 4) === ZIP64_LOCATOR) {
    const record = await source.read(Math.min(numberAt(tail, end - 12, 8), source.size), 56);
    [size, offset] = [numberAt(record, 40, 8), numberAt(record, 48, 8)];
  }
  if (size > MAX_DIRECTORY || offset + size > source.size) throw damaged();
  return source.read(offset, size);
}

/** The values that did not fit their fields, in the order of those fields. */
function widened(values: number[], extras: Uint8Array): number[] {
  let at = 0;
  while (at < extras.length && numberAt(extras, at, 2) !== ZIP64_EXTRA) at += 4 + numberAt(extras, at + 2, 2);
  at -= 4;
  return values.map((value) => (value === SEE_ZIP64 ? numberAt(extras, (at += 8), 8) : value));
}

async function* inflated(packed: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
  const output: Uint8Array[] = [];
  const inflate = new Inflate((piece) => output.push(piece));
  for await (const piece of packed) {
    for (let at = 0; at < piece.length; at += INFLATE_PIECE) {
      try {
        inflate.push(piece.subarray(at, at + INFLATE_PIECE));
      } catch {
        throw damaged();
      }
      yield* output.splice(0);
    }
  }
}

function entryOf(source: ByteSource, header: Uint8Array, extras: Uint8Array): ZipEntry {
  const fields = [24, 20, 42].map((at) => numberAt(header, at, 4));
  const [size = 0, packedSize = 0, offset = 0] = widened(fields, extras);
  const method = numberAt(header, 10, 2);
  const hasPassword = (numberAt(header, 8, 2) & 1) === 1;
  return {
    size,
    async *pieces() {
      if (hasPassword || (method !== STORED && method !== DEFLATED)) throw new AppError('backup.repacked');
      const local = await source.read(Math.min(offset, source.size), 30);
      if (numberAt(local, 0, 4) !== LOCAL_HEADER) throw damaged();
      const start = offset + 30 + numberAt(local, 26, 2) + numberAt(local, 28, 2);
      const packed = piecesOf(source, start, start + packedSize);
      let crc = 0;
      let read = 0;
      for await (const piece of method === STORED ? packed : inflated(packed)) {
        crc = CRC32.buf(piece, crc);
        read += piece.length;
        if (read > size) throw damaged();
        yield piece;
      }
      if (crc >>> 0 !== numberAt(header, 16, 4)) throw damaged();
    },
  };
}

/** An archive's entries by name. It also reads one that another program has packed again. */
export async function readZip(source: ByteSource): Promise<Map<string, ZipEntry>> {
  const directory = await readDirectory(source);
  const entries = new Map<string, ZipEntry>();
  for (let at = 0; at < directory.length;) {
    const header = directory.subarray(at, at + 46);
    if (numberAt(header, 0, 4) !== CENTRAL_HEADER) throw damaged();
    const nameEnd = at + 46 + numberAt(header, 28, 2);
    const extrasEnd = nameEnd + numberAt(header, 30, 2);
    const name = new TextDecoder().decode(directory.subarray(at + 46, nameEnd)).replaceAll('\\', '/');
    entries.set(name, entryOf(source, header, directory.subarray(nameEnd, extrasEnd)));
    at = extrasEnd + numberAt(header, 32, 2);
  }
  return entries;
}
