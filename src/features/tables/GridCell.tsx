import { memo, type ReactNode } from 'react';
import { Platform, Pressable, View } from 'react-native';
import { Label, webProps } from '@/components/ui';
import { addressOf, type Position } from '@/core/tables/address';
import { useThemeTokens } from '@/theme';
import type { Size } from './geometry';

interface GridCellProps extends Position, Size {
  text: string;
  look: 'text' | 'number' | 'error';
  selected: boolean;
  onSelect(position: Position): void;
}

/** Takes plain values only, so that an edit draws just the cells that it changed. */
export const GridCell = memo(function GridCell(cell: GridCellProps): ReactNode {
  const { row, column, width, height, text, look, selected, onSelect } = cell;
  const { table } = useThemeTokens().content;
  const address = addressOf(cell);
  return (
    <Pressable
      role={Platform.OS === 'web' ? 'cell' : 'button'}
      aria-label={text ? `${address}, ${text}` : address}
      onPress={() => onSelect({ row, column })}
      className="absolute cursor-cell flex-row items-center border-b border-e px-2"
      style={{
        start: column * width,
        width,
        height,
        justifyContent: look === 'text' ? 'flex-start' : 'flex-end',
        borderColor: table.grid,
      }}
      {...webProps({ tabIndex: null, 'aria-colindex': column + 1 })}
    >
      {text !== '' && (
        <Label
          variant={look === 'error' ? 'label' : 'body'}
          userText
          numberOfLines={1}
          className="shrink"
          {...(look === 'error' && { style: { color: table.error } })}
        >
          {text}
        </Label>
      )}
      {selected && <View className="absolute inset-0 border-2" style={{ borderColor: table.cursor }} />}
    </Pressable>
  );
});

interface GridHeadingProps extends Size {
  name: string;
  start: number;
  top: number;
  selected: boolean;
}

export const GridHeading = memo(function GridHeading({
  name,
  selected,
  ...box
}: GridHeadingProps): ReactNode {
  const { table } = useThemeTokens().content;
  return (
    <View
      aria-hidden
      className={`absolute items-center justify-center border-b border-e ${selected ? 'bg-selected' : ''}`}
      style={{ ...box, borderColor: table.grid }}
    >
      <Label variant="small" tone={selected ? 'text' : 'soft'} numberOfLines={1}>
        {name}
      </Label>
    </View>
  );
});
