import { defineRoute } from '../../http/route.ts';
import { deleteAccount } from './deletion.ts';
import { exportAccount } from './export.ts';
import { accountExportSchema } from './exportSchema.ts';
import { changePassword } from './passwordChange.ts';
import { recoveryRoutes } from './recoveryRoutes.ts';
import {
  authResultSchema,
  changePasswordRequestSchema,
  loginRequestSchema,
  passwordConfirmationSchema,
  updateUserRequestSchema,
  registerRequestSchema,
  userSchema,
} from './schemas.ts';
import { logInUser, registerUser } from './signIn.ts';
import { revokeToken, revokeUserTokens } from './tokens.ts';
import { getUser, renameUser } from './users.ts';

export const accountRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/register',
    summary: 'Create an account and sign in',
    access: 'public',
    body: registerRequestSchema,
    status: 201,
    response: authResultSchema,
    async handle({ context, clientAddress, body }) {
      await context.rateLimiters.authRequests.countRequest(clientAddress);
      return registerUser(context, body);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in',
    access: 'public',
    body: loginRequestSchema,
    response: authResultSchema,
    async handle({ context, clientAddress, body }) {
      await context.rateLimiters.authRequests.countRequest(clientAddress);
      return logInUser(context, body);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/logout',
    summary: 'Sign out on this device',
    access: 'user',
    handle: ({ context, user }) => revokeToken(context, user.tokenId),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/logout-all',
    summary: 'Sign out on every device',
    access: 'user',
    handle: ({ context, user }) => revokeUserTokens(context, user.id),
  }),
  defineRoute({
    method: 'get',
    path: '/me',
    summary: 'Get the signed-in user',
    access: 'user',
    response: userSchema,
    handle: ({ context, user }) => getUser(context.db, user.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/me',
    summary: 'Change the display name',
    access: 'user',
    body: updateUserRequestSchema,
    response: userSchema,
    handle: ({ context, user, body }) =>
      renameUser(context, user.id, body.displayName),
  }),
  defineRoute({
    method: 'post',
    path: '/me/password',
    summary:
      'Change the password, which signs out the other devices and voids all reset codes',
    access: 'user',
    body: changePasswordRequestSchema,
    handle: ({ context, user, body }) => changePassword(context, user, body),
  }),
  defineRoute({
    method: 'get',
    path: '/me/export',
    summary: "Download the account's data",
    access: 'user',
    response: accountExportSchema,
    handle: ({ context, user }) => exportAccount(context, user.id),
  }),
  defineRoute({
    method: 'post',
    path: '/me/delete',
    summary: 'Delete the account',
    access: 'user',
    body: passwordConfirmationSchema,
    handle: ({ context, user, body }) =>
      deleteAccount(context, user.id, body.password),
  }),
  ...recoveryRoutes,
];
