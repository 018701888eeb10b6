import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { buf as crc32 } from 'crc-32';
import { Zlib } from 'fflate';
import type { Drawing, InkPalette } from '../drawing';
import { rasterise, type Breathe } from './raster';

const PIXELS_PER_UNIT = 2;
const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
const EIGHT_BIT_RGB = Uint8Array.of(8, 2, 0, 0, 0);
const UNFILTERED = Uint8Array.of(0);

const uint32 = (value: number): Uint8Array => Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);

function chunk(type: string, ...parts: Uint8Array[]): Uint8Array {
  const body = concatBytes(utf8ToBytes(type), ...parts);
  return concatBytes(uint32(body.length - type.length), body, uint32(crc32(body)));
}

/** The PNG encoders on npm need Node, a canvas or a Latin-1 TextDecoder, and a phone has none of them. */
export async function sketchToPng(
  drawing: Drawing,
  palette: InkPalette,
  breathe: Breathe,
): Promise<Uint8Array> {
  const { width, height, pixels } = await rasterise(drawing, palette, PIXELS_PER_UNIT, breathe);
  const chunks = [chunk('IHDR', uint32(width), uint32(height), EIGHT_BIT_RGB)];
  const zlib = new Zlib((bytes) => chunks.push(chunk('IDAT', bytes)));
  for (let row = 0; row < height; row++) {
    zlib.push(
      concatBytes(UNFILTERED, new Uint8Array(pixels.buffer, row * width * 3, width * 3)),
      row === height - 1,
    );
    await breathe();
  }
  return concatBytes(SIGNATURE, ...chunks, chunk('IEND'));
}
