import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addressOf, MAX_COLUMNS, MAX_ROWS, positionOf } from './address';
import { followCells, Sheet } from './sheet';
import { MAX_INPUT_LENGTH } from './table';
import { isError } from './values';

function shown(sheet, address) {
  const value = sheet.valueAt(positionOf(address));
  return isError(value) ? value.error : value;
}

const DATA = { A1: '4', A2: '6', A3: 'tea', B1: '-1.5', B2: '0' };

describe('formulas', () => {
  it.each([
    ['=SUM(A1:A2)', 10],
    ['=sum(a2:a1)', 10],
    ['=SUM(A1:B9, 2; A1)', 14.5],
    ['=AVG(A1:A9)', 5],
    ['=MIN(A1:B3)', -1.5],
    ['=MAX(A1:B3)', 6],
    ['=MAX(C1:C9)', 0],
    ['=COUNT(A1:B9)', 4],
    ['=COUNT(A3)', 0],
    ['=SUM(A1, MAX(A1:A2) * 2)', 16],
    ['=1+2*3', 7],
    ['=(1 + 2) × 3', 9],
    ['=A2 − A1 − 1', 1],
    ['=12÷A1/2', 1.5],
    ['=2*-A1', -8],
    ['=.5+C9', 0.5],
    ['=C9', 0],
    ['=A3', 'tea'],
    ['=0.1+0.2-0.3', 0],
    ['=9007199254740991-9007199254740990', 1],
    ['=A1/B2', '#DIV0'],
    ['=AVG(C1:C9)', '#DIV0'],
    ['=A3+1', '#VALUE'],
    ['=-A3', '#VALUE'],
    ['=SUM(A3)', '#VALUE'],
    ['=A1:A2+1', '#VALUE'],
    [`=${'9'.repeat(400)}`, '#VALUE'],
    ['=A501', '#REF'],
    ['=SUM(A1:AY1)', '#REF'],
    ['=#REF+1', '#REF'],
  ])('%s is %s', (formula, expected) => {
    expect(shown(new Sheet({ ...DATA, Z9: formula }), 'Z9')).toBe(expected);
  });

  it.each([
    '=',
    '=1+',
    '=(1',
    '=1)',
    '=1 2',
    '=1.2.3',
    '=2A1',
    '=1e3',
    '=2^3',
    '=5%',
    '=SUM()',
    '=SUM(1,)',
    '=SUM',
    '=A1:',
    '=constructor(1)',
    '=alert(1)',
  ])('%s is malformed', (formula) => expect(shown(new Sheet({ ...DATA, Z9: formula }), 'Z9')).toBe('#ERROR'));

  it.each(['$5', '12%', '3 kg', '(5)', '5 100 200', '007', '12345678901234567890'])(
    '%s stays text, and is not dropped from a sum without a word',
    (text) => {
      const sheet = new Sheet({
        A1: 'Q1 2026',
        A2: '4',
        A3: text,
        B1: '=SUM(A1:A9)',
        B2: '=COUNT(A1:A9)',
        B3: '=SUM(A1:A2)',
      });
      expect(['A3', 'B1', 'B2', 'B3'].map((address) => shown(sheet, address))).toEqual([
        text,
        '#VALUE',
        1,
        4,
      ]);
    },
  );

  it('reads the deepest formulas that fit in a cell', () => {
    const sheet = new Sheet({
      A1: '='.padEnd(MAX_INPUT_LENGTH, '('),
      A2: `${'='.padEnd(MAX_INPUT_LENGTH - 1, '-')}1`,
    });
    expect([shown(sheet, 'A1'), shown(sheet, 'A2')]).toEqual(['#ERROR', 1]);
  });
});

