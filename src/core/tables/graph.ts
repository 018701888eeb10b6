import { Totals } from './totals';
import { CYCLE, type Value } from './values';

/** A cell, or a block of cells that some formula names as (part of) a range. */
export class Vertex {
  value: Value = null;
  inputs: Vertex[] = [];
  readonly dependants: Vertex[] = [];
  /** Null in a cell without a formula, and in a block. */
  formula: (() => Value) | null = null;
  /** Inputs that have yet to be recalculated; -1 outside a recalculation. */
  waiting = -1;
  readonly totals: Totals | null;

  constructor(
    readonly key: number,
    isBlock: boolean,
  ) {
    this.totals = isBlock ? new Totals() : null;
  }

  addTo(totals: Totals): void {
    if (this.totals) totals.merge(this.totals);
    else totals.include(this.value);
  }

  evaluate(): void {
    const { totals, formula, inputs } = this;
    if (totals) {
      totals.clear();
      for (const input of inputs) input.addTo(totals);
      this.value = totals.error;
    } else if (formula) {
      this.value = inputs.some(isCircular) ? CYCLE : formula();
    }
  }

  markCircular(): void {
    this.value = CYCLE;
    this.totals?.include(CYCLE);
  }
}

function isCircular(vertex: Vertex): boolean {
  return vertex.value === CYCLE;
}

/**
 * Evaluates `changed` and all that depends on it, each once and after its inputs (Kahn's algorithm, so
 * no recursion). Whatever is still waiting at the end is in a cycle or behind one. Returns how many
 * vertices it visited.
 */
export function recalculate(changed: Vertex[]): number {
  const stale = [...changed];
  for (const vertex of stale) vertex.waiting = 0;
  for (let index = 0; index < stale.length; index++) {
    for (const dependant of stale[index]!.dependants) {
      if (dependant.waiting < 0) {
        dependant.waiting = 1;
        stale.push(dependant);
      } else dependant.waiting++;
    }
  }

  const ready = changed.filter((vertex) => vertex.waiting === 0);
  let evaluated = 0;
  for (let vertex; (vertex = ready.pop()); evaluated++) {
    vertex.evaluate();
    vertex.waiting = -1;
    for (const dependant of vertex.dependants) if (--dependant.waiting === 0) ready.push(dependant);
  }

  if (evaluated < stale.length) {
    for (const vertex of stale) {
      if (vertex.waiting > 0) vertex.markCircular();
      vertex.waiting = -1;
    }
  }
  return stale.length;
}
