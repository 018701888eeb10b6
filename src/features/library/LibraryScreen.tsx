import { router, useIsFocused, usePathname } from 'expo-router';
import { Search } from 'lucide-react-native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionMenu, IconButton, Screen, useIsWide } from '@/components/ui';
import type { Area } from '@/core/kinds/areas';
import { AREA_UI } from '../areas/registry';
import { useAreaCounts } from '../areas/useAreaCounts';
import { GrantGate } from '../lock/GrantGate';
import { goHome, MAIN_AREAS } from '../navigation/places';
import { useBackAction } from '../navigation/useBackAction';
import { SearchField } from '../search/SearchField';
import { SearchResults } from '../search/SearchResults';
import { FolderChips, type FolderNavigationProps } from './FolderChips';
import { pathTo } from './folderRows';
import { FolderTree } from './FolderTree';
import { ItemList } from './ItemList';
import { LoadFailure } from './LoadFailure';
import { NewFolderDialog } from './NewFolderDialog';
import { useEntryActions } from './useEntryActions';
import { useEntryMenu } from './useEntryMenu';
import { useFolders } from './useFolders';

export function LibraryScreen({ area, folderId }: { area: Area; folderId: string | null }): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const count = useAreaCounts()?.[area];
  const tree = useFolders(area);
  const [search, setSearch] = useState<string | null>(null);
  const [naming, setNaming] = useState(false);

  const folders = tree.data ?? [];
  const path = pathTo(folders, folderId);
  const folder = path.at(-1);

  // A parameter, not a new screen: the grant of a locked folder lasts through its subfolders.
  function openFolder(id: string | null): void {
    setSearch(null);
    router.setParams({ folder: id ?? undefined });
  }
  const goUp = (): void => openFolder(folder?.folderId ?? null);
  useBackAction(search !== null ? () => setSearch(null) : folder && goUp);

  const missing = folderId !== null && !folder && tree.isSuccess && !tree.isFetching;
  const onShow = useIsFocused();
  useEffect(() => {
    if (missing && onShow) router.setParams({ folder: undefined });
  }, [missing, onShow]);

  const folderActions = useEntryActions(
    folder ? [folder] : [],
    goUp,
    (change) => change === 'locked' && goUp(),
  );
  const folderMenu = useEntryMenu();
  const navigation: FolderNavigationProps = {
    folders,
    path,
    onOpen: openFolder,
    onMenu: folderMenu.open,
    onCreate: () => setNaming(true),
  };

  const { ListFrame } = AREA_UI[area];
  const list = <ItemList key={folderId} area={area} folderId={folderId} folders={folders} />;
  const content = search?.trim() ? (
    <SearchResults text={search} area={area} />
  ) : ListFrame ? (
    <ListFrame folderId={folderId}>{list}</ListFrame>
  ) : (
    list
  );
  // An item's editor works under its folder's grant. Any other screen on top means that the folder was left.
  const holdsGrants = /^\/(library|item)\b/.test(usePathname());
  const gated = path
    .filter((each) => each.locked)
    .reduceRight<ReactNode>(
      (inner, locked) =>
        holdsGrants && (
          <GrantGate key={locked.id} id={locked.id} onDismiss={() => openFolder(locked.folderId)}>
            {inner}
          </GrantGate>
        ),
      content,
    );

  const areaName = t(`common.areas.${area}`);
  const homeIsOutOfSight = !isWide && !MAIN_AREAS.includes(area);
  return (
    <Screen
      title={folder?.title ?? areaName}
      caption={
        folder
          ? [areaName, ...path.slice(0, -1).map((each) => each.title)].join(' / ')
          : count === undefined
            ? ' '
            : t('library.items', { count })
      }
      back={isWide ? false : folder ? goUp : homeIsOutOfSight && goHome}
      actions={
        <>
          {isWide ? (
            <SearchField className="me-1.5 w-72" value={search ?? ''} onChange={setSearch} />
          ) : (
            <IconButton
              icon={Search}
              label={t('library.search')}
              selected={search !== null}
              onPress={() => setSearch(search === null ? '' : null)}
            />
          )}
          {folder && <ActionMenu label={t('library.options')} entries={folderActions.menu} />}
        </>
      }
    >
      <LoadFailure error={tree.error} className="px-[18px] pb-2" onRetry={tree.refetch} />
      {!isWide &&
        (search === null ? (
          <FolderChips {...navigation} />
        ) : (
          <SearchField autoFocus className="mx-[18px] mb-1.5" value={search} onChange={setSearch} />
        ))}
      <View className="flex-1 flex-row">
        {isWide && <FolderTree {...navigation} />}
        <View className="flex-1">{(folderId === null || folder) && gated}</View>
      </View>
      {naming && <NewFolderDialog area={area} parentId={folderId} onClose={() => setNaming(false)} />}
      {folderActions.overlays}
      {/* A subfolder's dialog goes with it, when its parent locks again. */}
      {folders.some(({ id }) => id === folderMenu.entry?.id) && folderMenu.overlays}
    </Screen>
  );
}
