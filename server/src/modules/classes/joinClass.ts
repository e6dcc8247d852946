import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { classes, enrollments } from '../../db/schema/index.ts';
import { ApiError, requireRow } from '../../http/apiError.ts';
import { limits } from '../../limits.ts';
import { listEnrolledStudentIds, requireActiveClass } from './access.ts';
import { recordEnrollmentGap } from './enrollmentGaps.ts';
import { notifyEnrollmentChanged } from './notifications.ts';
import { listStudentClasses } from './queries.ts';

async function requireJoinable(
  db: Database,
  schoolClass: typeof classes.$inferSelect,
  studentId: string,
) {
  requireActiveClass(schoolClass);
  const studentIds = await listEnrolledStudentIds(db, schoolClass.id);
  if (studentIds.includes(studentId)) {
    throw new ApiError(
      'alreadyJoined',
      `student ${studentId} is already enrolled in class ${schoolClass.id}`,
    );
  }
  if (studentIds.length >= limits.maxStudentsPerClass) {
    throw new ApiError(
      'classFull',
      `class ${schoolClass.id} has the maximum of ${limits.maxStudentsPerClass} students`,
    );
  }
}

/** Returns undefined if no class has `joinCode`. */
function enrollByCode(
  { db, clock }: AppContext,
  studentId: string,
  joinCode: string,
) {
  return db.transaction(async tx => {
    // The lock serializes joins, so that concurrent ones cannot exceed the limit.
    const [schoolClass] = await tx
      .select()
      .from(classes)
      .where(eq(classes.joinCode, joinCode))
      .for('no key update');
    if (!schoolClass) {
      return undefined;
    }
    await requireJoinable(tx, schoolClass, studentId);
    const key = { classId: schoolClass.id, studentId };
    const now = clock.now();
    await recordEnrollmentGap(tx, key, now);
    // A rejoin keeps `joinedAt`, which decides the questions that count toward past scores.
    await tx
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
  return requireRow(
    studentClasses.filter(({ id }) => id === schoolClass.id),
    'class',
    schoolClass.id,
  );
}
