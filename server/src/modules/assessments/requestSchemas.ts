import { z } from 'zod';
import { cursorSchema } from '../../http/cursor.ts';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
} from '../../http/schemas.ts';
import { limits } from '../../limits.ts';
import { checkAssessmentRules } from './rules.ts';
import {
  assessmentFormatSchema,
  assessmentKindSchema,
  questionTypeSchema,
  shareScopeSchema,
} from './schemas.ts';

const titleSchema = createRequiredTextSchema(limits.assessmentTitleMaxLength);

const questionRequestSchema = z
  .object({
    id: idSchema.optional().describe('Send it back to keep it across saves'),
    type: questionTypeSchema,
    prompt: createRequiredTextSchema(limits.promptMaxLength),
    choices: z
      .array(createRequiredTextSchema(limits.choiceMaxLength))
      .max(limits.maxChoices)
      .default([]),
    correct: createTextSchema(limits.acceptedAnswerMaxLength)
      .nullable()
      .default(null)
      .describe('Null makes a short-text question open-ended'),
    acceptedAnswers: z
      .array(createRequiredTextSchema(limits.acceptedAnswerMaxLength))
      .max(limits.maxAcceptedAnswers)
      .default([]),
    tolerance: z
      .number()
      .min(0)
      .max(limits.maxTolerance)
      .nullable()
      .default(null),
    requiresExactForm: z.boolean().default(false),
    explanation: createOptionalTextSchema(limits.explanationMaxLength),
    points: z.int().min(limits.minPoints).max(limits.maxPoints),
    standardIds: z
      .array(idSchema)
      .max(limits.maxStandardsPerQuestion)
      .default([]),
  })
  .meta({ id: 'QuestionRequest' });

const assessmentContentSchema = z.object({
  title: titleSchema,
  format: assessmentFormatSchema,
  kind: assessmentKindSchema,
  shareScope: shareScopeSchema.default('private'),
  shareOrgId: idSchema.nullable().default(null),
  questions: z
    .array(questionRequestSchema)
    .max(limits.maxQuestionsPerAssessment),
});

export const assessmentRequestSchema = assessmentContentSchema
  .extend({
    id: idSchema
      .optional()
      .describe(
        'With an id, a repeated request gets 409 and creates no duplicate',
      ),
  })
  .superRefine(checkAssessmentRules)
  .meta({ id: 'AssessmentRequest' });

export const assessmentUpdateRequestSchema = assessmentContentSchema
  .extend({
    updatedAt: z.iso
      .datetime({ offset: true })
      .transform(text => new Date(text))
      .describe('The updatedAt of the version that was edited'),
  })
  .superRefine(checkAssessmentRules)
  .meta({ id: 'AssessmentUpdateRequest' });

export const copyRequestSchema = z
  .object({ title: titleSchema.optional() })
  .meta({ id: 'AssessmentCopyRequest' });

export const assessmentFiltersSchema = z.object({
  query: createTextSchema(limits.searchQueryMaxLength).optional(),
  format: assessmentFormatSchema.optional(),
  kind: assessmentKindSchema.optional(),
  cursor: cursorSchema.optional(),
});

export type QuestionRequest = z.infer<typeof questionRequestSchema>;
export type AssessmentContent = z.infer<typeof assessmentContentSchema>;
export type AssessmentRequest = z.infer<typeof assessmentRequestSchema>;
export type AssessmentUpdateRequest = z.infer<
  typeof assessmentUpdateRequestSchema
>;
export type AssessmentFilters = z.infer<typeof assessmentFiltersSchema>;
