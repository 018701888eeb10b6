import { MAX_COLUMNS, MAX_ROWS, positionOf, type Position } from './address';
import { compileFormula } from './compile';
import { recalculate, Vertex } from './graph';
import { parseFormula, type Range } from './parse';
import { isFormula, literalValue, type Cells, type Value } from './values';

/*
 * A range is not linked to each of its cells, which would take six million links for running totals down
 * a full table. It is cut in two at a power-of-two boundary, and each part again, down to cells. Parts are
 * shared between all ranges and keep their own totals, so A1:A301 is just A1:A300 and A301. The cuts
 * depend only on the range, so a sum is added up in the same order whatever was edited before.
 */

/** The first index of the second part of `first` to `last`. */
function cutPoint(first: number, last: number): number {
  const end = last + 1;
  let size = end & -end;
  while (end - size <= first) size >>= 1;
  return end - size;
}

function halves({ first, last }: Range): Range[] {
  const axis = first.column < last.column ? 'column' : 'row';
  const cut = cutPoint(first[axis], last[axis]);
  return [
    { first, last: { ...last, [axis]: cut - 1 } },
    { first: { ...first, [axis]: cut }, last },
  ];
}

function indexOf({ row, column }: Position): number {
  return column * MAX_ROWS + row;
}

function keyOf({ first, last }: Range): number {
  return indexOf(first) * MAX_ROWS * MAX_COLUMNS + indexOf(last);
}

/** The calculated values of a table. An edit recalculates only what depends on it. */
export class Sheet {
  private readonly vertices = new Map<number, Vertex>();

  constructor(cells: Cells) {
    this.edit(cells);
  }

  valueAt(position: Position): Value {
    return this.vertices.get(keyOf({ first: position, last: position }))?.value ?? null;
  }

  /** An empty input clears its cell. Returns how many cells and blocks were recalculated. */
  edit(changes: Cells): number {
    const changed: Vertex[] = [];
    const dropped = new Set<Vertex>();
    const edits = Object.entries(changes).flatMap(([address, input]) => {
      const position = positionOf(address);
      return position ? [{ cell: this.vertexFor({ first: position, last: position }, changed), input }] : [];
    });
    for (const { cell } of edits) this.unlink(cell, dropped);
    for (const { cell, input } of edits) {
      changed.push(cell);
      cell.formula = null;
      if (isFormula(input)) {
        cell.formula = compileFormula(parseFormula(input), (range) => this.link(cell, range, changed));
      } else cell.value = literalValue(input);
    }
    this.releaseUnused(dropped);
    return recalculate(changed);
  }

  private vertexFor(range: Range, created: Vertex[]): Vertex {
    const key = keyOf(range);
    const known = this.vertices.get(key);
    if (known) return known;
    const vertex = new Vertex(key, indexOf(range.first) !== indexOf(range.last));
    this.vertices.set(key, vertex);
    if (vertex.totals) {
      for (const half of halves(range)) this.link(vertex, half, created);
      created.push(vertex);
    }
    return vertex;
  }

  private link(dependant: Vertex, range: Range, created: Vertex[]): Vertex {
    const input = this.vertexFor(range, created);
    dependant.inputs.push(input);
    input.dependants.push(dependant);
    return input;
  }

  private unlink(vertex: Vertex, dropped: Set<Vertex>): void {
    for (const input of vertex.inputs) {
      input.dependants.splice(input.dependants.indexOf(vertex), 1);
      // Moved to the end, so that `releaseUnused` looks at it again.
      dropped.delete(input);
      dropped.add(input);
    }
    vertex.inputs = [];
  }

  private releaseUnused(dropped: Set<Vertex>): void {
    for (const vertex of dropped) {
      if (!vertex.totals || vertex.dependants.length > 0) continue;
      this.vertices.delete(vertex.key);
      this.unlink(vertex, dropped);
    }
  }
}

/** The edit that turns `before` into `after`. */
function changesBetween(before: Cells, after: Cells): Cells {
  const changes: Cells = {};
  for (const address in before) if (!(address in after)) changes[address] = '';
  for (const address in after) if (before[address] !== after[address]) changes[address] = after[address]!;
  return changes;
}

/** Past this many changes, as when a row is added, building afresh is quicker than unlinking each. */
const REBUILD_FROM = 1000;

/** Gives the sheet for each version of a table's cells, by editing the one for the version before. */
export function followCells(): (cells: Cells) => Sheet {
  let known: Cells = {};
  let sheet = new Sheet(known);
  return (cells) => {
    if (cells === known) return sheet;
    const changes = changesBetween(known, cells);
    if (Object.keys(changes).length < REBUILD_FROM) sheet.edit(changes);
    else sheet = new Sheet(cells);
    known = cells;
    return sheet;
  };
}