describe('recalculation', () => {
  it('passes errors on to dependants and clears them when mended', () => {
    const sheet = new Sheet({ A1: '0', A2: '=1/A1', A3: '=SUM(A1:A2)' });
    expect(shown(sheet, 'A3')).toBe('#DIV0');
    sheet.edit({ A1: '=A3' });
    expect(['A1', 'A2', 'A3'].map((address) => shown(sheet, address))).toEqual(Array(3).fill('#CYCLE'));
    sheet.edit({ B1: '=1/0+A3' });
    expect(shown(sheet, 'B1')).toBe('#CYCLE');
    sheet.edit({ A1: '2' });
    expect(shown(sheet, 'A3')).toBe(2.5);
  });

  it('recalculates only dependants, and forgets ranges that no formula names', () => {
    const sheet = new Sheet({ A1: '1', A2: '=A1', B1: '1', B2: '=B1', C1: '=SUM(A1:A400)' });
    expect(sheet.edit({ B1: '2' })).toBe(2);
    sheet.edit({ C1: '' });
    expect(sheet.edit({ A1: '2' })).toBe(2);
  });

  it('follows a chain through all 25,000 cells', () => {
    const at = (index) => addressOf({ row: index % MAX_ROWS, column: Math.floor(index / MAX_ROWS) });
    const cells = { A1: '1' };
    for (let index = 1; index < MAX_ROWS * MAX_COLUMNS; index++) cells[at(index)] = `=${at(index - 1)}+1`;
    const sheet = new Sheet(cells);
    sheet.edit({ A1: '2' });
    expect(shown(sheet, 'AX500')).toBe(25_001);
    sheet.edit({ A1: '=AX500' });
    expect(shown(sheet, 'M250')).toBe('#CYCLE');
  });

  const [ROWS, COLUMNS] = [11, 5];
  const position = fc.record({ row: fc.nat(ROWS - 1), column: fc.nat(COLUMNS - 1) });
  const address = position.map(addressOf);
  const positions = Array.from({ length: ROWS * COLUMNS }, (_, index) => ({
    row: index % ROWS,
    column: Math.floor(index / ROWS),
  }));

  it('matches a full recalculation after every edit of a random sheet', () => {
    const number = fc.integer({ min: -30, max: 30 }).map((tenths) => String(tenths / 10));
    const call = fc
      .tuple(fc.constantFrom('SUM', 'AVG', 'MIN', 'MAX', 'COUNT'), address, address)
      .map(([name, from, to]) => `${name}(${from}:${to})`);
    const operand = fc.oneof(number, address, call);
    const formula = fc
      .tuple(operand, fc.constantFrom(...'+-*/'), operand)
      .map((parts) => `=${parts.join('')}`);
    const input = fc.oneof(number, formula, fc.constantFrom('', '', '', 'tea', '$5', '=('));
    const edits = fc.array(fc.dictionary(address, input, { maxKeys: 3 }), { minLength: 20, maxLength: 40 });
    fc.assert(
      fc.property(edits, (steps) => {
        const follow = followCells();
        let cells = {};
        for (const step of steps) {
          const next = Object.fromEntries(Object.entries({ ...cells, ...step }).filter(([, text]) => text));
          const sheet = follow(next);
          cells = next;
          const full = new Sheet(cells);
          expect(positions.map((each) => sheet.valueAt(each))).toEqual(
            positions.map((each) => full.valueAt(each)),
          );
        }
      }),
      { seed: 7, numRuns: 150 },
    );
  });

  it('sums exactly the cells of any range', () => {
    const worth = ({ row, column }) => 3 ** column * 2 ** row + row;
    const cells = Object.fromEntries(positions.map((each) => [addressOf(each), String(worth(each))]));
    fc.assert(
      fc.property(position, position, (a, b) => {
        const inside = positions.filter((each) =>
          ['row', 'column'].every((axis) => (each[axis] - a[axis]) * (each[axis] - b[axis]) <= 0),
        );
        const sheet = new Sheet({ ...cells, Z1: `=SUM(${addressOf(a)}:${addressOf(b)})` });
        expect(shown(sheet, 'Z1')).toBe(inside.reduce((sum, each) => sum + worth(each), 0));
      }),
      { seed: 7, numRuns: 200 },
    );
  });
});
