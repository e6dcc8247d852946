import { z } from 'zod';
import {
  createListSchema,
  idSchema,
  instantSchema,
} from '../../http/schemas.ts';
import { describeIssue } from '../../http/validation.ts';
import { limits } from '../../limits.ts';
import { masterySchema, percentageSchema } from '../analytics/schemas.ts';

export const goalInputSchema = z
  .object({
    standardId: idSchema,
    targetPct: z.int().min(limits.minTargetPct).max(limits.maxTargetPct),
    // PostgreSQL's calendar has no year 0.
    dueDate: z.iso
      .date()
      .refine(
        date => !date.startsWith('0000'),
        describeIssue('invalid', 'expected a year from 1 to 9999'),
      ),
  })
  .meta({ id: 'GoalInput' });

export const goalSchema = masterySchema
  .extend({
    id: idSchema,
    targetPct: z.int(),
    dueDate: z.iso.date(),
    createdAt: instantSchema,
    progressPct: percentageSchema,
    isMet: z.boolean(),
  })
  .meta({ id: 'Goal' });

export const goalListSchema = createListSchema('GoalList', goalSchema);

export type GoalInput = z.infer<typeof goalInputSchema>;
