import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import { getFirstRow } from '../../db/database.ts';
import { questionRuns, sessionQuestions } from '../../db/schema/index.ts';
import {
  createInvalidFieldError,
  createNotFoundError,
} from '../../http/apiError.ts';
import {
  findLatestRun,
  listQuestionRuns,
  lockOwnQuestionRun,
  lockOwnSession,
  requireLiveSession,
  type SessionRow,
} from './queries.ts';
import { closeRuns, openRuns, publishRunChanges } from './runTransitions.ts';

function requireLaunchableCount(session: SessionRow, questionCount: number) {
  if (session.launchMode === 'sequential' && questionCount > 1) {
    throw createInvalidFieldError(
      'questionIds',
      { code: 'tooManyItems', limit: 1 },
      `has ${questionCount} items; the maximum is 1 when launchMode is sequential`,
    );
  }
}

/** Returns the open run of each question. A question that is open already keeps its run. */
export async function launchQuestions(
  context: AppContext,
  teacherId: string,
  sessionId: string,
  requestedIds: string[],
) {
  const { db, clock } = context;
  const questionIds = [...new Set(requestedIds)];
  const { changes, runs } = await db.transaction(async tx => {
    const session = await lockOwnSession(tx, teacherId, sessionId);
    requireLiveSession(session, clock.now());
    requireLaunchableCount(session, questionIds.length);
    const questions = await tx
      .select({ id: sessionQuestions.id })
      .from(sessionQuestions)
      .where(eq(sessionQuestions.sessionId, sessionId));
    const unknownId = questionIds.find(
      id => !questions.some(question => question.id === id),
    );
    if (unknownId) {
      throw createNotFoundError('session question', unknownId);
    }
    const earlierRuns = await listQuestionRuns(tx, sessionId);
    const unopenedIds = questionIds.filter(
      id => findLatestRun(earlierRuns, id)?.state !== 'open',
    );
    const changes = await openRuns(tx, clock, session, unopenedIds);
    return { changes, runs: [...earlierRuns, ...changes.openedRuns] };
  });
  publishRunChanges(context, changes);
  return questionIds.flatMap(id => findLatestRun(runs, id) ?? []);
}

export async function closeQuestionRun(
  context: AppContext,
  teacherId: string,
  questionRunId: string,
) {
  const { questionRun, closedRuns } = await context.db.transaction(async tx => {
    const locked = await lockOwnQuestionRun(tx, teacherId, questionRunId);
    const isTarget = eq(questionRuns.id, questionRunId);
    return {
      questionRun: locked.questionRun,
      closedRuns: await closeRuns(tx, context.clock, locked.session, isTarget),
    };
  });
  publishRunChanges(context, { closedRuns });
  return closedRuns[0] ?? questionRun;
}

export async function closeOpenQuestionRuns(
  context: AppContext,
  teacherId: string,
  sessionId: string,
) {
  const closedRuns = await context.db.transaction(async tx => {
    const session = await lockOwnSession(tx, teacherId, sessionId);
    return closeRuns(tx, context.clock, session);
  });
  publishRunChanges(context, { closedRuns });
  return closedRuns;
}

/** Opens a new run of the run's question. A retry returns the run that the first call opened. */
export async function repeatQuestion(
  context: AppContext,
  teacherId: string,
  questionRunId: string,
) {
  const { db, clock } = context;
  const { changes, nextRun } = await db.transaction(async tx => {
    const { session, questionRun } = await lockOwnQuestionRun(
      tx,
      teacherId,
      questionRunId,
    );
    requireLiveSession(session, clock.now());
    const { questionId } = questionRun;
    const runs = await listQuestionRuns(tx, session.id);
    const latestRun = findLatestRun(runs, questionId);
    if (latestRun?.state === 'open' && latestRun.id !== questionRunId) {
      return { changes: {}, nextRun: latestRun };
    }
    // The close and the new run commit together, so no feedback shows between.
    const replacedRuns = await closeRuns(
      tx,
      clock,
      { id: session.id, showFeedback: false },
      eq(questionRuns.id, questionRunId),
    );
    const { closedRuns, openedRuns } = await openRuns(tx, clock, session, [
      questionId,
    ]);
    return {
      changes: { closedRuns: [...replacedRuns, ...closedRuns], openedRuns },
      nextRun: getFirstRow(openedRuns),
    };
  });
  publishRunChanges(context, changes);
  return nextRun;
}
