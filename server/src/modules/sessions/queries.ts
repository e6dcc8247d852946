import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import {
  classes,
  questionRuns,
  sessionQuestions,
  sessions,
} from '../../db/schema/index.ts';
import { ApiError, requireRow } from '../../http/apiError.ts';
import { isPastDeadline } from './deadline.ts';

export function selectSessions(db: Database, condition: SQL | undefined) {
  return db
    .select({
      ...getTableColumns(sessions),
      className: classes.name,
      teacherId: classes.teacherId,
      joinCode: classes.joinCode,
    })
    .from(sessions)
    .innerJoin(classes, eq(classes.id, sessions.classId))
    .where(condition);
}

export type SessionRow = Awaited<ReturnType<typeof selectSessions>>[number];
export type SessionQuestionRow = typeof sessionQuestions.$inferSelect;
export type QuestionRunRow = typeof questionRuns.$inferSelect;

/**
 * Every change to a session, its questions or its runs takes this lock first,
 * so such changes never interleave. Answers do not take it.
 */
export function lockSessions(tx: Database, condition: SQL | undefined) {
  return selectSessions(tx, condition).for('no key update', { of: sessions });
}

const isOwnSession = (teacherId: string, sessionId: string) =>
  and(eq(sessions.id, sessionId), eq(classes.teacherId, teacherId));

export async function getOwnSession(
  db: Database,
  teacherId: string,
  sessionId: string,
) {
  const rows = await selectSessions(db, isOwnSession(teacherId, sessionId));
  return requireRow(rows, 'session', sessionId);
}

export async function lockOwnSession(
  tx: Database,
  teacherId: string,
  sessionId: string,
) {
  const rows = await lockSessions(tx, isOwnSession(teacherId, sessionId));
  return requireRow(rows, 'session', sessionId);
}

function lockParentSession(
  tx: Database,
  teacherId: string,
  table: typeof questionRuns | typeof sessionQuestions,
  id: string,
) {
  const sessionId = tx
    .select({ id: table.sessionId })
    .from(table)
    .where(eq(table.id, id));
  return lockSessions(
    tx,
    and(eq(sessions.id, sessionId), eq(classes.teacherId, teacherId)),
  );
}

export async function lockOwnQuestionRun(
  tx: Database,
  teacherId: string,
  id: string,
) {
  const sessionRows = await lockParentSession(tx, teacherId, questionRuns, id);
  const session = requireRow(sessionRows, 'question run', id);
  const rows = await tx
    .select()
    .from(questionRuns)
    .where(eq(questionRuns.id, id));
  return { session, questionRun: requireRow(rows, 'question run', id) };
}

export async function lockOwnQuestion(
  tx: Database,
  teacherId: string,
  id: string,
) {
  const sessionRows = await lockParentSession(
    tx,
    teacherId,
    sessionQuestions,
    id,
  );
  const session = requireRow(sessionRows, 'session question', id);
  const rows = await tx
    .select()
    .from(sessionQuestions)
    .where(eq(sessionQuestions.id, id));
  return { session, question: requireRow(rows, 'session question', id) };
}

/** Oldest first. */
export function listQuestionRuns(db: Database, sessionId: string) {
  return db
    .select(getTableColumns(questionRuns))
    .from(questionRuns)
    .innerJoin(
      sessionQuestions,
      eq(sessionQuestions.id, questionRuns.questionId),
    )
    .where(eq(questionRuns.sessionId, sessionId))
    .orderBy(
      questionRuns.openedAt,
      sessionQuestions.position,
      questionRuns.runNumber,
    );
}

export function findLatestRun(runs: QuestionRunRow[], questionId: string) {
  return runs
    .filter(run => run.questionId === questionId)
    .sort((first, second) => first.runNumber - second.runNumber)
    .at(-1);
}

export function requireLiveSession(session: SessionRow, now: Date) {
  if (session.state !== 'live' || isPastDeadline(session.startedAt, now)) {
    throw new ApiError('sessionNotLive', `session ${session.id} is not live`);
  }
}
