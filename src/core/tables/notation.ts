import { isCode, isError, isFormula, isStoredNumber, type Value } from './values';

/** How one locale reads and writes numbers. */
interface Numerals {
  locale: string;
  /** NaN for what is no number. */
  parseNumber(text: string): number;
}

/** Between what a person types and sees, and the stored notation, which is the same on every device. */
export interface Notation {
  toStored(typed: string): string;
  toTyped(stored: string): string;
  show(value: Value): string;
}

const CELL_OR_DECIMAL = /[a-z]+\d+|\d+(?:[.,]\d+)+/gi;
const ARABIC_MARKS: Record<string, string> = { '٫': '.', '،': ',', '؛': ',' };

export function createNotation({ locale, parseNumber }: Numerals): Notation {
  const stored = new Intl.NumberFormat('en-US', { useGrouping: false, maximumFractionDigits: 20 });
  // Both stop short of a double's last digits, where binary rounding shows.
  const large = new Intl.NumberFormat(locale, { maximumFractionDigits: 9 });
  const small = new Intl.NumberFormat(locale, { maximumSignificantDigits: 9 });
  const decimalMark = large.format(1.5).charAt(1);

  function numberToStored(typed: string): string {
    const text = typed.trim();
    const value = parseNumber(text);
    const western = text.replace(/\p{Nd}/gu, (digit) => String(parseNumber(digit)));
    if (!Number.isFinite(value) || isCode(western)) return typed;
    // As typed where possible, which keeps trailing zeros and digits past a double's precision.
    return isStoredNumber(text) && Number(text) === value ? text : stored.format(value);
  }

  function formulaToStored(typed: string): string {
    const western = typed.replace(/[^\0-\x7f\s]/g, (sign) => ARABIC_MARKS[sign] ?? numberToStored(sign));
    // Where the decimal mark is a comma, one between digits is that mark and not a separator.
    return decimalMark === ',' ? western.replace(CELL_OR_DECIMAL, numberToStored) : western;
  }

  return {
    toStored: (typed) => (isFormula(typed) ? formulaToStored(typed) : numberToStored(typed)),
    toTyped(input) {
      if (isStoredNumber(input) && !isCode(input)) {
        return input.replace(/[\d.]/g, (sign) => (sign === '.' ? decimalMark : large.format(Number(sign))));
      }
      return isFormula(input) && decimalMark === ','
        ? input.replaceAll(',', ';').replaceAll('.', ',')
        : input;
    },
    show(value) {
      if (typeof value !== 'number') return isError(value) ? value.error : (value ?? '');
      // Adding zero turns −0 into 0.
      if (Math.abs(value) < 1) return small.format(value + 0);
      return large.format(Number.isInteger(value) ? value : Number(value.toPrecision(15)));
    },
  };
}
