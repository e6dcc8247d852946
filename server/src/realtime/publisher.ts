import type { z } from 'zod';
import { emitLocally, type EventRelay } from './eventRelay.ts';
import {
  serverEventSchemas,
  type ServerEventName,
  type ServerEventPayload,
} from './events.ts';
import type { SocketServer } from './socketServer.ts';

const REMOTE_TIMEOUT_MS = 1000;

/** Call it after the commit. With an `eventRelay`, it reaches the sockets of every server process. */
export function createPublisher(io: SocketServer, eventRelay?: EventRelay) {
  return {
    /** A socket in several of `rooms` receives the event once. Undeclared properties are not sent. */
    publish<Name extends ServerEventName>(
      rooms: string | string[],
      name: Name,
      payload: ServerEventPayload<Name>,
    ) {
      // Socket.IO treats an empty list of rooms as every socket.
      if (rooms.length > 0) {
        const schema: z.ZodType = serverEventSchemas[name];
        const event = { rooms, name, payload: schema.parse(payload) };
        emitLocally(io, event);
        eventRelay?.relayEvent(event);
      }
    },

    /** Removes the sockets in `memberRoom` from `rooms`. */
    leaveRooms(memberRoom: string, rooms: string | string[]) {
      // The cluster-wide call reaches local sockets only after a database round trip.
      io.local.in(memberRoom).socketsLeave(rooms);
      io.in(memberRoom).socketsLeave(rooms);
    },

    /** One entry per socket. While a crashed process is still expected to answer, lists only local sockets. */
    async listRoomUsers(room: string) {
      const sockets = await io
        .in(room)
        .timeout(REMOTE_TIMEOUT_MS)
        .fetchSockets()
        .catch(() => io.local.in(room).fetchSockets());
      return sockets.map(socket => socket.data.user);
    },

    disconnectRoom(room: string) {
      io.in(room).disconnectSockets(true);
    },
  };
}

export type Publisher = ReturnType<typeof createPublisher>;
