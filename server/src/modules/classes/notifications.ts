import type { AppContext } from '../../context.ts';
import { enrollments } from '../../db/schema/index.ts';
import type { ServerEventPayload } from '../../realtime/events.ts';
import { getUserRoom } from '../../realtime/rooms.ts';
import { isEnrolledIn } from './access.ts';

/** Notifies the teacher's devices and the enrolled students. */
export async function notifyClassChanged(
  { db, publisher }: AppContext,
  teacherId: string,
  classId: string,
) {
  const students = await db
    .select({ id: enrollments.studentId })
    .from(enrollments)
    .where(isEnrolledIn(classId));
  const userIds = [teacherId, ...students.map(student => student.id)];
  publisher.publish(userIds.map(getUserRoom), 'classChanged', { classId });
}

/** Notifies the teacher and that student, but no classmate. */
export function notifyEnrollmentChanged(
  { publisher }: AppContext,
  teacherId: string | null,
  enrollment: ServerEventPayload<'enrollmentChanged'>,
) {
  const userIds = [teacherId, enrollment.studentId].filter(id => id !== null);
  publisher.publish(userIds.map(getUserRoom), 'enrollmentChanged', enrollment);
}
