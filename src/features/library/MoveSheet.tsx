import { Check, Folder, FolderLock, FolderPlus, Inbox, type LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Glyph, Label, ProgressBar, Sheet, Touchable } from '@/components/ui';
import { toast } from '@/components/ui/feedback';
import type { Area } from '@/core/kinds/areas';
import type { Entry } from '@/core/library/types';
import { workspace } from '@/device/connection';
import { useJob } from '@/hooks/useJob';
import { attempt } from './entryCommands';
import { folderRows } from './folderRows';
import { indent } from './FolderTree';
import { LoadFailure } from './LoadFailure';
import { NewFolderDialog } from './NewFolderDialog';
import { useEntryLabel } from './useEntryTitle';
import { useFolders } from './useFolders';

interface MoveSheetProps {
  area: Area;
  entries: Entry[];
  onMoved?(): void;
  onClose(): void;
}

export function MoveSheet({ area, entries, onMoved, onClose }: MoveSheetProps): ReactNode {
  const { t } = useTranslation();
  const labelOf = useEntryLabel();
  const folders = useFolders(area);
  const job = useJob();
  const [naming, setNaming] = useState(false);
  // Without the folders that are being moved, their subfolders are out of reach as well.
  const moving = new Set(entries.map((entry) => entry.id));
  const rows = folderRows(folders.data?.filter((folder) => !moving.has(folder.id)) ?? [], () => true);

  async function move(folderId: string | null): Promise<void> {
    if (!(await attempt(entries, (ids) => job.run((jobId) => workspace.library.move(ids, folderId, jobId)))))
      return;
    toast(t('library.moved'));
    onClose();
    onMoved?.();
  }

  function destination(
    id: string | null,
    name: string,
    label: string,
    icon: LucideIcon,
    depth: number,
  ): ReactNode {
    const current = entries.every((entry) => entry.folderId === id);
    return (
      <Touchable
        key={id}
        label={label}
        disabled={current}
        onPress={() => move(id)}
        className="min-h-12 flex-row items-center gap-3 rounded-control pe-3"
        style={indent(depth)}
      >
        <Glyph icon={icon} size={20} tone="soft" />
        <Label variant="body" tone={current ? 'soft' : 'text'} userText numberOfLines={1} className="shrink">
          {name}
        </Label>
        {current && <Glyph icon={Check} size={18} tone="accent" />}
      </Touchable>
    );
  }

  return (
    <Sheet open title={t('library.moveTo')} onClose={onClose}>
      {job.progress === null ? (
        <>
          <View className="-mx-3">
            {destination(null, t('library.noFolder'), t('library.noFolder'), Inbox, 0)}
            {rows.map(({ folder, depth }) =>
              destination(
                folder.id,
                folder.title,
                labelOf(folder),
                folder.locked ? FolderLock : Folder,
                depth,
              ),
            )}
          </View>
          <LoadFailure error={folders.error} onRetry={folders.refetch} />
          <Button
            variant="secondary"
            icon={FolderPlus}
            label={t('library.newFolder')}
            onPress={() => setNaming(true)}
          />
        </>
      ) : (
        <ProgressBar label={t('common.move')} value={job.progress} />
      )}
      {naming && <NewFolderDialog area={area} parentId={null} onClose={() => setNaming(false)} />}
    </Sheet>
  );
}
