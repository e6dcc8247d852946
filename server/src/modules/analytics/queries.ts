import { and, eq, sql, type SQL } from 'drizzle-orm';
import { indexBy } from '../../collections.ts';
import type { Database } from '../../db/database.ts';
import { classes, flags, sessions } from '../../db/schema/index.ts';
import { listEnrolledStudents } from '../classes/roster.ts';
import type { MasteryTotals, SessionScore } from './schemas.ts';

export const EMPTY_MASTERY: MasteryTotals = {
  questionCount: 0,
  earnedPoints: 0,
  possiblePoints: 0,
  masteryPct: null,
};

export const EMPTY_SCORE: SessionScore = {
  earnedPoints: 0,
  possiblePoints: 0,
  scorePct: null,
};

/** For sessions that are not drafts, where the column is never null. */
export const startedAtColumn = sql`${sessions.startedAt}`.mapWith(
  sessions.createdAt,
);

export function selectEndedSessions(db: Database, condition: SQL | undefined) {
  return db
    .select({
      id: sessions.id,
      classId: sessions.classId,
      className: classes.name,
      assessmentId: sessions.assessmentId,
      title: sessions.title,
      format: sessions.format,
      kind: sessions.kind,
      startedAt: startedAtColumn,
    })
    .from(sessions)
    .innerJoin(classes, eq(classes.id, sessions.classId))
    .where(and(eq(sessions.state, 'ended'), condition));
}

/** Oldest first. */
export function listEndedSessions(db: Database, condition: SQL | undefined) {
  return selectEndedSessions(db, condition).orderBy(
    sessions.startedAt,
    sessions.id,
  );
}

/** The enrolled students, by name. */
export async function listRosterWithFlags(db: Database, classId: string) {
  const students = await listEnrolledStudents(db, classId);
  const openFlags = await db
    .select({ studentId: flags.studentId })
    .from(flags)
    .where(and(eq(flags.classId, classId), eq(flags.resolved, false)));
  const flaggedIds = new Set(openFlags.map(flag => flag.studentId));
  return students.map(({ id, displayName }) => ({
    studentId: id,
    displayName,
    isFlagged: flaggedIds.has(id),
  }));
}

/** Every enrolled student, lowest mastery first, and those without enough data last. */
export async function rankRoster(
  db: Database,
  classId: string,
  masteries: (MasteryTotals & { studentId: string })[],
) {
  const masteryByStudent = indexBy(masteries, mastery => mastery.studentId);
  const getRank = ({ masteryPct }: MasteryTotals) =>
    masteryPct ?? Number.MAX_SAFE_INTEGER;
  return (await listRosterWithFlags(db, classId))
    .map(student => ({
      ...student,
      ...(masteryByStudent.get(student.studentId) ?? EMPTY_MASTERY),
    }))
    .sort((first, second) => getRank(first) - getRank(second));
}
