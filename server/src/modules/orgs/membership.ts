import { and, eq, inArray, notExists, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { assessments, orgMembers, orgs } from '../../db/schema/index.ts';
import { ApiError, createNotFoundError } from '../../http/apiError.ts';
import { getNextUpdatedAt } from '../assessments/versions.ts';
import { getOrg, requireOrgAdmin } from './queries.ts';

/** Serializes changes of membership, so that nobody joins an org while its last member deletes it. */
function lockOrg(tx: Database, condition: SQL) {
  return tx.select({ id: orgs.id }).from(orgs).where(condition).for('update');
}

/** Returns undefined if no org has `inviteCode`. */
function addMemberByCode(
  { db, clock }: AppContext,
  teacherId: string,
  inviteCode: string,
) {
  return db.transaction(async tx => {
    const [org] = await lockOrg(tx, eq(orgs.inviteCode, inviteCode));
    if (!org) {
      return undefined;
    }
    const insertedRows = await tx
      .insert(orgMembers)
      .values({ orgId: org.id, userId: teacherId, joinedAt: clock.now() })
      .onConflictDoNothing()
      .returning({ orgId: orgMembers.orgId });
    if (insertedRows.length === 0) {
      throw new ApiError(
        'alreadyJoined',
        `user ${teacherId} is already a member of org ${org.id}`,
      );
    }
    return getOrg(tx, teacherId, org.id);
  });
}

export async function joinOrg(
  context: AppContext,
  teacherId: string,
  inviteCode: string,
) {
  const org = await context.rateLimiters.failedJoinCodes.limitFailures(
    teacherId,
    () => addMemberByCode(context, teacherId, inviteCode),
  );
  if (!org) {
    throw new ApiError('unknownInviteCode', 'inviteCode matches no org');
  }
  return org;
}

export async function deleteEmptyOrgs(db: Database, orgIds: string[]) {
  const members = db
    .select()
    .from(orgMembers)
    .where(eq(orgMembers.orgId, orgs.id));
  await db
    .delete(orgs)
    .where(and(inArray(orgs.id, orgIds), notExists(members)));
}

/** Any member can remove themselves; only the admin can remove another. */
export function removeMember(
  { db, clock }: AppContext,
  teacherId: string,
  { orgId, userId }: { orgId: string; userId: string },
) {
  const isMembership = and(
    eq(orgMembers.orgId, orgId),
    eq(orgMembers.userId, userId),
  );
  return db.transaction(async tx => {
    await lockOrg(tx, eq(orgs.id, orgId));
    if (userId !== teacherId) {
      await requireOrgAdmin(tx, teacherId, orgId);
    }
    // Waits for a concurrent share with this org, so that the update below includes it.
    const [member] = await tx
      .select()
      .from(orgMembers)
      .where(isMembership)
      .for('update');
    if (!member) {
      throw createNotFoundError('member', userId);
    }
    await tx
      .update(assessments)
      .set({
        shareScope: 'private',
        shareOrgId: null,
        updatedAt: getNextUpdatedAt(clock),
      })
      .where(
        and(eq(assessments.shareOrgId, orgId), eq(assessments.ownerId, userId)),
      );
    await tx.delete(orgMembers).where(isMembership);
    await deleteEmptyOrgs(tx, [orgId]);
  });
}
