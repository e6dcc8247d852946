import { z } from 'zod';
import { cursorSchema } from '../../http/cursor.ts';
import {
  createListSchema,
  createPageSchema,
  createTextSchema,
  idSchema,
  instantSchema,
} from '../../http/schemas.ts';
import { limits } from '../../limits.ts';

const noteSchema = createTextSchema(limits.flagNoteMaxLength);

export const flagSchema = z
  .object({
    id: idSchema,
    classId: idSchema,
    studentId: idSchema,
    studentName: z.string(),
    teacherId: idSchema,
    note: z.string(),
    resolved: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Flag' });

export const flagListSchema = createListSchema('FlagList', flagSchema);

export const flagPageSchema = createPageSchema('FlagPage', flagSchema);

export const flagInputSchema = z
  .object({ studentId: idSchema, note: noteSchema.optional() })
  .meta({ id: 'FlagInput' });

export const flagBatchInputSchema = z
  .object({
    studentIds: z.array(idSchema).min(1).max(limits.maxStudentsPerClass),
    note: noteSchema.optional(),
  })
  .meta({ id: 'FlagBatchInput' });

export const flagUpdateSchema = z
  .object({ note: noteSchema.optional(), resolved: z.boolean().optional() })
  .meta({ id: 'FlagUpdate' });

export const flagQuerySchema = z.object({
  studentId: idSchema.optional(),
  resolved: z.enum(['true', 'false']).optional(),
  cursor: cursorSchema.optional(),
});

const flagEventSchema = z
  .object({ flag: flagSchema })
  .meta({ id: 'FlagEvent' });

export const flagEventSchemas = {
  flagCreated: flagEventSchema,
  flagUpdated: flagEventSchema,
  flagDeleted: flagEventSchema,
};

export type FlagBatchInput = z.infer<typeof flagBatchInputSchema>;
export type FlagUpdate = z.infer<typeof flagUpdateSchema>;
export type FlagQuery = z.infer<typeof flagQuerySchema>;
