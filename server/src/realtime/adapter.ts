import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { closeTransport, type SocketServer } from './socketServer.ts';

/** The adapter does not report the state of its LISTEN connection, so this observes its pool. */
function watchSubscription(
  pool: Pool,
  onChange: (isSubscribed: boolean) => void,
) {
  pool.on('connect', client => {
    client.addListener('newListener', (eventName: string) => {
      if (eventName === 'notification') {
        // 'drain' follows the completion of the LISTEN statement.
        client.once('drain', () => onChange(true));
        client.once('end', () => onChange(false));
      }
    });
  });
}

/**
 * Joins `io` to the other server processes, and resolves once it receives
 * their events. Events are lost while the subscription is down, so no client
 * stays connected then: each one reconnects later and refetches.
 */
export function connectAdapter(io: SocketServer, pool: Pool, logger: Logger) {
  let isSubscribed = false;
  io.use((socket, next) => (isSubscribed ? next() : closeTransport(socket)));

  return new Promise<void>(resolve => {
    watchSubscription(pool, nextIsSubscribed => {
      isSubscribed = nextIsSubscribed;
      io.sockets.sockets.forEach(closeTransport);
      if (isSubscribed) {
        resolve();
      }
    });
    io.adapter(
      createAdapter(pool, {
        errorHandler: err => logger.error({ err }, 'socket adapter failed'),
      }),
    );
  });
}
