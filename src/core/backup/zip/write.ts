import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import CRC32 from 'crc-32';
import {
  CENTRAL_HEADER,
  DATA_DESCRIPTOR,
  END,
  LOCAL_HEADER,
  pack,
  SEE_ZIP64,
  STORED,
  ZIP64_END,
  ZIP64_EXTRA,
  ZIP64_LOCATOR,
  type Field,
} from './format';

export interface ZipInput {
  name: string;
  pieces: AsyncIterable<Uint8Array> | Iterable<Uint8Array>;
}

const VERSION = 45;
/** Sizes follow the data, and names are UTF-8. */
const FLAGS = 0x0808;

function dosTime(date: Date): Field[] {
  return [
    [2, (date.getHours() << 11) | (date.getMinutes() << 5) | (date.getSeconds() >> 1)],
    [2, (Math.max(0, date.getFullYear() - 1980) << 9) | ((date.getMonth() + 1) << 5) | date.getDate()],
  ];
}

/** Streams an uncompressed ZIP64 archive. The ZIP libraries that run on Hermes stop at 4 GiB when streaming. */
export async function* writeZip(inputs: AsyncIterable<ZipInput>, date: Date): AsyncGenerator<Uint8Array> {
  const directory: Uint8Array[] = [];
  let offset = 0;
  for await (const input of inputs) {
    const name = utf8ToBytes(input.name);
    const shared = (crc: number): Field[] => [
      [2, VERSION],
      [2, FLAGS],
      [2, STORED],
      ...dosTime(date),
      [4, crc],
      [4, SEE_ZIP64],
      [4, SEE_ZIP64],
      [2, name.length],
    ];
    const header = concatBytes(
      pack([4, LOCAL_HEADER], ...shared(0), [2, 20]),
      name,
      pack([2, ZIP64_EXTRA], [2, 16], [8, 0], [8, 0]),
    );
    yield header;
    let crc = 0;
    let size = 0;
    for await (const piece of input.pieces) {
      crc = CRC32.buf(piece, crc);
      size += piece.length;
      yield piece;
    }
    const descriptor = pack([4, DATA_DESCRIPTOR], [4, crc >>> 0], [8, size], [8, size]);
    yield descriptor;
    directory.push(
      concatBytes(
        pack(
          [4, CENTRAL_HEADER],
          [2, VERSION],
          ...shared(crc >>> 0),
          [2, 28],
          [2, 0],
          [2, 0],
          [2, 0],
          [4, 0],
          [4, SEE_ZIP64],
        ),
        name,
        pack([2, ZIP64_EXTRA], [2, 24], [8, size], [8, size], [8, offset]),
      ),
    );
    offset += header.length + size + descriptor.length;
  }
  yield* directory;
  const size = directory.reduce((sum, { length }) => sum + length, 0);
  const count = directory.length;
  yield concatBytes(
    pack(
      [4, ZIP64_END],
      [8, 44],
      [2, VERSION],
      [2, VERSION],
      [4, 0],
      [4, 0],
      [8, count],
      [8, count],
      [8, size],
      [8, offset],
    ),
    pack([4, ZIP64_LOCATOR], [4, 0], [8, offset + size], [4, 1]),
    pack([4, END], [2, 0], [2, 0], [2, 0xffff], [2, 0xffff], [4, SEE_ZIP64], [4, SEE_ZIP64], [2, 0]),
  );
}
