import { sql, type Column } from 'drizzle-orm';
import { z } from 'zod';

/** The sort key of a page's last row. It stays valid after that row is deleted. */
export const cursorSchema = z
  .string()
  .regex(/^\d{1,14}_[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/)
  .transform(cursor => {
    const [epochMs, id] = cursor.split('_');
    return { instant: new Date(Number(epochMs)), id };
  });

export type Cursor = z.infer<typeof cursorSchema>;

export function formatCursor(instant: Date, id: string) {
  return `${instant.getTime()}_${id}`;
}

/** Matches the rows that follow `cursor` in descending order of the two columns. */
export function isAfterCursor(
  cursor: Cursor | undefined,
  instantColumn: Column,
  idColumn: Column,
) {
  return (
    cursor &&
    sql`(${instantColumn}, ${idColumn}) < (${cursor.instant}, ${cursor.id})`
  );
}

/** Select `pageSize + 1` rows: the extra one shows that another page follows. */
export function toPage<Row>(
  rows: Row[],
  pageSize: number,
  getCursor: (lastRow: Row) => string,
) {
  const items = rows.slice(0, pageSize);
  const lastRow = rows.length > pageSize ? items.at(-1) : undefined;
  return { items, nextCursor: lastRow ? getCursor(lastRow) : null };
}
