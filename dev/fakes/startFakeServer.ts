import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express, { type Request } from 'express';
import { Server as SocketServer } from 'socket.io';
import type { ServerEvents } from '../../src/services/api/types';
import { createFakeAccounts } from './createFakeAccounts';
import {
  createErrorResponse,
  ErrorResponse,
  matchesEndpoint,
  type Endpoint,
  type FakeResponses,
  type RecordedRequest,
} from './endpoints';

export type FakeServer = Awaited<ReturnType<typeof startFakeServer>>;

function recordRequest(request: Request): RecordedRequest {
  return {
    method: request.method,
    path: request.path,
    query: { ...request.query },
    body: request.body ?? {},
    token: request.get('Authorization')?.replace('Bearer ', ''),
  };
}

function resolveResponse(responses: FakeResponses, request: RecordedRequest) {
  const entry = Object.entries(responses).find(([endpoint]) =>
    matchesEndpoint(endpoint, request),
  );
  if (!entry) {
    return createErrorResponse(404, 'notFound');
  }
  const [, response] = entry;
  return typeof response === 'function' ? response(request) : response;
}

/**
 * An in-memory API and Socket.IO server for the app's Jest tests. Apart from
 * accounts, it returns only what a test gives it, and holds no business rule.
 */
export async function startFakeServer() {
  const accounts = createFakeAccounts();
  const responses = { ...accounts.responses };
  const requests: RecordedRequest[] = [];

  const app = express().use(express.json({ limit: '1mb' }));
  app.use(async (request, response) => {
    const recordedRequest = recordRequest(request);
    requests.push(recordedRequest);
    const result = await resolveResponse(responses, recordedRequest);
    if (result instanceof ErrorResponse) {
      response.status(result.status).json(result.body);
    } else {
      response.status(result === undefined ? 204 : 200).send(result);
    }
  });
  const httpServer = app.listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const { port } = httpServer.address() as AddressInfo;

  const io = new SocketServer(httpServer, { serveClient: false });
  let isAcceptingSockets = true;
  io.use((socket, next) => {
    if (!isAcceptingSockets) {
      socket.conn.close();
    } else if (accounts.isValidToken(socket.handshake.auth.token)) {
      next();
    } else {
      const data = { code: 'invalidToken' };
      next(Object.assign(new Error('auth.token is invalid'), { data }));
    }
  });
  io.on('connection', socket => {
    socket.on('joinSession', (_, acknowledge) => acknowledge({ ok: true }));
  });

  return {
    url: `http://127.0.0.1:${port}`,
    register: accounts.register,

    /** Adds responses, replacing earlier ones for the same endpoints. */
    respond(newResponses: FakeResponses) {
      Object.assign(responses, newResponses);
    },

    getRequests: (endpoint: Endpoint) =>
      requests.filter(request => matchesEndpoint(endpoint, request)),

    isConnected: () => io.sockets.sockets.size > 0,

    emit<Name extends keyof ServerEvents>(
      name: Name,
      payload: ServerEvents[Name],
    ) {
      io.emit(name, payload);
    },

    /** False closes every socket and refuses new ones. HTTP keeps working. */
    setAcceptingSockets(isAccepting: boolean) {
      isAcceptingSockets = isAccepting;
      if (!isAccepting) {
        io.sockets.sockets.forEach(socket => socket.conn.close());
      }
    },

    async close() {
      httpServer.closeAllConnections();
      await io.close();
    },
  };
}
