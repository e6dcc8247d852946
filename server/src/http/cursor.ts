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
