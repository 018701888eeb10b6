import type { UseQueryResult } from '@tanstack/react-query';
import type { Area } from '@/core/kinds/areas';
import type { Folder } from '@/core/library/types';
import { workspace } from '@/device/connection';
import { useWorkspaceQuery } from '@/hooks/useWorkspaceQuery';

export function useFolders(area: Area): UseQueryResult<Folder[]> {
  return useWorkspaceQuery(['folders', area], () => workspace.library.folders(area));
}
