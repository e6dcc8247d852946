import { io, type Socket } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** Connects as the app does, and disconnects after the test. Rejects if the handshake is refused. */
export function connectSocket(user: { url: string; token: unknown }) {
  const socket = io(user.url, {
    transports: ['websocket'],
    auth: { token: user.token },
    forceNew: true,
    reconnectionDelay: 50,
    reconnectionDelayMax: 250,
  });
  onTestFinished(() => {
    socket.disconnect();
  });
  return new Promise<Socket>((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });
}

/** Resolves with the next payload. Call it before the action that causes the event. */
export function waitForEvent(socket: Socket, eventName: string) {
  return new Promise(resolve => socket.once(eventName, resolve));
}

/** Returns an array that receives every later event. */
export function recordEvents(socket: Socket) {
  const events: { name: string; payload: unknown }[] = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  return events;
}
