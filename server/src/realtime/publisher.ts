import type { z } from 'zod';
import {
  serverEventSchemas,
  type ServerEventName,
  type ServerEventPayload,
} from './events.ts';
import type { SocketServer } from './socketServer.ts';

/** Reaches the sockets of every server process. Call it after the commit. */
export function createPublisher(io: SocketServer) {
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
        io.to(rooms).emit<string>(name, schema.parse(payload));
      }
    },

    /** Removes the sockets in `memberRoom` from `rooms`. */
    leaveRooms(memberRoom: string, rooms: string | string[]) {
      io.in(memberRoom).socketsLeave(rooms);
    },

    disconnectRoom(room: string) {
      io.in(room).disconnectSockets(true);
    },
  };
}

export type Publisher = ReturnType<typeof createPublisher>;
