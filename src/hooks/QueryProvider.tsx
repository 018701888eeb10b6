import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import debounce from 'lodash.debounce';
import { useEffect, useState, type ReactNode } from 'react';
import { reportError } from '@/components/ui/feedback';
import { AppError } from '@/core/errors';
import { subscribe } from '@/device/connection';

/** A sync writes thousands of records; screens follow at this pace. */
const REFRESH_EVERY_MS = 100;

function createClient(): QueryClient {
  // Nothing outlives its screen, so nothing that was locked since can be shown from a cache.
  const queries = { networkMode: 'always', retry: false, gcTime: 0, refetchOnWindowFocus: false } as const;
  return new QueryClient({ defaultOptions: { queries } });
}

export function QueryProvider({ children }: { children: ReactNode }): ReactNode {
  const [client] = useState(createClient);
  useEffect(() => {
    const refresh = debounce(
      // A first fetch that is under way may have read too early, and invalidating alone would keep it.
      () => void client.cancelQueries().then(() => client.invalidateQueries()),
      REFRESH_EVERY_MS,
      { leading: true, maxWait: 10 * REFRESH_EVERY_MS },
    );
    return subscribe((event) => {
      if (event.type === 'records' || event.type === 'lock') refresh();
      if (event.type === 'trouble') reportError(new AppError(event.code, event.details));
    });
  }, [client]);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
