import { z } from 'zod';
import { defineRoute } from '../../http/route.ts';
import { idSchema } from '../../http/schemas.ts';
import { enrollmentParamsSchema } from '../classes/schemas.ts';
import { listPasswordResets, resetPassword } from './passwordReset.ts';
import { issueSavedResetCode, issueTeacherResetCode } from './resetCodes.ts';
import {
  listResetPermissions,
  setResetPermission,
} from './resetPermissions.ts';
import {
  authResultSchema,
  passwordConfirmationSchema,
  passwordResetListSchema,
  resetCodeSchema,
  resetPasswordRequestSchema,
  resetPermissionListSchema,
  resetPermissionRequestSchema,
  resetPermissionSchema,
} from './schemas.ts';

export const recoveryRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/reset-password',
    summary: 'Set a new password with a reset code, and sign in',
    access: 'public',
    body: resetPasswordRequestSchema,
    response: authResultSchema,
    async handle({ context, clientAddress, body }) {
      await context.rateLimiters.authRequests.countRequest(clientAddress);
      return resetPassword(context, body);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/me/reset-code',
    summary: 'Create a reset code to save, replacing the previous one',
    access: 'user',
    body: passwordConfirmationSchema,
    status: 201,
    response: resetCodeSchema,
    handle: ({ context, user, body }) =>
      issueSavedResetCode(context, user.id, body.password),
  }),
  defineRoute({
    method: 'post',
    path: '/classes/:id/students/:studentId/reset-code',
    summary: 'Issue a reset code to a student who has allowed it',
    access: 'teacher',
    params: enrollmentParamsSchema,
    status: 201,
    response: resetCodeSchema,
    handle: ({ context, user, params }) =>
      issueTeacherResetCode(context, user.id, params.id, params.studentId),
  }),
  defineRoute({
    method: 'get',
    path: '/me/reset-permissions',
    summary:
      "List the student's teachers and whether each may issue reset codes",
    access: 'student',
    response: resetPermissionListSchema,
    handle: async ({ context, user }) => ({
      items: await listResetPermissions(context.db, user.id),
    }),
  }),
  defineRoute({
    method: 'put',
    path: '/me/reset-permissions/:teacherId',
    summary: 'Allow or forbid a teacher to issue reset codes',
    access: 'student',
    params: z.object({ teacherId: idSchema }),
    body: resetPermissionRequestSchema,
    response: resetPermissionSchema,
    handle: ({ context, user, params, body }) =>
      setResetPermission(context, user.id, params.teacherId, body.isAllowed),
  }),
  defineRoute({
    method: 'get',
    path: '/me/password-resets',
    summary: "List the account's password resets, latest first",
    access: 'user',
    response: passwordResetListSchema,
    handle: async ({ context, user }) => ({
      items: await listPasswordResets(context.db, user.id),
    }),
  }),
];
