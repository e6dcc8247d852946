import { and, eq, inArray, isNull, ne, or } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { standards } from '../../db/schema/index.ts';
import type { AuthenticatedUser } from '../../http/authentication.ts';
import { selectAssessedStandardIds } from './usage.ts';

export const isInCatalog = ne(standards.framework, 'custom');

/**
 * The standards that a picker offers: the catalog, plus a teacher's own
 * targets or the targets that a student has been assessed on.
 */
export function isSelectableBy(
  db: Database,
  user: Pick<AuthenticatedUser, 'id' | 'role'>,
) {
  const isOwnTarget =
    user.role === 'teacher'
      ? eq(standards.ownerId, user.id)
      : inArray(standards.id, selectAssessedStandardIds(db, user.id));
  return and(isNull(standards.deletedAt), or(isInCatalog, isOwnTarget));
}

/** The subset of `standardIds` that the teacher's questions may have, deleted targets included. */
export async function findTaggableStandardIds(
  db: Database,
  teacherId: string,
  standardIds: string[],
) {
  const rows = await db
    .select({ id: standards.id })
    .from(standards)
    .where(
      and(
        inArray(standards.id, standardIds),
        or(isInCatalog, eq(standards.ownerId, teacherId)),
      ),
    );
  return new Set(rows.map(row => row.id));
}
