import { onlineManager, QueryClient } from '@tanstack/react-query';
import { MINUTE_MS } from '@/core/common/dates';
import { UnreachableError } from './network';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // A query runs offline too, because it starts by reading the device's copy.
      networkMode: 'always',
      refetchOnReconnect: 'always',
      // A request that timed out has had its time.
      retry: (failureCount, error) =>
        onlineManager.isOnline() && failureCount < 1 && !(error instanceof UnreachableError),
      staleTime: 5 * MINUTE_MS,
      structuralSharing: false,
    },
    mutations: { networkMode: 'always' },
  },
});

/** The same cache, for screens that are drawn ahead of being opened. They show what it has, and fetch nothing. */
export const cacheOnlyClient = new QueryClient({
  queryCache: queryClient.getQueryCache(),
  mutationCache: queryClient.getMutationCache(),
  defaultOptions: {
    ...queryClient.getDefaultOptions(),
    queries: { ...queryClient.getDefaultOptions().queries, enabled: false },
  },
});

export function refreshShownData(): Promise<void> {
  return queryClient.invalidateQueries({ type: 'active' });
}
