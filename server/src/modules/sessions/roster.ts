import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { enrollments, users } from '../../db/schema/index.ts';
import { ApiError } from '../../http/apiError.ts';
import { isEnrolledIn, rosterNameColumn } from '../classes/access.ts';
import { naturalCollator } from '../classes/queries.ts';

/** By name, then by id, so that tiles keep their order between snapshots. */
export async function listEnrolledStudents(db: Database, classId: string) {
  const students = await db
    .select({ id: users.id, displayName: rosterNameColumn })
    .from(enrollments)
    .innerJoin(users, eq(users.id, enrollments.studentId))
    .where(isEnrolledIn(classId))
    .orderBy(users.id);
  return students.sort((first, second) =>
    naturalCollator.compare(first.displayName, second.displayName),
  );
}

export function createRemovedError(classId: string) {
  return new ApiError(
    'removedFromClass',
    `the student was removed from class ${classId}`,
  );
}
