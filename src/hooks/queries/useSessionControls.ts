import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { ApiClient, Schemas } from '../../services/api';
import {
  addQuestions,
  applyQuestionRuns,
} from '../../utils/liveSession/snapshotUpdates';
import type { QuestionRun } from '../../utils/liveSession/types';
import { useApi } from '../contexts';
import { useRefreshRoots } from './queryRoots';
import { useSnapshotCache } from './useTeacherSnapshot';

export type RunCommand =
  | { type: 'launch'; questionIds: string[] }
  | { type: 'close' | 'repeat'; runId: string }
  | { type: 'closeAll' };

async function sendRunCommand(
  api: ApiClient,
  sessionId: string,
  command: RunCommand,
): Promise<QuestionRun[]> {
  const path = { id: 'runId' in command ? command.runId : sessionId };
  switch (command.type) {
    case 'launch': {
      const body = { questionIds: command.questionIds };
      const url = '/sessions/{id}/question-runs';
      return (await api.post(url, { path, body })).items;
    }
    case 'closeAll': {
      const url = '/sessions/{id}/question-runs/close';
      return (await api.post(url, { path })).items;
    }
    case 'close':
      return [await api.post('/question-runs/{id}/close', { path })];
    case 'repeat':
      return [await api.post('/question-runs/{id}/repeat', { path })];
  }
}

export function useRunCommand(sessionId: string) {
  const api = useApi();
  const { updateSnapshot } = useSnapshotCache(sessionId);
  return useMutation({
    mutationFn: (command: RunCommand) =>
      sendRunCommand(api, sessionId, command),
    onSuccess: runs =>
      updateSnapshot(snapshot => applyQuestionRuns(snapshot, runs)),
  });
}

export function useAskAdHocQuestion(sessionId: string) {
  const api = useApi();
  const { updateSnapshot } = useSnapshotCache(sessionId);
  return useMutation({
    mutationFn: (body: Schemas['AdHocQuestionInput']) =>
      api.post('/sessions/{id}/questions', { path: { id: sessionId }, body }),
    onSuccess: ({ question, questionRun }) =>
      updateSnapshot(snapshot =>
        applyQuestionRuns(addQuestions(snapshot, [question]), [questionRun]),
      ),
  });
}

export function useEndSession() {
  const api = useApi();
  const refreshRoots = useRefreshRoots();
  return useMutation({
    mutationFn: (id: string) =>
      api.post('/sessions/{id}/end', { path: { id } }),
    onSuccess: () => refreshRoots('liveSessions', 'snapshots', 'analytics'),
  });
}

interface SessionStart extends Omit<Schemas['SessionInput'], 'title'> {
  launchesImmediately: boolean;
  /** The class's live session, which is ended first. */
  replacedSessionId?: string;
}

export function useStartSession() {
  const { t } = useTranslation();
  const api = useApi();
  const refreshRoots = useRefreshRoots();

  async function startSession({
    launchesImmediately,
    replacedSessionId,
    ...input
  }: SessionStart) {
    // The draft comes first: if it is refused, the live session is left running.
    const { id } = await api.post('/sessions', {
      body: { ...input, title: t('quickQuestion') },
    });
    if (replacedSessionId) {
      await api.post('/sessions/{id}/end', { path: { id: replacedSessionId } });
    }
    const session = await api.post('/sessions/{id}/start', { path: { id } });
    const questionIds = session.questions
      .slice(0, input.launchMode === 'sequential' ? 1 : undefined)
      .map(question => question.id);
    if (!launchesImmediately || questionIds.length === 0) {
      return { session, launchError: null };
    }
    // The session is live even if the launch fails, so that is not the mutation's error.
    try {
      await sendRunCommand(api, id, { type: 'launch', questionIds });
      return { session, launchError: null };
    } catch (launchError) {
      return { session, launchError };
    }
  }

  return useMutation({
    mutationFn: startSession,
    onSettled: () => refreshRoots('liveSessions', 'analytics'),
  });
}
