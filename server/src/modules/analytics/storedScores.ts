import { avg, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { sessions, storedScores } from '../../db/schema/index.ts';
import { participantScores } from './aggregations.ts';
import { selectResults } from './resultSet.ts';

// Every student reads their class averages whenever the app opens or reconnects,
// which is too often to compute them from a year of responses. After a session
// ends, only a regrade changes its scores.

function selectScores(sessionIds: string[]) {
  const results = selectResults({ viewer: 'server', sessionIds });
  return sql`(with results as (${results}) ${participantScores}) score`;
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

/** The mean of the student's scores in ended sessions, by class id. */
export async function getStudentClassAverages(db: Database, studentId: string) {
  const rows = await db
    .select({
      classId: sessions.classId,
      averagePct: avg(storedScores.scorePct).mapWith(Number),
    })
    .from(storedScores)
    .innerJoin(sessions, eq(sessions.id, storedScores.sessionId))
    .where(eq(storedScores.studentId, studentId))
    .groupBy(sessions.classId);
  return new Map(rows.map(row => [row.classId, row.averagePct]));
}
