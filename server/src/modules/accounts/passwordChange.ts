import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { resetCodes, users } from '../../db/schema/index.ts';
import { ApiError } from '../../http/apiError.ts';
import type { AuthenticatedUser } from '../../http/authentication.ts';
import { hashPassword, verifyPassword } from './passwords.ts';
import type { ChangePasswordRequest } from './schemas.ts';
import { deleteUserTokens, disconnectTokens } from './tokens.ts';
import { lockUser } from './users.ts';

function createWrongPasswordError() {
  return new ApiError('wrongPassword', 'the current password is incorrect');
}

/**
 * Failures count by user id, apart from sign-in failures, so that someone
 * guessing at the sign-in form cannot stop the owner from changing the password.
 */
export async function confirmPassword(
  { db, rateLimiters }: AppContext,
  userId: string,
  password: string,
) {
  const confirmedUser = await rateLimiters.failedPasswords.limitFailures(
    userId,
    async () => {
      const [user] = await db.select().from(users).where(eq(users.id, userId));
      const isValid = await verifyPassword(user?.passwordHash, password);
      return isValid ? user : undefined;
    },
  );
  if (!confirmedUser) {
    throw createWrongPasswordError();
  }
  return confirmedUser;
}

/** Locks the user that `confirmPassword` returned, and throws if the password has changed since. */
export async function lockConfirmedUser(
  tx: Database,
  { id, passwordHash }: { id: string; passwordHash: string },
) {
  const lockedUser = await lockUser(tx, id);
  if (lockedUser?.passwordHash !== passwordHash) {
    throw createWrongPasswordError();
  }
}

/** Also voids every reset code, since whoever knew the old password could have saved one. */
export async function storePasswordHash(
  tx: Database,
  userId: string,
  passwordHash: string,
) {
  await tx.update(users).set({ passwordHash }).where(eq(users.id, userId));
  await tx.delete(resetCodes).where(eq(resetCodes.userId, userId));
}

export async function changePassword(
  context: AppContext,
  user: AuthenticatedUser,
  { currentPassword, newPassword }: ChangePasswordRequest,
) {
  const confirmedUser = await confirmPassword(
    context,
    user.id,
    currentPassword,
  );
  const passwordHash = await hashPassword(newPassword);
  const deletedTokens = await context.db.transaction(async tx => {
    await lockConfirmedUser(tx, confirmedUser);
    await storePasswordHash(tx, user.id, passwordHash);
    return deleteUserTokens(tx, user.id, user.tokenId);
  });
  disconnectTokens(context, deletedTokens);
}
