import { eq, inArray } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { responses, sessions } from '../../db/schema/index.ts';
import { listEnrolledStudents } from '../classes/roster.ts';
import { selectOpenFlags } from '../flags/queries.ts';
import { countTiles, createTile } from '../responses/tiles.ts';
import { endOverdueSessions } from './endService.ts';
import { listConnectedStudentIds } from './presence.ts';
import { getOwnSession, listQuestionRuns } from './queries.ts';
import { listSessionQuestions } from './sessionQuestions.ts';

async function listRunsWithTiles(
  tx: Database,
  sessionId: string,
  students: { id: string }[],
) {
  const runs = await listQuestionRuns(tx, sessionId);
  const runIds = runs.map(run => run.id);
  const rows = await tx
    .select()
    .from(responses)
    .where(inArray(responses.questionRunId, runIds));
  const responsesByKey = new Map(
    rows.map(row => [`${row.questionRunId} ${row.studentId}`, row]),
  );
  return runs.map(run => {
    const tiles = students.map(({ id }) =>
      createTile(id, responsesByKey.get(`${run.id} ${id}`)),
    );
    return { ...run, tiles, responseCounts: countTiles(tiles) };
  });
}

export async function getTeacherSnapshot(
  context: AppContext,
  teacherId: string,
  sessionId: string,
) {
  await endOverdueSessions(context, eq(sessions.id, sessionId));
  const snapshot = await context.db.transaction(
    async tx => {
      const session = await getOwnSession(tx, teacherId, sessionId);
      const students = await listEnrolledStudents(tx, session.classId);
      return {
        session,
        joinCode: session.joinCode,
        students,
        questions: await listSessionQuestions(tx, sessionId),
        questionRuns: await listRunsWithTiles(tx, sessionId, students),
        flags: await selectOpenFlags(tx, session.classId),
      };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
  const serverTime = context.clock.now();
  const connectedIds = await listConnectedStudentIds(context, sessionId);
  return {
    ...snapshot,
    students: snapshot.students.map(student => ({
      ...student,
      isConnected: connectedIds.includes(student.id),
    })),
    serverTime,
  };
}
