import { and, eq, isNull, sql, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { classes, enrollments, users } from '../../db/schema/index.ts';
import { createNotFoundError } from '../../http/apiError.ts';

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

export function isCurrentEnrollment({ classId, studentId }: EnrollmentKey) {
  return and(isEnrolledIn(classId), eq(enrollments.studentId, studentId));
}

export function isOwnedClass(teacherId: string, classId: string) {
  return and(eq(classes.id, classId), eq(classes.teacherId, teacherId));
}

export function requireClass<Row>([row]: Row[], classId: string) {
  if (!row) {
    throw createNotFoundError('class', classId);
  }
  return row;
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
  return requireClass(await selectOwnedClass(db, teacherId, classId), classId);
}

/** Like `getOwnedClass`, and blocks joins, archiving and session starts until `transaction` ends. */
export async function lockOwnedClass(
  transaction: Database,
  teacherId: string,
  classId: string,
) {
  const query = selectOwnedClass(transaction, teacherId, classId);
  return requireClass(await query.for('no key update'), classId);
}

/** Throws `notFound` unless the student is currently enrolled. */
export async function requireEnrollment(db: Database, key: EnrollmentKey) {
  if ((await db.$count(enrollments, isCurrentEnrollment(key))) === 0) {
    throw createNotFoundError('student', key.studentId);
  }
}
