import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Clock } from './clock.ts';
import { createDatabase, type Database } from './db/database.ts';
import { createFindToken, type FindToken } from './http/findToken.ts';
import { createRateLimiters, type RateLimiters } from './http/rateLimiters.ts';
import {
  createAnswerStatements,
  type AnswerStatements,
} from './modules/responses/statements.ts';
import {
  prepareStudentSnapshotQuery,
  type StudentSnapshotQuery,
} from './modules/sessions/studentSnapshotQuery.ts';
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
  findToken: FindToken;
  rateLimiters: RateLimiters;
  answerStatements: AnswerStatements;
  studentSnapshotQuery: StudentSnapshotQuery;
}

export function createContext(dependencies: Dependencies): AppContext {
  const { pool, clock } = dependencies;
  const db = createDatabase(pool);
  return {
    ...dependencies,
    db,
    studentSnapshotQuery: prepareStudentSnapshotQuery(db),
    findToken: createFindToken(pool),
    rateLimiters: createRateLimiters(pool),
    answerStatements: createAnswerStatements(pool, clock),
  };
}
