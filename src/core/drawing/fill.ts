import { contours } from 'd3-contour';
import { strokePolygons } from './outline';
import { clamp, thin, toFlat, type Point } from './points';
import { scanPolygons } from './scanlines';
import { MAX_SIDE, type Drawing, type Stroke } from './schema';

/*
 * A flood fill that stays a vector. The page is rasterised at one cell a unit, the area around the point is
 * flooded, and its edge is traced through the first cells outside it, so that it reaches just under whatever
 * bounds it. The fill then goes as low in the painting order as it can, right above the last thing that it must
 * cover: the lines around it stay on top, hiding its stepped edge and keeping their own smooth one.
 */

/** Colouring a picture takes one fill after another over the same strokes. */
const knownRuns = new WeakMap<Stroke, Int16Array>();

/** The cells that a stroke covers, whatever the page: a row, a first column and an end, and so on. */
function runsOf(stroke: Stroke): Int16Array {
  let runs = knownRuns.get(stroke);
  if (!runs) {
    const found: number[] = [];
    scanPolygons(strokePolygons(stroke), MAX_SIDE, 1, (row, from, to) =>
      found.push(row, Math.ceil(from - 0.5), Math.ceil(to - 0.5)),
    );
    knownRuns.set(stroke, (runs = Int16Array.from(found)));
  }
  return runs;
}

/** For each cell, how many strokes there are up to and including the topmost one that covers it. */
function depthMap({ width, height, strokes }: Drawing): Uint32Array {
  const depths = new Uint32Array(width * height);
  strokes.forEach((stroke, index) => {
    const runs = runsOf(stroke);
    for (let at = 0; at < runs.length; at += 3) {
      const row = runs[at]! * width;
      depths.fill(index + 1, row + clamp(runs[at + 1]!, 0, width), row + clamp(runs[at + 2]!, 0, width));
    }
  });
  return depths;
}

/** Cells of one surface flood together. A line bounds a fill even when both are one colour. */
function surfaceOf(stroke: Stroke | undefined): string {
  if (!stroke || stroke.tool === 'eraser') return 'paper';
  return `${stroke.tool === 'fill' ? 'fill' : 'line'} ${stroke.color}`;
}

function flood(depths: Uint32Array, width: number, seed: number, floods: boolean[]) {
  const area = new Uint8Array(depths.length);
  const isOpen = (cell: number): boolean => area[cell] === 0 && floods[depths[cell]!] === true;
  const seeds = [seed];
  let deepest = 0;
  let [top, bottom] = [Infinity, 0];
  for (let cell = seeds.pop(); cell !== undefined; cell = seeds.pop()) {
    const row = Math.floor(cell / width);
    if (!isOpen(cell)) continue;
    while (cell > row * width && isOpen(cell - 1)) cell--;
    [top, bottom] = [Math.min(top, row), Math.max(bottom, row)];
    let [openAbove, openBelow] = [false, false];
    for (; cell < (row + 1) * width && isOpen(cell); cell++) {
      area[cell] = 1;
      deepest = Math.max(deepest, depths[cell]!);
      const above = isOpen(cell - width);
      const below = isOpen(cell + width);
      if (above && !openAbove) seeds.push(cell - width);
      if (below && !openBelow) seeds.push(cell + width);
      openAbove = above;
      openBelow = below;
    }
  }
  return { area, deepest, top, bottom };
}

/** The outer edge, then the holes, of the one area in rows `top` to `bottom`. */
function trace(area: Uint8Array, width: number, top: number, bottom: number): number[][] {
  const firstRow = Math.max(0, top - 1);
  const band = area.subarray(firstRow * width, (bottom + 2) * width);
  // Its types ask for an array, but it only indexes.
  const traced = contours()
    .size([width, band.length / width])
    .contour(band as unknown as number[], 0.01);
  return traced.coordinates[0]!.map((ring) =>
    toFlat(
      thin(
        ring.map(([x, y]) => ({ x: x!, y: y! + firstRow })),
        0.3,
      ),
    ),
  );
}

/** Returns the same drawing when the point is off the page or already filled with that colour. */
export function floodFill(drawing: Drawing, at: Point, color: string): Drawing {
  const { width, height, strokes } = drawing;
  if (at.x < 0 || at.y < 0 || at.x >= width || at.y >= height) return drawing;
  const depths = depthMap(drawing);
  const seed = Math.floor(at.y) * width + Math.floor(at.x);
  const touched = strokes[depths[seed]! - 1];
  if (touched?.tool === 'fill' && touched.color === color) return drawing;

  const floods = [undefined, ...strokes].map((stroke) => surfaceOf(stroke) === surfaceOf(touched));
  const { area, deepest, top, bottom } = flood(depths, width, seed, floods);
  const [points, ...holes] = trace(area, width, top, bottom);
  const fill: Stroke = { tool: 'fill', color, width: 0, points: points!, holes };
  return { ...drawing, strokes: [...strokes.slice(0, deepest), fill, ...strokes.slice(deepest)] };
}
