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

export function refreshShownData(): Promise<void> {
  return queryClient.invalidateQueries({ type: 'active' });
}
