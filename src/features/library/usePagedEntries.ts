import { useInfiniteQuery } from '@tanstack/react-query';

import { useMemo } from 'react';
import type { Entry, Page } from '@/core/library/types';

const PAGE_SIZE = 60;

export interface PagedEntries {
  /** Undefined until the first page is here. */
  rows: Entry[] | undefined;
  error: Error | null;
  loadMore(): void;
  /** Every row, without putting them all on screen. */
  readAll(): Promise<Entry[]>;
  retry(): void;
}

export function usePagedEntries(
  key: unknown[],
  read: (page: { cursor: string | null; limit: number }) => Promise<Page<Entry>>,
): PagedEntries {
  const query = useInfiniteQuery({
    queryKey: key,
    queryFn: ({ pageParam }) => read({ cursor: pageParam, limit: PAGE_SIZE }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.cursor,
  });

  async function loadMore(): Promise<void> {
    if (!query.hasNextPage) return;
    // A refresh that is under way must end first: it would swallow the request, or be lost to it.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  async function readAll(): Promise<Entry[]> {
    const rows: Entry[] = [];
    let cursor: string | null = null;
    do {
      const page = await read({ cursor, limit: 200 });
      rows.push(...page.rows);
      cursor = page.cursor;
    } while (cursor);
    return rows;
  }

  return {
    rows: useMemo(() => query.data?.pages.flatMap((page) => page.rows), [query.data]),
    error: query.error,
    loadMore,
    readAll,
    retry: () => void query.refetch(),
  };
}
