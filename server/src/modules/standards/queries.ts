import { inArray } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { standards } from '../../db/schema/index.ts';

/** The columns of `standardSchema`. */
export const standardColumns = {
  id: standards.id,
  framework: standards.framework,
  code: standards.code,
  description: standards.description,
  subject: standards.subject,
  grade: standards.grade,
  ownerId: standards.ownerId,
};

/** Each standard once, in the order of its first occurrence in `standardIds`. */
export async function listStandardsById(db: Database, standardIds: string[]) {
  const distinctIds = [...new Set(standardIds)];
  const rows = await db
    .select(standardColumns)
    .from(standards)
    .where(inArray(standards.id, distinctIds));
  const rowsById = new Map(rows.map(row => [row.id, row]));
  return distinctIds.flatMap(id => rowsById.get(id) ?? []);
}
