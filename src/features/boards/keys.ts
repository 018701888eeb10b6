import { centreOf, panned, zoomed, type Camera } from '@/core/boards/camera';
import { rotated, scaled, shifted } from '@/core/boards/frames';
import type { BoardElement } from '@/core/boards/schema';
import type { Size } from '@/core/drawing/points';

export const ZOOM_STEP = 1.25;
const PAN_STEP = 60;
const NUDGE = 8;
const GROWTH = 1.1;
const TURN_DEGREES = 15;

const ARROWS: Record<string, [number, number]> = {
  ArrowLeft: [-1, 0],
  ArrowRight: [1, 0],
  ArrowUp: [0, -1],
  ArrowDown: [0, 1],
};
const SIGNS: Record<string, number> = { '+': 1, '=': 1, '-': -1 };

export function elementAfterKey(
  element: BoardElement,
  key: string,
  shift: boolean,
  zoom: number,
): BoardElement | null {
  const [arrow, sign] = [ARROWS[key], SIGNS[key]];
  const step = ((shift ? 5 : 1) * NUDGE) / zoom;
  if (arrow) return shifted(element, arrow[0] * step, arrow[1] * step);
  if (sign) return scaled(element, GROWTH ** sign);
  if (key.toLowerCase() === 'r') return rotated(element, shift ? -TURN_DEGREES : TURN_DEGREES);
  return null;
}

export function cameraAfterKey(camera: Camera, key: string, view: Size): Camera | null {
  const [arrow, sign] = [ARROWS[key], SIGNS[key]];
  if (arrow) return panned(camera, -arrow[0] * PAN_STEP, -arrow[1] * PAN_STEP);
  return sign ? zoomed(camera, centreOf(view), ZOOM_STEP ** sign) : null;
}
