import { PNG } from 'pngjs';

/** Decodes a PNG, checksums included. `at` takes fractions of its width and height, and gives `#rrggbb`. */
export function readPng(bytes: Uint8Array) {
  const { width, height, data } = PNG.sync.read(Buffer.from(bytes));
  const pixel = (x: number, y: number) =>
    `#${data.toString('hex', (y * width + x) * 4, (y * width + x) * 4 + 3)}`;
  return {
    width,
    height,
    pixel,
    at: (x: number, y: number) => pixel(Math.floor(x * width), Math.floor(y * height)),
  };
}
