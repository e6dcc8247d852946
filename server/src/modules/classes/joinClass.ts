import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { classes, enrollments } from '../../db/schema/index.ts';
import { ApiError } from '../../http/apiError.ts';
import { limits } from '../../limits.ts';
import { isEnrolledIn, requireClass } from './access.ts';
import { recordEnrollmentGap } from './enrollmentGaps.ts';
import { notifyEnrollmentChanged } from './notifications.ts';
import { listStudentClasses } from './queries.ts';

async function requireJoinable(
  db: Database,
  { id, archived }: typeof classes.$inferSelect,
  studentId: string,
) {
  if (archived) {
    throw new ApiError('classArchived', `class ${id} is archived`);
  }
  const students = await db
    .select({ id: enrollments.studentId })
    .from(enrollments)
    .where(isEnrolledIn(id));
  if (students.some(student => student.id === studentId)) {
    throw new ApiError(
      'alreadyJoined',
      `student ${studentId} is already enrolled in class ${id}`,
    );
  }
  if (students.length >= limits.maxStudentsPerClass) {
    throw new ApiError(
      'classFull',
      `class ${id} has the maximum of ${limits.maxStudentsPerClass} students`,
    );
  }
}

/** Returns undefined if no class has `joinCode`. */
function enrollByCode(
  { db, clock }: AppContext,
  studentId: string,
  joinCode: string,
) {
  return db.transaction(async transaction => {
    // The lock serializes joins, so that concurrent ones cannot exceed the limit.
    const [schoolClass] = await transaction
      .select()
      .from(classes)
      .where(eq(classes.joinCode, joinCode))
      .for('no key update');
    if (!schoolClass) {
      return undefined;
    }
    await requireJoinable(transaction, schoolClass, studentId);
    const key = { classId: schoolClass.id, studentId };
    const now = clock.now();
    await recordEnrollmentGap(transaction, key, now);
    // A rejoin keeps `joinedAt`, which decides the questions that count toward past scores.
    await transaction
      .insert(enrollments)
      .values({ ...key, joinedAt: now })
      .onConflictDoUpdate({
        target: [enrollments.classId, enrollments.studentId],
        set: { removedAt: null },
      });
    return schoolClass;
  });
}

export async function joinClass(
  context: AppContext,
  studentId: string,
  joinCode: string,
) {
  const schoolClass = await context.rateLimiters.failedJoinCodes.limitFailures(
    studentId,
    () => enrollByCode(context, studentId, joinCode),
  );
  if (!schoolClass) {
    throw new ApiError('unknownJoinCode', 'joinCode matches no class');
  }
  notifyEnrollmentChanged(context, schoolClass.teacherId, {
    classId: schoolClass.id,
    studentId,
    isEnrolled: true,
  });
  const studentClasses = await listStudentClasses(context.db, studentId);
  return requireClass(
    studentClasses.filter(({ id }) => id === schoolClass.id),
    schoolClass.id,
  );
}
