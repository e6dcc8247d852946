import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Clock } from '../../clock.ts';
import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { questionRuns, sessionQuestions } from '../../db/schema/index.ts';
import { getSessionRoom } from '../../realtime/rooms.ts';
import {
  findLatestRun,
  listQuestionRuns,
  type QuestionRunRow,
  type SessionRow,
} from './queries.ts';

// `closeRuns` and `openRuns` expect the caller to hold the session's lock.

interface RunChanges {
  closedRuns?: QuestionRunRow[];
  openedRuns?: QuestionRunRow[];
}

/** Closes the session's open runs that match `condition`. */
export async function closeRuns(
  tx: Database,
  clock: Clock,
  session: Pick<SessionRow, 'id' | 'showFeedback'>,
  condition?: SQL,
) {
  const isTarget = and(
    eq(questionRuns.sessionId, session.id),
    eq(questionRuns.state, 'open'),
    condition,
  );
  // The lock waits for answers in flight, so none is later than `closedAt`.
  const openRows = await tx
    .select({ questionId: questionRuns.questionId })
    .from(questionRuns)
    .where(isTarget)
    .for('no key update');
  if (openRows.length === 0) {
    return [];
  }
  const closedAt = clock.now();
  const questionIds = openRows.map(row => row.questionId);
  await tx
    .update(sessionQuestions)
    .set({
      closedAt,
      wasFeedbackShown: sql`${sessionQuestions.wasFeedbackShown} or ${session.showFeedback}`,
    })
    .where(inArray(sessionQuestions.id, questionIds));
  return tx
    .update(questionRuns)
    .set({ state: 'closed', closedAt })
    .where(isTarget)
    .returning();
}

/** Opens a run of each question, none of which may be open already. */
export async function openRuns(
  tx: Database,
  clock: Clock,
  session: SessionRow,
  questionIds: string[],
) {
  if (questionIds.length === 0) {
    return { closedRuns: [], openedRuns: [] };
  }
  const closedRuns =
    session.launchMode === 'sequential'
      ? await closeRuns(tx, clock, session)
      : [];
  const earlierRuns = await listQuestionRuns(tx, session.id);
  const openedAt = clock.now();
  await tx
    .update(sessionQuestions)
    .set({ closedAt: null })
    .where(inArray(sessionQuestions.id, questionIds));
  const openedRuns = await tx
    .insert(questionRuns)
    .values(
      questionIds.map(questionId => ({
        sessionId: session.id,
        questionId,
        runNumber: (findLatestRun(earlierRuns, questionId)?.runNumber ?? 0) + 1,
        state: 'open' as const,
        openedAt,
      })),
    )
    .returning();
  return { closedRuns, openedRuns };
}

export function publishRunChanges(
  { publisher }: AppContext,
  { closedRuns = [], openedRuns = [] }: RunChanges,
) {
  const events = [
    ['questionClosed', closedRuns],
    ['questionOpened', openedRuns],
  ] as const;
  for (const [name, runs] of events) {
    const sessionId = runs[0]?.sessionId;
    if (sessionId) {
      publisher.publish(getSessionRoom(sessionId), name, {
        sessionId,
        questionRuns: runs,
      });
    }
  }
}
