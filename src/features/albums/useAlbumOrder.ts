import type { Area } from '@/core/kinds/areas';
import { workspace } from '@/device/connection';
import { useWorkspaceQuery } from '@/hooks/useWorkspaceQuery';

const PAGE = 1000;

/** The album whose grid was last on screen. */
let lastAlbum = 'all';

export function rememberAlbum(folderId: string | null): void {
  lastAlbum = folderId ?? 'all';
}

async function idsIn(area: Area, folderId: string | null): Promise<string[]> {
  const ids: string[] = [];
  let cursor: string | null = null;
  do {
    const page = await workspace.library.list({ area, folderId, cursor, limit: PAGE });
    // Paging never stops to ask for a password.
    ids.push(...page.rows.filter((row) => row.preview !== null).map((row) => row.id));
    cursor = page.cursor;
  } while (cursor);
  return ids;
}

function useIds(area: Area, album: string | null, enabled: boolean): string[] | undefined {
  // Kept for a moment, as each step through an album mounts a new viewer.
  const options = { enabled, gcTime: 5000, staleTime: 5000 };
  const { data, isError } = useWorkspaceQuery(
    ['album-order', area, album],
    () => idsIn(area, album),
    options,
  );
  // The album that was last on screen may have been locked or erased since.
  return isError ? [] : data;
}

/** The ids of the album that an item was opened from, in the grid's order; failing that, of its own. */
export function useAlbumOrder(area: Area, item: { id: string; folderId: string | null }): string[] {
  const browsed = useIds(area, lastAlbum, true);
  const elsewhere = browsed !== undefined && !browsed.includes(item.id);
  const own = useIds(area, item.folderId, elsewhere);
  return (elsewhere ? own : browsed) ?? [];
}
