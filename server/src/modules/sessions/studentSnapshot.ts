import { and, eq, ne } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import {
  classes,
  enrollments,
  questionRuns,
  responses,
  sessionQuestions,
  sessions,
} from '../../db/schema/index.ts';
import { createNotFoundError } from '../../http/apiError.ts';
import { listCorrectAnswers } from '../scoring/index.ts';
import { isPastDeadline } from './deadline.ts';
import { endOverdueSessions } from './endService.ts';
import { createRemovedError } from './roster.ts';

/** One row per run, in one statement, so that a run's state and its result agree. */
function selectSnapshotRows(
  db: Database,
  studentId: string,
  sessionId: string,
) {
  return db
    .select({
      session: sessions,
      className: classes.name,
      joinedAt: enrollments.joinedAt,
      removedAt: enrollments.removedAt,
      question: sessionQuestions,
      questionRun: questionRuns,
      response: responses,
    })
    .from(sessions)
    .innerJoin(classes, eq(classes.id, sessions.classId))
    .innerJoin(
      enrollments,
      and(
        eq(enrollments.classId, sessions.classId),
        eq(enrollments.studentId, studentId),
      ),
    )
    .leftJoin(sessionQuestions, eq(sessionQuestions.sessionId, sessions.id))
    .leftJoin(questionRuns, eq(questionRuns.questionId, sessionQuestions.id))
    .leftJoin(
      responses,
      and(
        eq(responses.questionRunId, questionRuns.id),
        eq(responses.studentId, studentId),
      ),
    )
    .where(and(eq(sessions.id, sessionId), ne(sessions.state, 'draft')))
    .orderBy(sessionQuestions.position, questionRuns.runNumber);
}

type SnapshotRow = Awaited<ReturnType<typeof selectSnapshotRows>>[number];

/** `rows` are the runs of one question, oldest first. Returns undefined before its launch. */
function toStudentQuestion(
  rows: SnapshotRow[],
  { session, joinedAt }: SnapshotRow,
) {
  const { question, questionRun, response } = rows.at(-1) ?? {};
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
    isClosedBeforeJoin: !countedResponse && questionRun.closedAt < joinedAt,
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
  const { db, clock } = context;
  let rows = await selectSnapshotRows(db, studentId, sessionId);
  const { state, startedAt = null } = rows[0]?.session ?? {};
  if (state === 'live' && isPastDeadline(startedAt, clock.now())) {
    await endOverdueSessions(context, eq(sessions.id, sessionId));
    rows = await selectSnapshotRows(db, studentId, sessionId);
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
    score: null,
    serverTime: clock.now(),
  };
}
