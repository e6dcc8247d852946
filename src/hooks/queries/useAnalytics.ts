import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { refreshQueries } from '../../services/queryClient';
import type { AnalyticsQuery } from '../../utils/analyticsFilter';
import { useApi } from '../contexts';
import { queryRoots, useRefreshRoots } from './queryRoots';
import { usePagedQuery } from './usePagedQuery';

const root = queryRoots.analytics;

export function useSessionResults(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: [root, 'sessionResults', id],
    queryFn: () => api.get('/sessions/{id}/results', { path: { id } }),
  });
}

export function useClassSessions(id: string) {
  const api = useApi();
  return usePagedQuery([root, 'classSessions', id], cursor =>
    api.get('/classes/{id}/sessions', { path: { id }, query: { cursor } }),
  );
}

// In the three queries below, `query` is undefined until the stored filter has been read.

export function useClassAnalytics(id: string, query?: AnalyticsQuery) {
  const api = useApi();
  return useQuery({
    queryKey: [root, 'class', id, query ?? null],
    queryFn: () => api.get('/classes/{id}/analytics', { path: { id }, query }),
    enabled: query !== undefined,
  });
}

export function useStandardAnalytics(
  path: { id: string; standardId: string },
  query?: AnalyticsQuery,
) {
  const api = useApi();
  return useQuery({
    queryKey: [root, 'standard', path, query ?? null],
    queryFn: () =>
      api.get('/classes/{id}/standards/{standardId}/analytics', {
        path,
        query,
      }),
    enabled: query !== undefined,
  });
}

export function useStudentProfile(
  path: { id: string; studentId: string },
  query?: AnalyticsQuery,
) {
  const api = useApi();
  return useQuery({
    queryKey: [root, 'studentProfile', path, query ?? null],
    queryFn: () =>
      api.get('/classes/{id}/students/{studentId}/analytics', { path, query }),
    enabled: query !== undefined,
  });
}

export function useDeleteSession() {
  const api = useApi();
  const refreshRoots = useRefreshRoots();
  return useMutation({
    mutationFn: (id: string) => api.delete('/sessions/{id}', { path: { id } }),
    onSuccess: () => refreshRoots('analytics'),
  });
}

export function useSetShowFeedback(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (showFeedback: boolean) =>
      api.patch('/sessions/{id}', { path: { id }, body: { showFeedback } }),
    // The mutation stays pending until the results hold the new value.
    onSuccess: () =>
      refreshQueries(queryClient, { queryKey: [root, 'sessionResults', id] }),
  });
}
