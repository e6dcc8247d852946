import {
  and,
  count,
  countDistinct,
  eq,
  getTableColumns,
  not,
  sql,
  type SQL,
} from 'drizzle-orm';
import { naturalCollator } from '../../collections.ts';
import type { Database } from '../../db/database.ts';
import {
  classes,
  enrollments,
  flags,
  sessions,
  users,
} from '../../db/schema/index.ts';
import { requireRow } from '../../http/apiError.ts';
import { getStudentClassAverages } from '../analytics/storedScores.ts';
import { isEnrolledIn, isEnrolledStudent, isOwnedClass } from './access.ts';

/** Joins an `enrollments` row to the student's unresolved `flags` in that class. */
export const isOpenFlagOfEnrollment = and(
  eq(flags.classId, enrollments.classId),
  eq(flags.studentId, enrollments.studentId),
  not(flags.resolved),
);

async function selectTeacherClasses(db: Database, condition: SQL | undefined) {
  return db
    .select({
      ...getTableColumns(classes),
      teacherId: sql<string>`${classes.teacherId}`,
      studentCount: countDistinct(enrollments.studentId),
      openFlagCount: count(flags.id),
      flaggedStudentCount: countDistinct(flags.studentId),
    })
    .from(classes)
    .leftJoin(enrollments, isEnrolledIn(classes.id))
    .leftJoin(flags, isOpenFlagOfEnrollment)
    .where(condition)
    .groupBy(classes.id)
    .orderBy(classes.createdAt, classes.id);
}

/** Period 2 sorts before period 10, and a class without a period sorts last. */
function comparePeriods(
  { period: first }: { period: string | null },
  { period: second }: { period: string | null },
) {
  if (first === null || second === null) {
    return Number(first === null) - Number(second === null);
  }
  return naturalCollator.compare(first, second);
}

export async function listTeacherClasses(db: Database, teacherId: string) {
  const rows = await selectTeacherClasses(db, eq(classes.teacherId, teacherId));
  return rows.toSorted(comparePeriods);
}

export async function getTeacherClass(
  db: Database,
  teacherId: string,
  classId: string,
) {
  const rows = await selectTeacherClasses(db, isOwnedClass(teacherId, classId));
  return requireRow(rows, 'class', classId);
}

export async function listStudentClasses(db: Database, studentId: string) {
  const rows = await db
    .select({
      ...getTableColumns(classes),
      teacherName: users.displayName,
      joinedAt: enrollments.joinedAt,
    })
    .from(enrollments)
    .innerJoin(classes, eq(classes.id, enrollments.classId))
    .leftJoin(users, eq(users.id, classes.teacherId))
    .where(isEnrolledStudent(studentId))
    .orderBy(enrollments.joinedAt, classes.id);
  const averages = await getStudentClassAverages(db, studentId);
  return rows
    .map(row => ({ ...row, averagePct: averages.get(row.id) ?? null }))
    .toSorted(comparePeriods);
}

export async function findLiveSessionId(db: Database, classId: string) {
  const [session] = await db
    .select({ id: sessions.id })
    .from(sessions)
    .where(and(eq(sessions.classId, classId), eq(sessions.state, 'live')));
  return session?.id;
}
