import { QueryClient, type QueryFilters } from '@tanstack/react-query';
import { ApiError } from './api';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        retry: (failureCount, error) =>
          failureCount < 1 && !(error instanceof ApiError && error.isRefusal),
        // The realtime client refreshes every query once it has rejoined its rooms.
        refetchOnReconnect: false,
        refetchOnWindowFocus: false,
      },
      // The default network mode queues mutations while offline; answers must never be queued.
      mutations: { networkMode: 'always', retry: false },
    },
  });
}

/**
 * Refetches the matching queries with requests that start after this call.
 * invalidateQueries alone reuses a first fetch that is in flight, whose result can be older.
 */
export async function refreshQueries(
  queryClient: QueryClient,
  filters?: QueryFilters,
): Promise<void> {
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
