import { z } from 'zod';
import { AppError } from '../errors';
import { addressOf, MAX_COLUMNS, MAX_ROWS, positionOf, type Position } from './address';
import { rangeBetween, REFERENCE, type Range } from './parse';
import { isFormula, MISSING_CELL, type Cells } from './values';

export const MAX_INPUT_LENGTH = 1000;

// Adjusting references can lengthen a formula that was typed at the limit: `A1` may become `AX500`.
const MAX_STORED_LENGTH = MAX_INPUT_LENGTH * 2.5;

export const tableSchema = z
  .object({
    rows: z.int().min(1).max(MAX_ROWS),
    cols: z.int().min(1).max(MAX_COLUMNS),
    cells: z.record(z.string().regex(/^[A-Z]+\d+$/), z.string().max(MAX_STORED_LENGTH)),
  })
  .refine(({ rows, cols, cells }) =>
    Object.keys(cells).every((address) => {
      const position = positionOf(address);
      return position && position.row < rows && position.column < cols;
    }),
  );

export type Table = z.infer<typeof tableSchema>;
export type Axis = keyof Position;

const AXES = {
  row: { size: 'rows', limit: MAX_ROWS },
  column: { size: 'cols', limit: MAX_COLUMNS },
} as const;

export function blankTable(): Table {
  return { rows: 20, cols: 8, cells: {} };
}

export function withInput(table: Table, position: Position, input: string): Table {
  const address = addressOf(position);
  const cells = { ...table.cells, [address]: input };
  if (input === '') delete cells[address];
  return { ...table, cells };
}

/** Where a range lies once a line is added (1) or removed (-1) at `index`. Null when none of it is left. */
function shifted({ first, last }: Range, axis: Axis, index: number, step: 1 | -1): Range | null {
  const from = first[axis] + (first[axis] > index || (step > 0 && first[axis] === index) ? step : 0);
  const to = Math.min(last[axis] + (last[axis] >= index ? step : 0), AXES[axis].limit - 1);
  return from <= to ? { first: { ...first, [axis]: from }, last: { ...last, [axis]: to } } : null;
}

function reshape(table: Table, axis: Axis, index: number, step: 1 | -1): Table {
  const adjust = (_: string, from: string, to?: string): string => {
    const range = rangeBetween(from, to ?? from);
    const moved = range && shifted(range, axis, index, step);
    if (!moved) return MISSING_CELL.error;
    return to ? `${addressOf(moved.first)}:${addressOf(moved.last)}` : addressOf(moved.first);
  };
  const cells: Cells = {};
  for (const [address, input] of Object.entries(table.cells)) {
    const moved = adjust(address, address);
    if (moved !== MISSING_CELL.error)
      cells[moved] = isFormula(input) ? input.replace(REFERENCE, adjust) : input;
  }
  const { size } = AXES[axis];
  return { ...table, [size]: table[size] + step, cells };
}

/** Adds an empty row or column at `index`. References keep pointing at the same cells. */
export function insertLine(table: Table, axis: Axis, index: number): Table {
  const { size, limit } = AXES[axis];
  if (table[size] >= limit) throw new AppError('tables.full', { rows: MAX_ROWS, columns: MAX_COLUMNS });
  return reshape(table, axis, index, 1);
}

/** Ranges shrink, and a reference to a deleted cell becomes #REF. The only row or column is emptied instead. */
export function deleteLine(table: Table, axis: Axis, index: number): Table {
  return table[AXES[axis].size] > 1 ? reshape(table, axis, index, -1) : { ...table, cells: {} };
}
