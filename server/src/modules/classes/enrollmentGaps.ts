import { and, eq, sql, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { enrollmentGaps, enrollments } from '../../db/schema/index.ts';
import type { EnrollmentKey } from './access.ts';

/** Call it before a join clears `removedAt`. It records nothing for a first join. */
export async function recordEnrollmentGap(
  tx: Database,
  key: EnrollmentKey,
  rejoinedAt: Date,
) {
  const [enrollment] = await tx
    .select({ removedAt: enrollments.removedAt })
    .from(enrollments)
    .where(
      and(
        eq(enrollments.classId, key.classId),
        eq(enrollments.studentId, key.studentId),
      ),
    );
  if (enrollment?.removedAt) {
    await tx
      .insert(enrollmentGaps)
      .values({ ...key, removedAt: enrollment.removedAt, rejoinedAt })
      .onConflictDoNothing();
  }
}

/** Whether a session question opened and closed while the student was removed from its class. */
export function isWithinEnrollmentGap(
  enrollment: { classId: SQLWrapper; studentId: SQLWrapper },
  question: { id: SQLWrapper; closedAt: SQLWrapper },
) {
  return sql<boolean>`exists (
    select from enrollment_gaps gap
    where gap.class_id = ${enrollment.classId}
      and gap.student_id = ${enrollment.studentId}
      and gap.removed_at < (select min(opened_at) from question_runs where question_id = ${question.id})
      and gap.rejoined_at > ${question.closedAt}
  )`;
}
