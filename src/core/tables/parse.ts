import { positionOf, type Position } from './address';
import { FUNCTIONS, type FunctionName } from './totals';
import { finite, isStoredNumber, MALFORMED, MISSING_CELL, type CellError } from './values';

/** Both corners are inside it; `first` is nearest to A1. */
export interface Range {
  first: Position;
  last: Position;
}

export type Operator = '+' | '-' | '*' | '/';

export type Expression =
  | { type: 'constant'; value: number | CellError }
  | { type: 'cell'; position: Position }
  | { type: 'range'; range: Range }
  | { type: 'operation'; operator: Operator; left: Expression; right: Expression }
  | { type: 'call'; name: FunctionName; args: Expression[] };

/** A cell or a range: the two addresses are its groups. */
export const REFERENCE = /\b([a-z]+\d+)(?:\s*:\s*([a-z]+\d+))?\b/gi;

const TOKEN = new RegExp(`${REFERENCE.source}|#?[a-z]+|[\\d.]+|\\S`, 'gi');
const SYNONYMS: Record<string, string> = { '−': '-', '×': '*', '÷': '/', ';': ',' };
const ZERO: Expression = { type: 'constant', value: 0 };

export function rangeBetween(from: string, to: string): Range | null {
  const [a, b] = [positionOf(from), positionOf(to)];
  if (!a || !b) return null;
  return {
    first: { row: Math.min(a.row, b.row), column: Math.min(a.column, b.column) },
    last: { row: Math.max(a.row, b.row), column: Math.max(a.column, b.column) },
  };
}

function reference(from: string, to: string | undefined): Expression {
  const range = rangeBetween(from, to ?? from);
  if (!range) return { type: 'constant', value: MISSING_CELL };
  return to ? { type: 'range', range } : { type: 'cell', position: range.first };
}

/** Recursive descent. Its depth is bounded by the length of a cell. */
class Parser {
  private next = 0;
  private failed = false;

  constructor(private readonly tokens: RegExpMatchArray[]) {}

  formula(): Expression {
    const expression = this.sum();
    return this.failed || this.next < this.tokens.length
      ? { type: 'constant', value: MALFORMED }
      : expression;
  }

  private take<Sign extends string>(...signs: Sign[]): Sign | undefined {
    const text = this.tokens[this.next]?.[0] ?? '';
    const sign = signs.find((each) => each === (SYNONYMS[text] ?? text));
    if (sign) this.next++;
    return sign;
  }

  private expect(sign: string): void {
    if (!this.take(sign)) this.failed = true;
  }

  private chain(operators: Operator[], operand: () => Expression): Expression {
    let left = operand();
    for (let operator; (operator = this.take(...operators));) {
      left = { type: 'operation', operator, left, right: operand() };
    }
    return left;
  }

  private sum(): Expression {
    return this.chain(['+', '-'], () => this.chain(['*', '/'], () => this.signed()));
  }

  private signed(): Expression {
    const operator = this.take('+', '-');
    return operator ? { type: 'operation', operator, left: ZERO, right: this.signed() } : this.term();
  }

  private term(): Expression {
    if (this.take('(')) {
      const inner = this.sum();
      this.expect(')');
      return inner;
    }
    const [text = '', from, to] = this.tokens[this.next++] ?? [];
    if (from) return reference(from, to);
    if (isStoredNumber(text)) return { type: 'constant', value: finite(Number(text)) };
    const word = text.toUpperCase();
    if (word === MISSING_CELL.error) return { type: 'constant', value: MISSING_CELL };
    if (Object.hasOwn(FUNCTIONS, word)) return this.call(word as FunctionName);
    this.failed = true;
    return ZERO;
  }

  private call(name: FunctionName): Expression {
    this.expect('(');
    const args = [this.sum()];
    while (this.take(',')) args.push(this.sum());
    this.expect(')');
    return { type: 'call', name, args };
  }
}

/** `formula` starts with its equals sign. What cannot be read becomes the constant #ERROR. */
export function parseFormula(formula: string): Expression {
  return new Parser([...formula.slice(1).matchAll(TOKEN)]).formula();
}
