import { useMutation, useQuery } from '@tanstack/react-query';
import type { Schemas } from '../../services/api';
import { useApi } from '../contexts';
import { queryRoots, useRefreshRoots } from './queryRoots';

/** The student's goals, earliest due date first. */
export function useGoals() {
  const api = useApi();
  return useQuery({
    queryKey: [queryRoots.analytics, 'goals'],
    queryFn: async () => (await api.get('/goals')).items,
  });
}

/** Creates a goal, or with `id` replaces it. */
export function useSaveGoal() {
  const api = useApi();
  const refreshRoots = useRefreshRoots();
  return useMutation({
    mutationFn: ({ id, ...body }: Schemas['GoalInput'] & { id?: string }) =>
      id
        ? api.put('/goals/{id}', { path: { id }, body })
        : api.post('/goals', { body }),
    // Also after a failure: the goal may have been stored, or deleted on another device.
    onSettled: () => refreshRoots('analytics'),
  });
}

export function useDeleteGoal() {
  const api = useApi();
  const refreshRoots = useRefreshRoots();
  return useMutation({
    mutationFn: (id: string) => api.delete('/goals/{id}', { path: { id } }),
    onSettled: () => refreshRoots('analytics'),
  });
}
