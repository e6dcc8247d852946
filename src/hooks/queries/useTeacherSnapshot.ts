import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { ApiError, type ApiClient } from '../../services/api';
import { createRefreshQueue } from '../../services/refreshQueue';
import { mergeSnapshots } from '../../utils/liveSession/snapshotUpdates';
import { selectRunTiles } from '../../utils/liveSession/tiles';
import type {
  QuestionRun,
  SessionOutline,
  Snapshot,
  Tile,
  TiledRun,
} from '../../utils/liveSession/types';
import { useApi } from '../contexts';
import { queryRoots } from './queryRoots';

const RETRY_DELAY_MS = 1_000;
const NO_TILES: Tile[] = [];

export function getTeacherSnapshotKey(sessionId: string) {
  return [queryRoots.snapshots, 'teacher', sessionId];
}

function createSnapshotOptions(api: ApiClient, sessionId: string) {
  return queryOptions({
    queryKey: getTeacherSnapshotKey(sessionId),
    async queryFn({ client, queryKey }): Promise<Snapshot> {
      const body = await api.get('/sessions/{id}/teacher-snapshot', {
        path: { id: sessionId },
      });
      const clockOffsetMs = Date.parse(body.serverTime) - Date.now();
      const fetched = { ...body, clockOffsetMs };
      const cached = client.getQueryData<Snapshot>(queryKey);
      return cached ? mergeSnapshots(cached, fetched) : fetched;
    },
    // Giving up would leave a stale grid that looks current.
    retry: (_, error) => !(error instanceof ApiError && error.isRefusal),
    retryDelay: RETRY_DELAY_MS,
  });
}

function omitTiles(run: TiledRun): QuestionRun {
  const { id, sessionId, questionId, runNumber, state } = run;
  const { openedAt, closedAt } = run;
  return { id, sessionId, questionId, runNumber, state, openedAt, closedAt };
}

function selectOutline(snapshot: Snapshot): SessionOutline {
  const { session, joinCode, questions, students, flags } = snapshot;
  return {
    session,
    joinCode,
    questions,
    students,
    flags,
    questionRuns: snapshot.questionRuns.map(omitTiles),
  };
}

/** Loads the snapshot. An answer does not re-render the caller. */
export function useSessionOutline(sessionId: string) {
  const { data, error, failureReason, refetch } = useQuery({
    ...createSnapshotOptions(useApi(), sessionId),
    select: selectOutline,
  });
  // A failure is reported while the retries continue, so Retry has no progress to show.
  return { data, error: error ?? failureReason, isFetching: false, refetch };
}

/** Reads part of the snapshot, and re-renders only when that part changes. */
export function useSnapshotSelector<Value>(
  sessionId: string,
  select: (snapshot: Snapshot) => Value,
): Value | undefined {
  return useQuery({
    ...createSnapshotOptions(useApi(), sessionId),
    select,
    refetchOnMount: false,
    retryOnMount: false,
  }).data;
}

/** Empty for a question that has no run yet. */
export function useRunTiles(sessionId: string, runId: string | undefined) {
  const tiles = useSnapshotSelector(sessionId, snapshot =>
    selectRunTiles(snapshot, runId),
  );
  return tiles ?? NO_TILES;
}

/** An update returns null when it cannot be applied; the snapshot is then refetched. */
export function useSnapshotCache(sessionId: string) {
  const queryClient = useQueryClient();
  return useMemo(() => {
    const queryKey = getTeacherSnapshotKey(sessionId);
    const getSnapshot = () => queryClient.getQueryData<Snapshot>(queryKey);
    const refreshSnapshot = createRefreshQueue(queryClient, { queryKey });

    function updateSnapshot(update: (snapshot: Snapshot) => Snapshot | null) {
      const snapshot = getSnapshot();
      const updatedSnapshot = snapshot && update(snapshot);
      if (!updatedSnapshot) {
        refreshSnapshot();
      } else if (updatedSnapshot !== snapshot) {
        queryClient.setQueryData(queryKey, updatedSnapshot);
      }
    }

    return { getSnapshot, refreshSnapshot, updateSnapshot };
  }, [queryClient, sessionId]);
}
