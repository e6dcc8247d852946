import { sql, type SQL } from 'drizzle-orm';
import { getFirstRow, type Database } from '../../db/database.ts';
import { selectResults, type ResultScope } from './resultSet.ts';
import { selectTotals } from './totals.ts';

/**
 * Computes `aggregations` in one statement, so that they share one snapshot.
 * PostgreSQL evaluates only the relations that they read:
 *
 * - `results`, a row per student and question;
 * - `standard_totals`, a row per student, session and standard;
 * - `totals`, a row per student and session, over the questions in `scope`.
 */
export async function aggregateResults<Fields extends Record<string, SQL>>(
  db: Database,
  scope: ResultScope,
  aggregations: Fields,
) {
  const columns = Object.entries(aggregations).map(
    ([name, aggregation]) => sql`${aggregation} as ${sql.identifier(name)}`,
  );
  const { rows } = await db.execute<{
    [Name in keyof Fields]: Fields[Name]['_']['type'];
  }>(sql`
    with
      results as (${selectResults(scope)}),
      all_totals as (${selectTotals(scope)}),
      standard_totals as not materialized (
        select * from all_totals where standard_id is not null
      ),
      totals as not materialized (
        select * from all_totals where standard_id is not distinct from ${scope.standardId ?? null}
      )
    select ${sql.join(columns, sql`, `)}`);
  return getFirstRow(rows);
}
