import { io, type Socket } from 'socket.io-client';
import type { ServerEvents } from './api';

const CONNECT_TIMEOUT_MS = 10_000;
const MAX_RECONNECT_DELAY_MS = 3_000;

export type ServerEventName = keyof ServerEvents;
export type ServerEventListener<Name extends ServerEventName> = (
  payload: ServerEvents[Name],
) => void;

interface RealtimeClientOptions {
  apiUrl: string;
  token: string;
  onConnect: () => void;
  onDisconnect: () => void;
  /** Runs after every connect, once the rooms are joined: events before it may be lost. */
  onResync: () => void;
  onInvalidToken: () => void;
}

interface RoomSubscription {
  sessionId: string;
}

export type RealtimeClient = ReturnType<typeof createRealtimeClient>;

/** The only owner of the socket. It never stops reconnecting until `close`. */
export function createRealtimeClient(options: RealtimeClientOptions) {
  const socket: Socket = io(options.apiUrl, {
    auth: { token: options.token },
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    timeout: CONNECT_TIMEOUT_MS,
    reconnectionDelay: 500,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  });
  const subscriptions = new Set<RoomSubscription>();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function close() {
    clearTimeout(retryTimer);
    socket.disconnect();
  }

  /** Replaces the connection, which can be dead without having reported it. */
  function reopen() {
    close();
    socket.connect();
  }

  /** Runs `onJoined` after a refusal too: the refetch then tells the screen why. */
  function joinRooms(sessionIds: string[], onJoined: () => void) {
    const connectionId = socket.id;
    const acknowledgements = sessionIds.map(sessionId =>
      socket
        .timeout(CONNECT_TIMEOUT_MS)
        .emitWithAck('joinSession', { sessionId }),
    );
    Promise.all(acknowledgements).then(onJoined, () => {
      if (socket.connected && socket.id === connectionId) {
        options.onDisconnect();
        reopen();
      }
    });
  }

  function getSessionIds() {
    return [...new Set([...subscriptions].map(({ sessionId }) => sessionId))];
  }

  socket.on('connect', () => {
    options.onConnect();
    joinRooms(getSessionIds(), options.onResync);
  });

  socket.on('disconnect', reason => {
    if (reason === 'io client disconnect') {
      return;
    }
    options.onDisconnect();
    // Socket.IO does not reconnect after this reason. The handshake reveals a revoked token.
    if (reason === 'io server disconnect') {
      socket.connect();
    }
  });

  socket.on('connect_error', (error: Error & { data?: { code?: string } }) => {
    if (error.data?.code === 'invalidToken') {
      options.onInvalidToken();
      return;
    }
    options.onDisconnect();
    // Socket.IO does not retry a handshake that the server refused, as it does while its database is down.
    if (!socket.active) {
      retryTimer = setTimeout(reopen, MAX_RECONNECT_DELAY_MS);
    }
  });

  /** Stays in the session's room, across reconnects, until the returned function is called. */
  function joinSession(sessionId: string, onJoined: () => void) {
    const subscription = { sessionId };
    subscriptions.add(subscription);
    if (socket.connected) {
      joinRooms([sessionId], onJoined);
    }
    return () => {
      subscriptions.delete(subscription);
      if (socket.connected && !getSessionIds().includes(sessionId)) {
        socket.emit('leaveSession', { sessionId });
      }
    };
  }

  function subscribe<Name extends ServerEventName>(
    name: Name,
    listener: ServerEventListener<Name>,
  ) {
    socket.on<string>(name, listener);
    return () => {
      socket.off<string>(name, listener);
    };
  }

  return { reopen, close, joinSession, subscribe };
}
