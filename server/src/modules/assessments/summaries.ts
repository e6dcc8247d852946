import { and, count, desc, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import { indexBy } from '../../collections.ts';
import type { Database } from '../../db/database.ts';
import { assessments, questions, standards } from '../../db/schema/index.ts';
import { formatCursor, isAfterCursor, toPage } from '../../http/cursor.ts';
import { matchesWords } from '../../db/textSearch.ts';
import { isInCatalog } from '../standards/access.ts';
import { listStandardsById } from '../standards/queries.ts';
import { matchesStandard } from '../standards/search.ts';
import { selectAssessments } from './read.ts';
import type { AssessmentFilters } from './requestSchemas.ts';

const PAGE_SIZE = 30;

/** Whether `query` matches the title or a tag, for the assessments that satisfy `condition`. */
async function matchesAssessment(
  db: Database,
  query: string,
  condition: SQL | undefined,
) {
  const ownerIds = db
    .selectDistinct({ id: assessments.ownerId })
    .from(assessments)
    .where(condition);
  // A tag is in the catalog or its owner's target, so other teachers' targets are not searched.
  const isPossibleTag = or(
    isInCatalog,
    sql`${standards.ownerId} = any(array(${ownerIds}))`,
  );
  const matchingStandards = await db
    .select({ id: standards.id })
    .from(standards)
    .where(and(isPossibleTag, matchesStandard(query)));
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
  const isSelected = and(
    condition,
    format && eq(assessments.format, format),
    kind && eq(assessments.kind, kind),
  );
  const rows = await selectAssessments(db)
    .where(
      and(
        isSelected,
        query ? await matchesAssessment(db, query, isSelected) : undefined,
        isAfterCursor(cursor, assessments.updatedAt, assessments.id),
      ),
    )
    .orderBy(desc(assessments.updatedAt), desc(assessments.id))
    .limit(PAGE_SIZE + 1);
  const { items, nextCursor } = toPage(rows, PAGE_SIZE, row =>
    formatCursor(row.updatedAt, row.id),
  );
  const questionCounts = await countQuestions(
    db,
    items.map(row => row.id),
  );
  const tags = await listStandardsById(
    db,
    items.flatMap(row => row.standardIds),
  );
  const tagsById = indexBy(tags, tag => tag.id);

  return {
    items: items.map(row => ({
      ...row,
      questionCount: questionCounts.get(row.id) ?? 0,
      standards: row.standardIds.flatMap(id => tagsById.get(id) ?? []),
    })),
    nextCursor,
  };
}
