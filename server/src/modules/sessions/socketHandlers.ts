import { z } from 'zod';
import type { AppContext } from '../../context.ts';
import { idSchema } from '../../http/schemas.ts';
import { getSessionRoom, getTeacherRoom } from '../../realtime/rooms.ts';
import {
  closeTransport,
  type SocketServer,
  type UserSocket,
} from '../../realtime/socketServer.ts';
import { createMembershipCheck, type MembershipCheck } from './membership.ts';
import { createPresenceScheduler } from './presence.ts';

// A process that crashes reports no disconnects, so presence is also refreshed.
const PRESENCE_REFRESH_INTERVAL_MS = 15_000;

const sessionMessageSchema = z.object({ sessionId: idSchema });

function handleConnection(
  context: AppContext,
  socket: UserSocket,
  schedulePresence: (sessionId: string) => void,
  isSessionMember: MembershipCheck,
) {
  const { user } = socket.data;
  const joinedSessionIds = new Set<string>();
  let previousMessage = Promise.resolve();

  async function leaveSession(sessionId: string) {
    await socket.leave(getSessionRoom(sessionId));
    await socket.leave(getTeacherRoom(sessionId));
    if (joinedSessionIds.delete(sessionId)) {
      schedulePresence(sessionId);
    }
    return true;
  }

  async function joinSession(sessionId: string) {
    if (!(await isSessionMember({ userId: user.id, sessionId }))) {
      return false;
    }
    joinedSessionIds.add(sessionId);
    await socket.join(getSessionRoom(sessionId));
    if (user.role === 'teacher') {
      await socket.join(getTeacherRoom(sessionId));
      return true;
    }
    // A removal between the first check and the join could not evict this socket.
    if (!(await isSessionMember({ userId: user.id, sessionId }))) {
      await leaveSession(sessionId);
      return false;
    }
    schedulePresence(sessionId);
    return true;
  }

  // Messages run in order, so that a leave cannot overtake the join before it.
  function handleMessage(
    name: string,
    handle: (sessionId: string) => Promise<boolean>,
  ) {
    socket.on(name, (...args) => {
      const message = sessionMessageSchema.safeParse(args[0]).data;
      const acknowledge = args.at(-1);
      previousMessage = previousMessage
        .then(async () => {
          const ok =
            message && socket.connected
              ? await handle(message.sessionId)
              : false;
          if (typeof acknowledge === 'function') {
            acknowledge({ ok });
          }
        })
        .catch((err: unknown) => {
          context.logger.error({ err }, `${name} failed`);
          closeTransport(socket);
        });
    });
  }

  handleMessage('joinSession', joinSession);
  handleMessage('leaveSession', leaveSession);

  const refreshPresence = () => joinedSessionIds.forEach(schedulePresence);
  socket.on('disconnect', refreshPresence);
  if (user.role === 'teacher') {
    const timer = setInterval(refreshPresence, PRESENCE_REFRESH_INTERVAL_MS);
    socket.on('disconnect', () => clearInterval(timer));
  }
}

export function handleSessionSockets(context: AppContext, io: SocketServer) {
  const schedulePresence = createPresenceScheduler(context);
  const isSessionMember = createMembershipCheck(context.pool);
  io.on('connection', socket =>
    handleConnection(context, socket, schedulePresence, isSessionMember),
  );
}
