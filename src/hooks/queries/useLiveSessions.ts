import { useQuery } from '@tanstack/react-query';
import { useApi } from '../contexts';
import { useServerEvent } from '../useServerEvent';
import { queryRoots, useRefreshRoots } from './queryRoots';

/** The live sessions of the user's classes, newest first, kept current by server events. */
export function useLiveSessions() {
  const api = useApi();
  const refreshRoots = useRefreshRoots();
  const refreshSessions = () => refreshRoots('liveSessions');
  const refreshWithScores = () =>
    refreshRoots('liveSessions', 'analytics', 'classes');

  useServerEvent('sessionStarted', refreshSessions);
  useServerEvent('enrollmentChanged', refreshSessions);
  useServerEvent('sessionEnded', refreshWithScores);
  useServerEvent('sessionUpdated', refreshWithScores);
  useServerEvent('sessionDeleted', refreshWithScores);

  return useQuery({
    queryKey: [queryRoots.liveSessions],
    queryFn: () => api.get('/sessions/live'),
    select: ({ items }) => items,
  });
}
