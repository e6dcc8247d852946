import { z } from 'zod';
import {
  codeSchema,
  createListSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
  instantSchema,
} from '../../http/schemas.ts';
import { limits } from '../../limits.ts';

const classFields = {
  id: idSchema,
  name: z.string(),
  period: z.string().nullable(),
  subject: z.string(),
  archived: z.boolean(),
  createdAt: instantSchema,
};

export const classSchema = z
  .object({
    ...classFields,
    teacherId: idSchema,
    joinCode: z.string(),
    studentCount: z.int(),
    openFlagCount: z.int(),
    flaggedStudentCount: z.int(),
  })
  .meta({ id: 'Class' });

/** Omits the class's aggregates, and the join code so that a replaced code stays secret. */
export const studentClassSchema = z
  .object({
    ...classFields,
    teacherId: idSchema.nullable(),
    teacherName: z.string().nullable(),
    joinedAt: instantSchema,
    averagePct: z
      .number()
      .nullable()
      .describe("The mean of the student's own session scores"),
  })
  .meta({ id: 'StudentClass' });

export const classListSchema = createListSchema(
  'ClassList',
  z.union([classSchema, studentClassSchema]),
);

export const rosterStudentSchema = z
  .object({
    studentId: idSchema,
    displayName: z
      .string()
      .describe('`rosterName` if it is set, otherwise `accountName`'),
    accountName: z.string(),
    rosterName: z.string().nullable(),
    joinedAt: instantSchema,
    openFlagCount: z.int(),
    isResetAllowed: z.boolean(),
  })
  .meta({ id: 'RosterStudent' });

export const rosterSchema = createListSchema('Roster', rosterStudentSchema);

export const classRequestSchema = z
  .object({
    name: createRequiredTextSchema(limits.classNameMaxLength),
    period: createOptionalTextSchema(limits.periodMaxLength),
    subject: createRequiredTextSchema(limits.subjectMaxLength),
  })
  .meta({ id: 'ClassRequest' });

export const joinClassRequestSchema = z
  .object({ joinCode: codeSchema })
  .meta({ id: 'JoinClassRequest' });

export const rosterNameRequestSchema = z
  .object({ rosterName: createOptionalTextSchema(limits.displayNameMaxLength) })
  .meta({ id: 'RosterNameRequest' });

export const enrollmentParamsSchema = z.object({
  id: idSchema,
  studentId: idSchema,
});

export const classChangedSchema = z.object({ classId: idSchema });

export const enrollmentChangedSchema = z.object({
  classId: idSchema,
  studentId: idSchema,
  isEnrolled: z.boolean(),
});

export type ClassRequest = z.infer<typeof classRequestSchema>;
