import { and, desc, eq, gt, isNull, or } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { passwordResets, resetCodes, users } from '../../db/schema/index.ts';
import { ApiError } from '../../http/apiError.ts';
import { storePasswordHash } from './passwordChange.ts';
import { hashPassword } from './passwords.ts';
import { hashResetCode } from './resetCodes.ts';
import type { ResetPasswordRequest } from './schemas.ts';
import { createAuthResult } from './signIn.ts';
import { deleteUserTokens, disconnectTokens } from './tokens.ts';
import { findUserByEmail, lockUser } from './users.ts';

async function deleteValidResetCode(
  tx: Database,
  userId: string,
  resetCode: string,
  now: Date,
) {
  const [deletedCode] = await tx
    .delete(resetCodes)
    .where(
      and(
        eq(resetCodes.userId, userId),
        eq(resetCodes.codeHash, hashResetCode(userId, resetCode)),
        or(isNull(resetCodes.expiresAt), gt(resetCodes.expiresAt, now)),
      ),
    )
    .returning({ source: resetCodes.source, issuerId: resetCodes.issuerId });
  return deletedCode;
}

/** Returns undefined if `email` has no such unexpired code. */
async function redeemResetCode(
  { db, clock }: AppContext,
  { email, resetCode, newPassword }: ResetPasswordRequest,
) {
  const passwordHash = await hashPassword(newPassword);
  const user = await findUserByEmail(db, email);
  if (!user) {
    return undefined;
  }
  const now = clock.now();
  return db.transaction(async tx => {
    await lockUser(tx, user.id);
    const code = await deleteValidResetCode(tx, user.id, resetCode, now);
    if (!code) {
      return undefined;
    }
    await tx
      .insert(passwordResets)
      .values({ ...code, userId: user.id, resetAt: now });
    await storePasswordHash(tx, user.id, passwordHash);
    return {
      deletedTokens: await deleteUserTokens(tx, user.id),
      authResult: await createAuthResult(tx, user.id, now),
    };
  });
}

/** Signs out every device, clears the lockout and signs this device in. */
export async function resetPassword(
  context: AppContext,
  request: ResetPasswordRequest,
) {
  const { failedPasswords, failedResetCodes } = context.rateLimiters;
  const result = await failedResetCodes.limitFailures(request.email, () =>
    redeemResetCode(context, request),
  );
  if (!result) {
    throw new ApiError(
      'invalidResetCode',
      'resetCode is incorrect, used or expired for this email',
    );
  }
  disconnectTokens(context, result.deletedTokens);
  await failedPasswords.clearCount(request.email);
  await failedPasswords.clearCount(result.authResult.user.id);
  return result.authResult;
}

export function listPasswordResets(db: Database, userId: string) {
  return db
    .select({
      id: passwordResets.id,
      source: passwordResets.source,
      issuerName: users.displayName,
      resetAt: passwordResets.resetAt,
    })
    .from(passwordResets)
    .leftJoin(users, eq(users.id, passwordResets.issuerId))
    .where(eq(passwordResets.userId, userId))
    .orderBy(desc(passwordResets.resetAt));
}
