import { FlashList } from '@shopify/flash-list';
import { useState, type KeyboardEvent, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { webProps } from '@/components/ui';
import type { Entry } from '@/core/library/types';
import { useFormat } from '@/i18n/useFormat';
import { cardId } from './EntryCard';
import { columnsFor, GUTTER } from './columns';
import type { Selection } from './useSelection';

interface CardListProps {
  entries: Entry[] | undefined;
  layout?: 'list' | 'grid';
  selection?: Selection;
  empty: ReactNode;
  renderCard(entry: Entry, columns: number): ReactNode;
  onEndReached?(): void;
  /** The Delete key, on the selection or else on the card in focus. */
  onDelete?(entries: Entry[]): void;
}

/** A virtualised list of cards, in as many columns as fit. */
export function CardList({
  entries,
  layout = 'list',
  selection,
  empty,
  renderCard,
  onEndReached,
  onDelete,
}: CardListProps): ReactNode {
  const { isRtl } = useFormat();
  const [width, setWidth] = useState(0);
  const columns = columnsFor(width, layout);

  // Recycled cells are in no order in the page, so the arrow keys follow the data.
  function onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    const index = entries?.findIndex((entry) => cardId(entry) === (event.target as HTMLElement).id) ?? -1;
    const focused = entries?.[index];
    if (!focused) return;
    const forward = isRtl ? -1 : 1;
    const step = { ArrowDown: columns, ArrowUp: -columns, ArrowRight: forward, ArrowLeft: -forward }[
      event.key
    ];
    const next = step && entries[index + step];
    if (next) document.getElementById(cardId(next))?.focus();
    else if (event.key === 'Escape') selection?.end();
    else if (event.key === 'Delete' || event.key === 'Backspace')
      onDelete?.(selection?.entries.length ? selection.entries : [focused]);
    else return;
    event.preventDefault();
  }

  return (
    // A screen under an editor measures zero on the web; its list must keep its place.
    <View
      className="flex-1"
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
      {...webProps({ onKeyDown })}
    >
      {entries?.length === 0 && <ScrollView contentContainerClassName="grow pb-20">{empty}</ScrollView>}
      {width > 0 && entries?.length ? (
        <FlashList
          data={entries}
          numColumns={columns}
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
