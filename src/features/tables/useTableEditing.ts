import { useCallback, useMemo, useState } from 'react';
import { reportError } from '@/components/ui/feedback';
import { AppError } from '@/core/errors';
import { addressOf, type Position } from '@/core/tables/address';
import { createNotation, type Notation } from '@/core/tables/notation';
import { followCells, type Sheet } from '@/core/tables/sheet';
import { MAX_INPUT_LENGTH, withInput, type Table } from '@/core/tables/table';
import { useFormat } from '@/i18n/useFormat';
import { usePayloadHistory } from '../editor/usePayloadHistory';
import type { History } from '@/hooks/useHistory';
import type { ItemEditor } from '../editor/types';

export interface TableEditing {
  table: Table;
  sheet: Sheet;
  notation: Notation;
  history: History<Table>;
  selected: Position;
  /** The selected cell's input, as it is offered for editing. */
  input: string;
  /** What is being typed; null until the first key. */
  draft: string | null;
  /** Kept within the table. Ends the typing. */
  select(position: Position): void;
  type(text: string): void;
  /** Ends the typing, and puts back what the cell held before. */
  revert(): void;
}

interface Typing {
  text: string;
  stored: string;
  /** Makes all of its keys one undo step. */
  run: string;
}

/** Every key goes straight into the table, so dependants follow as one types and no draft can be lost. */
export function useTableEditing(editor: ItemEditor<'table'>): TableEditing {
  const table = editor.payload;
  const history = usePayloadHistory(editor);
  const format = useFormat();
  const notation = useMemo(() => createNotation(format), [format]);
  const [sheetFor] = useState(followCells);
  const [wanted, setWanted] = useState<Position>({ row: 0, column: 0 });
  const [lastTyping, setTyping] = useState<Typing | null>(null);

  const selected = {
    row: Math.max(0, Math.min(wanted.row, table.rows - 1)),
    column: Math.max(0, Math.min(wanted.column, table.cols - 1)),
  };
  const stored = table.cells[addressOf(selected)] ?? '';
  // An undo or a sync may have changed the cell since.
  const typing = lastTyping?.stored === stored ? lastTyping : null;

  return {
    table,
    sheet: sheetFor(table.cells),
    notation,
    history,
    selected,
    input: typing?.text ?? notation.toTyped(stored),
    draft: typing?.text ?? null,
    select: useCallback((position) => {
      setWanted(position);
      setTyping(null);
    }, []),
    type(text) {
      if (text.length > Math.max(MAX_INPUT_LENGTH, stored.length)) {
        return reportError(new AppError('tables.tooLong', { max: MAX_INPUT_LENGTH }));
      }
      const next = { text, stored: notation.toStored(text), run: typing?.run ?? String(Math.random()) };
      setTyping(next);
      history.update((current) => withInput(current, selected, next.stored), next.run);
    },
    revert() {
      if (typing) history.undo();
      setTyping(null);
    },
  };
}
