import { and, desc, eq, getTableColumns, isNull, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { enrollments, flags, users } from '../../db/schema/index.ts';
import { rosterNameColumn } from '../classes/access.ts';

/** Newest first. A removed student's flags are hidden until they rejoin. */
export function selectFlags(db: Database, ...conditions: (SQL | undefined)[]) {
  return db
    .select({ ...getTableColumns(flags), studentName: rosterNameColumn })
    .from(flags)
    .innerJoin(
      enrollments,
      and(
        eq(enrollments.classId, flags.classId),
        eq(enrollments.studentId, flags.studentId),
      ),
    )
    .innerJoin(users, eq(users.id, flags.studentId))
    .where(and(isNull(enrollments.removedAt), ...conditions))
    .orderBy(desc(flags.createdAt), desc(flags.id));
}

export function selectOpenFlags(
  db: Database,
  classId: string,
  condition?: SQL,
) {
  return selectFlags(
    db,
    eq(flags.classId, classId),
    eq(flags.resolved, false),
    condition,
  );
}
