import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { users } from '../../db/schema/index.ts';
import { ApiError } from '../../http/apiError.ts';
import { hashPassword, verifyPassword } from './passwords.ts';
import type { LoginRequest, RegisterRequest } from './schemas.ts';
import { deleteExpiredTokens, issueToken } from './tokens.ts';
import { findUserByEmail, getUser } from './users.ts';

export async function createAuthResult(
  db: Database,
  userId: string,
  now: Date,
) {
  return {
    token: await issueToken(db, userId, now),
    user: await getUser(db, userId),
  };
}

export async function registerUser(
  { db, clock }: AppContext,
  { password, ...profile }: RegisterRequest,
) {
  const passwordHash = await hashPassword(password);
  return db.transaction(async tx => {
    const [user] = await tx
      .insert(users)
      .values({ ...profile, passwordHash, createdAt: clock.now() })
      .onConflictDoNothing({ target: users.email })
      .returning({ id: users.id });
    if (!user) {
      throw new ApiError('emailTaken', 'email already has an account');
    }
    return createAuthResult(tx, user.id, clock.now());
  });
}

/** Returns the account if `password` is right. A wrong one counts toward the lockout. */
function checkCredentials(
  { db, rateLimiters }: AppContext,
  { email, password }: LoginRequest,
) {
  return rateLimiters.failedPasswords.limitFailures(email, async () => {
    const user = await findUserByEmail(db, email);
    const isValid = await verifyPassword(user?.passwordHash, password);
    return isValid ? user : undefined;
  });
}

function createInvalidCredentialsError() {
  return new ApiError('invalidCredentials', 'email or password is incorrect');
}

export async function logInUser(context: AppContext, request: LoginRequest) {
  const user = await checkCredentials(context, request);
  if (!user) {
    throw createInvalidCredentialsError();
  }
  return context.db.transaction(async tx => {
    // A concurrent password change either fails this check or waits and then revokes the new token.
    const [unchangedUser] = await tx
      .select({ id: users.id })
      .from(users)
      .where(
        and(eq(users.id, user.id), eq(users.passwordHash, user.passwordHash)),
      )
      .for('share');
    if (!unchangedUser) {
      throw createInvalidCredentialsError();
    }
    const now = context.clock.now();
    await deleteExpiredTokens(tx, user.id, now);
    return createAuthResult(tx, user.id, now);
  });
}
