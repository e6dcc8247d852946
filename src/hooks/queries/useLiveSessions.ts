import { useQuery } from '@tanstack/react-query';
import { useApi } from '../contexts';
import { useServerEvent } from '../useServerEvent';
import { queryRoots, useRefreshRoots } from './queryRoots';

/** The live sessions of the user's classes, newest first. */
export function useLiveSessions() {
  const api = useApi();
  return useQuery({
    queryKey: [queryRoots.liveSessions],
    queryFn: () => api.get('/sessions/live'),
    select: ({ items }) => items,
  });
}

/** Keeps live sessions and the scores that they change current. Mounted once, for both roles. */
export function useLiveSessionSync() {
  const refreshRoots = useRefreshRoots();
  const refreshSessions = () => refreshRoots('liveSessions');
  const refreshWithScores = () =>
    refreshRoots('liveSessions', 'analytics', 'classes');

  useServerEvent('sessionStarted', refreshSessions);
  useServerEvent('enrollmentChanged', refreshSessions);
  useServerEvent('sessionEnded', refreshWithScores);
  useServerEvent('sessionUpdated', refreshWithScores);
  useServerEvent('sessionDeleted', refreshWithScores);
}
