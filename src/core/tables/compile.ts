import type { Vertex } from './graph';
import type { Expression, Operator, Range } from './parse';
import { FUNCTIONS, Totals } from './totals';
import { add, DIVISION_BY_ZERO, finite, isError, NOT_A_NUMBER, type Value } from './values';

/** Finds the vertex for a range, and records that the formula depends on it. */
type Resolve = (range: Range) => Vertex;

const OPERATIONS: Record<Operator, (left: number, right: number) => Value> = {
  '+': (left, right) => finite(add(left, right)),
  '-': (left, right) => finite(add(left, -right)),
  '*': (left, right) => finite(left * right),
  '/': (left, right) => (right === 0 ? DIVISION_BY_ZERO : finite(left / right)),
};

function compileCall({ name, args }: Expression & { type: 'call' }, resolve: Resolve): () => Value {
  const parts = args.map((argument): ((totals: Totals) => void) => {
    if (argument.type === 'range') {
      const block = resolve(argument.range);
      return (totals) => block.addTo(totals);
    }
    const evaluate = compileValue(argument, resolve);
    return (totals) => {
      const value = evaluate();
      totals.include(typeof value === 'string' && name !== 'COUNT' ? NOT_A_NUMBER : value);
    };
  });
  const finish = FUNCTIONS[name];
  return () => {
    const totals = new Totals();
    for (const part of parts) part(totals);
    return totals.error ?? (totals.missedFigure && name !== 'COUNT' ? NOT_A_NUMBER : finish(totals));
  };
}

function compileValue(expression: Expression, resolve: Resolve): () => Value {
  switch (expression.type) {
    case 'constant': {
      const { value } = expression;
      return () => value;
    }
    case 'cell': {
      const cell = resolve({ first: expression.position, last: expression.position });
      return () => cell.value;
    }
    case 'range':
      return () => NOT_A_NUMBER;
    case 'call':
      return compileCall(expression, resolve);
    case 'operation': {
      const operate = OPERATIONS[expression.operator];
      const left = compileValue(expression.left, resolve);
      const right = compileValue(expression.right, resolve);
      return () => {
        const a = left() ?? 0;
        const b = right() ?? 0;
        if (typeof a === 'number' && typeof b === 'number') return operate(a, b);
        return [a, b].find(isError) ?? NOT_A_NUMBER;
      };
    }
  }
}

/** Turns a formula into a function that reads its inputs' current values. */
export function compileFormula(expression: Expression, resolve: Resolve): () => Value {
  const evaluate = compileValue(expression, resolve);
  // A bare reference to an empty cell shows zero.
  return expression.type === 'cell' ? () => evaluate() ?? 0 : evaluate;
}
