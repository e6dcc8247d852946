import { setTimeout } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';

// Shorter than the app's request timeout, so that the app receives the 503.
const CONNECTION_TIMEOUT_MS = 8000;
// When a host vanishes, its peer starts probing, or frees its locks, after this long.
const DEAD_PEER_TIMEOUT_MS = 30_000;
const IDLE_POLL_INTERVAL_MS = 10;

export function createPool(databaseUrl: string, size: number, logger: Logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    // Idle connections stay open, with their prepared statements, for the next burst.
    min: size,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: DEAD_PEER_TIMEOUT_MS,
    idle_in_transaction_session_timeout: DEAD_PEER_TIMEOUT_MS,
    application_name: 'bellslip',
    // Compiling an analytics query takes several times as long as running it.
    options: '-c jit=off',
  });
  const acquiredClients = new Set<pg.PoolClient>();

  pool.on('acquire', client => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', client => {
    // An 'error' event without a listener would crash the process.
    client.on('error', err => logger.warn({ err }, 'database connection lost'));
    // The Socket.IO adapter, and Drizzle when BEGIN fails, never release a
    // closed connection, which would occupy its pool slot forever.
    client.on('end', () => {
      if (acquiredClients.has(client)) {
        client.release(true);
        client.release = () => undefined;
      }
    });
  });
  // The pool repeats an idle client's error, which is logged above.
  pool.on('error', () => undefined);
  return pool;
}

/** Waits for queued queries first, because `pool.end` abandons them. */
export async function closePool(pool: pg.Pool) {
  while (pool.waitingCount > 0 || pool.idleCount < pool.totalCount) {
    await setTimeout(IDLE_POLL_INTERVAL_MS);
  }
  await pool.end();
}
