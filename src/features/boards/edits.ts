import { centreOf, toBoard } from '@/core/boards/camera';
import { freePlace } from '@/core/boards/frames';
import type { BoardElement, ElementContent } from '@/core/boards/schema';
import { moveTo } from '@/core/drawing/order';
import { scaleToFit, type Size } from '@/core/drawing/points';
import { workspace } from '@/device/connection';
import type { BoardStage } from './useStage';

export interface BoardEdits {
  /** Places it in the middle of the view, in the proportions of `shape`, and selects it. */
  add(content: ElementContent, shape: Size, stage: BoardStage): Promise<void>;
  replace(element: BoardElement): void;
  /** One layer towards the front, or with -1 towards the back. */
  raise(element: BoardElement, by: 1 | -1): void;
  remove(element: BoardElement): void;
}

const NEW_ELEMENT: Size = { width: 240, height: 240 };
const CASCADE = 28;

export function boardEdits(edit: (change: (elements: BoardElement[]) => BoardElement[]) => void): BoardEdits {
  return {
    async add(content, shape, { camera, view, select }) {
      const id = await workspace.items.newId();
      const scale = scaleToFit(shape, NEW_ELEMENT) / camera.zoom;
      const size = { w: shape.width * scale, h: shape.height * scale };
      edit((elements) => {
        const place = freePlace(elements, toBoard(camera, centreOf(view)), CASCADE / camera.zoom);
        return [...elements, { id, ...place, ...size, rot: 0, content }];
      });
      select(id);
    },
    replace: (element) =>
      edit((elements) => elements.map((other) => (other.id === element.id ? element : other))),
    raise: ({ id }, by) =>
      edit((elements) => moveTo(elements, id, elements.findIndex((other) => other.id === id) + by)),
    remove: ({ id }) => edit((elements) => elements.filter((other) => other.id !== id)),
  };
}
