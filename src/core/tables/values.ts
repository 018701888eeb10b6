export interface CellError {
  error: '#CYCLE' | '#DIV0' | '#VALUE' | '#REF' | '#ERROR';
}

export const CYCLE: CellError = { error: '#CYCLE' };
export const DIVISION_BY_ZERO: CellError = { error: '#DIV0' };
export const NOT_A_NUMBER: CellError = { error: '#VALUE' };
export const MISSING_CELL: CellError = { error: '#REF' };
export const MALFORMED: CellError = { error: '#ERROR' };

/** Null is an empty cell. */
export type Value = number | string | CellError | null;

/** What was typed, by address, with numbers in the stored notation: ASCII digits and a decimal point. */
export type Cells = Record<string, string>;

export function isError(value: Value): value is CellError {
  return typeof value === 'object' && value !== null;
}

export function isFormula(input: string): boolean {
  return input.startsWith('=');
}

export function isStoredNumber(input: string): boolean {
  return /^-?(\d+(\.\d*)?|\.\d+)$/.test(input);
}

/** Digits that a number would not keep, as in a phone or account number: a leading zero, or too many. */
export function isCode(input: string): boolean {
  return /^0\d+$/.test(input) || (/^\d{16,}$/.test(input) && !Number.isSafeInteger(Number(input)));
}

/** Text that begins like a number, such as `$5`, `12%` or `3 kg`. */
export function isFigure(text: string): boolean {
  return /^\P{L}*\p{Nd}/u.test(text);
}

/** The value of anything but a formula. */
export function literalValue(input: string): Value {
  if (input === '') return null;
  return isStoredNumber(input) && !isCode(input) ? finite(Number(input)) : input;
}

export function finite(result: number): number | CellError {
  return Number.isFinite(result) ? result : NOT_A_NUMBER;
}

const ROUNDING_NOISE = 2 ** -49;

/** Terms that cancel leave zero, not binary rounding noise, so 1 ÷ (0.1 + 0.2 − 0.3) is #DIV0. */
export function add(left: number, right: number): number {
  const sum = left + right;
  return Math.abs(sum) < Math.abs(left) * ROUNDING_NOISE && !Number.isInteger(sum) ? 0 : sum;
}
