import { useMutation } from '@tanstack/react-query';
import type { Schemas } from '../../services/api';
import { useApi } from '../contexts';
import { queryRoots, useRefreshRoots } from './queryRoots';
import { usePagedQuery } from './usePagedQuery';

export interface StandardFilters {
  query?: string;
  framework?: Schemas['StandardFramework'];
  subject?: Schemas['StandardSubject'];
  grade?: Schemas['Grade'];
}

export function useStandards(filters: StandardFilters) {
  const api = useApi();
  return usePagedQuery([queryRoots.standards, filters], cursor =>
    api.get('/standards', { query: { ...filters, cursor } }),
  );
}

/** Creates a target, or renames the one with `targetId`. */
export function useSaveTarget(targetId: string | undefined) {
  const api = useApi();
  const refreshRoots = useRefreshRoots();
  return useMutation({
    mutationFn: (body: Schemas['TargetRequest']) =>
      targetId
        ? api.put('/standards/{id}', { path: { id: targetId }, body })
        : api.post('/standards', { body }),
    onSuccess: () =>
      refreshRoots(
        'standards',
        'assessments',
        'sharedAssessments',
        'analytics',
        'snapshots',
      ),
  });
}

export function useDeleteTarget() {
  const api = useApi();
  const refreshRoots = useRefreshRoots();
  return useMutation({
    mutationFn: (id: string) => api.delete('/standards/{id}', { path: { id } }),
    onSuccess: () => refreshRoots('standards'),
  });
}
