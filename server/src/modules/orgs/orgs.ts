import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import { getFirstRow } from '../../db/database.ts';
import { orgMembers, orgs } from '../../db/schema/index.ts';
import { writeUniqueCode } from '../../db/uniqueCode.ts';
import { limits } from '../../limits.ts';
import { getOrg, requireOrgAdmin } from './queries.ts';
import type { CreateOrgRequest } from './schemas.ts';

const INVITE_CODE = {
  constraint: 'orgs_inviteCode_unique',
  length: limits.inviteCodeLength,
};

export function createOrg(
  { db, clock }: AppContext,
  teacherId: string,
  request: CreateOrgRequest,
) {
  const now = clock.now();
  return writeUniqueCode(INVITE_CODE, inviteCode =>
    db.transaction(async tx => {
      const { id: orgId } = getFirstRow(
        await tx
          .insert(orgs)
          .values({ ...request, inviteCode, createdAt: now })
          .returning({ id: orgs.id }),
      );
      await tx
        .insert(orgMembers)
        .values({ orgId, userId: teacherId, joinedAt: now });
      return getOrg(tx, teacherId, orgId);
    }),
  );
}

export async function updateOrg(
  { db }: AppContext,
  teacherId: string,
  orgId: string,
  changes: { name: string } | { inviteCode: string },
) {
  await requireOrgAdmin(db, teacherId, orgId);
  await db.update(orgs).set(changes).where(eq(orgs.id, orgId));
  return getOrg(db, teacherId, orgId);
}

export function replaceInviteCode(
  context: AppContext,
  teacherId: string,
  orgId: string,
) {
  return writeUniqueCode(INVITE_CODE, inviteCode =>
    updateOrg(context, teacherId, orgId, { inviteCode }),
  );
}
