import { z } from 'zod';
import {
  createPageSchema,
  idSchema,
  instantSchema,
} from '../../http/schemas.ts';
import { tileSchema } from '../responses/schemas.ts';
import {
  sessionFields,
  sessionHeaderSchema,
  sessionQuestionSchema,
} from '../sessions/schemas.ts';

export const percentageSchema = z
  .number()
  .nullable()
  .describe('0 to 100, unrounded. Null without enough data.');

const pointFields = { earnedPoints: z.int(), possiblePoints: z.int() };

const masteryTotalsSchema = z
  .object({
    questionCount: z.int(),
    ...pointFields,
    masteryPct: percentageSchema,
  })
  .meta({ id: 'MasteryTotals' });

export const masterySchema = masteryTotalsSchema
  .extend({ standardId: idSchema, code: z.string(), description: z.string() })
  .meta({ id: 'Mastery' });

const masteryListSchema = z
  .array(masterySchema)
  .describe('Lowest first; those without enough data last.');

const sessionScoreSchema = z.object({
  ...pointFields,
  scorePct: percentageSchema,
});

const rosterFields = {
  studentId: idSchema,
  displayName: z.string(),
  isFlagged: z.boolean().describe('Whether the student has an open flag.'),
};

const endedSessionSchema = z.object({
  id: idSchema,
  title: z.string(),
  format: sessionFields.format,
  kind: sessionFields.kind,
  startedAt: instantSchema,
});

const classSessionSchema = endedSessionSchema
  .extend({ participantCount: z.int(), averagePct: percentageSchema })
  .meta({ id: 'ClassSession' });

const pastSessionSchema = classSessionSchema
  .extend({
    assessmentId: idSchema
      .nullable()
      .describe('Null for an ad hoc session or a deleted assessment.'),
  })
  .meta({ id: 'PastSession' });

export const classSessionPageSchema = createPageSchema(
  'ClassSessionPage',
  pastSessionSchema,
);

const scoredSessionSchema = endedSessionSchema
  .extend({
    classId: idSchema,
    className: z.string(),
    hasResponses: z.boolean(),
    ...sessionScoreSchema.shape,
  })
  .meta({ id: 'ScoredSession' });

const questionResultSchema = sessionQuestionSchema
  .extend({
    isLaunched: z.boolean(),
    answeredCount: z.int(),
    correctCount: z.int(),
    accuracyPct: percentageSchema,
    tiles: z
      .array(tileSchema)
      .describe("Each enrolled student's latest answer across all runs."),
  })
  .meta({ id: 'QuestionResult' });

const studentResultSchema = sessionScoreSchema
  .extend({
    ...rosterFields,
    hasResponses: z.boolean(),
    hasJoinedLater: z
      .boolean()
      .describe('Whether the student first joined after the session ended.'),
    unansweredQuestionIds: z
      .array(idSchema)
      .describe('The scored questions that earned 0 for lack of an answer.'),
  })
  .meta({ id: 'StudentResult' });

const lowestAccuracyQuestionSchema = z
  .object({
    questionId: idSchema,
    answer: z.string().describe('The most common wrong answer.'),
    studentIds: z.array(idSchema).describe('The students who gave it.'),
  })
  .meta({ id: 'LowestAccuracyQuestion' });

export const sessionResultsSchema = z
  .object({
    session: sessionHeaderSchema,
    averagePct: percentageSchema,
    participantCount: z.int(),
    questions: z.array(questionResultSchema),
    students: z.array(studentResultSchema).describe('Enrolled, by name.'),
    standards: masteryListSchema,
    lowestAccuracyQuestion: z
      .union([lowestAccuracyQuestionSchema, z.null()])
      .describe('Null when no scored question has a wrong answer.'),
  })
  .meta({ id: 'SessionResults' });

const studentMasterySchema = masteryTotalsSchema
  .extend(rosterFields)
  .meta({ id: 'StudentMastery' });

const masteryCellSchema = masterySchema
  .pick({ standardId: true, questionCount: true, masteryPct: true })
  .meta({ id: 'MasteryCell' });

const classStudentSchema = studentMasterySchema
  .extend({
    standards: z
      .array(masteryCellSchema)
      .describe('The standards on which the student has a counted question.'),
  })
  .meta({ id: 'ClassStudentMastery' });

export const classAnalyticsSchema = z
  .object({
    className: z.string(),
    standards: masteryListSchema,
    sessions: z.array(classSessionSchema).describe('Ended, oldest first.'),
    students: z.array(classStudentSchema).describe('Lowest mastery first.'),
  })
  .meta({ id: 'ClassAnalytics' });

const standardQuestionSchema = z
  .object({
    id: idSchema,
    sessionId: idSchema,
    sessionTitle: z.string(),
    startedAt: instantSchema,
    position: z.int(),
    prompt: z.string(),
    ...sessionScoreSchema.shape,
  })
  .meta({ id: 'StandardQuestion' });

export const standardAnalyticsSchema = z
  .object({
    className: z.string(),
    mastery: masterySchema,
    recentMastery: masteryTotalsSchema,
    sessions: z
      .array(
        endedSessionSchema
          .extend({ scorePct: z.number() })
          .meta({ id: 'StandardSession' }),
      )
      .describe("The class's pooled points on the standard, oldest first."),
    questions: z.array(standardQuestionSchema).describe('Newest first.'),
    students: z.array(studentMasterySchema).describe('Lowest mastery first.'),
  })
  .meta({ id: 'StandardAnalytics' });

export const studentProfileSchema = z
  .object({
    className: z.string(),
    displayName: z.string(),
    overallMastery: masteryTotalsSchema,
    standards: masteryListSchema,
    sessions: z
      .array(scoredSessionSchema)
      .describe('Ended since the student joined, oldest first.'),
  })
  .meta({ id: 'StudentProfile' });

export const progressSchema = z
  .object({
    classes: z
      .array(z.object({ id: idSchema, name: z.string() }))
      .describe('Past and present, whatever the filter.'),
    standards: masteryListSchema,
    sessions: z
      .array(scoredSessionSchema)
      .describe('Ended sessions in which the student answered, oldest first.'),
  })
  .meta({ id: 'Progress' });

export type MasteryTotals = z.infer<typeof masteryTotalsSchema>;
export type Mastery = z.infer<typeof masterySchema>;
export type SessionScore = z.infer<typeof sessionScoreSchema>;
export type QuestionResult = z.infer<typeof questionResultSchema>;
export type SessionResults = z.infer<typeof sessionResultsSchema>;
