import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { standards } from '../../db/schema/index.ts';
import { matchesWholeWords, matchesWords } from '../../db/textSearch.ts';
import type { AuthenticatedUser } from '../../http/authentication.ts';
import { toPage } from '../../http/cursor.ts';
import { isSelectableBy } from './access.ts';
import { toCodeKey } from './codeKeys.ts';
import { listGradeValues } from './grades.ts';
import { standardColumns } from './queries.ts';
import type { StandardFilters } from './schemas.ts';
import { listRecentStandardIds } from './usage.ts';

const PAGE_SIZE = 50;

/** Whether `query` is words of a standard's title, or the start of any spelling of its code. */
export function matchesStandard(query: string) {
  const hasWords = matchesWords(standards.searchText, query);
  const codeKey = toCodeKey(query);
  if (!codeKey) {
    return hasWords;
  }
  const hasCode = sql`exists (select from unnest(${standards.codeKeys}) as code_key where starts_with(code_key, ${codeKey}))`;
  return sql`(${hasWords} or ${hasCode})`;
}

/** Orders by exact code match, then recent use, whole words, own targets and the catalog's order. */
export async function searchStandards(
  db: Database,
  user: AuthenticatedUser,
  { query = '', framework, subject, grade, cursor = 0 }: StandardFilters,
) {
  const recentIds = await listRecentStandardIds(db, user);
  const rows = await db
    .select(standardColumns)
    .from(standards)
    .where(
      and(
        isSelectableBy(db, user),
        query ? matchesStandard(query) : undefined,
        framework && eq(standards.framework, framework),
        subject && eq(standards.subject, subject),
        grade && inArray(standards.grade, listGradeValues(grade)),
      ),
    )
    .orderBy(
      sql`array_position(${standards.codeKeys}, ${toCodeKey(query)})`,
      sql`array_position(${sql.param(recentIds)}::uuid[], ${standards.id})`,
      ...(query
        ? [sql`(${matchesWholeWords(standards.searchText, query)}) desc`]
        : []),
      sql`${standards.position} nulls first`,
      sql`lower(${standards.code})`,
      standards.id,
    )
    .offset(cursor)
    .limit(PAGE_SIZE + 1);
  return toPage(
    rows.map(row => ({ ...row, isRecent: recentIds.includes(row.id) })),
    PAGE_SIZE,
    () => String(cursor + PAGE_SIZE),
  );
}
