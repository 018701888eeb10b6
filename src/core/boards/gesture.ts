import type { PointerSample } from '../drawing/hand';
import { between, distance, type Point } from '../drawing/points';
import { aimed, toBoard, toScreen, type Camera } from './camera';
import { bearing, fromFrame, rotated, scaled, shifted, stretched, topmostAt } from './frames';
import type { BoardElement, Frame } from './schema';

/** What the pointers act on. */
export interface Stage {
  camera: Camera;
  selected: BoardElement | null;
}

/** Pointers that are down, on screen. The stage is as it was when their number last changed. */
export interface Grip {
  target: 'board' | 'element' | 'resize' | 'rotate';
  stage: Stage;
  pointers: { id: number; from: Point; at: Point }[];
  /** False for as long as it could still be a tap. */
  moved: boolean;
}

const TAP_SLOP = 4;
const HANDLE_REACH = 22;
/** Handles stand off the element, so that a small one can still be taken by its middle. */
const RESIZE_OFFSET = 8;
const ROTATE_OFFSET = 30;

/** On screen. */
export function handlesOf(frame: Frame, camera: Camera): Record<'resize' | 'rotate', Point> {
  const at = (x: number, y: number): Point => toScreen(camera, fromFrame(frame, { x, y }));
  const off = RESIZE_OFFSET / camera.zoom;
  return {
    resize: at(frame.w / 2 + off, frame.h / 2 + off),
    rotate: at(0, -frame.h / 2 - ROTATE_OFFSET / camera.zoom),
  };
}

function takeHold(stage: Stage, elements: BoardElement[], at: Point): Pick<Grip, 'target' | 'stage'> {
  const { camera, selected } = stage;
  const handles = selected && handlesOf(selected, camera);
  if (handles && distance(handles.resize, at) <= HANDLE_REACH) return { target: 'resize', stage };
  if (handles && distance(handles.rotate, at) <= HANDLE_REACH) return { target: 'rotate', stage };
  const hit = topmostAt(elements, toBoard(camera, at)) ?? null;
  return { target: hit ? 'element' : 'board', stage: { camera, selected: hit } };
}

function dragged({ target, stage, pointers }: Grip): Stage {
  const { camera, selected } = stage;
  const one = pointers[0]!;
  const two = pointers[1] ?? one;
  const [from, to] = [between(one.from, two.from), between(one.at, two.at)];
  const spread = two === one ? 1 : distance(one.at, two.at) / Math.max(1, distance(one.from, two.from));
  if (target === 'board' || !selected) {
    return { ...stage, camera: aimed(toBoard(camera, from), to, camera.zoom * spread) };
  }
  const by = { x: (to.x - from.x) / camera.zoom, y: (to.y - from.y) / camera.zoom };
  if (target === 'resize') return { camera, selected: stretched(selected, by) };
  if (target === 'rotate') {
    const centre = toScreen(camera, selected);
    return { camera, selected: rotated(selected, bearing(centre, to) - bearing(centre, from)) };
  }
  const moved = shifted(selected, by.x, by.y);
  if (two === one) return { camera, selected: moved };
  const twist = bearing(one.at, two.at) - bearing(one.from, two.from);
  return { camera, selected: rotated(scaled(moved, spread), twist) };
}

/**
 * One pointer drags an element, a handle or the board. Two pinch and turn an element when both are on it, and
 * otherwise zoom the board.
 */
export function followGrip(
  grip: Grip | null,
  stage: Stage,
  elements: BoardElement[],
  sample: PointerSample,
): { grip: Grip | null; stage: Stage } {
  const { id, phase } = sample;
  const at = { x: sample.x, y: sample.y };
  if (!grip) {
    if (phase !== 'down') return { grip, stage };
    const hold = takeHold(stage, elements, at);
    return { grip: { ...hold, pointers: [{ id, from: at, at }], moved: false }, stage: hold.stage };
  }
  const rested = grip.pointers.map((pointer) => ({ ...pointer, from: pointer.at }));
  if (phase === 'down') {
    if (rested.length > 1) return { grip, stage };
    const onSelected = stage.selected && topmostAt([stage.selected], toBoard(stage.camera, at));
    const target = grip.target === 'element' && onSelected ? 'element' : 'board';
    return { grip: { target, stage, pointers: [...rested, { id, from: at, at }], moved: true }, stage };
  }
  if (!grip.pointers.some((pointer) => pointer.id === id)) return { grip, stage };
  if (phase !== 'move') {
    const pointers = rested.filter((pointer) => pointer.id !== id);
    return { grip: pointers.length > 0 ? { ...grip, stage, pointers } : null, stage };
  }
  const pointers = grip.pointers.map((pointer) => (pointer.id === id ? { ...pointer, at } : pointer));
  const next = { ...grip, pointers, moved: grip.moved || distance(pointers[0]!.from, at) > TAP_SLOP };
  return { grip: next, stage: next.moved ? dragged(next) : stage };
}
