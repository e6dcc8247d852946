import {
  boolean,
  check,
  foreignKey,
  index,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { limits } from '../../limits.ts';
import { users } from './accounts.ts';
import { enrollments } from './classes.ts';
import { hasLength, idColumn, instantColumn } from './columns.ts';

export const flags = pgTable(
  'flags',
  {
    id: idColumn(),
    classId: uuid().notNull(),
    studentId: uuid().notNull(),
    teacherId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    note: text().notNull(),
    resolved: boolean().notNull().default(false),
    createdAt: instantColumn().notNull(),
  },
  table => [
    // Deleting the class or the student's account cascades through the enrollment.
    foreignKey({
      name: 'flags_enrollment_fk',
      columns: [table.classId, table.studentId],
      foreignColumns: [enrollments.classId, enrollments.studentId],
    }).onDelete('cascade'),
    index().on(table.classId, table.studentId),
    index().on(table.teacherId),
    check(
      'flags_note_length',
      hasLength(table.note, 0, limits.flagNoteMaxLength),
    ),
  ],
);
