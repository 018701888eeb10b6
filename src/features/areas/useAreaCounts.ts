import type { Area } from '@/core/kinds/areas';
import { workspace } from '@/device/connection';
import { useWorkspaceQuery } from '@/hooks/useWorkspaceQuery';

export function useAreaCounts(): Record<Area, number> | undefined {
  return useWorkspaceQuery(['counts'], () => workspace.library.counts()).data;
}
