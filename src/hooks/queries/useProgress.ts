import { useQuery } from '@tanstack/react-query';
import { useApi } from '../contexts';
import { queryRoots } from './queryRoots';

/** The student's scores and mastery in one class, or without `classId` in all of them. */
export function useProgress(classId?: string) {
  const api = useApi();
  return useQuery({
    queryKey: [queryRoots.analytics, 'progress', classId ?? null],
    queryFn: () => api.get('/me/progress', { query: { classId } }),
  });
}
