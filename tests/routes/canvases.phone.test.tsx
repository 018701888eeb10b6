// The three canvases with content on them, drawn as on a phone and driven through its gesture.
import { eventually, find, press, show } from './phone';
import { act, screen } from '@testing-library/react-native';
import { PointerType } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { KINDS, type Kind, type PayloadOf } from '@/core/kinds';
import { blankPanel } from '@/core/storyboards/schema';
import { workspace } from '@/device/connection';
import { drawingOf, stroke } from '../support/drawings';

beforeAll(() => workspace.settings.update({ firstLaunchDone: true }));

async function open<K extends Kind>(kind: K, payload: PayloadOf<K>) {
  const { id } = await workspace.items.create({ kind, folderId: null, title: 'Study', payload });
  show(`/library/${KINDS[kind].area}`);
  await press('Study');
  return async function saved() {
    await press('Back');
    await eventually(() => expect(screen.queryByDisplayValue('Study')).toBeNull());
    return (await workspace.items.get(id, kind)).payload;
  };
}

function swipe(pointerType: PointerType, from: object, to: object) {
  const { onTouchesDown, onTouchesMove, onTouchesUp } = getByGestureTestId('pointers').handlers;
  const event = (point: object) => ({ pointerType, changedTouches: [{ id: 0, ...point }] });
  act(() => onTouchesDown(event(from)));
  act(() => onTouchesMove(event(to)));
  act(() => onTouchesUp(event(to)));
}

it('takes a pen on a sketch, and not the palm after it', async () => {
  const saved = await open('sketch', drawingOf([], 780, 780));
  await eventually(() => screen.getByLabelText('Canvas'));
  swipe(PointerType.STYLUS, { x: 10, y: 20 }, { x: 100, y: 50 });
  swipe(PointerType.TOUCH, { x: 200, y: 200 }, { x: 220, y: 220 });
  expect((await saved()).strokes).toEqual([stroke('pen', [20, 40, 200, 100])]);
});

it('drags an element of a board', async () => {
  const content = { type: 'text' as const, text: 'Salt' };
  const saved = await open('board', { elements: [{ id: 'a', x: 0, y: 0, w: 120, h: 80, rot: 0, content }] });
  await find('button', 'Salt');
  swipe(PointerType.TOUCH, { x: 195, y: 422 }, { x: 235, y: 400 });
  expect((await saved()).elements).toMatchObject([{ x: 40, y: -22 }]);
});

it('moves a panel of a storyboard from its sheet', async () => {
  const picture = { type: 'drawing' as const, drawing: drawingOf([stroke('line', [0, 0, 90, 90])]) };
  const saved = await open('storyboard', { panels: [{ ...blankPanel('a'), picture }, blankPanel('b')] });
  await press('Panel 1');
  await press('Move later');
  await press('Done');
  expect((await saved()).panels.map(({ id }) => id)).toEqual(['b', 'a']);
});
