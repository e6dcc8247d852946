import type { AppContext } from '../../context.ts';
import type { ServerEventPayload } from '../../realtime/events.ts';
import { getUserRoom } from '../../realtime/rooms.ts';
import { listEnrolledStudentIds } from './access.ts';

/** Notifies the teacher's devices and the enrolled students. */
export async function notifyClassChanged(
  { db, publisher }: AppContext,
  teacherId: string,
  classId: string,
) {
  const userIds = [teacherId, ...(await listEnrolledStudentIds(db, classId))];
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
