import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { assessments } from '../../db/schema/index.ts';
import { listAssessmentSummaries } from '../assessments/summaries.ts';
import type { SharedFilters } from './schemas.ts';
import { isAssessmentSharedWith } from './sharing.ts';

/** Includes the teacher's own shared assessments, as their colleagues see them. */
export function listSharedAssessments(
  db: Database,
  teacherId: string,
  { shareScope, shareOrgId, ...filters }: SharedFilters,
) {
  const condition = and(
    isAssessmentSharedWith(teacherId),
    shareScope && eq(assessments.shareScope, shareScope),
    shareOrgId ? eq(assessments.shareOrgId, shareOrgId) : undefined,
  );
  return listAssessmentSummaries(db, condition, filters);
}
