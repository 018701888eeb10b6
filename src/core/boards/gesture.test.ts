import { expect, test } from 'vitest';
import type { PointerSample } from '../drawing/hand';
import { showingAll, toBoard, toScreen } from './camera';
import { cornersOf, topmostAt } from './frames';
import { followGrip, handlesOf, type Grip, type Stage } from './gesture';
import { letteringFor, LINE_HEIGHT } from './lettering';
import type { BoardElement } from './schema';

const photo: BoardElement = {
  ...{ id: 'photo', x: 100, y: 100, w: 200, h: 100, rot: 0 },
  content: { type: 'image', attachmentId: 'a', thumbnailId: 't' },
};
const camera = { x: 0, y: 0, zoom: 2 };

function play(
  selected: BoardElement | null,
  ...steps: [PointerSample['phase'], x: number, y: number, id?: number][]
) {
  let state: { grip: Grip | null; stage: Stage } = { grip: null, stage: { camera, selected } };
  for (const [phase, x, y, id = 0] of steps) {
    state = followGrip(state.grip, state.stage, [selected ?? photo], {
      phase,
      x,
      y,
      id,
      device: 'touch',
      time: 0,
    });
  }
  return state.stage;
}

test('a drag moves an element by what the pointer moved, at any zoom, and a shaky tap does not', () => {
  expect(play(null, ['down', 200, 200], ['move', 260, 180], ['up', 260, 180]).selected).toMatchObject({
    x: 130,
    y: 90,
  });
  expect(play(null, ['down', 200, 200], ['move', 202, 201], ['up', 202, 201]).selected).toBe(photo);
});

test('a drag on the ground pans, and lets go of the selection', () => {
  expect(play(photo, ['down', 600, 600], ['move', 650, 580])).toEqual({
    camera: { x: 50, y: -20, zoom: 2 },
    selected: null,
  });
});

test('resizing a turned photo keeps its proportions and its far corner', () => {
  const turned = { ...photo, rot: 30 };
  const { x, y } = handlesOf(turned, camera).resize;
  const resized = play(turned, ['down', x, y], ['move', x + 80, y + 90]).selected!;
  expect(resized.w).toBeGreaterThan(240);
  expect(resized.w / resized.h).toBeCloseTo(2);
  expect(cornersOf(resized)[0]!.x).toBeCloseTo(cornersOf(turned)[0]!.x);
  expect(cornersOf(resized)[0]!.y).toBeCloseTo(cornersOf(turned)[0]!.y);
  expect(play(turned, ['down', x, y], ['move', -900, -900]).selected!.h).toBeCloseTo(24);
});

test('the rotate handle turns it about its centre, and settles on a right angle', () => {
  const { x, y } = handlesOf(photo, camera).rotate;
  expect(play(photo, ['down', x, y], ['move', 400, 204]).selected).toMatchObject({ x: 100, y: 100, rot: 90 });
});

test('two fingers on an element pinch and turn it; on the ground they zoom about their middle', () => {
  const pinched = play(
    null,
    ['down', 150, 200],
    ['down', 250, 200, 1],
    ['move', 200, 100],
    ['move', 200, 300, 1],
  );
  expect(pinched).toMatchObject({ camera, selected: { x: 100, y: 100, w: 400, h: 200, rot: 90 } });
  const zoomed = play(
    null,
    ['down', 500, 500],
    ['down', 600, 500, 1],
    ['move', 450, 500],
    ['move', 650, 500, 1],
  ).camera;
  expect(zoomed.zoom).toBe(4);
  expect(toBoard(zoomed, { x: 550, y: 500 })).toEqual(toBoard(camera, { x: 550, y: 500 }));
});

test('a press finds the front element, by its turned outline', () => {
  const upright = { ...photo, id: 'upright', rot: 90 };
  expect(topmostAt([photo, upright], { x: 100, y: 100 })).toBe(upright);
  expect(topmostAt([photo, upright], { x: 190, y: 100 })).toBe(photo);
  expect(topmostAt([photo, upright], { x: 190, y: 190 })).toBeUndefined();
});

test('showing all brings every corner into view', () => {
  const frames = [photo, { ...photo, x: -3000, y: 900, rot: 45 }];
  const shown = showingAll(frames, { width: 390, height: 700 });
  const corners = frames.flatMap(cornersOf).map((corner) => toScreen(shown, corner));
  expect(corners.filter(({ x, y }) => x < 0 || x > 390 || y < 0 || y > 700)).toEqual([]);
});

test('type shrinks until its lines fit the frame', () => {
  const sizeOf = (text: string) => letteringFor(text, photo).fontSize;
  expect(sizeOf('Salt and rope, early light, wet stone')).toBeLessThan(sizeOf('Salt') / 2);
  expect(sizeOf('a\n'.repeat(20)) * LINE_HEIGHT * 20).toBeLessThan(photo.h);
  expect(sizeOf('海'.repeat(2000)) ** 2 * LINE_HEIGHT * 2000).toBeLessThan(photo.w * photo.h);
});
