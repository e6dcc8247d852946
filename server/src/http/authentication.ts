import { createHash } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../clock.ts';
import type { AppContext } from '../context.ts';
import { tokens, type userRole } from '../db/schema/index.ts';
import { limits } from '../limits.ts';
import { ApiError } from './apiError.ts';

export type Role = (typeof userRole.enumValues)[number];

export interface AuthenticatedUser {
  id: string;
  role: Role;
  tokenId: string;
}

// A token in use is renewed at most this often, so that reads stay reads.
const TOKEN_RENEWAL_INTERVAL_MS = HOUR_MS;

/** For random secrets only; passwords use Argon2id. */
export function hashSecret(secret: string) {
  return createHash('sha256').update(secret).digest('base64url');
}

export function getTokenExpiry(now: Date) {
  return addMilliseconds(now, limits.tokenIdleDays * DAY_MS);
}

export function createInvalidTokenError() {
  return new ApiError('invalidToken', 'token is missing, revoked or expired');
}

export function parseBearerToken(authorizationHeader = '') {
  const token = /^Bearer (\S+)$/i.exec(authorizationHeader)?.[1];
  if (!token) {
    throw createInvalidTokenError();
  }
  return token;
}

export function requireRole(actualRole: Role, expectedRole: Role) {
  if (actualRole !== expectedRole) {
    throw new ApiError(
      'wrongRole',
      `role is ${actualRole}; expected ${expectedRole}`,
    );
  }
}

export async function authenticateToken(
  { db, findToken, clock }: AppContext,
  token: string,
): Promise<AuthenticatedUser> {
  const now = clock.now();
  const storedToken = await findToken(hashSecret(token));
  if (!storedToken || storedToken.expiresAt <= now) {
    throw createInvalidTokenError();
  }
  const { expiresAt, userId, role, tokenId } = storedToken;
  const renewedExpiry = getTokenExpiry(now);
  if (renewedExpiry > addMilliseconds(expiresAt, TOKEN_RENEWAL_INTERVAL_MS)) {
    await db
      .update(tokens)
      .set({ expiresAt: renewedExpiry })
      .where(eq(tokens.id, tokenId));
  }
  return { id: userId, role, tokenId };
}
