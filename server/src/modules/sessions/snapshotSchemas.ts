import { z } from 'zod';
import { idSchema, instantSchema } from '../../http/schemas.ts';
import { flagSchema } from '../flags/schemas.ts';
import {
  responseCountsSchema,
  studentResponseSchema,
  tileSchema,
} from '../responses/schemas.ts';
import {
  questionFields,
  questionRunSchema,
  sessionFields,
  sessionHeaderSchema,
  sessionQuestionSchema,
} from './schemas.ts';

const sessionStudentSchema = z
  .object({ id: idSchema, displayName: z.string(), isConnected: z.boolean() })
  .meta({ id: 'SessionStudent' });

const teacherQuestionRunSchema = z
  .object({
    ...questionRunSchema.shape,
    tiles: z.array(tileSchema).describe('One per student, in the same order.'),
    responseCounts: responseCountsSchema,
  })
  .meta({ id: 'TeacherQuestionRun' });

export const teacherSnapshotSchema = z
  .object({
    session: sessionHeaderSchema,
    joinCode: z.string(),
    questions: z.array(sessionQuestionSchema),
    students: z.array(sessionStudentSchema).describe('Enrolled, by name.'),
    questionRuns: z.array(teacherQuestionRunSchema).describe('Oldest first.'),
    flags: z.array(flagSchema).describe("The class's open flags."),
    serverTime: instantSchema,
  })
  .meta({ id: 'TeacherSnapshot' });

const feedbackSchema = z
  .object({
    isCorrect: z
      .boolean()
      .nullable()
      .describe('Null when the question is unscored or was not answered.'),
    score: z.int(),
    correct: z.string().nullable(),
    explanation: z.string().nullable(),
    isExcluded: z.boolean(),
  })
  .meta({ id: 'Feedback' });

const studentQuestionSchema = z
  .object({
    ...questionFields,
    questionRun: questionRunSchema,
    response: z
      .union([studentResponseSchema, z.null()])
      .describe(
        'While open, the answer to this run; once closed, the answer that counts.',
      ),
    isClosedBeforeJoin: z
      .boolean()
      .describe(
        'Also true if it ran while the student was removed. Such a question is left out of the score.',
      ),
    previousAnswer: z
      .string()
      .nullable()
      .describe('While a repeat is open, the latest answer to an earlier run.'),
    feedback: z
      .union([feedbackSchema, z.null()])
      .describe('Null unless the question is closed and showFeedback is on.'),
  })
  .meta({ id: 'StudentQuestion' });

const studentScoreSchema = z
  .object({
    earnedPoints: z.number(),
    possiblePoints: z.number(),
    scorePct: z.number().nullable(),
  })
  .meta({ id: 'StudentScore' });

export const studentSnapshotSchema = z
  .object({
    session: z.object(sessionFields).meta({ id: 'StudentSession' }),
    questionCount: z.int().describe('While live, includes unlaunched ones.'),
    questions: z.array(studentQuestionSchema).describe('Launched, in order.'),
    score: z
      .union([studentScoreSchema, z.null()])
      .describe('Null until the session ends, and without scored answers.'),
    serverTime: instantSchema,
  })
  .meta({ id: 'StudentSnapshot' });
