import { and, eq, isNotNull, type SQL } from 'drizzle-orm';
import { compareDisplayNames } from '../../collections.ts';
import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import {
  enrollments,
  flags,
  resetPermissions,
  users,
} from '../../db/schema/index.ts';
import { createNotFoundError } from '../../http/apiError.ts';
import { getSessionRoom, getUserRoom } from '../../realtime/rooms.ts';
import {
  getOwnedClass,
  isCurrentEnrollment,
  isEnrolledIn,
  rosterNameColumn,
  type EnrollmentKey,
} from './access.ts';
import { notifyEnrollmentChanged } from './notifications.ts';
import { findLiveSessionId, isOpenFlagOfEnrollment } from './queries.ts';

function selectStudents(
  db: Database,
  teacherId: string,
  condition: SQL | undefined,
) {
  return db
    .select({
      studentId: enrollments.studentId,
      displayName: rosterNameColumn,
      accountName: users.displayName,
      rosterName: enrollments.rosterName,
      joinedAt: enrollments.joinedAt,
      openFlagCount: db.$count(flags, isOpenFlagOfEnrollment),
      isResetAllowed: isNotNull(resetPermissions.teacherId).mapWith(Boolean),
    })
    .from(enrollments)
    .innerJoin(users, eq(users.id, enrollments.studentId))
    .leftJoin(
      resetPermissions,
      and(
        eq(resetPermissions.studentId, enrollments.studentId),
        eq(resetPermissions.teacherId, teacherId),
      ),
    )
    .where(condition)
    .orderBy(enrollments.joinedAt, enrollments.studentId);
}

export async function listRoster(
  db: Database,
  teacherId: string,
  classId: string,
) {
  await getOwnedClass(db, teacherId, classId);
  const students = await selectStudents(db, teacherId, isEnrolledIn(classId));
  return students.toSorted(compareDisplayNames);
}

/** By name, then by id, so that tiles keep their order between snapshots. */
export async function listEnrolledStudents(db: Database, classId: string) {
  const students = await db
    .select({ id: users.id, displayName: rosterNameColumn })
    .from(enrollments)
    .innerJoin(users, eq(users.id, enrollments.studentId))
    .where(isEnrolledIn(classId))
    .orderBy(users.id);
  return students.sort(compareDisplayNames);
}

export async function setRosterName(
  context: AppContext,
  teacherId: string,
  key: EnrollmentKey,
  rosterName: string | null,
) {
  const { db } = context;
  const condition = isCurrentEnrollment(key);
  await getOwnedClass(db, teacherId, key.classId);
  await db.update(enrollments).set({ rosterName }).where(condition);
  const [student] = await selectStudents(db, teacherId, condition);
  if (!student) {
    throw createNotFoundError('student', key.studentId);
  }
  notifyEnrollmentChanged(context, teacherId, { ...key, isEnrolled: true });
  return student;
}

export async function removeStudent(
  context: AppContext,
  teacherId: string,
  key: EnrollmentKey,
) {
  const { db, clock, publisher } = context;
  await getOwnedClass(db, teacherId, key.classId);
  const removedRows = await db
    .update(enrollments)
    .set({ removedAt: clock.now() })
    .where(isCurrentEnrollment(key))
    .returning({ studentId: enrollments.studentId });
  if (removedRows.length === 0) {
    throw createNotFoundError('student', key.studentId);
  }
  const sessionId = await findLiveSessionId(db, key.classId);
  if (sessionId) {
    publisher.leaveRooms(getUserRoom(key.studentId), getSessionRoom(sessionId));
  }
  notifyEnrollmentChanged(context, teacherId, { ...key, isEnrolled: false });
}
