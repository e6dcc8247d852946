import { randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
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

export async function revokeToken(context: AppContext, tokenId: string) {
  await context.db.delete(tokens).where(eq(tokens.id, tokenId));
  context.publisher.disconnectRoom(getTokenRoom(tokenId));
}
