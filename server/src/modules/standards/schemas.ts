import { z } from 'zod';
import { standardFramework, standardSubject } from '../../db/schema/index.ts';
import {
  createPageSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
} from '../../http/schemas.ts';
import { limits } from '../../limits.ts';
import { GRADES } from './grades.ts';

const frameworkSchema = z
  .enum(standardFramework.enumValues)
  .meta({ id: 'StandardFramework' });

const subjectSchema = z
  .enum(standardSubject.enumValues)
  .meta({ id: 'StandardSubject' });

export const standardSchema = z
  .object({
    id: idSchema,
    framework: frameworkSchema,
    code: z.string(),
    description: z.string(),
    subject: subjectSchema.nullable(),
    grade: z.string().nullable().describe('A grade, or a band such as 6-8'),
    ownerId: idSchema.nullable(),
  })
  .meta({ id: 'Standard' });

export const standardPageSchema = createPageSchema(
  'StandardPage',
  standardSchema
    .extend({ isRecent: z.boolean() })
    .meta({ id: 'StandardMatch' }),
);

export const standardFiltersSchema = z.object({
  query: createTextSchema(limits.searchQueryMaxLength).optional(),
  framework: frameworkSchema.optional(),
  subject: subjectSchema.optional(),
  grade: z.enum(GRADES).meta({ id: 'Grade' }).optional(),
  cursor: z
    .string()
    .regex(/^\d{1,6}$/)
    .transform(Number)
    .optional(),
});

export const targetRequestSchema = z
  .object({
    code: createRequiredTextSchema(limits.targetCodeMaxLength),
    description: createRequiredTextSchema(limits.targetDescriptionMaxLength),
  })
  .meta({ id: 'TargetRequest' });

export type Standard = z.infer<typeof standardSchema>;
export type StandardSubject = z.infer<typeof subjectSchema>;
export type StandardFilters = z.infer<typeof standardFiltersSchema>;
export type TargetRequest = z.infer<typeof targetRequestSchema>;
