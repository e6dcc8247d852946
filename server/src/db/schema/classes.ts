import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  foreignKey,
  index,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { limits } from '../../limits.ts';
import { users } from './accounts.ts';
import { hasLength, idColumn, instantColumn } from './columns.ts';

export const classes = pgTable(
  'classes',
  {
    id: idColumn(),
    /** Null once the teacher's account is deleted; the class stays for its students' history. */
    teacherId: uuid().references(() => users.id, { onDelete: 'set null' }),
    name: text().notNull(),
    period: text(),
    subject: text().notNull(),
    joinCode: text().notNull().unique(),
    archived: boolean().notNull().default(false),
    createdAt: instantColumn().notNull(),
  },
  table => [
    index().on(table.teacherId),
    check(
      'classes_name_length',
      hasLength(table.name, 1, limits.classNameMaxLength),
    ),
    check(
      'classes_join_code_length',
      hasLength(table.joinCode, limits.joinCodeLength, limits.joinCodeLength),
    ),
    check(
      'classes_archived_without_teacher',
      sql`${table.teacherId} is not null or ${table.archived}`,
    ),
  ],
);

/**
 * A student is enrolled while `removedAt` is null. Removal keeps the row for
 * the student's own history, and rejoining clears `removedAt`.
 */
export const enrollments = pgTable(
  'enrollments',
  {
    classId: uuid()
      .notNull()
      .references(() => classes.id, { onDelete: 'cascade' }),
    studentId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Replaces the student's display name in this class only. */
    rosterName: text(),
    joinedAt: instantColumn().notNull(),
    removedAt: instantColumn(),
  },
  table => [
    primaryKey({ columns: [table.classId, table.studentId] }),
    index().on(table.studentId),
    check(
      'enrollments_roster_name_length',
      hasLength(table.rosterName, 1, limits.displayNameMaxLength),
    ),
  ],
);

/** The time from a student's removal to their rejoining, in which they could answer nothing. */
export const enrollmentGaps = pgTable(
  'enrollment_gaps',
  {
    classId: uuid().notNull(),
    studentId: uuid().notNull(),
    removedAt: instantColumn().notNull(),
    rejoinedAt: instantColumn().notNull(),
  },
  table => [
    foreignKey({
      name: 'enrollment_gaps_enrollment_fk',
      columns: [table.classId, table.studentId],
      foreignColumns: [enrollments.classId, enrollments.studentId],
    }).onDelete('cascade'),
    primaryKey({ columns: [table.classId, table.studentId, table.removedAt] }),
  ],
);
