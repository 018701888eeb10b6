import { useLayoutEffect, useRef, useState } from 'react';

const MAX_STEPS = 100;

export interface History<Value> {
  canUndo: boolean;
  canRedo: boolean;
  change(value: Value): void;
  /** Changes in a row that name one `run`, such as the letters of a caption, are one step. */
  update(change: (current: Value) => Value, run?: string): void;
  undo(): void;
  redo(): void;
}

interface Steps<Value> {
  past: Value[];
  future: Value[];
  run?: string;
  generation: number;
}

/** Undo and redo over a value that is kept elsewhere. A new `generation` forgets every step. */
export function useHistory<Value>(
  value: Value,
  write: (value: Value) => void,
  generation = 0,
): History<Value> {
  const [kept, setSteps] = useState<Steps<Value>>({ past: [], future: [], generation });
  const steps = kept.generation === generation ? kept : { past: [], future: [], generation };
  // A change may come after a picker or a request, from a render that is long gone.
  const latest = useRef({ value, steps });
  useLayoutEffect(() => {
    latest.current = { value, steps };
  });

  function go(next: Value, past: Value[], future: Value[], run?: string) {
    latest.current = { value: next, steps: { ...latest.current.steps, past, future, run } };
    setSteps(latest.current.steps);
    write(next);
  }

  function update(change: (current: Value) => Value, run?: string) {
    const { value: now, steps: before } = latest.current;
    const next = change(now);
    if (next === now) return;
    go(next, run && run === before.run ? before.past : [...before.past, now].slice(-MAX_STEPS), [], run);
  }

  return {
    canUndo: steps.past.length > 0,
    canRedo: steps.future.length > 0,
    update,
    change: (next) => update(() => next),
    undo() {
      const { past, future } = latest.current.steps;
      if (past.length > 0) go(past.at(-1)!, past.slice(0, -1), [...future, latest.current.value]);
    },
    redo() {
      const { past, future } = latest.current.steps;
      if (future.length > 0) go(future.at(-1)!, [...past, latest.current.value], future.slice(0, -1));
    },
  };
}
