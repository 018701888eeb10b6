import { useQuery, type QueryKey, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

/** Reads from the workspace, and again whenever records or locks change. */
export function useWorkspaceQuery<Data>(
  key: QueryKey,
  fetcher: () => Promise<Data>,
  options?: Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'>,
): UseQueryResult<Data> {
  return useQuery({ ...options, queryKey: key, queryFn: () => fetcher() });
}
