import { and, eq, or, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { assessments, orgMembers, orgs } from '../../db/schema/index.ts';
import { createInvalidFieldError } from '../../http/apiError.ts';

type Sharing = Pick<
  typeof assessments.$inferSelect,
  'shareScope' | 'shareOrgId'
>;

/** Matches the assessments that are public, or shared with one of the teacher's orgs. */
export function isAssessmentSharedWith(teacherId: string) {
  // The first comparison is implied by the second, and lets the planner use the partial index.
  return sql`(${assessments.shareScope} <> 'private' and (
    ${assessments.shareScope} = 'public' or ${assessments.shareOrgId} in (
      select ${orgMembers.orgId} from ${orgMembers} where ${orgMembers.userId} = ${teacherId}
    )
  ))`;
}

/** Matches the assessments that the teacher may read and copy. */
export function isAssessmentVisibleTo(teacherId: string) {
  return or(
    eq(assessments.ownerId, teacherId),
    isAssessmentSharedWith(teacherId),
  );
}

function createShareOrgError(code: 'required' | 'invalid', message: string) {
  return createInvalidFieldError('shareOrgId', { code }, message);
}

/**
 * Throws `invalidInput` unless `shareOrgId` fits `shareScope`. Call it before
 * locking the assessment: ending a membership takes its locks in that order.
 */
export async function requireShareOrg(
  tx: Database,
  ownerId: string,
  { shareScope, shareOrgId }: Sharing,
) {
  if (shareScope === 'private' || shareScope === 'public') {
    if (shareOrgId !== null) {
      throw createShareOrgError(
        'invalid',
        `must be null for shareScope ${shareScope}`,
      );
    }
    return;
  }
  if (shareOrgId === null) {
    throw createShareOrgError(
      'required',
      `is required for shareScope ${shareScope}`,
    );
  }
  const [membership] = await tx
    .select({ orgId: orgMembers.orgId })
    .from(orgMembers)
    .innerJoin(orgs, eq(orgs.id, orgMembers.orgId))
    .where(
      and(
        eq(orgMembers.userId, ownerId),
        eq(orgs.id, shareOrgId),
        eq(orgs.type, shareScope),
      ),
    )
    .for('key share', { of: orgMembers });
  if (!membership) {
    throw createShareOrgError(
      'invalid',
      `${shareOrgId} is not a ${shareScope} that the owner belongs to`,
    );
  }
}
