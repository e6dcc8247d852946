import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { ApiError, hasErrorCode, type Schemas } from '../../services/api';
import { refreshQueries } from '../../services/queryClient';
import {
  applyResponse,
  mergeSnapshots,
  type StudentSnapshot,
} from '../../utils/studentSnapshot';
import { useApi } from '../contexts';
import { useServerEvent } from '../useServerEvent';
import { useSessionEvent } from '../useSessionEvent';
import { queryRoots } from './queryRoots';

const RETRY_INTERVAL_MS = 3_000;

export function getStudentSnapshotKey(sessionId: string) {
  return [queryRoots.snapshots, 'student', sessionId];
}

function useSnapshotCache(sessionId: string) {
  const queryClient = useQueryClient();
  const queryKey = getStudentSnapshotKey(sessionId);
  return {
    read: () => queryClient.getQueryData<StudentSnapshot>(queryKey),
    refresh: () => refreshQueries(queryClient, { queryKey }),
    storeResponse: (response: Schemas['StudentResponse']) =>
      queryClient.setQueryData<StudentSnapshot>(
        queryKey,
        snapshot => snapshot && applyResponse(snapshot, response),
      ),
  };
}

/** Every event triggers a refetch, so their order and repetition do not matter. */
export function useStudentSnapshot(sessionId: string) {
  const api = useApi();
  const cache = useSnapshotCache(sessionId);
  const query = useQuery({
    queryKey: getStudentSnapshotKey(sessionId),
    queryFn: async () => {
      const snapshot = await api.get('/sessions/{id}/student-snapshot', {
        path: { id: sessionId },
      });
      return mergeSnapshots(cache.read(), snapshot);
    },
    // No later event would repair a refetch that failed.
    refetchInterval: ({ state: { error, data } }) =>
      data && error instanceof ApiError && !error.isRefusal
        ? RETRY_INTERVAL_MS
        : false,
  });

  useSessionEvent(sessionId, 'questionOpened', cache.refresh);
  useSessionEvent(sessionId, 'questionClosed', cache.refresh);
  useSessionEvent(sessionId, 'responseSaved', cache.refresh);
  useSessionEvent(sessionId, 'sessionUpdated', cache.refresh);
  useSessionEvent(sessionId, 'sessionEnded', cache.refresh);
  useSessionEvent(sessionId, 'sessionDeleted', cache.refresh);
  useServerEvent('enrollmentChanged', cache.refresh);

  return query;
}

export function useSubmitResponse(sessionId: string) {
  const api = useApi();
  const cache = useSnapshotCache(sessionId);
  return useMutation({
    mutationFn: (input: { questionRunId: string; answer: string }) =>
      api.post('/question-runs/{id}/responses', {
        path: { id: input.questionRunId },
        body: { answer: input.answer },
      }),
    onSuccess: cache.storeResponse,
    onError: error => {
      // After a timeout the answer may be stored; after a refusal the snapshot is out of date.
      if (!hasErrorCode(error, 'invalidInput')) {
        cache.refresh();
      }
    },
  });
}
