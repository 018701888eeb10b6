import { defineKind } from '../kinds/definition';
import { addressOf } from './address';
import { Sheet } from './sheet';
import { tableSchema, type Table } from './table';
import { isFormula, literalValue, type Value } from './values';

const PREVIEW_ROWS = 3;
const PREVIEW_COLUMNS = 3;
const PREVIEW_TEXT_LENGTH = 40;

function cornerOf({ rows, cols, cells }: Table): Value[][] {
  // Most corners hold only headings and figures, and then nothing has to be calculated.
  let sheet: Sheet | undefined;
  return Array.from({ length: Math.min(rows, PREVIEW_ROWS) }, (_, row) =>
    Array.from({ length: Math.min(cols, PREVIEW_COLUMNS) }, (_, column) => {
      const input = cells[addressOf({ row, column })] ?? '';
      const value = isFormula(input)
        ? (sheet ??= new Sheet(cells)).valueAt({ row, column })
        : literalValue(input);
      return typeof value === 'string' ? [...value].slice(0, PREVIEW_TEXT_LENGTH).join('') : value;
    }),
  );
}

export const tableKind = defineKind({
  area: 'tables',
  schema: tableSchema,
  text: ({ cells }) =>
    Object.values(cells)
      .filter((input) => !isFormula(input))
      .join(' '),
  preview: (table) => ({ corner: cornerOf(table) }),
  attachmentIds: () => [],
});
