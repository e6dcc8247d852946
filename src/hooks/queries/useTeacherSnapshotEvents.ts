import { useEffect, useState } from 'react';
import type { ServerEvents } from '../../services/api';
import {
  applyPresence,
  applyQuestionRuns,
  applyResponse,
  applySessionEnd,
  hasMissingResponses,
} from '../../utils/liveSession/snapshotUpdates';
import { useServerEvent } from '../useServerEvent';
import { useSessionEvent } from '../useSessionEvent';
import { useSessionRoom } from '../useSessionRoom';
import { getTeacherSnapshotKey, useSnapshotCache } from './useTeacherSnapshot';

/** In a burst, an event's count includes answers whose own events are just behind it. */
const LOST_EVENT_TIMEOUT_MS = 1_000;

type ResponseEvent = ServerEvents['responseReceived'];

/** Returns a function that refetches the snapshot if an event's count stays above the tiles. */
function useLostEventCheck(sessionId: string) {
  const { getSnapshot, refreshSnapshot } = useSnapshotCache(sessionId);
  const [timers] = useState(() => new Set<ReturnType<typeof setTimeout>>());
  useEffect(() => () => timers.forEach(clearTimeout), [timers]);

  function isAheadOfTiles(event: ResponseEvent) {
    const snapshot = getSnapshot();
    return snapshot !== undefined && hasMissingResponses(snapshot, event);
  }

  return function checkForLostEvents(event: ResponseEvent) {
    if (!isAheadOfTiles(event)) {
      return;
    }
    const timer = setTimeout(() => {
      timers.delete(timer);
      if (isAheadOfTiles(event)) {
        refreshSnapshot();
      }
    }, LOST_EVENT_TIMEOUT_MS);
    timers.add(timer);
  };
}

/** Joins the session's room and keeps the cached snapshot current while mounted. */
export function useTeacherSnapshotEvents(sessionId: string) {
  const { getSnapshot, refreshSnapshot, updateSnapshot } =
    useSnapshotCache(sessionId);
  const checkForLostEvents = useLostEventCheck(sessionId);

  useSessionRoom(sessionId, getTeacherSnapshotKey(sessionId));

  useSessionEvent(sessionId, 'responseReceived', event => {
    updateSnapshot(snapshot => applyResponse(snapshot, event));
    checkForLostEvents(event);
  });
  useSessionEvent(sessionId, 'presenceChanged', event =>
    updateSnapshot(snapshot => applyPresence(snapshot, event)),
  );
  useSessionEvent(sessionId, 'questionOpened', event =>
    updateSnapshot(snapshot => applyQuestionRuns(snapshot, event.questionRuns)),
  );
  useSessionEvent(sessionId, 'questionClosed', event => {
    updateSnapshot(snapshot => applyQuestionRuns(snapshot, event.questionRuns));
    // No later count would reveal the loss of a run's last event.
    refreshSnapshot();
  });
  useSessionEvent(sessionId, 'sessionEnded', () => {
    updateSnapshot(applySessionEnd);
    refreshSnapshot();
  });
  useSessionEvent(sessionId, 'sessionUpdated', refreshSnapshot);
  useSessionEvent(sessionId, 'sessionDeleted', refreshSnapshot);

  function refreshForClass({ classId }: { classId: string }) {
    const snapshot = getSnapshot();
    if (!snapshot || snapshot.session.classId === classId) {
      refreshSnapshot();
    }
  }
  useServerEvent('enrollmentChanged', refreshForClass);
  useServerEvent('classChanged', refreshForClass);
}
