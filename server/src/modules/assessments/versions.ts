import { sql } from 'drizzle-orm';
import type { Clock } from '../../clock.ts';
import { assessments } from '../../db/schema/index.ts';

/**
 * The `updatedAt` for any write to an assessment. It is also the version that
 * a save must match, so it increases even when the clock does not.
 */
export function getNextUpdatedAt(clock: Clock) {
  return sql`greatest(${clock.now()}::timestamptz, ${assessments.updatedAt} + interval '1 millisecond')`;
}
