import { boundsOf, clamp, scaleToFit, type Point, type Size } from '../drawing/points';
import { cornersOf } from './frames';
import type { Frame } from './schema';

/** `x` and `y` are where the board's origin is on screen. */
export interface Camera extends Point {
  zoom: number;
}

const MIN_ZOOM = 0.02;
const MAX_ZOOM = 6;

export const toBoard = ({ x, y, zoom }: Camera, point: Point): Point => ({
  x: (point.x - x) / zoom,
  y: (point.y - y) / zoom,
});

export const toScreen = ({ x, y, zoom }: Camera, point: Point): Point => ({
  x: point.x * zoom + x,
  y: point.y * zoom + y,
});

export const centreOf = ({ width, height }: Size): Point => ({ x: width / 2, y: height / 2 });

/** The camera that shows a point of the board at a point of the screen. */
export function aimed(target: Point, at: Point, wantedZoom: number): Camera {
  const zoom = clamp(wantedZoom, MIN_ZOOM, MAX_ZOOM);
  return { x: at.x - target.x * zoom, y: at.y - target.y * zoom, zoom };
}

export const zoomed = (camera: Camera, at: Point, factor: number): Camera =>
  aimed(toBoard(camera, at), at, camera.zoom * factor);

export const panned = (camera: Camera, x: number, y: number): Camera => ({
  ...camera,
  x: camera.x + x,
  y: camera.y + y,
});

/** Shows every frame, at no more than its own size. */
export function showingAll(frames: Frame[], view: Size): Camera {
  if (frames.length === 0) return { ...centreOf(view), zoom: 1 };
  const box = boundsOf(frames.flatMap(cornersOf));
  const middle = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  return aimed(middle, centreOf(view), Math.min(1, scaleToFit(box, view) * 0.88));
}

/** Moves only when the point is out of view. */
export function revealing(camera: Camera, target: Point, view: Size): Camera {
  const { x, y } = toScreen(camera, target);
  const visible = x >= 0 && y >= 0 && x <= view.width && y <= view.height;
  return visible ? camera : aimed(target, centreOf(view), camera.zoom);
}
