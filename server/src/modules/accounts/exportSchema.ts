import { z } from 'zod';
import { instantSchema } from '../../http/schemas.ts';
import {
  passwordResetSchema,
  resetPermissionSchema,
  userSchema,
} from './schemas.ts';

const text = z.string();

const classSchema = z.object({
  name: text,
  period: text.nullable(),
  subject: text,
});

const questionSchema = z.object({
  type: text,
  prompt: text,
  choices: z.array(text),
  correctAnswer: text.nullable(),
  acceptedAnswers: z.array(text),
  tolerance: text.nullable(),
  requiresExactForm: z.boolean(),
  explanation: text.nullable(),
  points: z.int(),
  standardCodes: z.array(text),
});

const teacherDataSchema = z.object({
  classes: z.array(
    classSchema.extend({ archived: z.boolean(), createdAt: instantSchema }),
  ),
  orgs: z.array(z.object({ name: text, type: text, joinedAt: instantSchema })),
  customTargets: z.array(z.object({ code: text, description: text })),
  assessments: z.array(
    z.object({
      title: text,
      format: text,
      kind: text,
      shareScope: text,
      updatedAt: instantSchema,
      questions: z.array(questionSchema),
    }),
  ),
  flags: z.array(
    z.object({
      className: text,
      studentName: text,
      note: text,
      resolved: z.boolean(),
      createdAt: instantSchema,
    }),
  ),
});

const studentDataSchema = z.object({
  classes: z.array(
    classSchema.extend({
      joinedAt: instantSchema,
      removedAt: instantSchema.nullable(),
    }),
  ),
  responses: z.array(
    z.object({
      className: text,
      sessionTitle: text,
      prompt: text,
      answer: text,
      /** Null while the result is withheld, and for an unscored question. */
      isCorrect: z.boolean().nullable(),
      submittedAt: instantSchema,
    }),
  ),
  goals: z.array(
    z.object({ standardCode: text, targetPct: z.int(), dueDate: text }),
  ),
  resetPermissions: z.array(resetPermissionSchema),
});

export const accountExportSchema = z
  .object({
    exportedAt: instantSchema,
    user: userSchema,
    passwordResets: z.array(passwordResetSchema),
    teacherData: teacherDataSchema.nullable(),
    studentData: studentDataSchema.nullable(),
  })
  .meta({ id: 'AccountExport' });
