import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';
import { refreshQueries } from '../services/queryClient';
import { useRealtime } from './contexts';
import { useLatestRef } from './useLatestRef';

/** Joins the session's room while mounted, then refetches the snapshot so that no event is missed. */
export function useSessionRoom(sessionId: string, snapshotKey: QueryKey) {
  const realtime = useRealtime();
  const queryClient = useQueryClient();
  const snapshotKeyRef = useLatestRef(snapshotKey);
  useEffect(
    () =>
      realtime.joinSession(sessionId, () =>
        refreshQueries(queryClient, { queryKey: snapshotKeyRef.current }),
      ),
    [realtime, queryClient, sessionId, snapshotKeyRef],
  );
}
