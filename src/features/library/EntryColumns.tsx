import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { ScrollView, View, type ViewProps, type ViewStyle } from 'react-native';
import { useTextScale } from '@/components/ui';
import type { Entry } from '@/core/library/types';
import { columnsFor, GUTTER } from './columns';
import { useCardKeys } from './useCardKeys';
import type { Selection } from './useSelection';

interface EntryColumnsProps {
  entries: Entry[] | undefined;
  layout?: 'list' | 'grid';
  selection?: Selection;
  empty: ReactNode;
  renderCard(entry: Entry, columns: number): ReactNode;
  onEndReached?(): void;
  /** The Delete key, on the selection or else on the card in focus. */
  onDelete?(entries: Entry[]): void;
}

/** FlashList places its columns from the left, which the web does not mirror. */
function Cell({ style: { left, ...style }, ...view }: ViewProps & { style: ViewStyle }): ReactNode {
  return <View {...view} style={[style, { start: left }]} />;
}

/** A virtualised list of cards, in as many columns as fit. */
export function EntryColumns({
  entries,
  layout = 'list',
  selection,
  empty,
  renderCard,
  onEndReached,
  onDelete,
}: EntryColumnsProps): ReactNode {
  const [width, setWidth] = useState(0);
  const columns = columnsFor(width / useTextScale(), layout);
  const keys = useCardKeys(entries ?? [], columns, selection, onDelete);

  return (
    // A screen under an editor measures zero on the web; its list must keep its place.
    <View
      className="flex-1"
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
      {...keys}
    >
      {entries?.length === 0 && <ScrollView contentContainerClassName="grow pb-20">{empty}</ScrollView>}
      {width > 0 && entries?.length ? (
        <FlashList
          data={entries}
          numColumns={columns}
          CellRendererComponent={Cell}
          keyExtractor={(entry) => entry.id}
          getItemType={(entry) => entry.kind}
          renderItem={({ item }) => <View className="grow p-1.5">{renderCard(item, columns)}</View>}
          // New entries arrive at the top, and must be seen there.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: 104 }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          onEndReached={onEndReached}
          onEndReachedThreshold={1.5}
        />
      ) : null}
    </View>
  );
}
