import type { Pool } from 'pg';
import { createBatchedCall } from '../db/batching.ts';
import type { Role } from './authentication.ts';

interface StoredToken {
  tokenHash: string;
  tokenId: string;
  expiresAt: Date;
  userId: string;
  role: Role;
}

// The subquery hides the length of $1, so that PostgreSQL reuses one plan.
const FIND_TOKENS = `
  select tokens.token_hash as "tokenHash", tokens.id as "tokenId",
    tokens.expires_at as "expiresAt", users.id as "userId", users.role
  from tokens join users on users.id = tokens.user_id
  where tokens.token_hash = any ((select $1::text[])::text[])`;

/** Batched by the hash's first character, so that one stalled query holds up few users. */
export function createFindToken(pool: Pool) {
  return createBatchedCall(
    (tokenHash: string) => tokenHash.charAt(0),
    async tokenHashes => {
      const { rows } = await pool.query<StoredToken>({
        name: 'find_tokens',
        text: FIND_TOKENS,
        values: [tokenHashes],
      });
      return tokenHash => rows.find(row => row.tokenHash === tokenHash);
    },
  );
}

export type FindToken = ReturnType<typeof createFindToken>;
