import {
  ChevronDown,
  ChevronRight,
  Folder as FolderIcon,
  FolderOpen,
  FolderPlus,
  Layers,
  Lock,
  type LucideIcon,
} from 'lucide-react-native';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { Glyph, IconButton, Label, Touchable } from '@/components/ui';
import type { Folder } from '@/core/library/types';
import type { FolderNavigationProps } from './FolderChips';
import { folderRows } from './folderRows';
import { contextMenuProps, pointAnchor } from './useEntryMenu';
import { useEntryLabel } from './useEntryTitle';

/** Deep folders stop stepping inwards, so that their names keep some room. */
export const indent = (depth: number): ViewStyle => ({ paddingStart: 12 + 16 * Math.min(depth, 5) });

interface TreeRowProps extends ComponentProps<typeof Touchable> {
  icon: LucideIcon;
  depth?: number;
  text?: string;
}

function TreeRow({ icon, depth = 0, text, ...rest }: TreeRowProps): ReactNode {
  return (
    <Touchable
      {...rest}
      className="min-h-11 shrink grow flex-row items-center gap-2.5 rounded-control pe-2"
      style={indent(depth)}
    >
      {rest.selected && <View className="absolute start-0 h-5 w-[3px] rounded-chip bg-accent" />}
      <Glyph icon={icon} size={18} tone={rest.selected ? 'accent' : 'soft'} />
      <Label variant={rest.selected ? 'button' : 'label'} userText numberOfLines={1} className="shrink">
        {text ?? rest.label}
      </Label>
    </Touchable>
  );
}

const rowClass = (selected: boolean): string => `flex-row rounded-control ${selected ? 'bg-selected' : ''}`;

export function FolderTree({ folders, path, onOpen, onMenu, onCreate }: FolderNavigationProps): ReactNode {
  const { t } = useTranslation();
  const labelOf = useEntryLabel();
  const [toggled, setToggled] = useState<Record<string, boolean>>({});
  const current = path.at(-1);
  const isOpen = (folder: Folder): boolean => toggled[folder.id] ?? path.includes(folder);

  return (
    <ScrollView
      role="group"
      aria-label={t('library.folders')}
      className="w-60 shrink-0 grow-0"
      contentContainerClassName="gap-0.5 pb-6 pe-1 ps-3 pt-1.5"
    >
      <View className={rowClass(!current)}>
        <TreeRow icon={Layers} label={t('library.all')} selected={!current} onPress={() => onOpen(null)} />
      </View>
      {folderRows(folders, isOpen).map(({ folder, depth, hasChildren }) => (
        <View key={folder.id} className={rowClass(folder === current)}>
          <TreeRow
            icon={folder.locked ? Lock : folder === current ? FolderOpen : FolderIcon}
            depth={depth}
            label={labelOf(folder)}
            text={folder.title}
            selected={folder === current}
            onPress={() => {
              setToggled({ ...toggled, [folder.id]: true });
              onOpen(folder.id);
            }}
            onLongPress={({ nativeEvent }) =>
              onMenu(folder, pointAnchor(nativeEvent.pageX, nativeEvent.pageY))
            }
            {...contextMenuProps(folder, onMenu)}
          />
          {hasChildren && (
            <IconButton
              icon={isOpen(folder) ? ChevronDown : ChevronRight}
              mirrored
              tone="soft"
              label={t('library.subfolders', { name: folder.title })}
              aria-expanded={isOpen(folder)}
              onPress={() => setToggled({ ...toggled, [folder.id]: !isOpen(folder) })}
            />
          )}
        </View>
      ))}
      <View className="mt-1 flex-row border-t border-hairline pt-1">
        <TreeRow icon={FolderPlus} label={t('library.newFolder')} onPress={onCreate} />
      </View>
    </ScrollView>
  );
}
