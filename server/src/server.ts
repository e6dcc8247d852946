import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { Logger } from 'pino';
import { createApp } from './app.ts';
import type { Clock } from './clock.ts';
import type { Config } from './config.ts';
import { createContext } from './context.ts';
import { requireMigratedDatabase } from './db/migrate.ts';
import { closePool, createPool } from './db/pool.ts';
import { startJobs } from './jobs.ts';
import { handleSessionSockets } from './modules/sessions/socketHandlers.ts';
import { connectAdapter } from './realtime/adapter.ts';
import { createEventRelay } from './realtime/eventRelay.ts';
import { startProcessMonitor } from './realtime/processMonitor.ts';
import { createPublisher } from './realtime/publisher.ts';
import {
  acceptConnections,
  createSocketServer,
  type SocketServer,
} from './realtime/socketServer.ts';

// One connection listens; the others publish.
const ADAPTER_POOL_SIZE = 3;
// Longer than the idle timeout of common proxies, so the proxy closes first.
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
// Room for a whole school to reconnect at once; the default is 511.
const LISTEN_BACKLOG = 4096;
const DRAIN_POLL_INTERVAL_MS = 20;

export async function listen(httpServer: Server, host: string, port: number) {
  httpServer.listen({ host, port, backlog: LISTEN_BACKLOG });
  await once(httpServer, 'listening');
  const address = httpServer.address();
  return typeof address === 'object' && address ? address.port : port;
}

/** Finishes the requests in flight. Keep-alive connections close as they become idle. */
async function drainConnections(httpServer: Server, io: SocketServer) {
  httpServer.prependListener('request', (_request, response) => {
    response.setHeader('Connection', 'close');
  });
  const timer = setInterval(
    () => httpServer.closeIdleConnections(),
    DRAIN_POLL_INTERVAL_MS,
  );
  await io.close();
  clearInterval(timer);
}

export async function startServer(
  config: Config,
  clock: Clock,
  logger: Logger,
) {
  const { databaseUrl, databasePoolSize, host, trustedProxies } = config;
  const pool = createPool(databaseUrl, databasePoolSize, logger);
  await requireMigratedDatabase(pool);

  const io = createSocketServer();
  const eventRelay = createEventRelay(io);
  const publisher = createPublisher(io, eventRelay);
  const context = createContext({ pool, publisher, clock, logger });
  const adapterPool = createPool(databaseUrl, ADAPTER_POOL_SIZE, logger);
  await connectAdapter(io, adapterPool, logger);
  acceptConnections(context, io);
  handleSessionSockets(context, io);

  const httpServer = createServer(createApp(context, trustedProxies));
  httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  io.attach(httpServer);
  const port = await listen(httpServer, host, config.port);
  const stopProcessMonitor = startProcessMonitor(io, logger);
  const stopJobs = startJobs(context);

  async function close() {
    await stopJobs();
    await drainConnections(httpServer, io);
    await closePool(pool);
    eventRelay.flushEvents();
    stopProcessMonitor();
    // Publishing after `io.close()` made the other processes count this one again.
    await io.sockets.adapter.close();
    await closePool(adapterPool);
  }

  return { context, port, close };
}
