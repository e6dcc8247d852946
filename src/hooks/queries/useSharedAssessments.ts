import type { AssessmentFilters } from '../../utils/assessments';
import { useApi } from '../contexts';
import { queryRoots } from './queryRoots';
import { usePagedQuery } from './usePagedQuery';

/** `source` is an org's id or "public"; without it, all sources are listed. */
export function useSharedAssessments(
  filters: AssessmentFilters,
  source: string | undefined,
) {
  const api = useApi();
  const sourceFilter =
    source === 'public'
      ? { shareScope: 'public' as const }
      : { shareOrgId: source };
  const query = { ...filters, ...sourceFilter };
  return usePagedQuery([queryRoots.sharedAssessments, query], cursor =>
    api.get('/shared-assessments', { query: { ...query, cursor } }),
  );
}
