import { z } from 'zod';
import { idSchema, instantSchema } from '../../http/schemas.ts';
import { questionRunSchema } from './schemas.ts';

const sessionEventSchema = z
  .object({ sessionId: idSchema, classId: idSchema })
  .meta({ id: 'SessionEvent' });

const questionRunEventSchema = z
  .object({ sessionId: idSchema, questionRuns: z.array(questionRunSchema) })
  .meta({ id: 'QuestionRunEvent' });

export const sessionEventSchemas = {
  sessionStarted: sessionEventSchema,
  sessionEnded: sessionEventSchema,
  /** After a regrade or a change of `showFeedback`. */
  sessionUpdated: sessionEventSchema,
  sessionDeleted: sessionEventSchema,
  questionOpened: questionRunEventSchema,
  questionClosed: questionRunEventSchema,
  presenceChanged: z
    .object({
      sessionId: idSchema,
      connectedStudentIds: z.array(idSchema),
      serverTime: instantSchema,
    })
    .meta({
      id: 'PresenceEvent',
      description: 'The complete list. The latest serverTime is current.',
    }),
};
