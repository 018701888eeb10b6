import { Square, SquareCheck } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Glyph, Label, Sheet, Touchable } from '@/components/ui';
import type { Area } from '@/core/kinds/areas';
import type { Folder } from '@/core/library/types';
import { workspace } from '@/device/connection';
import type { VisualKind } from '@/device/pickers';
import { useWorkspaceQuery } from '@/hooks/useWorkspaceQuery';
import type { ItemEditor } from '../editor/types';

interface AlbumsSheetProps {
  editor: ItemEditor<VisualKind>;
  area: Area;
  onClose(): void;
}

function pathOf(folder: Folder, folders: Folder[]): string {
  const parent = folders.find(({ id }) => id === folder.folderId);
  return parent ? `${pathOf(parent, folders)} / ${folder.title}` : folder.title;
}

/** Adds an item to further albums, and removes it from them. */
export function AlbumsSheet({ editor, area, onClose }: AlbumsSheetProps): ReactNode {
  const { t } = useTranslation();
  const { data: folders } = useWorkspaceQuery(['folders', area], () => workspace.library.folders(area));
  // A locked album would seem to protect what it only lists.
  const others = folders?.filter((folder) => !folder.protected && folder.id !== editor.folderId);

  function toggle(id: string): void {
    editor.setPayload(({ albumIds, ...rest }) => ({
      ...rest,
      albumIds: albumIds.includes(id) ? albumIds.filter((other) => other !== id) : [...albumIds, id],
    }));
  }

  if (!folders || !others) return null;
  return (
    <Sheet open title={t('albums.albums')} onClose={onClose}>
      <Label tone="soft">{t(others.length > 0 ? 'albums.albumsHint' : 'albums.noAlbums')}</Label>
      <View>
        {others.map((folder) => {
          const shown = editor.payload.albumIds.includes(folder.id);
          const path = pathOf(folder, folders);
          return (
            <Touchable
              key={folder.id}
              role="checkbox"
              label={path}
              selected={shown}
              onPress={() => toggle(folder.id)}
              className="min-h-12 flex-row items-center gap-3 rounded-control px-2"
            >
              <Glyph icon={shown ? SquareCheck : Square} tone={shown ? 'accent' : 'soft'} />
              <Label userText className="shrink">
                {path}
              </Label>
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}
