import { z } from 'zod';
import { orgType } from '../../db/schema/index.ts';
import {
  codeSchema,
  createListSchema,
  createPageSchema,
  createRequiredTextSchema,
  idSchema,
  instantSchema,
} from '../../http/schemas.ts';
import { limits } from '../../limits.ts';
import { assessmentFiltersSchema } from '../assessments/requestSchemas.ts';
import { shareScopeSchema } from '../assessments/schemas.ts';

const orgTypeSchema = z.enum(orgType.enumValues).meta({ id: 'OrgType' });

const orgNameSchema = createRequiredTextSchema(limits.orgNameMaxLength);

export const orgSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    type: orgTypeSchema,
    inviteCode: z.string(),
    memberCount: z.int(),
    isAdmin: z.boolean().describe('Whether the caller administers the org'),
    ownAssessmentCount: z
      .int()
      .describe('How many assessments the caller shares with the org'),
    createdAt: instantSchema,
  })
  .meta({ id: 'Org' });

export const orgListSchema = createListSchema('OrgList', orgSchema);

export const orgMemberPageSchema = createPageSchema(
  'OrgMemberPage',
  z
    .object({
      userId: idSchema,
      displayName: z.string(),
      isAdmin: z.boolean(),
      joinedAt: instantSchema,
    })
    .meta({ id: 'OrgMember' }),
);

export const createOrgRequestSchema = z
  .object({ name: orgNameSchema, type: orgTypeSchema })
  .meta({ id: 'CreateOrgRequest' });

export const renameOrgRequestSchema = z
  .object({ name: orgNameSchema })
  .meta({ id: 'RenameOrgRequest' });

export const joinOrgRequestSchema = z
  .object({ inviteCode: codeSchema })
  .meta({ id: 'JoinOrgRequest' });

export const memberParamsSchema = z.object({ id: idSchema, userId: idSchema });

export const memberQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/)
    .transform(Number)
    .optional(),
});

export const sharedFiltersSchema = assessmentFiltersSchema.extend({
  shareScope: shareScopeSchema.optional(),
  shareOrgId: idSchema.optional(),
});

export type SharedFilters = z.infer<typeof sharedFiltersSchema>;
export type CreateOrgRequest = z.infer<typeof createOrgRequestSchema>;
