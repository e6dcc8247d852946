import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import type { Schemas } from '../../services/api';
import { useApi } from '../contexts';
import { useServerEvent } from '../useServerEvent';
import { queryRoots, useRefreshQueue } from './queryRoots';

export type Flag = Schemas['Flag'];

interface FlagFilter {
  classId: string;
  studentId?: string;
  isResolved: boolean;
}

function useRefreshFlags() {
  return useRefreshQueue('flags', 'classes', 'analytics', 'snapshots');
}

/** Shows on every screen the flags that the teacher's other devices change. Mount it once. */
export function useFlagEvents() {
  const refreshFlags = useRefreshFlags();
  useServerEvent('flagCreated', refreshFlags);
  useServerEvent('flagUpdated', refreshFlags);
  useServerEvent('flagDeleted', refreshFlags);
}

export function useFlags(filter: FlagFilter) {
  const api = useApi();
  const { classId, studentId, isResolved } = filter;
  return useInfiniteQuery({
    queryKey: [queryRoots.flags, filter],
    queryFn: ({ pageParam }: { pageParam: string | undefined }) =>
      api.get('/classes/{id}/flags', {
        path: { id: classId },
        query: {
          studentId,
          resolved: isResolved ? 'true' : 'false',
          cursor: pageParam,
        },
      }),
    initialPageParam: undefined,
    getNextPageParam: page => page.nextCursor ?? undefined,
    select: ({ pages }) => pages.flatMap(page => page.items),
  });
}

function useFlagMutation<Variables, Result>(
  mutationFn: (variables: Variables) => Promise<Result>,
) {
  const refreshFlags = useRefreshFlags();
  return useMutation({
    mutationFn,
    onSettled: () => {
      refreshFlags();
    },
  });
}

export function useCreateFlags(classId: string) {
  const api = useApi();
  return useFlagMutation((body: Schemas['FlagBatchInput']) =>
    api.post('/classes/{id}/flags/batch', { path: { id: classId }, body }),
  );
}

export function useUpdateFlag() {
  const api = useApi();
  return useFlagMutation(
    ({ id, ...body }: Schemas['FlagUpdate'] & { id: string }) =>
      api.patch('/flags/{id}', { path: { id }, body }),
  );
}

export function useDeleteFlags() {
  const api = useApi();
  return useFlagMutation((flags: Flag[]) =>
    Promise.all(
      flags.map(({ id }) => api.delete('/flags/{id}', { path: { id } })),
    ),
  );
}
