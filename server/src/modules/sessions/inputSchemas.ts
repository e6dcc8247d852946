import { z } from 'zod';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  storableStringSchema,
} from '../../http/schemas.ts';
import { limits } from '../../limits.ts';
import { checkChoices } from '../assessments/rules.ts';
import { questionTypeSchema } from '../assessments/schemas.ts';
import { launchModeSchema } from './schemas.ts';

// Unicode normalization expands a character to at most three.
const normalizedAnswerSchema = storableStringSchema
  .min(1)
  .max(limits.answerMaxLength * 3);

export const sessionInputSchema = z
  .object({
    classId: idSchema,
    assessmentId: idSchema.nullish(),
    title: createRequiredTextSchema(limits.assessmentTitleMaxLength)
      .optional()
      .describe("Used without an assessment, in the teacher's language."),
    launchMode: launchModeSchema,
    showFeedback: z.boolean(),
  })
  .meta({ id: 'SessionInput' });

export const sessionUpdateSchema = z
  .object({ showFeedback: z.boolean() })
  .meta({ id: 'SessionUpdate' });

export const launchInputSchema = z
  .object({
    questionIds: z.array(idSchema).min(1).max(limits.maxQuestionsPerSession),
  })
  .meta({ id: 'LaunchInput' });

export const adHocQuestionInputSchema = z
  .object({
    type: questionTypeSchema,
    prompt: createTextSchema(limits.promptMaxLength).optional(),
    choices: z
      .array(createRequiredTextSchema(limits.choiceMaxLength))
      .max(limits.maxChoices)
      .optional(),
    correct: createOptionalTextSchema(limits.acceptedAnswerMaxLength),
    points: z.int().min(limits.minPoints).max(limits.maxPoints).optional(),
    standardIds: z
      .array(idSchema)
      .max(limits.maxStandardsPerQuestion)
      .optional(),
  })
  .superRefine(({ type, choices = [] }, context) => {
    if (type === 'mc') {
      checkChoices(choices, ['choices']).forEach(issue =>
        context.addIssue(issue),
      );
    }
  })
  .meta({ id: 'AdHocQuestionInput' });

export const sessionQuestionUpdateSchema = z
  .object({
    correct: createRequiredTextSchema(limits.acceptedAnswerMaxLength)
      .nullish()
      .describe('The new correct answer. Null restores originalCorrect.'),
    isExcluded: z.boolean().optional(),
  })
  .meta({ id: 'SessionQuestionUpdate' });

export const scoreOverrideInputSchema = z
  .object({
    normalizedAnswer: normalizedAnswerSchema,
    isCorrect: z.boolean().nullable().describe('Null removes the override.'),
  })
  .meta({ id: 'ScoreOverrideInput' });

export const acceptedAnswerInputSchema = z
  .object({ answer: createRequiredTextSchema(limits.acceptedAnswerMaxLength) })
  .meta({ id: 'AcceptedAnswerInput' });

export type SessionInput = z.infer<typeof sessionInputSchema>;
export type AdHocQuestionInput = z.infer<typeof adHocQuestionInputSchema>;
export type SessionQuestionUpdate = z.infer<typeof sessionQuestionUpdateSchema>;
export type ScoreOverrideInput = z.infer<typeof scoreOverrideInputSchema>;
