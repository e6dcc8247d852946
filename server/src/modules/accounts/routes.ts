import { defineRoute } from '../../http/route.ts';
import {
  authResultSchema,
  loginRequestSchema,
  registerRequestSchema,
  userSchema,
} from './schemas.ts';
import { logInUser, registerUser } from './signIn.ts';
import { revokeToken } from './tokens.ts';
import { getUser } from './users.ts';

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
    method: 'get',
    path: '/me',
    summary: 'Get the signed-in user',
    access: 'user',
    response: userSchema,
    handle: ({ context, user }) => getUser(context.db, user.id),
  }),
];
