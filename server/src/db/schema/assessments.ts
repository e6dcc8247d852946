import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  foreignKey,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { limits } from '../../limits.ts';
import { users } from './accounts.ts';
import {
  hasLength,
  idColumn,
  instantColumn,
  isBetween,
  searchTextColumn,
} from './columns.ts';
import { orgMembers } from './orgs.ts';
import { standards } from './standards.ts';

export const assessmentFormat = pgEnum('assessment_format', [
  'launch',
  'exitTicket',
  'poll',
  'quiz',
  'exam',
]);

export const assessmentKind = pgEnum('assessment_kind', [
  'formative',
  'summative',
]);

export const shareScope = pgEnum('share_scope', [
  'private',
  'school',
  'district',
  'network',
  'public',
]);

export const questionType = pgEnum('question_type', [
  'mc',
  'tf',
  'numeric',
  'text',
]);

export const assessments = pgTable(
  'assessments',
  {
    id: idColumn(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    title: text().notNull(),
    searchText: searchTextColumn(sql`title`),
    /** The questions' distinct tags in order, repeated here so that a search reads no questions. */
    standardIds: uuid().array().notNull().default([]),
    format: assessmentFormat().notNull(),
    kind: assessmentKind().notNull(),
    shareScope: shareScope().notNull().default('private'),
    shareOrgId: uuid(),
    /** Not a foreign key: deleting the original must not change its copies. */
    sourceAssessmentId: uuid(),
    createdAt: instantColumn().notNull(),
    updatedAt: instantColumn().notNull(),
  },
  table => [
    // A membership cannot be deleted until its assessments are made private.
    foreignKey({
      name: 'assessments_share_membership_fk',
      columns: [table.shareOrgId, table.ownerId],
      foreignColumns: [orgMembers.orgId, orgMembers.userId],
    }),
    index().on(table.ownerId, table.updatedAt, table.id),
    index().on(table.shareOrgId, table.ownerId),
    index('assessments_shared')
      .on(table.updatedAt, table.id)
      .where(sql`${table.shareScope} <> 'private'`),
    check(
      'assessments_title_length',
      hasLength(table.title, 1, limits.assessmentTitleMaxLength),
    ),
    check(
      'assessments_share_org',
      sql`(${table.shareScope} in ('private', 'public')) = (${table.shareOrgId} is null)`,
    ),
  ],
);

/** The content of a question, which a session copies when it starts. */
export const questionContentColumns = () => ({
  position: integer().notNull(),
  type: questionType().notNull(),
  prompt: text().notNull(),
  choices: text().array().notNull().default([]),
  /** Null for a question without a correct answer. */
  correctAnswer: text(),
  acceptedAnswers: text().array().notNull().default([]),
  /** Text, so that it is compared as an exact rational. Null means 0. */
  tolerance: text(),
  requiresExactForm: boolean().notNull().default(false),
  explanation: text(),
  points: integer().notNull(),
});

export const questions = pgTable(
  'questions',
  {
    id: idColumn(),
    assessmentId: uuid()
      .notNull()
      .references(() => assessments.id, { onDelete: 'cascade' }),
    ...questionContentColumns(),
  },
  table => [
    unique().on(table.assessmentId, table.position),
    check(
      'questions_points_range',
      isBetween(table.points, limits.minPoints, limits.maxPoints),
    ),
    check(
      'questions_prompt_length',
      hasLength(table.prompt, 1, limits.promptMaxLength),
    ),
  ],
);

export const questionStandards = pgTable(
  'question_standards',
  {
    questionId: uuid()
      .notNull()
      .references(() => questions.id, { onDelete: 'cascade' }),
    standardId: uuid()
      .notNull()
      .references(() => standards.id),
    /** The tag's index in the question's `standardIds`. */
    position: integer().notNull().default(0),
  },
  table => [
    primaryKey({ columns: [table.questionId, table.standardId] }),
    index().on(table.standardId),
  ],
);
