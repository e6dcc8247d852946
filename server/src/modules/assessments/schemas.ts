import { z } from 'zod';
import {
  assessmentFormat,
  assessmentKind,
  questionType,
  shareScope,
} from '../../db/schema/index.ts';
import {
  createPageSchema,
  idSchema,
  instantSchema,
} from '../../http/schemas.ts';
import { standardSchema } from '../standards/schemas.ts';

export const assessmentFormatSchema = z
  .enum(assessmentFormat.enumValues)
  .meta({ id: 'AssessmentFormat' });

export const assessmentKindSchema = z
  .enum(assessmentKind.enumValues)
  .meta({ id: 'AssessmentKind' });

export const shareScopeSchema = z
  .enum(shareScope.enumValues)
  .meta({ id: 'ShareScope' });

export const questionTypeSchema = z
  .enum(questionType.enumValues)
  .meta({ id: 'QuestionType' });

const questionSchema = z
  .object({
    id: idSchema,
    assessmentId: idSchema,
    position: z.int(),
    type: questionTypeSchema,
    prompt: z.string(),
    choices: z.array(z.string()),
    correct: z.string().nullable(),
    acceptedAnswers: z.array(z.string()),
    tolerance: z.number().nullable(),
    requiresExactForm: z.boolean(),
    explanation: z.string().nullable(),
    points: z.int(),
    standardIds: z.array(idSchema),
  })
  .meta({ id: 'Question' });

const assessmentHeaderSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  ownerName: z.string(),
  title: z.string(),
  format: assessmentFormatSchema,
  kind: assessmentKindSchema,
  shareScope: shareScopeSchema,
  shareOrgId: idSchema.nullable(),
  sourceAssessmentId: idSchema.nullable(),
  updatedAt: instantSchema,
  standards: z
    .array(standardSchema)
    .describe('The distinct tags, in question order'),
});

export const assessmentSchema = assessmentHeaderSchema
  .extend({ questions: z.array(questionSchema) })
  .meta({ id: 'Assessment' });

export const assessmentSummaryPageSchema = createPageSchema(
  'AssessmentSummaryPage',
  assessmentHeaderSchema
    .extend({ questionCount: z.int() })
    .meta({ id: 'AssessmentSummary' }),
);
