import { and, desc, eq } from 'drizzle-orm';
import { groupBy, indexBy } from '../../collections.ts';
import type { AppContext } from '../../context.ts';
import { sessions } from '../../db/schema/index.ts';
import {
  formatCursor,
  isAfterCursor,
  toPage,
  type Cursor,
} from '../../http/cursor.ts';
import { getOwnedClass } from '../classes/access.ts';
import {
  sessionAverages,
  standardMastery,
  studentMastery,
  studentStandardMastery,
  type SessionAverage,
} from './aggregations.ts';
import type { SessionFilter } from './inputSchemas.ts';
import {
  listEndedSessions,
  rankRoster,
  selectEndedSessions,
} from './queries.ts';
import {
  aggregateResults,
  matchSessions,
  type ResultScope,
} from './resultSet.ts';

const PAGE_SIZE = 30;

function addAverages<Session extends { id: string }>(
  endedSessions: Session[],
  averages: SessionAverage[],
) {
  const averageBySession = indexBy(averages, average => average.sessionId);
  return endedSessions.map(session => ({
    ...session,
    participantCount: 0,
    averagePct: null,
    ...averageBySession.get(session.id),
  }));
}

export async function getClassAnalytics(
  { db }: AppContext,
  teacherId: string,
  classId: string,
  filter: SessionFilter,
) {
  const { name } = await getOwnedClass(db, teacherId, classId);
  const scope: ResultScope = {
    ...filter,
    viewer: 'teacher',
    classId,
    needsStandardIds: true,
  };
  const endedSessions = await listEndedSessions(db, matchSessions(scope));
  const figures = await aggregateResults(db, scope, {
    sessionAverages,
    standardMastery,
    studentMastery,
    studentStandardMastery,
  });
  const cellsByStudent = groupBy(
    figures.studentStandardMastery,
    cell => cell.studentId,
  );
  const students = await rankRoster(db, classId, figures.studentMastery);
  return {
    className: name,
    standards: figures.standardMastery,
    sessions: addAverages(endedSessions, figures.sessionAverages),
    students: students.map(student => ({
      ...student,
      standards: cellsByStudent.get(student.studentId) ?? [],
    })),
  };
}

/** Newest first. */
export async function listClassSessions(
  { db }: AppContext,
  teacherId: string,
  classId: string,
  cursor: Cursor | undefined,
) {
  await getOwnedClass(db, teacherId, classId);
  const rows = await selectEndedSessions(
    db,
    and(
      eq(sessions.classId, classId),
      isAfterCursor(cursor, sessions.startedAt, sessions.id),
    ),
  )
    .orderBy(desc(sessions.startedAt), desc(sessions.id))
    .limit(PAGE_SIZE + 1);
  const { items, nextCursor } = toPage(rows, PAGE_SIZE, session =>
    formatCursor(session.startedAt, session.id),
  );
  const figures = await aggregateResults(
    db,
    { viewer: 'teacher', classId, sessionIds: items.map(({ id }) => id) },
    { sessionAverages },
  );
  return { items: addAverages(items, figures.sessionAverages), nextCursor };
}
