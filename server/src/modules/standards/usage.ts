import { desc, eq, max } from 'drizzle-orm';
import {
  assessments,
  questionRuns,
  questions,
  questionStandards,
  responses,
  sessionQuestionStandards,
} from '../../db/schema/index.ts';
import type { AuthenticatedUser } from '../../http/authentication.ts';
import type { Database } from '../../db/database.ts';

const RECENT_ASSESSMENT_COUNT = 20;
const RECENT_STANDARD_COUNT = 12;

function selectTaggedStandardIds(db: Database, teacherId: string) {
  const recentAssessments = db
    .select({ id: assessments.id, updatedAt: assessments.updatedAt })
    .from(assessments)
    .where(eq(assessments.ownerId, teacherId))
    .orderBy(desc(assessments.updatedAt))
    .limit(RECENT_ASSESSMENT_COUNT)
    .as('recent_assessments');
  return db
    .select({ id: questionStandards.standardId })
    .from(recentAssessments)
    .innerJoin(questions, eq(questions.assessmentId, recentAssessments.id))
    .innerJoin(
      questionStandards,
      eq(questionStandards.questionId, questions.id),
    )
    .groupBy(questionStandards.standardId)
    .orderBy(
      desc(max(recentAssessments.updatedAt)),
      questionStandards.standardId,
    );
}

/** The tags of the questions that the student has answered, the latest first. */
export function selectAssessedStandardIds(db: Database, studentId: string) {
  return db
    .select({ id: sessionQuestionStandards.standardId })
    .from(responses)
    .innerJoin(questionRuns, eq(questionRuns.id, responses.questionRunId))
    .innerJoin(
      sessionQuestionStandards,
      eq(sessionQuestionStandards.questionId, questionRuns.questionId),
    )
    .where(eq(responses.studentId, studentId))
    .groupBy(sessionQuestionStandards.standardId)
    .orderBy(
      desc(max(responses.submittedAt)),
      sessionQuestionStandards.standardId,
    );
}

/** What a teacher last tagged, or a student was last assessed on, the latest first. */
export async function listRecentStandardIds(
  db: Database,
  user: AuthenticatedUser,
) {
  const rows =
    user.role === 'teacher'
      ? await selectTaggedStandardIds(db, user.id).limit(RECENT_STANDARD_COUNT)
      : await selectAssessedStandardIds(db, user.id).limit(
          RECENT_STANDARD_COUNT,
        );
  return rows.map(row => row.id);
}
