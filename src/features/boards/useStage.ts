import { useRef, useState } from 'react';
import { showingAll, type Camera } from '@/core/boards/camera';
import { followGrip, type Grip, type Stage } from '@/core/boards/gesture';
import type { BoardElement } from '@/core/boards/schema';
import type { PointerSample } from '@/core/drawing/hand';
import type { Size } from '@/core/drawing/points';

const DOUBLE_TAP_MS = 400;

export interface BoardStage extends Stage {
  view: Size;
  look(move: (camera: Camera) => Camera): void;
  select(id: string | null): void;
  onPointer(sample: PointerSample): void;
}

/** The camera and the selection. An element that is being dragged changes here, and on the board when let go. */
export function useStage(
  elements: BoardElement[],
  view: Size,
  actions: { replace(element: BoardElement): void; open(element: BoardElement): void },
): BoardStage {
  const [camera, look] = useState(() => showingAll(elements, view));
  const [selectedId, select] = useState<string | null>(null);
  const [held, setHeld] = useState<BoardElement | null>(null);
  // Several samples arrive between two renders.
  const live = useRef<{ grip: Grip; stage: Stage } | null>(null);
  const lastTap = useRef({ id: '', time: 0 });
  const selected = held ?? elements.find(({ id }) => id === selectedId) ?? null;

  function release(element: BoardElement, moved: boolean, time: number) {
    if (moved) return elements.includes(element) ? undefined : actions.replace(element);
    const { id, time: before } = lastTap.current;
    lastTap.current = { id: element.id, time };
    if (id === element.id && time - before < DOUBLE_TAP_MS) actions.open(element);
  }

  function onPointer(sample: PointerSample) {
    const before = live.current;
    if (!before && sample.phase !== 'down') return;
    const { grip, stage } = followGrip(
      before?.grip ?? null,
      before?.stage ?? { camera, selected },
      elements,
      sample,
    );
    live.current = grip && { grip, stage };
    look(stage.camera);
    select(stage.selected?.id ?? null);
    setHeld(grip && stage.selected);
    if (before && !grip && stage.selected) release(stage.selected, before.grip.moved, sample.time);
  }

  return { camera, selected, view, look, select, onPointer };
}
