import { blankDrawing, type Drawing, type Stroke, type Tool } from '@/core/drawing';
import { floodFill } from '@/core/drawing/fill';

export const stroke = (tool: Tool, points: number[], color = 'ink', width = 6): Stroke => ({
  tool,
  color,
  width,
  points,
});

export const drawingOf = (strokes: Stroke[], width = 400, height = 300): Drawing => ({
  ...blankDrawing(width, height),
  strokes,
});

/** The path of a hand that follows `at` from 0 to 1. */
export const handPath = (at: (share: number) => number[], samples = 40): number[] =>
  Array.from({ length: samples + 1 }, (_, step) =>
    at(step / samples).map((value) => Math.round(value * 10) / 10),
  ).flat();

/** Short pen strokes, spread over a page of 1,500 by 1,000. */
export const scribbles = (count: number): Stroke[] =>
  Array.from({ length: count }, (_, n) =>
    stroke(
      'pen',
      handPath(
        (t) => [((n * 137.5) % 1400) + 90 * t, ((n * 61.8) % 940) + 30 + 25 * Math.sin(7 * t + n)],
        20,
      ),
      ['ink', 'blue', 'red'][n % 3],
      3,
    ),
  );

/** A boat under the sun, drawn with every tool. */
export function harbour(width = 1500, height = 1000): Drawing {
  const unit = Math.min(width, height) / 1000;
  const place = (points: number[]) =>
    points.map((value, at) => (value - 500) * unit + (at % 2 ? height : width) / 2);
  const lines = (...corners: number[]) =>
    corners.flatMap((_, at) =>
      at % 2 === 0 && at + 3 < corners.length ? [stroke('line', place(corners.slice(at, at + 4)))] : [],
    );
  const wave = (x: number, y: number, length: number) =>
    stroke(
      'pen',
      place(handPath((t) => [x + length * t, y + 14 * Math.sin((t * length) / 22)], 60)),
      'blue',
      12,
    );
  const gull = (x: number, y: number) =>
    stroke(
      'pencil',
      place(handPath((t) => [x + 110 * t, y - 26 * Math.abs(Math.sin(t * 2 * Math.PI))])),
      'ink',
      12,
    );
  const outlines = [
    stroke('ellipse', place([700, 110, 890, 300]), 'orange'),
    ...lines(220, 620, 760, 620, 670, 730, 310, 730, 220, 620),
    ...lines(480, 620, 480, 170, 700, 570, 480, 570),
    ...lines(450, 260, 450, 570, 270, 570, 450, 260),
    stroke('rectangle', place([410, 170, 480, 215])),
    ...[wave(60, 775, 880), wave(160, 850, 520), wave(420, 920, 460), gull(90, 220), gull(220, 130)],
  ];
  const fills: [number, number, string][] = [
    [795, 205, '#f4d35e'],
    [490, 675, 'red'],
    [550, 480, '#bfd7f7'],
    [445, 190, 'green'],
  ];
  return fills.reduce(
    (drawing, [left, top, color]) => {
      const [x, y] = place([left, top]) as [number, number];
      return floodFill(drawing, { x, y }, color);
    },
    drawingOf(outlines, width, height),
  );
}
