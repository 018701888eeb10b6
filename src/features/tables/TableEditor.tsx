import { useCallback, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { Notice } from '@/components/ui';
import type { Position } from '@/core/tables/address';
import { isError } from '@/core/tables/values';
import { useThemeTokens } from '@/theme';
import { HistoryButtons } from '../editor/HistoryButtons';
import { EditorFrame } from '../editor/EditorFrame';
import type { ItemEditor } from '../editor/types';
import { CellField } from './CellField';
import { Grid } from './Grid';
import { LineMenus } from './LineMenus';
import { useTableEditing } from './useTableEditing';

export function TableEditor({ editor }: { editor: ItemEditor<'table'> }): ReactNode {
  const { t } = useTranslation();
  const { content, radii, shadows, borderWidth } = useThemeTokens();
  const editing = useTableEditing(editor);
  const { select, sheet, selected, draft, history } = editing;
  const field = useRef<TextInput>(null);
  const edit = useCallback(
    (position: Position) => {
      select(position);
      field.current?.focus();
    },
    [select],
  );
  const value = sheet.valueAt(selected);

  return (
    <EditorFrame editor={editor} actions={<HistoryButtons history={history} />}>
      <View className="flex-1 gap-2.5 px-3 pb-3 pt-1">
        <View className="flex-row items-center gap-1">
          <CellField editing={editing} field={field} />
          <LineMenus editing={editing} />
        </View>
        <View
          className="flex-1 overflow-hidden"
          style={{
            backgroundColor: content.table.cell,
            borderColor: content.table.grid,
            borderRadius: Math.min(radii.control, 12),
            borderWidth,
            boxShadow: shadows.card,
          }}
        >
          <Grid editing={editing} onSelect={edit} />
        </View>
        {draft === null && isError(value) && (
          <Notice tone="info" message={t(`tables.problems.${value.error}`)} />
        )}
      </View>
    </EditorFrame>
  );
}
