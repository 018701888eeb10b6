export const MAX_ROWS = 500;
export const MAX_COLUMNS = 50;

/** Counted from zero. */
export interface Position {
  row: number;
  column: number;
}

const LETTERS = 26;
const CODE_OF_A = 65;

export function columnName(column: number): string {
  const last = String.fromCharCode(CODE_OF_A + (column % LETTERS));
  return column < LETTERS ? last : columnName(Math.floor(column / LETTERS) - 1) + last;
}

export function addressOf({ row, column }: Position): string {
  return `${columnName(column)}${row + 1}`;
}

/** Reads `A1` in any letter case. Null when no table could have that cell. */
export function positionOf(address: string): Position | null {
  const [, letters, digits] = /^([a-z]{1,2})([1-9]\d{0,2})$/i.exec(address) ?? [];
  if (!letters) return null;
  let column = 0;
  for (const letter of letters.toUpperCase())
    column = column * LETTERS + letter.charCodeAt(0) - CODE_OF_A + 1;
  const row = Number(digits);
  return row <= MAX_ROWS && column <= MAX_COLUMNS ? { row: row - 1, column: column - 1 } : null;
}
