import { randomBytes } from 'node:crypto';
import { and, eq, lte, ne } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { tokens } from '../../db/schema/index.ts';
import { getTokenExpiry, hashSecret } from '../../http/authentication.ts';
import { getTokenRoom } from '../../realtime/rooms.ts';

const TOKEN_BYTE_COUNT = 32;

export async function issueToken(db: Database, userId: string, now: Date) {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await db.insert(tokens).values({
    userId,
    tokenHash: hashSecret(token),
    createdAt: now,
    expiresAt: getTokenExpiry(now),
  });
  return token;
}

export async function deleteExpiredTokens(
  db: Database,
  userId: string,
  now: Date,
) {
  await db
    .delete(tokens)
    .where(and(eq(tokens.userId, userId), lte(tokens.expiresAt, now)));
}

export async function revokeToken(context: AppContext, tokenId: string) {
  await context.db.delete(tokens).where(eq(tokens.id, tokenId));
  disconnectTokens(context, [{ id: tokenId }]);
}

/** Returns the deleted tokens; pass them to `disconnectTokens` after the commit. */
export function deleteUserTokens(
  db: Database,
  userId: string,
  keptTokenId?: string,
) {
  return db
    .delete(tokens)
    .where(
      and(
        eq(tokens.userId, userId),
        keptTokenId ? ne(tokens.id, keptTokenId) : undefined,
      ),
    )
    .returning({ id: tokens.id });
}

export function disconnectTokens(
  { publisher }: AppContext,
  deletedTokens: { id: string }[],
) {
  for (const { id } of deletedTokens) {
    publisher.disconnectRoom(getTokenRoom(id));
  }
}

export async function revokeUserTokens(context: AppContext, userId: string) {
  disconnectTokens(context, await deleteUserTokens(context.db, userId));
}
