import { z } from 'zod';
import { assessmentKind } from '../../db/schema/index.ts';
import { idSchema } from '../../http/schemas.ts';
import { describeIssue } from '../../http/validation.ts';

const instantParameterSchema = z.iso
  .datetime({ offset: true })
  .transform(text => new Date(text))
  .refine(
    instant =>
      instant.getUTCFullYear() >= 1 && instant.getUTCFullYear() <= 9999,
    describeIssue('invalid', 'expected a year from 1 to 9999'),
  );

function isTimeZone(timeZone: string) {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const sessionFilterSchema = z
  .object({
    from: instantParameterSchema
      .optional()
      .describe('Sessions started at or after this instant.'),
    to: instantParameterSchema
      .optional()
      .describe('Sessions started before this instant.'),
    kind: z.enum(assessmentKind.enumValues).optional(),
  })
  .refine(
    ({ from, to }) => !from || !to || from < to,
    describeIssue('invalidRange', 'must be later than from', ['to']),
  );

export const progressQuerySchema = sessionFilterSchema.safeExtend({
  classId: idSchema.optional(),
});

export const csvQuerySchema = z.object({
  language: z.enum(['en', 'es']).default('en'),
  timeZone: z
    .string()
    .refine(isTimeZone, describeIssue('invalid', 'expected an IANA time zone'))
    .default('UTC'),
});

export const classCsvQuerySchema = sessionFilterSchema.safeExtend(
  csvQuerySchema.shape,
);

export const standardParamsSchema = z.object({
  id: idSchema,
  standardId: idSchema,
});

export type SessionFilter = z.infer<typeof sessionFilterSchema>;
export type ProgressQuery = z.infer<typeof progressQuerySchema>;
export type CsvQuery = z.infer<typeof csvQuerySchema>;
