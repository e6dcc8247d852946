import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { getUserRoom } from '../../realtime/rooms.ts';
import { listEnrolledStudentIds } from '../classes/access.ts';
import type { SessionRow } from './queries.ts';

type ClassEventName =
  'sessionStarted' | 'sessionEnded' | 'sessionUpdated' | 'sessionDeleted';

/**
 * Reads the recipients inside the transaction, so that no query can fail
 * between its commit and the event. Call the result after the commit.
 */
export async function prepareClassEvent(
  { publisher }: AppContext,
  tx: Database,
  { id: sessionId, classId, teacherId }: SessionRow,
  name: ClassEventName,
) {
  const userIds = [teacherId, ...(await listEnrolledStudentIds(tx, classId))];
  // The user rooms hold every socket of the session room as well.
  const rooms = userIds.filter(id => id !== null).map(getUserRoom);
  return () => publisher.publish(rooms, name, { sessionId, classId });
}
