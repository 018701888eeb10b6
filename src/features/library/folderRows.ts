import type { Folder } from '@/core/library/types';

export interface FolderRow {
  folder: Folder;
  depth: number;
  hasChildren: boolean;
}

/** From the top level down to the folder itself; empty at the root, or for a folder that is not among them. */
export function pathTo(folders: Folder[], id: string | null): Folder[] {
  const folder = folders.find((each) => each.id === id);
  return folder ? [...pathTo(folders, folder.folderId), folder] : [];
}

export function childrenOf(folders: Folder[], id: string | null): Folder[] {
  return folders.filter((folder) => folder.folderId === id);
}

/** The tree from top to bottom, entering only the folders that `isOpen`. */
export function folderRows(folders: Folder[], isOpen: (folder: Folder) => boolean): FolderRow[] {
  const parents = new Set(folders.map((folder) => folder.folderId));
  const below = (id: string | null, depth: number): FolderRow[] =>
    childrenOf(folders, id).flatMap((folder) => {
      const hasChildren = parents.has(folder.id);
      return [
        { folder, depth, hasChildren },
        ...(hasChildren && isOpen(folder) ? below(folder.id, depth + 1) : []),
      ];
    });
  return below(null, 0);
}
