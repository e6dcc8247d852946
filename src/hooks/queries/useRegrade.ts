import { useMutation } from '@tanstack/react-query';
import type { Schemas } from '../../services/api';
import { useApi } from '../contexts';
import { useRefreshRoots } from './queryRoots';
import { useSnapshotCache } from './useTeacherSnapshot';

interface SessionQuestionIds {
  sessionId: string;
  questionId: string;
}

/** Stays pending until the snapshot holds the rescored tiles. */
function useRegrade<Body>(
  sessionId: string,
  mutationFn: (body: Body) => Promise<unknown>,
) {
  const { refreshSnapshot } = useSnapshotCache(sessionId);
  const refreshRoots = useRefreshRoots();
  return useMutation({
    mutationFn,
    onSuccess: () => {
      refreshRoots('analytics');
      return refreshSnapshot();
    },
  });
}

export function useSetScoreOverride(ids: SessionQuestionIds) {
  const api = useApi();
  return useRegrade(ids.sessionId, (body: Schemas['ScoreOverrideInput']) =>
    api.put('/session-questions/{id}/score-override', {
      path: { id: ids.questionId },
      body,
    }),
  );
}

export function useUpdateSessionQuestion(ids: SessionQuestionIds) {
  const api = useApi();
  return useRegrade(ids.sessionId, (body: Schemas['SessionQuestionUpdate']) =>
    api.patch('/session-questions/{id}', {
      path: { id: ids.questionId },
      body,
    }),
  );
}

export function useSaveAcceptedAnswer(questionId: string) {
  const api = useApi();
  const refreshRoots = useRefreshRoots();
  return useMutation({
    mutationFn: (answer: string) =>
      api.post('/session-questions/{id}/accepted-answers', {
        path: { id: questionId },
        body: { answer },
      }),
    onSuccess: () => refreshRoots('assessments'),
  });
}
