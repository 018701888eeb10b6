import { useLayoutEffect, type KeyboardEvent, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type TextInput } from 'react-native';
import { Label, TextBox } from '@/components/ui';
import { addressOf, MAX_ROWS } from '@/core/tables/address';
import { isFormula } from '@/core/tables/values';
import { useLook } from '@/theme/look';
import type { TableEditing } from './useTableEditing';

const ROW_STEPS: Record<string, number> = { ArrowUp: -1, ArrowDown: 1, PageUp: -10, PageDown: 10 };

interface CellFieldProps {
  editing: TableEditing;
  field: RefObject<TextInput | null>;
}

/** Edits the selected cell. It keeps the focus, and its keys move about the grid. */
export function CellField({ editing, field }: CellFieldProps): ReactNode {
  const { t } = useTranslation();
  const { isRtl } = useLook();
  const { table, history, selected, input, draft } = editing;
  const address = addressOf(selected);
  const move = (rows: number, columns: number): void =>
    editing.select({ row: selected.row + rows, column: selected.column + columns });

  // On arriving in a cell its input is selected, so that typing replaces it.
  useLayoutEffect(() => {
    if (draft !== null) return;
    if (Platform.OS === 'web')
      (field.current as unknown as HTMLInputElement).setSelectionRange(0, input.length);
    else field.current?.setSelection(0, input.length);
  }, [field, address, input, draft]);

  function submit(): void {
    // A list that is being typed grows at its end.
    if (draft && selected.row === table.rows - 1 && table.rows < MAX_ROWS) {
      history.update((current) => ({ ...current, rows: current.rows + 1 }));
    }
    move(1, 0);
  }

  /** Whether the grid took the key. */
  function takeKey({
    key,
    shiftKey,
    ctrlKey,
    metaKey,
    currentTarget: box,
  }: KeyboardEvent<HTMLInputElement>): boolean {
    const isWhollySelected = draft === null && box.selectionEnd! - box.selectionStart! === input.length;
    const tabStep = shiftKey ? -1 : 1;
    const tabColumn = selected.column + tabStep;
    if (ROW_STEPS[key]) move(ROW_STEPS[key], 0);
    else if (/^Arrow/.test(key) && isWhollySelected) move(0, (key === 'ArrowRight') !== isRtl ? 1 : -1);
    // At the table's edge, Tab leaves it.
    else if (key === 'Tab' && tabColumn >= 0 && tabColumn < table.cols) move(0, tabStep);
    else if (key === 'Escape') editing.revert();
    else if (key === 'F2') box.setSelectionRange(input.length, input.length);
    else if ((ctrlKey || metaKey) && /^[zy]$/i.test(key))
      history[shiftKey || key === 'y' ? 'redo' : 'undo']();
    else return false;
    return true;
  }

  return (
    <View className="flex-1 flex-row items-center gap-1">
      <Label variant="label" className="min-w-9 px-1">
        {address}
      </Label>
      <TextBox
        ref={field}
        label={t('tables.cell', { address })}
        placeholder={t('tables.placeholder')}
        value={input}
        onChangeText={editing.type}
        onSubmitEditing={submit}
        onKeyPress={(pressed) => {
          const event = pressed as unknown as KeyboardEvent<HTMLInputElement>;
          if (Platform.OS === 'web' && !event.nativeEvent.isComposing && takeKey(event))
            event.preventDefault();
        }}
        autoFocus={Platform.OS === 'web'}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        // react-native-web knows only the older name.
        blurOnSubmit={false}
        className="min-h-11 min-w-0 flex-1 rounded-control border border-outline bg-card px-3"
        style={isFormula(input) && { writingDirection: 'ltr' }}
      />
    </View>
  );
}
