import {
  useAssessment,
  useAssessments,
} from '../../hooks/queries/useAssessments';
import type { QueryStatus } from '../QueryState';
import type { SessionSource } from './sessionOptions';

/** The given assessment, or else the most recent one that can start, or else an ad hoc question. */
export function useDefaultSource(
  assessmentId: string | undefined,
): QueryStatus<SessionSource> {
  const recentQuery = useAssessments();
  const presetQuery = useAssessment(assessmentId ?? '', Boolean(assessmentId));
  if (assessmentId) {
    const { data, error, isFetching, refetch } = presetQuery;
    const source = data && { ...data, questionCount: data.questions.length };
    return { data: source, error, isFetching, refetch };
  }
  const { data } = recentQuery;
  return {
    ...recentQuery,
    data: data && (data.find(item => item.questionCount > 0) ?? null),
  };
}
