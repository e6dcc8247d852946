import type { QueryClient, QueryFilters } from '@tanstack/react-query';

/**
 * Returns a function that refetches the matching queries with a request that starts after the call.
 * Unlike `refreshQueries` it lets a request in flight finish, so a burst of events cannot starve it.
 */
export function createRefreshQueue(
  queryClient: QueryClient,
  filters: QueryFilters,
) {
  const fetchOrJoin = () =>
    queryClient.invalidateQueries(filters, { cancelRefetch: false });
  let queuedRefresh: Promise<void> | undefined;

  async function refreshAfterCurrentFetch() {
    await fetchOrJoin();
    queuedRefresh = undefined;
    await fetchOrJoin();
  }

  return function queueRefresh(): Promise<void> {
    if (queryClient.isFetching(filters) > 0) {
      queuedRefresh ??= refreshAfterCurrentFetch();
    }
    return queuedRefresh ?? fetchOrJoin();
  };
}
