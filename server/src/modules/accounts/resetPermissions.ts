import { and, eq, inArray } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import {
  classes,
  enrollments,
  resetCodes,
  resetPermissions,
  users,
} from '../../db/schema/index.ts';
import { createNotFoundError } from '../../http/apiError.ts';
import { isEnrolledStudent } from '../classes/access.ts';
import { notifyResetPermissionChanged } from './notifications.ts';
import { lockUser } from './users.ts';

function matchPermission(studentId: string, teacherId: string) {
  return and(
    eq(resetPermissions.studentId, studentId),
    eq(resetPermissions.teacherId, teacherId),
  );
}

export async function hasResetPermission(
  db: Database,
  studentId: string,
  teacherId: string,
) {
  return (
    (await db.$count(resetPermissions, matchPermission(studentId, teacherId))) >
    0
  );
}

/** The student's current teachers, and former ones whose permission can still be withdrawn. */
export async function listResetPermissions(db: Database, studentId: string) {
  const teacherIds = union(
    db
      .select({ teacherId: classes.teacherId })
      .from(enrollments)
      .innerJoin(classes, eq(classes.id, enrollments.classId))
      .where(isEnrolledStudent(studentId)),
    db
      .select({ teacherId: resetPermissions.teacherId })
      .from(resetPermissions)
      .where(eq(resetPermissions.studentId, studentId)),
  );
  const rows = await db
    .select({
      teacherId: users.id,
      teacherName: users.displayName,
      allowedAt: resetPermissions.createdAt,
    })
    .from(users)
    .leftJoin(
      resetPermissions,
      and(
        eq(resetPermissions.teacherId, users.id),
        eq(resetPermissions.studentId, studentId),
      ),
    )
    .where(inArray(users.id, teacherIds))
    .orderBy(users.displayName, users.id);
  return rows.map(({ allowedAt, ...teacher }) => ({
    ...teacher,
    isAllowed: allowedAt !== null,
  }));
}

export async function setResetPermission(
  context: AppContext,
  studentId: string,
  teacherId: string,
  isAllowed: boolean,
) {
  const { db, clock } = context;
  const updatedPermission = await db.transaction(async tx => {
    await lockUser(tx, studentId);
    const permissions = await listResetPermissions(tx, studentId);
    const permission = permissions.find(item => item.teacherId === teacherId);
    if (!permission) {
      throw createNotFoundError('teacher', teacherId);
    }
    if (isAllowed) {
      await tx
        .insert(resetPermissions)
        .values({ studentId, teacherId, createdAt: clock.now() })
        .onConflictDoNothing();
    } else {
      await tx
        .delete(resetPermissions)
        .where(matchPermission(studentId, teacherId));
      await tx
        .delete(resetCodes)
        .where(
          and(
            eq(resetCodes.userId, studentId),
            eq(resetCodes.issuerId, teacherId),
          ),
        );
    }
    return { ...permission, isAllowed };
  });
  await notifyResetPermissionChanged(context, studentId, teacherId);
  return updatedPermission;
}
