import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { drawingSchema, drawingToSvg, type Drawing } from '@/core/drawing';
import { floodFill } from '@/core/drawing/fill';
import { miniatureOf } from '@/core/drawing/miniature';
import { sketchToPng } from '@/core/sketches/png';
import { EXPORT_CANVAS } from '@/theme/inks';
import { drawingOf, handPath, harbour, scribbles, stroke } from '../support/drawings';
import { readPng } from '../support/pixels';

const { paper, inks } = EXPORT_CANVAS;

async function exported(drawing: Drawing) {
  const png = readPng(await sketchToPng(drawingSchema.parse(drawing), EXPORT_CANVAS, async () => {}));
  return { ...png, colorAt: (x: number, y: number) => png.pixel(x * 2, y * 2) };
}

const box = stroke('rectangle', [100, 50, 300, 250]);
const middle = { x: 200, y: 150 };

describe('the exported PNG', () => {
  test('is twice the page, with a fill inside its shape and paper outside', async () => {
    const png = await exported(floodFill(drawingOf([box]), middle, 'red'));
    expect([png.width, png.height]).toEqual([800, 600]);
    const row = Array.from({ length: 800 }, (_, x) => png.pixel(x, 300));
    const runs = [
      [paper, 194],
      [inks.ink, 12],
      [inks.red, 388],
      [inks.ink, 12],
      [paper, 194],
    ] as const;
    expect(row).toEqual(runs.flatMap(([color, length]) => Array(length).fill(color)));
  });

  test('shows the pen solid, the pencil lighter, and paper where the eraser went', async () => {
    const across = (y: number) => handPath((t) => [20 + 360 * t, y]);
    const { colorAt } = await exported(
      drawingOf([
        stroke('pen', across(50)),
        stroke('pencil', across(100)),
        stroke('eraser', [300, 0, 300, 300]),
      ]),
    );
    expect(colorAt(100, 50)).toBe(inks.ink);
    expect(colorAt(100, 100) > inks.ink && colorAt(100, 100) < paper).toBe(true);
    expect([colorAt(300, 50), colorAt(300, 100)]).toEqual([paper, paper]);
  });

  test('shows a tap as a dot, and clips what runs off the page', async () => {
    const { colorAt } = await exported(
      drawingOf([stroke('pen', [50, 50]), stroke('line', [-200, 200, 900, 200], '#123456')]),
    );
    expect([colorAt(50, 50), colorAt(55, 50)]).toEqual([inks.ink, paper]);
    expect([colorAt(0, 200), colorAt(399, 200), colorAt(0, 204)]).toEqual(['#123456', '#123456', paper]);
  });
});

describe('flood fill', () => {
  test('stops at separate strokes that cross, and leaves islands out', async () => {
    const sides = [
      [20, 250, 380, 250],
      [40, 280, 220, 10],
      [180, 10, 360, 280],
    ].map((ends) => stroke('line', ends));
    const drawing = drawingOf([...sides, stroke('ellipse', [170, 150, 230, 210])]);
    const { colorAt } = await exported(floodFill(drawing, { x: 200, y: 100 }, 'blue'));
    expect([colorAt(100, 235), colorAt(300, 235)]).toEqual([inks.blue, inks.blue]);
    expect([colorAt(200, 180), colorAt(200, 270), colorAt(50, 50)]).toEqual([paper, paper, paper]);
  });

  test('runs out through a gap that the eraser made, to the corners of the page', async () => {
    const { pixel } = await exported(
      floodFill(drawingOf([box, stroke('eraser', [100, 150])]), middle, 'green'),
    );
    expect([pixel(2, 2), pixel(797, 597), pixel(200, 300)]).toEqual(Array(3).fill(inks.green));
  });

  test('recolours a fill, and not a line of the same colour around it', async () => {
    const once = floodFill(drawingOf([{ ...box, color: 'red' }]), middle, 'red');
    expect(floodFill(once, middle, 'red')).toBe(once);
    const { colorAt } = await exported(floodFill(once, middle, 'blue'));
    expect([colorAt(200, 150), colorAt(103, 150), colorAt(100, 150)]).toEqual([
      inks.blue,
      inks.blue,
      inks.red,
    ]);
  });

  test('is held by the thinnest closed pencil or pen loop, wherever it lies', async () => {
    const loop = fc.record({
      tool: fc.constantFrom('pencil' as const, 'pen' as const),
      x: fc.integer({ min: 80, max: 120 }),
      radius: fc.integer({ min: 25, max: 60 }),
      samples: fc.integer({ min: 14, max: 200 }),
    });
    await fc.assert(
      fc.asyncProperty(loop, async ({ tool, x, radius, samples }) => {
        // It closes as a hand does, by crossing its own start.
        const path = handPath((t) => {
          const reach = radius * (1 + 0.3 * Math.abs(2 * t - 1) ** 4);
          return [x + reach * Math.cos(7.4 * t), 100 + reach * Math.sin(7.4 * t)];
        }, samples);
        const { colorAt } = await exported(
          floodFill(drawingOf([stroke(tool, path, 'ink', 3)], 220, 200), { x, y: 100 }, 'red'),
        );
        expect([colorAt(x, 100), colorAt(1, 1)]).toEqual([inks.red, paper]);
      }),
      { seed: 7, numRuns: 25 },
    );
  });

  test('ignores a point off the page', () => {
    const drawing = drawingOf([box]);
    expect(floodFill(drawing, { x: 400, y: 10 }, 'red')).toBe(drawing);
  });
});

test('SVG markup takes its inks from the palette, and a colour cannot carry markup', () => {
  const svg = drawingToSvg(drawingOf([box]), { paper: '#000000', inks: { ...inks, ink: '#eeeeee' } });
  expect(svg).toMatch(/<rect [^>]*fill="#000000"\/><path d="M97 47L303 47[^"]*" fill="#eeeeee"/);
  expect(drawingSchema.safeParse(drawingOf([{ ...box, color: 'red"/><script>' }])).success).toBe(false);
});

test('a miniature keeps every paint of a simple drawing, and stays within its bytes for a dense one', () => {
  const paints = (drawing: Drawing) => new Set(miniatureOf(drawing, 2000).marks.map(([, paint]) => paint));
  expect(paints(harbour())).toEqual(new Set(harbour().strokes.map(({ color }) => color)));
  const dense = JSON.stringify(miniatureOf(drawingOf(scribbles(5000), 1500, 1000), 2000).marks);
  expect(dense.length).toBeGreaterThan(1000);
  expect(dense.length).toBeLessThanOrEqual(2000);
});
