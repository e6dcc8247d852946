import { and, count, desc, eq, gte, inArray, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import { getFirstRow, type Database } from '../../db/database.ts';
import {
  classes,
  enrollments,
  questionRuns,
  responses,
  sessionQuestions,
  sessions,
} from '../../db/schema/index.ts';
import type { AuthenticatedUser } from '../../http/authentication.ts';
import { isEnrolledIn, isEnrolledStudent } from '../classes/access.ts';
import { getEarliestLiveStart } from './deadline.ts';
import { selectSessions, type SessionRow } from './queries.ts';

/** Matches the classes that the user teaches or is enrolled in. */
function isClassMember(db: Database, user: AuthenticatedUser) {
  if (user.role === 'teacher') {
    return eq(classes.teacherId, user.id);
  }
  const enrolledClassIds = db
    .select({ id: enrollments.classId })
    .from(enrollments)
    .where(isEnrolledStudent(user.id));
  return inArray(classes.id, enrolledClassIds);
}

async function getParticipation(db: Database, session: SessionRow) {
  const openRuns = await db
    .select({ id: questionRuns.id })
    .from(questionRuns)
    .where(
      and(
        eq(questionRuns.sessionId, session.id),
        eq(questionRuns.state, 'open'),
      ),
    );
  const openRunIds = openRuns.map(run => run.id);
  const respondentIds = db
    .select({ id: responses.studentId })
    .from(responses)
    .where(inArray(responses.questionRunId, openRunIds));
  const { enrolledCount, answeredCount } = getFirstRow(
    await db
      .select({
        enrolledCount: count(),
        answeredCount: sql<number>`count(*) filter (where ${inArray(enrollments.studentId, respondentIds)})::int`,
      })
      .from(enrollments)
      .where(isEnrolledIn(session.classId)),
  );
  return {
    enrolledCount,
    answeredCount: openRunIds.length > 0 ? answeredCount : null,
  };
}

export async function listLiveSessions(
  { db, clock }: AppContext,
  user: AuthenticatedUser,
) {
  const liveSessions = await selectSessions(
    db,
    and(
      eq(sessions.state, 'live'),
      gte(sessions.startedAt, getEarliestLiveStart(clock.now())),
      isClassMember(db, user),
    ),
  ).orderBy(desc(sessions.startedAt));
  const isTeacher = user.role === 'teacher';
  return Promise.all(
    liveSessions.map(async session => ({
      ...session,
      assessmentId: isTeacher ? session.assessmentId : null,
      questionCount: await db.$count(
        sessionQuestions,
        eq(sessionQuestions.sessionId, session.id),
      ),
      participation: isTeacher ? await getParticipation(db, session) : null,
    })),
  );
}
