import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { limits } from '../../limits.ts';
import type { ScoreOverride } from '../../modules/scoring/index.ts';
import { users } from './accounts.ts';
import {
  assessmentFormat,
  assessmentKind,
  assessments,
  questionContentColumns,
} from './assessments.ts';
import { classes } from './classes.ts';
import { hasLength, idColumn, instantColumn, isBetween } from './columns.ts';
import { standards } from './standards.ts';

export const sessionState = pgEnum('session_state', ['draft', 'live', 'ended']);

export const launchMode = pgEnum('launch_mode', ['sequential', 'concurrent']);

export const questionRunState = pgEnum('question_run_state', [
  'open',
  'closed',
]);

/** `title`, `format` and `kind` are copies, so they outlive the assessment. */
export const sessions = pgTable(
  'sessions',
  {
    id: idColumn(),
    classId: uuid()
      .notNull()
      .references(() => classes.id, { onDelete: 'cascade' }),
    assessmentId: uuid().references(() => assessments.id, {
      onDelete: 'set null',
    }),
    title: text().notNull(),
    /** Null for a session that was created without an assessment. */
    format: assessmentFormat(),
    kind: assessmentKind().notNull(),
    state: sessionState().notNull(),
    launchMode: launchMode().notNull(),
    showFeedback: boolean().notNull(),
    createdAt: instantColumn().notNull(),
    startedAt: instantColumn(),
    endedAt: instantColumn(),
    /** The `invalidate_stored_totals` trigger clears it when a question is regraded. */
    hasStoredTotals: boolean().notNull().default(false),
  },
  table => [
    index().on(table.classId, table.startedAt),
    index().on(table.assessmentId),
    uniqueIndex('sessions_live_class')
      .on(table.classId)
      .where(sql`${table.state} = 'live'`),
    index('sessions_pending_totals')
      .on(table.id)
      .where(sql`${table.state} = 'ended' and not ${table.hasStoredTotals}`),
    check(
      'sessions_started_at',
      sql`(${table.state} = 'draft') = (${table.startedAt} is null)`,
    ),
    check(
      'sessions_ended_at',
      sql`(${table.state} = 'ended') = (${table.endedAt} is not null)`,
    ),
  ],
);

/** A question as it was when the session started, with its regrades. */
export const sessionQuestions = pgTable(
  'session_questions',
  {
    id: idColumn(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    /** Null for an ad hoc question. Not a foreign key: editing the assessment changes no session. */
    sourceQuestionId: uuid(),
    ...questionContentColumns(),
    /** `correctAnswer` before any regrade. */
    originalCorrectAnswer: text(),
    /** In this row, so that the answer path reads all scoring rules at once. */
    scoreOverrides: jsonb().$type<ScoreOverride[]>().notNull().default([]),
    /** The stored result of `isQuestionScored`, for SQL. */
    isScored: boolean().notNull(),
    isExcluded: boolean().notNull().default(false),
    wasFeedbackShown: boolean().notNull().default(false),
    /** When the latest run closed. Null before launch and while a run is open. */
    closedAt: instantColumn(),
  },
  table => [
    unique().on(table.sessionId, table.position),
    check(
      'session_questions_points_range',
      isBetween(table.points, limits.minPoints, limits.maxPoints),
    ),
  ],
);

export const sessionQuestionStandards = pgTable(
  'session_question_standards',
  {
    questionId: uuid()
      .notNull()
      .references(() => sessionQuestions.id, { onDelete: 'cascade' }),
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

export const questionRuns = pgTable(
  'question_runs',
  {
    id: idColumn(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    questionId: uuid()
      .notNull()
      .references(() => sessionQuestions.id, { onDelete: 'cascade' }),
    /** 1 for the first run of a question, incremented by each repeat. */
    runNumber: integer().notNull().default(1),
    state: questionRunState().notNull(),
    /** Incremented by each regrade; an answer scored under an older value is not stored. */
    scoringRevision: integer().notNull().default(0),
    openedAt: instantColumn().notNull(),
    closedAt: instantColumn(),
  },
  table => [
    unique().on(table.questionId, table.runNumber),
    index().on(table.sessionId),
    uniqueIndex('question_runs_open_question')
      .on(table.questionId)
      .where(sql`${table.state} = 'open'`),
    check(
      'question_runs_closed_at',
      sql`(${table.state} = 'closed') = (${table.closedAt} is not null)`,
    ),
  ],
);

export const responses = pgTable(
  'responses',
  {
    id: idColumn(),
    questionRunId: uuid()
      .notNull()
      .references(() => questionRuns.id, { onDelete: 'cascade' }),
    studentId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    answer: text().notNull(),
    normalizedAnswer: text().notNull(),
    /** Null when the question is unscored. */
    isCorrect: boolean(),
    score: integer().notNull(),
    /** True once the student has answered a later run of the same question. */
    isSuperseded: boolean().notNull().default(false),
    revision: integer().notNull().default(1),
    submittedAt: instantColumn().notNull(),
  },
  table => [
    unique().on(table.questionRunId, table.studentId),
    // Covers the analytics query: a class's rows are scattered over the table, but adjacent here.
    index('responses_latest')
      .on(table.questionRunId, table.studentId, table.isCorrect)
      .where(sql`not ${table.isSuperseded}`),
    index().on(table.studentId),
    check(
      'responses_answer_length',
      hasLength(table.answer, 1, limits.answerMaxLength),
    ),
    check(
      'responses_score',
      sql`(${table.isCorrect} is true) = (${table.score} > 0)`,
    ),
  ],
);
