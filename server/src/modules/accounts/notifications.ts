import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { classes, enrollments } from '../../db/schema/index.ts';
import { getUserRoom } from '../../realtime/rooms.ts';
import { isEnrolledStudent } from '../classes/access.ts';
import {
  notifyClassChanged,
  notifyEnrollmentChanged,
} from '../classes/notifications.ts';

/** The classes in which other people see this user. */
export async function listMemberships(db: Database, userId: string) {
  return {
    taughtClasses: await db
      .select({ classId: classes.id })
      .from(classes)
      .where(eq(classes.teacherId, userId)),
    joinedClasses: await db
      .select({ classId: classes.id, teacherId: classes.teacherId })
      .from(enrollments)
      .innerJoin(classes, eq(classes.id, enrollments.classId))
      .where(isEnrolledStudent(userId)),
  };
}

type Memberships = Awaited<ReturnType<typeof listMemberships>>;

/** Makes a teacher's students, or a student's teachers, refetch. */
export async function notifyUserChanged(
  context: AppContext,
  userId: string,
  { taughtClasses, joinedClasses }: Memberships,
  change: 'renamed' | 'deleted',
) {
  for (const { classId } of taughtClasses) {
    await notifyClassChanged(context, userId, classId);
  }
  for (const { classId, teacherId } of joinedClasses) {
    notifyEnrollmentChanged(context, teacherId, {
      classId,
      studentId: userId,
      isEnrolled: change !== 'deleted',
    });
  }
}

/** Makes the teacher refetch the rosters that show whether the student allows resets. */
export async function notifyResetPermissionChanged(
  { db, publisher }: AppContext,
  studentId: string,
  teacherId: string,
) {
  const { joinedClasses } = await listMemberships(db, studentId);
  const sharedClasses = joinedClasses.filter(
    row => row.teacherId === teacherId,
  );
  for (const { classId } of sharedClasses) {
    publisher.publish([getUserRoom(teacherId)], 'classChanged', { classId });
  }
}
