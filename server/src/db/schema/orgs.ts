import {
  bigint,
  check,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { limits } from '../../limits.ts';
import { users } from './accounts.ts';
import { hasLength, idColumn, instantColumn } from './columns.ts';

export const orgType = pgEnum('org_type', ['school', 'district', 'network']);

export const orgs = pgTable(
  'orgs',
  {
    id: idColumn(),
    name: text().notNull(),
    type: orgType().notNull(),
    inviteCode: text().notNull().unique(),
    createdAt: instantColumn().notNull(),
  },
  table => [
    check(
      'orgs_name_length',
      hasLength(table.name, 1, limits.orgNameMaxLength),
    ),
  ],
);

/**
 * The member with the lowest `joinSequence` administers the org. That is its
 * creator at first, and the role passes on with no write when they leave.
 */
export const orgMembers = pgTable(
  'org_members',
  {
    orgId: uuid()
      .notNull()
      .references(() => orgs.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    joinSequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    joinedAt: instantColumn().notNull(),
  },
  table => [
    primaryKey({ columns: [table.orgId, table.userId] }),
    index().on(table.userId),
  ],
);
