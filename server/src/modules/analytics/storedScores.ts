import { and, avg, count, eq, isNotNull, sql } from 'drizzle-orm';
import { indexBy } from '../../collections.ts';
import type { Database } from '../../db/database.ts';
import { enrollments, sessions, storedScores } from '../../db/schema/index.ts';
import { isEnrolledIn } from '../classes/access.ts';
import { participantScores } from './aggregations.ts';
import { computeTotals } from './totals.ts';

// Averages and gradebooks span a year, and every student reads theirs whenever the
// app opens: too often to compute from the responses. After a session ends, only a
// regrade changes its scores.

function selectScores(sessionIds: string[]) {
  const totals = computeTotals({ viewer: 'server', sessionIds });
  return sql`(
    with totals as (select * from (${totals}) total where standard_id is null)
    ${participantScores}
  ) score`;
}

/** Call it in the transaction that ends the sessions. */
export async function insertStoredScores(tx: Database, sessionIds: string[]) {
  // FOR KEY SHARE skips a just-deleted student, who would fail the statement.
  await tx.execute(sql`
    insert into stored_scores (student_id, session_id, score_pct)
    select "studentId", "sessionId", "scorePct"
    from ${selectScores(sessionIds)},
      lateral (select from users where id = "studentId" for key share) student`);
}

/** Call it in the transaction of a regrade. It changes nothing for a live session. */
export async function updateStoredScores(tx: Database, sessionId: string) {
  await tx.execute(sql`
    update stored_scores set score_pct = "scorePct"
    from ${selectScores([sessionId])}
    where student_id = "studentId" and session_id = "sessionId"`);
}

const averagePct = avg(storedScores.scorePct).mapWith(Number);

/** The scores that a teacher sees: those of the students who are enrolled now. */
function matchClassScores(classId: string, endedSessions: { id: string }[]) {
  const sessionIds = endedSessions.map(session => session.id);
  return sql`${storedScores.sessionId} = any(${sql.param(sessionIds)})
    and ${storedScores.studentId} in (
      select ${enrollments.studentId} from ${enrollments} where ${isEnrolledIn(classId)}
    )`;
}

/** A row per session that has a score. A row per score would take twice as long to decode. */
export function listClassScores(
  db: Database,
  classId: string,
  endedSessions: { id: string }[],
) {
  return db
    .select({
      sessionId: storedScores.sessionId,
      scorePctByStudent: sql<
        Record<string, number>
      >`json_object_agg(${storedScores.studentId}, ${storedScores.scorePct})`,
    })
    .from(storedScores)
    .where(
      and(
        matchClassScores(classId, endedSessions),
        isNotNull(storedScores.scorePct),
      ),
    )
    .groupBy(storedScores.sessionId);
}

export async function addClassAverages<Session extends { id: string }>(
  db: Database,
  classId: string,
  endedSessions: Session[],
) {
  const averages = await db
    .select({
      id: storedScores.sessionId,
      participantCount: count(),
      averagePct,
    })
    .from(storedScores)
    .where(matchClassScores(classId, endedSessions))
    .groupBy(storedScores.sessionId);
  const averagesById = indexBy(averages, average => average.id);
  return endedSessions.map(session => ({
    ...session,
    participantCount: 0,
    averagePct: null,
    ...averagesById.get(session.id),
  }));
}

/** The mean of the student's scores in ended sessions, by class id. */
export async function getStudentClassAverages(db: Database, studentId: string) {
  const rows = await db
    .select({
      classId: sessions.classId,
      averagePct,
    })
    .from(storedScores)
    .innerJoin(sessions, eq(sessions.id, storedScores.sessionId))
    .where(eq(storedScores.studentId, studentId))
    .groupBy(sessions.classId);
  return new Map(rows.map(row => [row.classId, row.averagePct]));
}
