import { and, eq, exists, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { orgMembers, resetCodes, users } from '../../db/schema/index.ts';
import { createInvalidTokenError } from '../../http/authentication.ts';
import { listMemberships, notifyUserChanged } from './notifications.ts';

export async function findUserByEmail(db: Database, email: string) {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  return user;
}

export async function getUser(db: Database, userId: string) {
  const orgIds = db
    .select({ orgId: orgMembers.orgId })
    .from(orgMembers)
    .where(eq(orgMembers.userId, userId))
    .orderBy(orgMembers.joinSequence);
  const savedResetCode = db
    .select({ userId: resetCodes.userId })
    .from(resetCodes)
    .where(and(eq(resetCodes.userId, userId), eq(resetCodes.source, 'saved')));
  const [user] = await db
    .select({
      id: users.id,
      role: users.role,
      displayName: users.displayName,
      email: users.email,
      createdAt: users.createdAt,
      orgIds: sql<string[]>`array${orgIds}`,
      hasSavedResetCode: exists(savedResetCode).mapWith(Boolean),
    })
    .from(users)
    .where(eq(users.id, userId));
  if (!user) {
    // The account was deleted after this request was authenticated.
    throw createInvalidTokenError();
  }
  return user;
}

export async function renameUser(
  context: AppContext,
  userId: string,
  displayName: string,
) {
  const { db } = context;
  const memberships = await listMemberships(db, userId);
  await db.update(users).set({ displayName }).where(eq(users.id, userId));
  await notifyUserChanged(context, userId, memberships, 'renamed');
  return getUser(db, userId);
}

/** Serializes the transactions that change one account's credentials or goals, or delete it. */
export async function lockUser(tx: Database, userId: string) {
  const [user] = await tx
    .select({ passwordHash: users.passwordHash })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  return user;
}
