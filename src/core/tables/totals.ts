import {
  add,
  CYCLE,
  DIVISION_BY_ZERO,
  finite,
  isError,
  isFigure,
  type CellError,
  type Value,
} from './values';

/** All that the five functions need to know about a set of cells. Text and empty cells are left out. */
export class Totals {
  sum = 0;
  count = 0;
  min = Infinity;
  max = -Infinity;
  error: CellError | null = null;
  /** Some text was left out that its writer will have meant as a number. */
  missedFigure = false;

  clear(): void {
    this.sum = 0;
    this.count = 0;
    this.min = Infinity;
    this.max = -Infinity;
    this.error = null;
    this.missedFigure = false;
  }

  include(value: Value): void {
    if (typeof value === 'number') this.fold(value, 1, value, value);
    else if (isError(value)) this.fail(value);
    else if (value !== null && isFigure(value)) this.missedFigure = true;
  }

  merge(other: Totals): void {
    this.missedFigure ||= other.missedFigure;
    if (other.error) this.fail(other.error);
    else this.fold(other.sum, other.count, other.min, other.max);
  }

  private fold(sum: number, count: number, min: number, max: number): void {
    this.sum = add(this.sum, sum);
    this.count += count;
    if (min < this.min) this.min = min;
    if (max > this.max) this.max = max;
  }

  private fail(error: CellError): void {
    if (!this.error || error === CYCLE) this.error = error;
  }
}

export const FUNCTIONS = {
  SUM: ({ sum }) => finite(sum),
  AVG: ({ sum, count }) => (count ? finite(sum / count) : DIVISION_BY_ZERO),
  MIN: ({ min, count }) => (count ? min : 0),
  MAX: ({ max, count }) => (count ? max : 0),
  COUNT: ({ count }) => count,
} satisfies Record<string, (totals: Totals) => Value>;

export type FunctionName = keyof typeof FUNCTIONS;
