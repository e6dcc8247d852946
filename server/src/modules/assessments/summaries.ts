import {
  and,
  countDistinct,
  desc,
  eq,
  exists,
  inArray,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import {
  assessments,
  questions,
  questionStandards,
  standards,
} from '../../db/schema/index.ts';
import { formatCursor } from '../../http/cursor.ts';
import { matchesWords } from '../../db/textSearch.ts';
import { listStandardsById } from '../standards/queries.ts';
import { matchesStandard } from '../standards/search.ts';
import { selectAssessments } from './read.ts';
import type { AssessmentFilters } from './requestSchemas.ts';

const PAGE_SIZE = 30;

/** Whether `query` matches the title or a tag. */
async function matchesAssessment(db: Database, query: string) {
  // As literal ids, the planner can estimate how many questions have them.
  const matchingStandards = await db
    .select({ id: standards.id })
    .from(standards)
    .where(matchesStandard(query));
  const standardIds = matchingStandards.map(standard => standard.id);
  const taggedQuestions = db
    .select({ id: questions.id })
    .from(questions)
    .innerJoin(
      questionStandards,
      eq(questionStandards.questionId, questions.id),
    )
    .where(
      and(
        eq(questions.assessmentId, assessments.id),
        sql`${questionStandards.standardId} = any(${sql.param(standardIds)})`,
      ),
    );
  return or(
    matchesWords(assessments.searchText, query),
    exists(taggedQuestions),
  );
}

async function summarizeQuestions(db: Database, assessmentIds: string[]) {
  const rows = await db
    .select({
      assessmentId: questions.assessmentId,
      questionCount: countDistinct(questions.id),
      standardIds: sql<
        string[]
      >`array_remove(array_agg(${questionStandards.standardId} order by ${questions.position}, ${questionStandards.position}), null)`,
    })
    .from(questions)
    .leftJoin(questionStandards, eq(questionStandards.questionId, questions.id))
    .where(inArray(questions.assessmentId, assessmentIds))
    .groupBy(questions.assessmentId);
  const tags = await listStandardsById(
    db,
    rows.flatMap(row => row.standardIds),
  );
  const tagsById = new Map(tags.map(tag => [tag.id, tag]));
  return new Map(
    rows.map(({ assessmentId, questionCount, standardIds }) => [
      assessmentId,
      {
        questionCount,
        standards: [...new Set(standardIds)].flatMap(
          id => tagsById.get(id) ?? [],
        ),
      },
    ]),
  );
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
  const summaries = await summarizeQuestions(
    db,
    page.map(row => row.id),
  );
  const lastRow = rows.length > PAGE_SIZE ? page.at(-1) : undefined;
  return {
    items: page.map(row => ({
      ...row,
      ...(summaries.get(row.id) ?? { questionCount: 0, standards: [] }),
    })),
    nextCursor: lastRow ? formatCursor(lastRow.updatedAt, lastRow.id) : null,
  };
}
