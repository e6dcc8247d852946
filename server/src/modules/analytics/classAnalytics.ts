import { and, desc, eq } from 'drizzle-orm';
import { groupBy } from '../../collections.ts';
import type { AppContext } from '../../context.ts';
import { sessions } from '../../db/schema/index.ts';
import {
  formatCursor,
  isAfterCursor,
  toPage,
  type Cursor,
} from '../../http/cursor.ts';
import { getOwnedClass } from '../classes/access.ts';
import { aggregateResults } from './aggregateResults.ts';
import {
  standardMastery,
  studentMastery,
  studentStandardMastery,
} from './aggregations.ts';
import type { SessionFilter } from './inputSchemas.ts';
import {
  listEndedSessions,
  rankRoster,
  selectEndedSessions,
} from './queries.ts';
import { matchSessions, type ResultScope } from './resultSet.ts';
import { addClassAverages } from './storedScores.ts';

const PAGE_SIZE = 30;

export async function getClassAnalytics(
  { db }: AppContext,
  teacherId: string,
  classId: string,
  filter: SessionFilter,
) {
  const { name } = await getOwnedClass(db, teacherId, classId);
  const scope: ResultScope = { ...filter, viewer: 'teacher', classId };
  const endedSessions = await listEndedSessions(db, matchSessions(scope));
  const [figures, averagedSessions] = await Promise.all([
    aggregateResults(db, scope, {
      standardMastery,
      studentMastery,
      studentStandardMastery,
    }),
    addClassAverages(db, classId, endedSessions),
  ]);
  const cellsByStudent = groupBy(
    figures.studentStandardMastery,
    cell => cell.studentId,
  );
  const students = await rankRoster(db, classId, figures.studentMastery);
  return {
    className: name,
    standards: figures.standardMastery,
    sessions: averagedSessions,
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
  return { items: await addClassAverages(db, classId, items), nextCursor };
}
