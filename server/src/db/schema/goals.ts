import {
  check,
  date,
  index,
  integer,
  pgTable,
  uuid,
} from 'drizzle-orm/pg-core';
import { limits } from '../../limits.ts';
import { users } from './accounts.ts';
import { idColumn, instantColumn, isBetween } from './columns.ts';
import { standards } from './standards.ts';

export const goals = pgTable(
  'goals',
  {
    id: idColumn(),
    studentId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    standardId: uuid()
      .notNull()
      .references(() => standards.id),
    targetPct: integer().notNull(),
    dueDate: date({ mode: 'string' }).notNull(),
    createdAt: instantColumn().notNull(),
  },
  table => [
    index().on(table.studentId),
    check(
      'goals_target_pct_range',
      isBetween(table.targetPct, limits.minTargetPct, limits.maxTargetPct),
    ),
  ],
);
