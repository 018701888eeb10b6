import { expect, test } from 'vitest';
import { followPointer, IDLE_HAND, strokeFrom, type PointerSample } from './hand';

type Step = [PointerSample['device'], PointerSample['phase'], x: number, time?: number];

/** The x of every point of every finished trail. */
function trails(...steps: Step[]) {
  let hand = IDLE_HAND;
  return steps.flatMap(([device, phase, x, time = 0]) => {
    const step = followPointer(hand, { device, phase, x, y: 0, time, id: device === 'pen' ? 1 : 2 });
    hand = step.hand;
    return step.finished ? [step.finished.map((point) => point.x)] : [];
  });
}

test('a palm that lands before the pen leaves nothing', () => {
  expect(
    trails(
      ['touch', 'down', 90],
      ['touch', 'move', 95],
      ['pen', 'down', 1],
      ['touch', 'move', 99],
      ['pen', 'up', 5],
      ['touch', 'up', 99],
    ),
  ).toEqual([[1, 5]]);
});

test('a palm that lifts in the middle of a stroke does not end it', () => {
  expect(trails(['pen', 'down', 1], ['touch', 'down', 90], ['touch', 'up', 90], ['pen', 'up', 5])).toEqual([
    [1, 5],
  ]);
});

test('a finger draws again once the pen has been away a while', () => {
  const tapAt = (time: number) =>
    trails(['pen', 'move', 1], ['touch', 'down', 7, time], ['touch', 'up', 7, time]);
  expect(tapAt(2000)).toEqual([]);
  expect(tapAt(20_000)).toEqual([[7]]);
});

test('a cancelled pointer and a hovering one leave nothing', () => {
  expect(
    trails(['mouse', 'move', 1], ['touch', 'down', 1], ['touch', 'cancel', 9], ['touch', 'up', 9]),
  ).toEqual([]);
});

test('a shape keeps its two corners, within reach of the page, and a tap makes none', () => {
  const [brush, page] = [
    { tool: 'line' as const, color: 'ink', width: 6 },
    { width: 100, height: 100 },
  ];
  const trail = [
    { x: 1.26, y: 2 },
    { x: 50, y: 50 },
    { x: 99_999, y: -99_999 },
  ];
  expect(strokeFrom(trail, brush, page)?.points).toEqual([1.3, 2, 600, -500]);
  expect(strokeFrom(trail.slice(0, 1), brush, page)).toBeNull();
});
