import { clamp, distance, toFlat, type Point, type Size } from './points';
import type { Stroke } from './schema';

export interface PointerSample extends Point {
  phase: 'down' | 'move' | 'up' | 'cancel';
  id: number;
  device: 'pen' | 'touch' | 'mouse';
  /** In milliseconds. */
  time: number;
}

/** The pointer that is drawing, if any, and when a pen last touched or hovered. */
export interface Hand {
  trail: { id: number; device: PointerSample['device']; points: Point[] } | null;
  penSeenAt: number;
}

export const IDLE_HAND: Hand = { trail: null, penSeenAt: -Infinity };

/** A touch this soon after the pen is the hand that holds it. */
const PALM_MS = 10_000;
/** Closer samples would only record the jitter of whole pixels. */
const MIN_STEP = 3;

/** One pointer draws at a time. A pen takes over from a touch, whose trail was a palm's and is dropped. */
export function followPointer(before: Hand, sample: PointerSample): { hand: Hand; finished?: Point[] } {
  const { id, device, phase, time, x, y } = sample;
  const hand =
    device === 'pen'
      ? { trail: before.trail?.device === 'touch' ? null : before.trail, penSeenAt: time }
      : before;
  const { trail } = hand;
  if (!trail) {
    const isPalm = device === 'touch' && time - hand.penSeenAt < PALM_MS;
    return {
      hand: phase === 'down' && !isPalm ? { ...hand, trail: { id, device, points: [{ x, y }] } } : hand,
    };
  }
  if (trail.id !== id || trail.device !== device) return { hand };
  if (phase === 'cancel') return { hand: { ...hand, trail: null } };
  const points =
    distance(trail.points.at(-1)!, sample) < MIN_STEP ? trail.points : [...trail.points, { x, y }];
  if (phase === 'up') return { hand: { ...hand, trail: null }, finished: points };
  return { hand: { ...hand, trail: { ...trail, points } } };
}

export type Brush = Pick<Stroke, 'tool' | 'color' | 'width'>;

const OVERSHOOT = 500;

/** Null where the trail leaves no stroke: a fill, or a shape that was not dragged out. */
export function strokeFrom(trail: Point[], brush: Brush, page: Size): Stroke | null {
  const isShape = brush.tool === 'line' || brush.tool === 'rectangle' || brush.tool === 'ellipse';
  if (brush.tool === 'fill' || (isShape && trail.length < 2)) return null;
  const points = (isShape ? [trail[0]!, trail.at(-1)!] : trail).map(({ x, y }) => ({
    x: clamp(x, -OVERSHOOT, page.width + OVERSHOOT),
    y: clamp(y, -OVERSHOOT, page.height + OVERSHOOT),
  }));
  return { ...brush, points: toFlat(points) };
}
