import { and, eq, isNull, sql, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { classes, enrollments, users } from '../../db/schema/index.ts';
import {
  ApiError,
  createNotFoundError,
  requireRow,
} from '../../http/apiError.ts';

export interface EnrollmentKey {
  classId: string;
  studentId: string;
}

/** The student's name in a class. The query must join `enrollments` and the student's `users` row. */
export const rosterNameColumn = sql<string>`coalesce(${enrollments.rosterName}, ${users.displayName})`;

/** Matches the `enrollments` rows of the class's current students. */
export function isEnrolledIn(classId: string | SQLWrapper) {
  return and(eq(enrollments.classId, classId), isNull(enrollments.removedAt));
}

/** Matches the `enrollments` rows of the student's current classes. */
export function isEnrolledStudent(studentId: string) {
  return and(
    eq(enrollments.studentId, studentId),
    isNull(enrollments.removedAt),
  );
}

export function isCurrentEnrollment({ classId, studentId }: EnrollmentKey) {
  return and(isEnrolledIn(classId), eq(enrollments.studentId, studentId));
}

export function isOwnedClass(teacherId: string, classId: string) {
  return and(eq(classes.id, classId), eq(classes.teacherId, teacherId));
}

function selectOwnedClass(db: Database, teacherId: string, classId: string) {
  return db.select().from(classes).where(isOwnedClass(teacherId, classId));
}

/** Throws `notFound` unless the teacher owns the class. */
export async function getOwnedClass(
  db: Database,
  teacherId: string,
  classId: string,
) {
  return requireRow(
    await selectOwnedClass(db, teacherId, classId),
    'class',
    classId,
  );
}

/** Like `getOwnedClass`, and blocks joins, archiving and session starts until `tx` ends. */
export async function lockOwnedClass(
  tx: Database,
  teacherId: string,
  classId: string,
) {
  const query = selectOwnedClass(tx, teacherId, classId);
  return requireRow(await query.for('no key update'), 'class', classId);
}

export async function listEnrolledStudentIds(db: Database, classId: string) {
  const rows = await db
    .select({ studentId: enrollments.studentId })
    .from(enrollments)
    .where(isEnrolledIn(classId));
  return rows.map(row => row.studentId);
}

/** Throws `notFound` unless the student is currently enrolled. */
export async function requireEnrollment(db: Database, key: EnrollmentKey) {
  if ((await db.$count(enrollments, isCurrentEnrollment(key))) === 0) {
    throw createNotFoundError('student', key.studentId);
  }
}

export function createRemovedError(classId: string) {
  return new ApiError(
    'removedFromClass',
    `the student was removed from class ${classId}`,
  );
}

export function requireActiveClass({
  id,
  archived,
}: {
  id: string;
  archived: boolean;
}) {
  if (archived) {
    throw new ApiError('classArchived', `class ${id} is archived`);
  }
}
