import { Folder as FolderIcon, FolderPlus, Lock } from 'lucide-react-native';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Pill } from '@/components/ui';
import type { Folder } from '@/core/library/types';
import { useFormat } from '@/i18n/useFormat';
import { childrenOf } from './folderRows';
import { contextMenuProps, pointAnchor, type OpenMenu } from './useEntryMenu';
import { useEntryLabel } from './useEntryTitle';

export interface FolderNavigationProps {
  folders: Folder[];
  /** From the top level to the open folder. */
  path: Folder[];
  onOpen(folderId: string | null): void;
  onMenu: OpenMenu;
  onCreate(): void;
}

const ROW = 'gap-2 px-[18px] py-1';

/** The open folder among its siblings, after their parent; and beneath them its own subfolders. */
export function FolderChips({ folders, path, onOpen, onMenu, onCreate }: FolderNavigationProps): ReactNode {
  const { t } = useTranslation();
  const { isRtl } = useFormat();
  const labelOf = useEntryLabel();
  const siblings = useRef<ScrollView>(null);
  const current = path.at(-1);
  const parent = path.at(-2);

  const chip = (folder: Folder): ReactNode => (
    <Pill
      key={folder.id}
      label={labelOf(folder)}
      text={folder.title}
      icon={folder.locked ? Lock : FolderIcon}
      selected={folder === current}
      onPress={() => onOpen(folder.id)}
      onLongPress={({ nativeEvent }) => onMenu(folder, pointAnchor(nativeEvent.pageX, nativeEvent.pageY))}
      onLayout={({ nativeEvent }) =>
        folder === current &&
        !isRtl &&
        siblings.current?.scrollTo({ x: nativeEvent.layout.x - 96, animated: false })
      }
      {...contextMenuProps(folder, onMenu)}
    />
  );

  const newFolder = <Pill label={t('library.newFolder')} icon={FolderPlus} onPress={onCreate} />;

  return (
    <View role="group" aria-label={t('library.folders')} className="pb-1">
      <ScrollView
        ref={siblings}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName={ROW}
      >
        {parent ? (
          chip(parent)
        ) : (
          <Pill label={t('library.all')} selected={!current} onPress={() => onOpen(null)} />
        )}
        {childrenOf(folders, parent?.id ?? null).map(chip)}
        {!current && newFolder}
      </ScrollView>
      {current && (
        <ScrollView
          key={current.id}
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerClassName={ROW}
        >
          {childrenOf(folders, current.id).map(chip)}
          {newFolder}
        </ScrollView>
      )}
    </View>
  );
}
