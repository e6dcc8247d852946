import { z } from 'zod';
import {
  createRequiredTextSchema,
  idSchema,
  instantSchema,
} from '../../http/schemas.ts';
import { limits } from '../../limits.ts';

export const responseInputSchema = z
  .object({ answer: createRequiredTextSchema(limits.answerMaxLength) })
  .meta({ id: 'ResponseInput' });

export const studentResponseSchema = z
  .object({
    id: idSchema,
    questionRunId: idSchema,
    answer: z.string(),
    revision: z.int(),
    submittedAt: instantSchema,
  })
  .meta({
    id: 'StudentResponse',
    description: "A student's own stored answer, without its result.",
  });

export const tileSchema = z
  .object({
    studentId: idSchema,
    state: z.enum(['correct', 'wrong', 'waiting', 'answered']),
    answer: z.string().nullable(),
    normalizedAnswer: z.string().nullable(),
    revision: z.int().describe('0 while waiting. The highest is current.'),
  })
  .meta({ id: 'Tile' });

export const responseCountsSchema = z
  .object({
    enrolledCount: z.int(),
    answeredCount: z.int(),
    correctCount: z.int(),
  })
  .meta({ id: 'ResponseCounts' });

export const responseEventSchemas = {
  responseReceived: z
    .object({
      sessionId: idSchema,
      questionRunId: idSchema,
      tile: tileSchema,
      responseCounts: responseCountsSchema,
    })
    .meta({ id: 'ResponseReceivedEvent' }),
  responseSaved: z
    .object({
      sessionId: idSchema,
      questionId: idSchema,
      response: studentResponseSchema,
    })
    .meta({
      id: 'ResponseSavedEvent',
      description: 'To a student who is signed in on more than one device.',
    }),
};

export type Tile = z.infer<typeof tileSchema>;
export type ResponseCounts = z.infer<typeof responseCountsSchema>;
