import type { UseQueryResult } from '@tanstack/react-query';
import type { SyncStatus } from '@/core/sync/types';
import { workspace } from '@/device/connection';
import { useWorkspaceEvent } from '@/hooks/useWorkspaceEvent';
import { useWorkspaceQuery } from '@/hooks/useWorkspaceQuery';

export function useSyncStatus(): UseQueryResult<SyncStatus> {
  const status = useWorkspaceQuery(['sync'], () => workspace.sync.status());
  useWorkspaceEvent('sync', () => void status.refetch());
  return status;
}
