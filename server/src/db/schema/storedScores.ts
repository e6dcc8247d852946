import {
  doublePrecision,
  index,
  pgTable,
  primaryKey,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts.ts';
import { sessions } from './sessions.ts';

/** Each participant's score in an ended session, derived from `responses` by storedScores.ts. */
export const storedScores = pgTable(
  'stored_scores',
  {
    studentId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    /** Null when no scored question counts. */
    scorePct: doublePrecision(),
  },
  table => [
    primaryKey({ columns: [table.studentId, table.sessionId] }),
    index().on(table.sessionId),
  ],
);
