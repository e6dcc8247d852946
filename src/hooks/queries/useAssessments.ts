import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { refreshQueries } from '../../services/queryClient';
import type { AssessmentFilters } from '../../utils/assessments';
import { useApi, useDraftStore } from '../contexts';
import { queryRoots, useRefreshRoots } from './queryRoots';
import { usePagedQuery } from './usePagedQuery';

export const assessmentKeys = {
  lists: [queryRoots.assessments, 'list'],
  getDetail: (assessmentId: string) => [
    queryRoots.assessments,
    'detail',
    assessmentId,
  ],
};

/** The teacher's own assessments, the last updated first. */
export function useAssessments(filters: AssessmentFilters = {}) {
  const api = useApi();
  return usePagedQuery([...assessmentKeys.lists, filters], cursor =>
    api.get('/assessments', { query: { ...filters, cursor } }),
  );
}

/** An own or shared assessment with its questions. */
export function useAssessment(assessmentId: string, isEnabled = true) {
  const api = useApi();
  return useQuery({
    queryKey: assessmentKeys.getDetail(assessmentId),
    queryFn: () => api.get('/assessments/{id}', { path: { id: assessmentId } }),
    enabled: isEnabled,
  });
}

/** Copies a shared assessment, or duplicates an own one under a new `title`. */
export function useCopyAssessment() {
  const api = useApi();
  const refreshRoots = useRefreshRoots();
  return useMutation({
    mutationFn: ({ id, title }: { id: string; title?: string }) =>
      api.post('/assessments/{id}/copy', { path: { id }, body: { title } }),
    onSuccess: () => refreshRoots('assessments', 'standards'),
  });
}

/** Deletes the assessment and this device's draft of it. */
export function useDeleteAssessment() {
  const draftStore = useDraftStore();
  const queryClient = useQueryClient();
  const refreshRoots = useRefreshRoots();
  return useMutation({
    mutationFn: draftStore.deleteAssessment,
    onSuccess: () => {
      refreshQueries(queryClient, { queryKey: assessmentKeys.lists });
      refreshRoots('sharedAssessments');
    },
  });
}
