import {
  BetweenHorizontalEnd,
  BetweenHorizontalStart,
  BetweenVerticalEnd,
  BetweenVerticalStart,
  Columns3,
  Rows3,
  Trash2,
} from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '@/components/ui';
import { reportError } from '@/components/ui/feedback';
import { deleteLine, insertLine, type Axis } from '@/core/tables/table';
import type { TableEditing } from './useTableEditing';

const MENUS = [
  { axis: 'row', name: 'Row', icons: [Rows3, BetweenHorizontalStart, BetweenHorizontalEnd] },
  { axis: 'column', name: 'Column', icons: [Columns3, BetweenVerticalStart, BetweenVerticalEnd] },
] as const;

/** Adds and deletes rows and columns at the selected cell. */
export function LineMenus({ editing: { history, selected, select } }: { editing: TableEditing }): ReactNode {
  const { t } = useTranslation();

  function reshape(change: typeof insertLine, axis: Axis, index: number): void {
    try {
      history.update((table) => change(table, axis, index));
      select({ ...selected, [axis]: index });
    } catch (error) {
      reportError(error);
    }
  }

  return MENUS.map(({ axis, name, icons: [icon, before, after] }) => {
    const index = selected[axis];
    return (
      <ActionMenu
        key={axis}
        icon={icon}
        label={t(`tables.${axis}s`)}
        entries={[
          {
            label: t(`tables.add${name}Before`),
            icon: before,
            onPress: () => reshape(insertLine, axis, index),
          },
          {
            label: t(`tables.add${name}After`),
            icon: after,
            onPress: () => reshape(insertLine, axis, index + 1),
          },
          {
            label: t(`tables.delete${name}`),
            icon: Trash2,
            danger: true,
            onPress: () => reshape(deleteLine, axis, index),
          },
        ]}
      />
    );
  });
}
