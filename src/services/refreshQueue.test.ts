import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { createRefreshQueue } from './refreshQueue';

it('answers a burst during a request with exactly one later request', async () => {
  const queryClient = new QueryClient();
  const queryKey = ['snapshot'];
  let requestCount = 0;
  const queryFn = async () => ++requestCount;
  const observer = new QueryObserver(queryClient, { queryKey, queryFn });
  const unsubscribe = observer.subscribe(() => {});
  const queueRefresh = createRefreshQueue(queryClient, { queryKey });

  await Promise.all([queueRefresh(), queueRefresh(), queueRefresh()]);

  expect(requestCount).toBe(2);
  expect(queryClient.getQueryData(queryKey)).toBe(2);
  unsubscribe();
});
