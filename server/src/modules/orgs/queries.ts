import { and, eq, getTableColumns, gt, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../../db/database.ts';
import { assessments, orgMembers, orgs, users } from '../../db/schema/index.ts';
import { ApiError, createNotFoundError } from '../../http/apiError.ts';
import { toPage } from '../../http/cursor.ts';

const MEMBER_PAGE_SIZE = 100;

const peers = alias(orgMembers, 'peers');

/** Whether the `org_members` row is the longest-standing one of its org. */
const isAdminColumn = sql<boolean>`not exists (
  select from ${orgMembers} as ${peers}
  where ${peers.orgId} = ${orgMembers.orgId} and ${peers.joinSequence} < ${orgMembers.joinSequence}
)`;

export function listOrgs(db: Database, teacherId: string, condition?: SQL) {
  return db
    .select({
      ...getTableColumns(orgs),
      memberCount: db.$count(orgMembers, eq(orgMembers.orgId, orgs.id)),
      isAdmin: isAdminColumn,
      ownAssessmentCount: db.$count(
        assessments,
        and(
          eq(assessments.shareOrgId, orgs.id),
          eq(assessments.ownerId, teacherId),
        ),
      ),
    })
    .from(orgMembers)
    .innerJoin(orgs, eq(orgs.id, orgMembers.orgId))
    .where(and(eq(orgMembers.userId, teacherId), condition))
    .orderBy(orgs.type, orgMembers.joinSequence);
}

/** Throws `notFound` unless the teacher is a member. */
export async function getOrg(db: Database, teacherId: string, orgId: string) {
  const [org] = await listOrgs(db, teacherId, eq(orgs.id, orgId));
  if (!org) {
    throw createNotFoundError('org', orgId);
  }
  return org;
}

export async function requireOrgAdmin(
  db: Database,
  teacherId: string,
  orgId: string,
) {
  const { isAdmin } = await getOrg(db, teacherId, orgId);
  if (!isAdmin) {
    throw new ApiError(
      'notOrgAdmin',
      `user ${teacherId} does not administer org ${orgId}`,
    );
  }
}

/** In order of joining. The cursor is the `joinSequence` of the previous page's last member. */
export async function listMembers(
  db: Database,
  teacherId: string,
  orgId: string,
  cursor = 0,
) {
  await getOrg(db, teacherId, orgId);
  const rows = await db
    .select({
      ...getTableColumns(orgMembers),
      displayName: users.displayName,
      isAdmin: isAdminColumn,
    })
    .from(orgMembers)
    .innerJoin(users, eq(users.id, orgMembers.userId))
    .where(
      and(eq(orgMembers.orgId, orgId), gt(orgMembers.joinSequence, cursor)),
    )
    .orderBy(orgMembers.joinSequence)
    .limit(MEMBER_PAGE_SIZE + 1);
  return toPage(rows, MEMBER_PAGE_SIZE, member => String(member.joinSequence));
}
