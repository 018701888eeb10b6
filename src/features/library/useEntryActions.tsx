import { FolderInput, Lock, LockOpen, Pencil, Trash2 } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MenuEntry } from '@/components/ui';
import { reportError } from '@/components/ui/feedback';
import type { Entry } from '@/core/library/types';
import { workspace } from '@/device/connection';
import { setLocked } from '../lock/grants';
import { trashEntries, withAccess } from './entryCommands';
import { MoveSheet } from './MoveSheet';
import { NameDialog } from './NameDialog';

export interface EntryActions {
  menu: MenuEntry[];
  /** The dialogs that the menu opens; render them anywhere. */
  overlays: ReactNode;
}

/** Rename, move, lock and delete, for entries of one area. `onGone` follows a delete; `onChanged` a move or a lock. */
export function useEntryActions(
  entries: Entry[],
  onGone?: () => void,
  onChanged?: (change: 'moved' | 'locked' | 'unlocked') => void,
): EntryActions {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState<'rename' | 'move' | null>(null);
  const close = (): void => setDialog(null);
  const [first] = entries;
  if (dialog && !first) close();
  const allLocked = entries.length > 0 && entries.every((entry) => entry.locked);

  async function toggleLock(): Promise<void> {
    const ids = entries.filter((entry) => entry.locked === allLocked).map((entry) => entry.id);
    if (await setLocked(ids, !allLocked)) onChanged?.(allLocked ? 'unlocked' : 'locked');
  }

  const rename: MenuEntry = { label: t('common.rename'), icon: Pencil, onPress: () => setDialog('rename') };
  const menu: MenuEntry[] = [
    ...(entries.length === 1 ? [rename] : []),
    { label: t('common.move'), icon: FolderInput, onPress: () => setDialog('move') },
    {
      label: t(allLocked ? 'library.removeLock' : 'library.lock'),
      icon: allLocked ? LockOpen : Lock,
      onPress: () => toggleLock().catch(reportError),
    },
    {
      label: t('common.delete'),
      icon: Trash2,
      danger: true,
      onPress: async () => (await trashEntries(entries)) && onGone?.(),
    },
  ];

  const overlays = first && (
    <>
      {dialog === 'rename' && (
        <NameDialog
          title={t('common.rename')}
          submitLabel={t('common.save')}
          isFolder={first.kind === 'folder'}
          initial={first.title}
          onSubmit={(name) => withAccess([first], () => workspace.library.rename(first.id, name))}
          onClose={close}
        />
      )}
      {dialog === 'move' && (
        <MoveSheet area={first.area} entries={entries} onMoved={() => onChanged?.('moved')} onClose={close} />
      )}
    </>
  );
  return { menu, overlays };
}
