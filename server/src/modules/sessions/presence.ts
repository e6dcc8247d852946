import type { AppContext } from '../../context.ts';
import { getSessionRoom, getTeacherRoom } from '../../realtime/rooms.ts';

// A class joins within moments, so its changes are published together.
const PUBLISH_DELAY_MS = 150;

/** The students who have a socket in the session room, on any server process. */
export async function listConnectedStudentIds(
  { publisher }: AppContext,
  sessionId: string,
) {
  const users = await publisher.listRoomUsers(getSessionRoom(sessionId));
  const students = users.filter(user => user.role === 'student');
  return [...new Set(students.map(student => student.id))];
}

export function createPresenceScheduler(context: AppContext) {
  const scheduledSessionIds = new Set<string>();

  async function publishPresence(sessionId: string) {
    scheduledSessionIds.delete(sessionId);
    const serverTime = context.clock.now();
    context.publisher.publish(getTeacherRoom(sessionId), 'presenceChanged', {
      sessionId,
      connectedStudentIds: await listConnectedStudentIds(context, sessionId),
      serverTime,
    });
  }

  return function schedulePresence(sessionId: string) {
    if (!scheduledSessionIds.has(sessionId)) {
      scheduledSessionIds.add(sessionId);
      setTimeout(
        () => void publishPresence(sessionId),
        PUBLISH_DELAY_MS,
      ).unref();
    }
  };
}
