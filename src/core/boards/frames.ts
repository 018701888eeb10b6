import { clamp, distance, type Point } from '../drawing/points';
import type { BoardElement, Frame } from './schema';

const MIN_SIDE = 24;
const MAX_SIDE = 10_000;
/** A turn this near a right angle settles on it. */
const SNAP_DEGREES = 3;

function turn({ x, y }: Point, degrees: number): Point {
  const [sin, cos] = [Math.sin((degrees * Math.PI) / 180), Math.cos((degrees * Math.PI) / 180)];
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

/** From the frame's own axes, whose origin is its centre, to the board's. */
export function fromFrame(frame: Frame, local: Point): Point {
  const { x, y } = turn(local, frame.rot);
  return { x: frame.x + x, y: frame.y + y };
}

const intoFrame = (frame: Frame, { x, y }: Point): Point =>
  turn({ x: x - frame.x, y: y - frame.y }, -frame.rot);

export const bearing = (from: Point, to: Point): number =>
  (Math.atan2(to.y - from.y, to.x - from.x) * 180) / Math.PI;

export const cornersOf = (frame: Frame): Point[] =>
  [-1, 1].flatMap((x) =>
    [-1, 1].map((y) => fromFrame(frame, { x: (x * frame.w) / 2, y: (y * frame.h) / 2 })),
  );

export function topmostAt(elements: BoardElement[], point: Point): BoardElement | undefined {
  return elements.findLast((element) => {
    const { x, y } = intoFrame(element, point);
    return Math.abs(x) <= element.w / 2 && Math.abs(y) <= element.h / 2;
  });
}

export const shifted = (element: BoardElement, x: number, y: number): BoardElement => ({
  ...element,
  x: element.x + x,
  y: element.y + y,
});

export function scaled(element: BoardElement, factor: number): BoardElement {
  const { w, h } = element;
  const allowed = clamp(factor, MIN_SIDE / Math.min(w, h), MAX_SIDE / Math.max(w, h));
  return { ...element, w: w * allowed, h: h * allowed };
}

export function rotated(element: BoardElement, degrees: number): BoardElement {
  const angle = element.rot + degrees;
  const square = Math.round(angle / 90) * 90;
  const rot = Math.abs(angle - square) < SNAP_DEGREES ? square : angle;
  return { ...element, rot: ((rot % 360) + 360) % 360 };
}

/** Drags the bottom right corner while the opposite one stays. Only text may change its proportions. */
export function stretched(element: BoardElement, by: Point): BoardElement {
  const { w, h } = element;
  const pull = turn(by, -element.rot);
  const sized =
    element.content.type === 'text'
      ? { ...element, w: clamp(w + pull.x, MIN_SIDE, MAX_SIDE), h: clamp(h + pull.y, MIN_SIDE, MAX_SIDE) }
      : scaled(element, 1 + (pull.x * w + pull.y * h) / (w * w + h * h));
  return { ...sized, ...fromFrame(element, { x: (sized.w - w) / 2, y: (sized.h - h) / 2 }) };
}

/** The first place from `wanted`, going down a diagonal, that no other element is centred on. */
export function freePlace(elements: Frame[], wanted: Point, step: number): Point {
  let place = wanted;
  while (elements.some((element) => distance(element, place) < step)) {
    place = { x: place.x + step, y: place.y + step };
  }
  return place;
}
