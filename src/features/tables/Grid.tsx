import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTextScale, webProps } from '@/components/ui';
import { columnName } from '@/core/tables/address';
import { isError } from '@/core/tables/values';
import { fittedWidth, linesNear, revealing, stretchAt, type Offset, type Size } from './geometry';
import { GridCell, GridHeading } from './GridCell';
import { Scroller } from './Scroller';
import type { TableEditing } from './useTableEditing';

const CELL: Size = { width: 100, height: 44 };
const CORNER: Size = { width: 44, height: 30 };
const SCROLL_BAR = 12;

interface GridProps {
  editing: TableEditing;
  /** Must be the same function on every render. */
  onSelect: TableEditing['select'];
}

/** Draws only the rows and columns in view, and keeps the selected cell among them. */
export function Grid({ editing, onSelect }: GridProps): ReactNode {
  const { table, sheet, notation, selected, draft } = editing;
  const { t } = useTranslation();
  const scale = useTextScale();
  const corner = { width: CORNER.width * scale, height: CORNER.height * scale };

  const [view, setView] = useState<Size>({ width: 0, height: 0 });
  const width = fittedWidth(Math.round(CELL.width * scale), view.width, table.cols);
  const height = Math.round(CELL.height * scale);
  const [stretchDown, setStretchDown] = useState(0);
  const [stretchAcross, setStretchAcross] = useState(0);
  const offset = useRef<Offset>({ x: 0, y: 0 });
  const [target, setTarget] = useState<Offset>({ x: 0, y: 0 });

  useEffect(() => {
    const { x, y } = offset.current;
    const next = {
      x: revealing(selected.column, x, view.width, width),
      y: revealing(selected.row, y, view.height, height),
    };
    if (next.x !== x || next.y !== y) setTarget(next);
  }, [selected.row, selected.column, draft, view, width, height]);

  function follow(moved: Partial<Offset>): void {
    const next = { ...offset.current, ...moved };
    offset.current = next;
    setStretchDown(stretchAt(next.y));
    setStretchAcross(stretchAt(next.x));
  }

  function cellAt(row: number, column: number): ReactNode {
    const isSelected = row === selected.row && column === selected.column;
    const value = isSelected && draft !== null ? draft : sheet.valueAt({ row, column });
    return (
      <GridCell
        key={column}
        {...{ row, column, width, height, onSelect }}
        text={notation.show(value)}
        look={isError(value) ? 'error' : typeof value === 'number' ? 'number' : 'text'}
        selected={isSelected}
      />
    );
  }

  const rows = linesNear(stretchDown, view.height, height, table.rows);
  const columns = linesNear(stretchAcross, view.width, width, table.cols);
  const body = { width: table.cols * width, height: table.rows * height };
  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent: { layout } }) =>
        setView({
          width: layout.width - corner.width - SCROLL_BAR,
          height: layout.height - corner.height - SCROLL_BAR,
        })
      }
    >
      <Scroller
        {...{ body, corner, target }}
        label={t('tables.table')}
        onScroll={follow}
        top={columns.map((column) => (
          <GridHeading
            key={column}
            name={columnName(column)}
            {...{ start: column * width, top: 0, width, height: corner.height }}
            selected={column === selected.column}
          />
        ))}
        side={rows.map((row) => (
          <GridHeading
            key={row}
            name={String(row + 1)}
            {...{ start: 0, top: row * height, width: corner.width, height }}
            selected={row === selected.row}
          />
        ))}
      >
        <View
          role="table"
          style={body}
          {...webProps({ 'aria-rowcount': table.rows, 'aria-colcount': table.cols })}
        >
          {rows.map((row) => (
            <View
              key={row}
              role="row"
              className="absolute"
              style={{ top: row * height, width: body.width, height }}
              {...webProps({ 'aria-rowindex': row + 1 })}
            >
              {columns.map((column) => cellAt(row, column))}
            </View>
          ))}
        </View>
      </Scroller>
    </View>
  );
}
