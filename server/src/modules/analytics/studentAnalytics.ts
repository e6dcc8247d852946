import { and, eq, gte } from 'drizzle-orm';
import { indexBy } from '../../collections.ts';
import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import {
  classes,
  enrollments,
  sessions,
  users,
} from '../../db/schema/index.ts';
import { createNotFoundError } from '../../http/apiError.ts';
import {
  getOwnedClass,
  isCurrentEnrollment,
  rosterNameColumn,
  type EnrollmentKey,
} from '../classes/access.ts';
import { aggregateResults } from './aggregateResults.ts';
import {
  overallMastery,
  sessionScores,
  standardMastery,
} from './aggregations.ts';
import type { ProgressQuery, SessionFilter } from './inputSchemas.ts';
import { EMPTY_SCORE, listEndedSessions } from './queries.ts';
import { matchSessions, type ResultScope } from './resultSet.ts';
import type { SessionScore } from './schemas.ts';

function addScores<Session extends { id: string }>(
  endedSessions: Session[],
  scores: (SessionScore & { sessionId: string })[],
) {
  const scoreBySession = indexBy(scores, score => score.sessionId);
  return endedSessions.map(session => ({
    ...session,
    ...(scoreBySession.get(session.id) ?? EMPTY_SCORE),
    hasResponses: scoreBySession.has(session.id),
  }));
}

async function getEnrolledStudent(db: Database, key: EnrollmentKey) {
  const [student] = await db
    .select({ displayName: rosterNameColumn, joinedAt: enrollments.joinedAt })
    .from(enrollments)
    .innerJoin(users, eq(users.id, enrollments.studentId))
    .where(isCurrentEnrollment(key));
  if (!student) {
    throw createNotFoundError('student', key.studentId);
  }
  return student;
}

export async function getStudentProfile(
  { db }: AppContext,
  teacherId: string,
  key: EnrollmentKey,
  filter: SessionFilter,
) {
  const { name } = await getOwnedClass(db, teacherId, key.classId);
  const { displayName, joinedAt } = await getEnrolledStudent(db, key);
  const scope: ResultScope = { ...filter, ...key, viewer: 'teacher' };
  const endedSessions = await listEndedSessions(
    db,
    and(matchSessions(scope), gte(sessions.endedAt, joinedAt)),
  );
  const figures = await aggregateResults(db, scope, {
    overallMastery,
    standardMastery,
    sessionScores,
  });
  return {
    className: name,
    displayName,
    overallMastery: figures.overallMastery,
    standards: figures.standardMastery,
    sessions: addScores(endedSessions, figures.sessionScores),
  };
}

export async function getProgress(
  { db }: AppContext,
  studentId: string,
  query: ProgressQuery,
) {
  const joinedClasses = await db
    .select({ id: classes.id, name: classes.name })
    .from(enrollments)
    .innerJoin(classes, eq(classes.id, enrollments.classId))
    .where(eq(enrollments.studentId, studentId))
    .orderBy(enrollments.joinedAt, classes.id);
  if (query.classId && !joinedClasses.some(({ id }) => id === query.classId)) {
    throw createNotFoundError('class', query.classId);
  }
  const scope: ResultScope = { ...query, viewer: 'student', studentId };
  const endedSessions = await listEndedSessions(db, matchSessions(scope));
  const figures = await aggregateResults(db, scope, {
    standardMastery,
    sessionScores,
  });
  return {
    classes: joinedClasses,
    standards: figures.standardMastery,
    sessions: addScores(endedSessions, figures.sessionScores).filter(
      session => session.hasResponses,
    ),
  };
}
