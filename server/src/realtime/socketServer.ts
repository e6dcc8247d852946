import { Server, type DefaultEventsMap, type Socket } from 'socket.io';
import type { AppContext } from '../context.ts';
import { ApiError } from '../http/apiError.ts';
import {
  authenticateToken,
  createInvalidTokenError,
  hashSecret,
  type AuthenticatedUser,
} from '../http/authentication.ts';
import { getTokenRoom, getUserRoom } from './rooms.ts';

// Clients send only a token or a session id.
const MAX_MESSAGE_BYTES = 4096;

/** A client can send anything, so a handler must validate every argument. */
type ClientEvents = Record<string, (...args: unknown[]) => void>;

interface SocketData {
  user: AuthenticatedUser;
  tokenHash: string;
}

export type SocketServer = Server<
  ClientEvents,
  DefaultEventsMap,
  DefaultEventsMap,
  SocketData
>;

export type UserSocket = Socket<
  ClientEvents,
  DefaultEventsMap,
  DefaultEventsMap,
  SocketData
>;

export function createSocketServer(): SocketServer {
  return new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    pingInterval: 10_000,
    pingTimeout: 10_000,
  });
}

/** A client reconnects and refetches after this, which it does not after `disconnect()`. */
export function closeTransport(socket: UserSocket) {
  socket.conn.close();
}

async function authenticateSocket(context: AppContext, socket: UserSocket) {
  const token: unknown = socket.handshake.auth.token;
  if (typeof token !== 'string') {
    throw createInvalidTokenError();
  }
  // The adapter sends handshakes to other processes through PostgreSQL.
  socket.handshake.auth = {};
  socket.handshake.headers = {};
  socket.data.user = await authenticateToken(context, token);
  socket.data.tokenHash = hashSecret(token);
}

async function joinUserRooms({ findToken }: AppContext, socket: UserSocket) {
  const { user, tokenHash } = socket.data;
  await socket.join([getUserRoom(user.id), getTokenRoom(user.tokenId)]);
  // A revocation between the handshake and the join could not reach this socket.
  if (!(await findToken(tokenHash))) {
    socket.disconnect(true);
  }
}

export function acceptConnections(context: AppContext, io: SocketServer) {
  io.use((socket, next) => {
    authenticateSocket(context, socket).then(
      () => next(),
      (err: unknown) => {
        if (err instanceof ApiError) {
          next(Object.assign(err, { data: { code: err.code } }));
        } else {
          context.logger.error({ err }, 'socket authentication failed');
          closeTransport(socket);
        }
      },
    );
  });

  io.on('connection', socket => {
    joinUserRooms(context, socket).catch((err: unknown) => {
      context.logger.error({ err }, 'socket token check failed');
      closeTransport(socket);
    });
  });
}
