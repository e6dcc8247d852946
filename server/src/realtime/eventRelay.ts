import type { SocketServer } from './socketServer.ts';

// The most that an event waits before it goes to the other processes.
const FLUSH_DELAY_MS = 10;

interface RoomEvent {
  rooms: string | string[];
  name: string;
  payload: unknown;
}

export function emitLocally(io: SocketServer, event: RoomEvent) {
  io.local.to(event.rooms).emit(event.name, event.payload);
}

/**
 * Exchanges events with the other processes in batches. A plain broadcast would
 * cost one NOTIFY per event, and make even local sockets wait for it.
 */
export function createEventRelay(io: SocketServer) {
  const pendingEvents: RoomEvent[] = [];

  function flushEvents() {
    if (pendingEvents.length > 0) {
      io.serverSideEmit('roomEvents', pendingEvents.splice(0));
    }
  }

  function relayEvent(event: RoomEvent) {
    pendingEvents.push(event);
    if (pendingEvents.length === 1) {
      setTimeout(flushEvents, FLUSH_DELAY_MS);
    }
  }

  io.on('roomEvents', (events: RoomEvent[]) => {
    events.forEach(event => emitLocally(io, event));
  });
  return { relayEvent, flushEvents };
}

export type EventRelay = ReturnType<typeof createEventRelay>;
