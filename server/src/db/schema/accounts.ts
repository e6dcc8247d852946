import { sql } from 'drizzle-orm';
import {
  check,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { limits } from '../../limits.ts';
import { hasLength, idColumn, instantColumn } from './columns.ts';

export const userRole = pgEnum('user_role', ['teacher', 'student']);

export const users = pgTable(
  'users',
  {
    id: idColumn(),
    role: userRole().notNull(),
    displayName: text().notNull(),
    email: text().notNull().unique(),
    passwordHash: text().notNull(),
    createdAt: instantColumn().notNull(),
  },
  table => [
    check(
      'users_display_name_length',
      hasLength(table.displayName, 1, limits.displayNameMaxLength),
    ),
  ],
);

export const tokens = pgTable(
  'tokens',
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique(),
    createdAt: instantColumn().notNull(),
    expiresAt: instantColumn().notNull(),
  },
  table => [index().on(table.userId)],
);

export const resetCodeSource = pgEnum('reset_code_source', [
  'saved',
  'teacher',
  'operator',
]);

/** A user has at most one unused code from each source. */
export const resetCodes = pgTable(
  'reset_codes',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    source: resetCodeSource().notNull(),
    codeHash: text().notNull(),
    issuerId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    createdAt: instantColumn().notNull(),
    expiresAt: instantColumn(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.source] }),
    index().on(table.issuerId),
    check(
      'reset_codes_issuer',
      sql`(${table.source} = 'teacher') = (${table.issuerId} is not null)`,
    ),
    check(
      'reset_codes_expiry',
      sql`(${table.source} = 'saved') = (${table.expiresAt} is null)`,
    ),
  ],
);

/** The log of completed resets. `issuerId` becomes null when that teacher's account is deleted. */
export const passwordResets = pgTable(
  'password_resets',
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    source: resetCodeSource().notNull(),
    issuerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    resetAt: instantColumn().notNull(),
  },
  table => [index().on(table.userId), index().on(table.issuerId)],
);

/** A row means that the student allows the teacher to issue reset codes. */
export const resetPermissions = pgTable(
  'reset_permissions',
  {
    studentId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    teacherId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: instantColumn().notNull(),
  },
  table => [
    primaryKey({ columns: [table.studentId, table.teacherId] }),
    index().on(table.teacherId),
  ],
);
