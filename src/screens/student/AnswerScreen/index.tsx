import { useEffect } from 'react';
import { getVisibleData } from '../../../components/QueryState';
import { useRefreshRoots } from '../../../hooks/queries/queryRoots';
import {
  getStudentSnapshotKey,
  useStudentSnapshot,
} from '../../../hooks/queries/useStudentSnapshot';
import { useKeepAwake } from '../../../hooks/useKeepAwake';
import { useSessionRoom } from '../../../hooks/useSessionRoom';
import type { ScreenProps } from '../../../navigation/routes';
import { hasErrorCode } from '../../../services/api';
import { EndedView } from './EndedView';
import { LiveView } from './LiveView';
import { LoadingView } from './LoadingView';
import { UnavailableView } from './UnavailableView';
import { useAnswerState } from './useAnswerState';

export function AnswerScreen({ route }: ScreenProps<'Answer'>) {
  const { sessionId } = route.params;
  const query = useStudentSnapshot(sessionId);
  const snapshot = getVisibleData(query);
  const { answerState, setAnswerState } = useAnswerState(sessionId, snapshot);
  const refreshRoots = useRefreshRoots();

  useSessionRoom(sessionId, getStudentSnapshotKey(sessionId));
  useKeepAwake(snapshot?.session.state === 'live');
  // A closed question counts toward mastery and goals before the session ends.
  useEffect(() => () => refreshRoots('analytics'), [refreshRoots]);

  if (hasErrorCode(query.error, 'removedFromClass')) {
    return <UnavailableView reason="removed" />;
  }
  if (hasErrorCode(query.error, 'notFound')) {
    return <UnavailableView reason="deleted" />;
  }
  if (!snapshot || !answerState) {
    return <LoadingView sessionId={sessionId} query={query} />;
  }
  if (snapshot.session.state === 'ended') {
    return (
      <EndedView
        snapshot={snapshot}
        drafts={answerState.drafts}
        onRefresh={query.refetch}
      />
    );
  }
  return (
    <LiveView
      snapshot={snapshot}
      answerState={answerState}
      onChangeAnswerState={setAnswerState}
    />
  );
}
