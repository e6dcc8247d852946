import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { assessmentSummaryPageSchema } from '../assessments/schemas.ts';
import { joinOrg, removeMember } from './membership.ts';
import { createOrg, replaceInviteCode, updateOrg } from './orgs.ts';
import { getOrg, listMembers, listOrgs } from './queries.ts';
import {
  createOrgRequestSchema,
  joinOrgRequestSchema,
  memberParamsSchema,
  memberQuerySchema,
  orgListSchema,
  orgMemberPageSchema,
  orgSchema,
  renameOrgRequestSchema,
  sharedFiltersSchema,
} from './schemas.ts';
import { listSharedAssessments } from './sharedLibrary.ts';

export const orgRoutes = [
  defineRoute({
    method: 'post',
    path: '/orgs',
    summary: 'Create a school, district or network',
    access: 'teacher',
    body: createOrgRequestSchema,
    status: 201,
    response: orgSchema,
    handle: ({ context, user, body }) => createOrg(context, user.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/orgs',
    summary: 'List the orgs that the teacher belongs to',
    access: 'teacher',
    response: orgListSchema,
    handle: async ({ context, user }) => ({
      items: await listOrgs(context.db, user.id),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/orgs/join',
    summary: 'Join an org by its invite code',
    access: 'teacher',
    body: joinOrgRequestSchema,
    status: 201,
    response: orgSchema,
    handle: ({ context, user, body }) =>
      joinOrg(context, user.id, body.inviteCode),
  }),
  defineRoute({
    method: 'get',
    path: '/orgs/:id',
    summary: 'Get an org',
    access: 'teacher',
    params: idParamsSchema,
    response: orgSchema,
    handle: ({ context, user, params }) =>
      getOrg(context.db, user.id, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/orgs/:id',
    summary: 'Rename an org, as its admin',
    access: 'teacher',
    params: idParamsSchema,
    body: renameOrgRequestSchema,
    response: orgSchema,
    handle: ({ context, user, params, body }) =>
      updateOrg(context, user.id, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/orgs/:id/invite-code',
    summary: 'Replace the invite code, as the admin',
    access: 'teacher',
    params: idParamsSchema,
    response: orgSchema,
    handle: ({ context, user, params }) =>
      replaceInviteCode(context, user.id, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/orgs/:id/members',
    summary: 'List the members in order of joining',
    access: 'teacher',
    params: idParamsSchema,
    query: memberQuerySchema,
    response: orgMemberPageSchema,
    handle: ({ context, user, params, query }) =>
      listMembers(context.db, user.id, params.id, query.cursor),
  }),
  defineRoute({
    method: 'delete',
    path: '/orgs/:id/members/:userId',
    summary: 'Leave an org, or remove a member as its admin',
    access: 'teacher',
    params: memberParamsSchema,
    handle: ({ context, user, params: { id: orgId, userId } }) =>
      removeMember(context, user.id, { orgId, userId }),
  }),
  defineRoute({
    method: 'get',
    path: '/shared-assessments',
    summary:
      'List the assessments that are public or shared with an org of the teacher',
    access: 'teacher',
    query: sharedFiltersSchema,
    response: assessmentSummaryPageSchema,
    handle: ({ context, user, query }) =>
      listSharedAssessments(context.db, user.id, query),
  }),
];
