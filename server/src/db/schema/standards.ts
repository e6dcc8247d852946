import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts.ts';
import { idColumn, instantColumn, searchTextColumn } from './columns.ts';

export const standardFramework = pgEnum('standard_framework', [
  'commonCore',
  'science',
  'custom',
]);

export const standardSubject = pgEnum('standard_subject', [
  'math',
  'ela',
  'science',
]);

/** Catalog standards have a subject and a grade; custom targets have an owner. */
export const standards = pgTable(
  'standards',
  {
    id: idColumn(),
    framework: standardFramework().notNull(),
    code: text().notNull(),
    description: text().notNull(),
    subject: standardSubject(),
    grade: text(),
    /** The index in the catalog's teaching order. */
    position: integer(),
    /** The result of `listCodeKeys`. */
    codeKeys: text().array().notNull().default([]),
    searchText: searchTextColumn(sql`code || ' ' || description`),
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** A deleted target leaves the pickers; questions, results and goals keep it. */
    deletedAt: instantColumn(),
  },
  table => [
    uniqueIndex('standards_catalog_code')
      .on(table.code)
      .where(sql`${table.framework} <> 'custom'`),
    uniqueIndex('standards_target_code')
      .on(table.ownerId, sql`lower(${table.code})`)
      .where(sql`${table.framework} = 'custom' and ${table.deletedAt} is null`),
    index().on(table.ownerId),
    check(
      'standards_catalog_columns',
      sql`${table.framework} = 'custom' or (${table.ownerId} is null and ${table.subject} is not null and ${table.grade} is not null)`,
    ),
    check(
      'standards_target_owner',
      sql`${table.framework} <> 'custom' or ${table.ownerId} is not null or ${table.deletedAt} is not null`,
    ),
  ],
);
