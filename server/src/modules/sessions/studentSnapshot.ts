import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import { sessions } from '../../db/schema/index.ts';
import { createNotFoundError } from '../../http/apiError.ts';
import { getStudentSessionScore } from '../analytics/studentScores.ts';
import { createRemovedError } from '../classes/access.ts';
import { listCorrectAnswers } from '../scoring/index.ts';
import { isPastDeadline } from './deadline.ts';
import { endOverdueSessions } from './endService.ts';
import type { SnapshotRow } from './studentSnapshotQuery.ts';

/** `rows` are the runs of one question, oldest first. Returns undefined before its launch. */
function toStudentQuestion(
  rows: SnapshotRow[],
  { session, joinedAt }: SnapshotRow,
) {
  const {
    question,
    questionRun,
    response,
    isWithinEnrollmentGap = false,
  } = rows.at(-1) ?? {};
  if (!question || !questionRun) {
    return undefined;
  }
  const findAnswered = (candidates: SnapshotRow[]) =>
    candidates.findLast(row => row.response)?.response ?? null;
  if (questionRun.closedAt === null) {
    return {
      ...question,
      questionRun,
      response: response ?? null,
      previousAnswer: findAnswered(rows.slice(0, -1))?.answer ?? null,
      isClosedBeforeJoin: false,
      feedback: null,
    };
  }
  const countedResponse = findAnswered(rows);
  const feedback = {
    isCorrect: countedResponse?.isCorrect ?? null,
    score: countedResponse?.score ?? 0,
    correct: listCorrectAnswers(question)[0] ?? null,
    explanation: question.explanation,
    isExcluded: question.isExcluded,
  };
  return {
    ...question,
    questionRun,
    response: countedResponse,
    previousAnswer: null,
    isClosedBeforeJoin:
      !countedResponse &&
      (questionRun.closedAt < joinedAt || isWithinEnrollmentGap),
    feedback: session.showFeedback ? feedback : null,
  };
}

/**
 * An ended session stays readable to a student who answered in it or was
 * enrolled when it ended. A live one needs a current enrollment.
 */
function requireAccess(header: SnapshotRow, hasResponses: boolean) {
  const { session, joinedAt, removedAt } = header;
  if (session.endedAt && hasResponses) {
    return;
  }
  if (removedAt && (!session.endedAt || removedAt <= session.endedAt)) {
    throw createRemovedError(session.classId);
  }
  if (session.endedAt && joinedAt > session.endedAt) {
    throw createNotFoundError('session', session.id);
  }
}

/** The route's response schema drops every property that a student may not see. */
export async function getStudentSnapshot(
  context: AppContext,
  studentId: string,
  sessionId: string,
) {
  const { db, studentSnapshotQuery, clock } = context;
  let rows = await studentSnapshotQuery.execute({ studentId, sessionId });
  const { state, startedAt = null } = rows[0]?.session ?? {};
  if (state === 'live' && isPastDeadline(startedAt, clock.now())) {
    await endOverdueSessions(context, eq(sessions.id, sessionId));
    rows = await studentSnapshotQuery.execute({ studentId, sessionId });
  }
  const [header] = rows;
  if (!header) {
    throw createNotFoundError('session', sessionId);
  }
  requireAccess(
    header,
    rows.some(row => row.response),
  );

  const { session, className, removedAt } = header;
  const questionIds = new Set(rows.flatMap(row => row.question?.id ?? []));
  const questions = [...questionIds].flatMap(id => {
    const questionRows = rows.filter(row => row.question?.id === id);
    const openedAt = questionRows[0]?.questionRun?.openedAt;
    const isAfterRemoval = removedAt && openedAt && openedAt > removedAt;
    return isAfterRemoval
      ? []
      : (toStudentQuestion(questionRows, header) ?? []);
  });
  const hasEnded = session.state === 'ended';
  return {
    session: { ...session, className },
    questionCount: hasEnded ? questions.length : questionIds.size,
    questions,
    score: hasEnded
      ? await getStudentSessionScore(db, sessionId, studentId)
      : null,
    serverTime: clock.now(),
  };
}
