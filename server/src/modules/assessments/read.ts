import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { assessments, users } from '../../db/schema/index.ts';
import { createNotFoundError } from '../../http/apiError.ts';
import { isAssessmentVisibleTo } from '../orgs/sharing.ts';
import { listStandardsById } from '../standards/queries.ts';
import { listQuestions } from './questions.ts';

export function selectAssessments(db: Database) {
  return db
    .select({ ...getTableColumns(assessments), ownerName: users.displayName })
    .from(assessments)
    .innerJoin(users, eq(users.id, assessments.ownerId));
}

/** An assessment that the teacher owns or that is shared with them. */
export async function getAssessment(
  db: Database,
  teacherId: string,
  assessmentId: string,
) {
  const [assessment] = await selectAssessments(db).where(
    and(eq(assessments.id, assessmentId), isAssessmentVisibleTo(teacherId)),
  );
  if (!assessment) {
    throw createNotFoundError('assessment', assessmentId);
  }
  const questions = await listQuestions(db, assessmentId);
  return {
    ...assessment,
    questions: questions.map(({ correctAnswer, tolerance, ...question }) => ({
      ...question,
      correct: correctAnswer,
      tolerance: tolerance === null ? null : Number(tolerance),
    })),
    standards: await listStandardsById(
      db,
      questions.flatMap(question => question.standardIds),
    ),
  };
}
