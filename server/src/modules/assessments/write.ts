import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { assessments, sessions } from '../../db/schema/index.ts';
import {
  ApiError,
  createInvalidFieldError,
  createNotFoundError,
} from '../../http/apiError.ts';
import { requireShareOrg } from '../orgs/sharing.ts';
import { findTaggableStandardIds } from '../standards/access.ts';
import { replaceQuestions } from './questions.ts';
import { getAssessment } from './read.ts';
import type {
  AssessmentContent,
  AssessmentRequest,
  AssessmentUpdateRequest,
} from './requestSchemas.ts';
import { getNextUpdatedAt } from './versions.ts';

async function requireTaggableStandards(
  db: Database,
  teacherId: string,
  { questions }: AssessmentContent,
) {
  const taggableIds = await findTaggableStandardIds(
    db,
    teacherId,
    questions.flatMap(question => question.standardIds),
  );
  questions.forEach(({ standardIds }, index) => {
    const unknownId = standardIds.find(id => !taggableIds.has(id));
    if (unknownId) {
      throw createInvalidFieldError(
        `questions.${index}.standardIds`,
        { code: 'invalid' },
        `${unknownId} is neither a catalog standard nor a target of the owner`,
      );
    }
  });
}

async function toAssessmentColumns(
  tx: Database,
  teacherId: string,
  content: AssessmentContent,
) {
  await requireTaggableStandards(tx, teacherId, content);
  await requireShareOrg(tx, teacherId, content);
  const { title, format, kind, shareScope, shareOrgId } = content;
  const standardIds = [
    ...new Set(content.questions.flatMap(question => question.standardIds)),
  ];
  return { title, format, kind, shareScope, shareOrgId, standardIds };
}

/** The lock orders this transaction with other saves and with a session's Start. */
async function lockOwnAssessment(
  tx: Database,
  teacherId: string,
  assessmentId: string,
) {
  const [assessment] = await tx
    .select({ updatedAt: assessments.updatedAt })
    .from(assessments)
    .where(
      and(eq(assessments.id, assessmentId), eq(assessments.ownerId, teacherId)),
    )
    .for('update');
  if (!assessment) {
    throw createNotFoundError('assessment', assessmentId);
  }
  return assessment;
}

export function createAssessment(
  { db, clock }: AppContext,
  teacherId: string,
  request: AssessmentRequest & { sourceAssessmentId?: string },
) {
  return db.transaction(async tx => {
    const now = clock.now();
    const [created] = await tx
      .insert(assessments)
      .values({
        ...(await toAssessmentColumns(tx, teacherId, request)),
        id: request.id,
        ownerId: teacherId,
        sourceAssessmentId: request.sourceAssessmentId,
        createdAt: now,
        updatedAt: now,
      })
      .onConflictDoNothing()
      .returning({ id: assessments.id });
    if (!created) {
      throw new ApiError('assessmentConflict', `id ${request.id} is in use`);
    }
    await replaceQuestions(tx, created.id, request.questions);
    return getAssessment(tx, teacherId, created.id);
  });
}

export function updateAssessment(
  { db, clock }: AppContext,
  teacherId: string,
  assessmentId: string,
  request: AssessmentUpdateRequest,
) {
  return db.transaction(async tx => {
    const columns = await toAssessmentColumns(tx, teacherId, request);
    const { updatedAt } = await lockOwnAssessment(tx, teacherId, assessmentId);
    if (updatedAt.getTime() !== request.updatedAt.getTime()) {
      throw new ApiError(
        'assessmentConflict',
        `updatedAt is ${request.updatedAt.toISOString()}; the stored version is ${updatedAt.toISOString()}`,
      );
    }
    await tx
      .update(assessments)
      .set({ ...columns, updatedAt: getNextUpdatedAt(clock) })
      .where(eq(assessments.id, assessmentId));
    await replaceQuestions(tx, assessmentId, request.questions);
    return getAssessment(tx, teacherId, assessmentId);
  });
}

export function deleteAssessment(
  { db }: AppContext,
  teacherId: string,
  assessmentId: string,
) {
  return db.transaction(async tx => {
    await lockOwnAssessment(tx, teacherId, assessmentId);
    const liveSessionCount = await tx.$count(
      sessions,
      and(eq(sessions.assessmentId, assessmentId), eq(sessions.state, 'live')),
    );
    if (liveSessionCount > 0) {
      throw new ApiError(
        'assessmentLive',
        `assessment ${assessmentId} has a live session`,
      );
    }
    await tx.delete(assessments).where(eq(assessments.id, assessmentId));
  });
}
