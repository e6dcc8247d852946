import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Clock } from './clock.ts';
import { createDatabase, type Database } from './db/database.ts';
import { createRateLimiters, type RateLimiters } from './http/rateLimiters.ts';
import {
  createTileQueue,
  type TileQueue,
} from './modules/responses/tileQueue.ts';
import type { Publisher } from './realtime/publisher.ts';

interface Dependencies {
  /** For named prepared statements; other queries use `db`. */
  pool: Pool;
  publisher: Publisher;
  clock: Clock;
  logger: Logger;
}

/** The first parameter of every service function. */
export interface AppContext extends Dependencies {
  db: Database;
  rateLimiters: RateLimiters;
  tileQueue: TileQueue;
}

export function createContext(dependencies: Dependencies): AppContext {
  return {
    ...dependencies,
    db: createDatabase(dependencies.pool),
    rateLimiters: createRateLimiters(dependencies.pool),
    tileQueue: createTileQueue(dependencies),
  };
}
