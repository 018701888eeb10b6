import simplify from 'simplify-js';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Box extends Point, Size {}

export const tenths = (value: number): number => Math.round(value * 10) / 10;

export const clamp = (value: number, min: number, max: number): number => Math.min(max, Math.max(min, value));

export const distance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

export const between = (a: Point, b: Point, share = 0.5): Point => ({
  x: a.x + (b.x - a.x) * share,
  y: a.y + (b.y - a.y) * share,
});

export function toPoints(flat: number[]): Point[] {
  const points: Point[] = [];
  for (let at = 0; at < flat.length; at += 2) points.push({ x: flat[at]!, y: flat[at + 1]! });
  return points;
}

export const toFlat = (points: Point[]): number[] => points.flatMap(({ x, y }) => [tenths(x), tenths(y)]);

/** Drops the points that stray less than `tolerance` from the line without them. */
export const thin = (points: Point[], tolerance: number): Point[] => simplify(points, tolerance, true);

export function boundsOf(points: Point[]): Box {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** The factor by which `inner` just fits in `outer`. */
export const scaleToFit = (inner: Size, outer: Size): number =>
  Math.min(outer.width / inner.width, outer.height / inner.height);
