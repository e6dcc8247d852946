import { and, count, desc, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { assessments, questions, standards } from '../../db/schema/index.ts';
import { formatCursor } from '../../http/cursor.ts';
import { matchesWords } from '../../db/textSearch.ts';
import { listStandardsById } from '../standards/queries.ts';
import { matchesStandard } from '../standards/search.ts';
import { selectAssessments } from './read.ts';
import type { AssessmentFilters } from './requestSchemas.ts';

const PAGE_SIZE = 30;

/** Whether `query` matches the title or a tag. */
async function matchesAssessment(db: Database, query: string) {
  const matchingStandards = await db
    .select({ id: standards.id })
    .from(standards)
    .where(matchesStandard(query));
  const standardIds = matchingStandards.map(standard => standard.id);
  return or(
    matchesWords(assessments.searchText, query),
    sql`${assessments.standardIds} && ${sql.param(standardIds)}`,
  );
}

async function countQuestions(db: Database, assessmentIds: string[]) {
  const rows = await db
    .select({ id: questions.assessmentId, questionCount: count() })
    .from(questions)
    .where(inArray(questions.assessmentId, assessmentIds))
    .groupBy(questions.assessmentId);
  return new Map(rows.map(row => [row.id, row.questionCount]));
}

/** One page of the assessments that satisfy `condition` and the filters, the last updated first. */
export async function listAssessmentSummaries(
  db: Database,
  condition: SQL | undefined,
  { query, format, kind, cursor }: AssessmentFilters,
) {
  const rows = await selectAssessments(db)
    .where(
      and(
        condition,
        query ? await matchesAssessment(db, query) : undefined,
        format && eq(assessments.format, format),
        kind && eq(assessments.kind, kind),
        cursor &&
          sql`(${assessments.updatedAt}, ${assessments.id}) < (${cursor.instant}, ${cursor.id})`,
      ),
    )
    .orderBy(desc(assessments.updatedAt), desc(assessments.id))
    .limit(PAGE_SIZE + 1);
  const page = rows.slice(0, PAGE_SIZE);
  const questionCounts = await countQuestions(
    db,
    page.map(row => row.id),
  );
  const tags = await listStandardsById(
    db,
    page.flatMap(row => row.standardIds),
  );
  const tagsById = new Map(tags.map(tag => [tag.id, tag]));
  const lastRow = rows.length > PAGE_SIZE ? page.at(-1) : undefined;
  return {
    items: page.map(row => ({
      ...row,
      questionCount: questionCounts.get(row.id) ?? 0,
      standards: row.standardIds.flatMap(id => tagsById.get(id) ?? []),
    })),
    nextCursor: lastRow ? formatCursor(lastRow.updatedAt, lastRow.id) : null,
  };
}
