import { bit, index, integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { limits } from '../../limits.ts';
import { users } from './accounts.ts';
import { sessions } from './sessions.ts';

/**
 * A cache of `computeTotals` in totals.ts, which describes the columns. A
 * session's rows are valid only while its `hasStoredTotals` is true.
 */
export const storedTotals = pgTable(
  'stored_totals',
  {
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    studentId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Not a foreign key: the session's tags already prevent the standard's deletion. */
    standardId: uuid(),
    scoreEarned: integer(),
    scorePossible: integer(),
    earned: integer(),
    possible: integer(),
    questionMask: bit({ dimensions: limits.maxQuestionsPerSession }),
  },
  table => [
    index().on(table.sessionId, table.studentId),
    index().on(table.studentId),
  ],
);
