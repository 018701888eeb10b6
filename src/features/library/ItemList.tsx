import { CircleCheck } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Blank } from '@/components/ui';
import type { Area } from '@/core/kinds/areas';
import type { Entry, Folder } from '@/core/library/types';
import { workspace } from '@/device/connection';
import { AREA_UI } from '../areas/registry';
import { RowBody, TileBody } from './CardBody';
import { EntryColumns } from './EntryColumns';
import { CreateButton } from './CreateButton';
import { EntryCard } from './EntryCard';
import { trashEntries } from './entryCommands';
import { LoadFailure } from './LoadFailure';
import { SelectionBar } from './SelectionBar';
import { SwipeToTrash } from './SwipeToTrash';
import { useEntryActions } from './useEntryActions';
import { useEntryMenu } from './useEntryMenu';
import { usePagedEntries } from './usePagedEntries';
import { useSelection } from './useSelection';
import { useWhen } from './useWhen';

/** The items of one folder, or at the root those of the whole area. */
export function ItemList({
  area,
  folderId,
  folders,
}: {
  area: Area;
  folderId: string | null;
  folders: Folder[];
}): ReactNode {
  const { t } = useTranslation();
  const when = useWhen();
  const { layout, useCreateActions } = AREA_UI[area];
  const createActions = useCreateActions(folderId);
  const list = usePagedEntries(['items', area, folderId], (page) =>
    workspace.library.list({ area, folderId: folderId ?? 'all', ...page }),
  );
  const selection = useSelection();
  const bulk = useEntryActions(selection.entries, selection.end, selection.end);
  const menu = useEntryMenu((standard, entry) => [
    { label: t('library.select'), icon: CircleCheck, onPress: () => selection.toggle(entry) },
    ...standard,
  ]);

  function renderCard(entry: Entry, columns: number): ReactNode {
    const elsewhere =
      entry.folderId === folderId ? undefined : folders.find((folder) => folder.id === entry.folderId);
    const card = (
      <EntryCard entry={entry} tile={layout === 'grid'} selection={selection} onMenu={menu.open}>
        {layout === 'grid' ? (
          <TileBody entry={entry} />
        ) : (
          <RowBody entry={entry} note={when(entry.updatedAt)} folderName={elsewhere?.title} />
        )}
      </EntryCard>
    );
    return columns > 1 ? (
      card
    ) : (
      <SwipeToTrash entry={entry} enabled={!selection.active}>
        {card}
      </SwipeToTrash>
    );
  }

  return (
    <View className="flex-1">
      <LoadFailure error={list.error} className="px-[18px] py-1.5" onRetry={list.retry} />
      <EntryColumns
        entries={list.rows}
        layout={layout}
        selection={selection}
        empty={<Blank area={area} title={t('library.empty')} />}
        renderCard={renderCard}
        onEndReached={list.loadMore}
        onDelete={async (entries) => (await trashEntries(entries)) && selection.end()}
      />
      {selection.active ? (
        <SelectionBar
          selection={selection}
          list={list}
          actions={bulk.menu.filter((action) => action.label !== t('common.rename'))}
        />
      ) : (
        <CreateButton actions={createActions} labelled={list.rows?.length === 0} />
      )}
      {menu.overlays}
      {bulk.overlays}
    </View>
  );
}
