import { z } from 'zod';
import {
  launchMode,
  questionRunState,
  sessionState,
} from '../../db/schema/index.ts';
import {
  createListSchema,
  idSchema,
  instantSchema,
} from '../../http/schemas.ts';
import {
  assessmentFormatSchema,
  assessmentKindSchema,
  questionTypeSchema,
} from '../assessments/schemas.ts';

export const launchModeSchema = z
  .enum(launchMode.enumValues)
  .meta({ id: 'LaunchMode' });

/** What both roles may know of a session. */
export const sessionFields = {
  id: idSchema,
  classId: idSchema,
  className: z.string(),
  title: z.string(),
  format: z
    .union([assessmentFormatSchema, z.null()])
    .describe('Null for a session that was created without an assessment.'),
  kind: assessmentKindSchema,
  state: z.enum(sessionState.enumValues),
  launchMode: launchModeSchema,
  showFeedback: z.boolean(),
  startedAt: instantSchema.nullable(),
  endedAt: instantSchema.nullable(),
};

/** What both roles may know of a launched question. */
export const questionFields = {
  id: idSchema,
  position: z.int().describe('Zero-based.'),
  type: questionTypeSchema,
  prompt: z.string().describe('Empty for an ad hoc question asked aloud.'),
  choices: z.array(z.string()).describe('Empty unless type is mc.'),
  requiresExactForm: z.boolean(),
  points: z.int(),
  isScored: z.boolean(),
};

const scoreOverrideSchema = z
  .object({
    normalizedAnswer: z.string(),
    answer: z.string(),
    isCorrect: z.boolean(),
  })
  .meta({ id: 'ScoreOverride' });

export const sessionQuestionSchema = z
  .object({
    ...questionFields,
    correct: z.string().nullable(),
    originalCorrect: z.string().nullable().describe('Before any regrade.'),
    acceptedAnswers: z.array(z.string()),
    tolerance: z.number().nullable(),
    explanation: z.string().nullable(),
    scoreOverrides: z.array(scoreOverrideSchema),
    correctAnswers: z
      .array(z.string())
      .describe('The answers to display as correct, after overrides.'),
    standardIds: z.array(idSchema),
    standards: z.array(
      z.object({ id: idSchema, code: z.string(), description: z.string() }),
    ),
    isAdHoc: z.boolean(),
    isGradable: z
      .boolean()
      .describe('False for poll questions and open-ended questions.'),
    isExcluded: z.boolean(),
    wasFeedbackShown: z
      .boolean()
      .describe('Whether students could already see the correct answer.'),
  })
  .meta({ id: 'SessionQuestion' });

export const sessionHeaderSchema = z
  .object({ ...sessionFields, assessmentId: idSchema.nullable() })
  .meta({ id: 'SessionHeader' });

export const sessionSchema = z
  .object({
    ...sessionHeaderSchema.shape,
    questions: z.array(sessionQuestionSchema),
  })
  .meta({ id: 'Session' });

export const questionRunSchema = z
  .object({
    id: idSchema,
    sessionId: idSchema,
    questionId: idSchema,
    runNumber: z.int().describe('1, or higher for a repeat of the question.'),
    state: z.enum(questionRunState.enumValues),
    openedAt: instantSchema,
    closedAt: instantSchema.nullable(),
  })
  .meta({ id: 'QuestionRun' });

export const questionRunListSchema = createListSchema(
  'QuestionRunList',
  questionRunSchema,
);

export const adHocQuestionSchema = z
  .object({ question: sessionQuestionSchema, questionRun: questionRunSchema })
  .meta({ id: 'AdHocQuestion' });

export const liveSessionListSchema = createListSchema(
  'LiveSessionList',
  z
    .object({
      ...sessionFields,
      assessmentId: idSchema.nullable().describe('Null for a student.'),
      questionCount: z.int(),
      participation: z
        .object({
          enrolledCount: z.int(),
          answeredCount: z
            .int()
            .nullable()
            .describe(
              'Students who answered an open question; null if none is open.',
            ),
        })
        .nullable()
        .describe('Null for a student.'),
    })
    .meta({ id: 'LiveSession' }),
);
