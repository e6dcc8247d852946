import { sql, type SQL } from 'drizzle-orm';
import { text, timestamp, uuid, type AnyPgColumn } from 'drizzle-orm/pg-core';

export const idColumn = () => uuid().primaryKey().defaultRandom();

/**
 * Millisecond precision makes a value survive a round trip through `Date`.
 * There is no default: every time comes from the injected clock.
 */
export const instantColumn = () =>
  timestamp({ withTimezone: true, precision: 3 });

/** `source` in lower case and without accents, for `matchesWords`. */
export const searchTextColumn = (source: SQL) =>
  text().generatedAlwaysAs(
    sql`lower(regexp_replace(normalize(${source}, NFD), '[\\u0300-\\u036f]', '', 'g'))`,
  );

// Constraints are DDL and take no bind parameters, so the bounds are inlined.
export const isBetween = (column: AnyPgColumn, min: number, max: number) =>
  sql`${column} between ${sql.raw(`${min} and ${max}`)}`;

export const hasLength = (column: AnyPgColumn, min: number, max: number) =>
  sql`char_length(${column}) between ${sql.raw(`${min} and ${max}`)}`;
