import { hexToBytes } from '@noble/hashes/utils.js';
import type { Drawing, InkPalette } from '../drawing';
import { strokePolygons } from '../drawing/outline';
import { opacityOf, paintOf, resolvePaint } from '../drawing/paint';
import { clamp, type Point } from '../drawing/points';
import { scanPolygons } from '../drawing/scanlines';

export interface Bitmap {
  width: number;
  height: number;
  /** Red, green and blue, row by row. */
  pixels: Uint8ClampedArray;
}

/** Called between small steps of long work, so that the caller can let the interface run. */
export type Breathe = () => Promise<void>;

const LINES_PER_ROW = 4;

function paintPolygons(bitmap: Bitmap, rings: Point[][], color: string, opacity: number): void {
  const { width, height, pixels } = bitmap;
  const rgb = hexToBytes(color.slice(1));
  const coverage = new Float32Array(width + 1);
  let [row, first, last] = [0, width, -1];

  function blendRow(): void {
    for (let x = first; x <= Math.min(last, width - 1); x++) {
      const alpha = (coverage[x]! * opacity) / LINES_PER_ROW;
      for (let channel = 0, at = (row * width + x) * 3; channel < 3; channel++, at++) {
        pixels[at]! += (rgb[channel]! - pixels[at]!) * alpha;
      }
    }
    coverage.fill(0, first, last + 1);
    [first, last] = [width, -1];
  }

  scanPolygons(rings, height * LINES_PER_ROW, LINES_PER_ROW, (line, start, end) => {
    if (Math.floor(line / LINES_PER_ROW) !== row) blendRow();
    row = Math.floor(line / LINES_PER_ROW);
    const [from, to] = [clamp(start, 0, width), clamp(end, 0, width)];
    const [left, right] = [Math.floor(from), Math.floor(to)];
    for (let x = left; x < right; x++) coverage[x]!++;
    coverage[left]! -= from - left;
    coverage[right]! += to - right;
    [first, last] = [Math.min(first, left), Math.max(last, right)];
  });
  blendRow();
}

/** Antialiased, on paper. The palette's colours are `#rrggbb`. */
export async function rasterise(
  drawing: Drawing,
  palette: InkPalette,
  scale: number,
  breathe: Breathe,
): Promise<Bitmap> {
  const [width, height] = [drawing.width * scale, drawing.height * scale];
  const bitmap = { width, height, pixels: new Uint8ClampedArray(width * height * 3) };
  bitmap.pixels.set(hexToBytes(palette.paper.slice(1)));
  for (let done = 3; done < bitmap.pixels.length; done *= 2) bitmap.pixels.copyWithin(done, 0, done);

  for (const stroke of drawing.strokes) {
    const rings = strokePolygons(stroke).map((ring) =>
      ring.map(({ x, y }) => ({ x: x * scale, y: y * scale })),
    );
    paintPolygons(bitmap, rings, resolvePaint(paintOf(stroke), palette), opacityOf(stroke));
    await breathe();
  }
  return bitmap;
}
