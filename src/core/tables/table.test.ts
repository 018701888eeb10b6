import { describe, expect, it } from 'vitest';
import { tableKind } from './kind';
import { deleteLine, insertLine, tableSchema } from './table';

const table = {
  rows: 4,
  cols: 3,
  cells: { A1: '1', A2: '2', A3: '3', B4: '=SUM(a1:A3) + A2', C1: 'see A2' },
};

describe('rows and columns', () => {
  it('widens a range when a row is added inside it, and leaves text alone', () => {
    expect(insertLine(table, 'row', 1)).toEqual({
      rows: 5,
      cols: 3,
      cells: { A1: '1', A3: '2', A4: '3', B5: '=SUM(A1:A4) + A3', C1: 'see A2' },
    });
  });

  it('moves references when a column is added before them', () => {
    expect(insertLine(table, 'column', 0).cells.C4).toBe('=SUM(B1:B3) + B2');
  });

  it.each([
    ['row', 0, 'B3', '=SUM(A1:A2) + A1'],
    ['row', 1, 'B3', '=SUM(A1:A2) + #REF'],
    ['row', 2, 'B3', '=SUM(A1:A2) + A2'],
    ['column', 0, 'A4', '=SUM(#REF) + #REF'],
  ])('deleting %s %i leaves %s as %s', (axis, index, address, formula) => {
    expect(deleteLine(table, axis, index).cells[address]).toBe(formula);
  });

  it('keeps a range that reaches the last possible row', () => {
    expect(insertLine({ ...table, cells: { B1: '=SUM(A1:A500)' } }, 'row', 2).cells.B1).toBe('=SUM(A1:A500)');
  });

  it('refuses to grow past 500 × 50', () => {
    expect(() => insertLine({ ...table, rows: 500 }, 'row', 0)).toThrow('tables.full');
    expect(() => insertLine({ ...table, cols: 50 }, 'column', 0)).toThrow('tables.full');
    expect(tableSchema.safeParse({ ...table, rows: 501 }).success).toBe(false);
    expect(tableSchema.safeParse({ ...table, cells: { D1: '1' } }).success).toBe(false);
  });
});

it('shows calculated values on the card', () => {
  const { corner } = tableKind.preview({ rows: 9, cols: 2, cells: { A1: 'Total', B1: '=B9*2', B9: '21' } });
  expect(corner[0]).toEqual(['Total', 42]);
});
