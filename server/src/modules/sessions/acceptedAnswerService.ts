import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import {
  assessments,
  classes,
  questions,
  sessionQuestions,
  sessions,
} from '../../db/schema/index.ts';
import { ApiError, createNotFoundError } from '../../http/apiError.ts';
import { limits } from '../../limits.ts';
import { getNextUpdatedAt } from '../assessments/versions.ts';
import { parseAnswer } from '../responses/parseAnswer.ts';
import { normalizeText } from '../scoring/index.ts';

/** Takes no lock on the session: Start and the assessment's deletion lock the assessment first. */
async function getSourceIds(db: Database, teacherId: string, id: string) {
  const [sourceIds] = await db
    .select({
      assessmentId: sessions.assessmentId,
      sourceQuestionId: sessionQuestions.sourceQuestionId,
    })
    .from(sessionQuestions)
    .innerJoin(sessions, eq(sessions.id, sessionQuestions.sessionId))
    .innerJoin(classes, eq(classes.id, sessions.classId))
    .where(and(eq(sessionQuestions.id, id), eq(classes.teacherId, teacherId)));
  if (!sourceIds) {
    throw createNotFoundError('session question', id);
  }
  return sourceIds;
}

/** Locks the assessment, and returns its question if that is still a text question. */
async function lockSourceQuestion(
  tx: Database,
  assessmentId: string,
  sourceQuestionId: string,
) {
  await tx
    .select({ id: assessments.id })
    .from(assessments)
    .where(eq(assessments.id, assessmentId))
    .for('no key update');
  const [source] = await tx
    .select()
    .from(questions)
    .where(
      and(
        eq(questions.id, sourceQuestionId),
        eq(questions.assessmentId, assessmentId),
        eq(questions.type, 'text'),
      ),
    );
  return source;
}

/** Adds `answer` to the assessment question that a session question was copied from. */
export function saveAcceptedAnswer(
  { db, clock }: AppContext,
  teacherId: string,
  questionId: string,
  answer: string,
) {
  return db.transaction(async tx => {
    const { assessmentId, sourceQuestionId } = await getSourceIds(
      tx,
      teacherId,
      questionId,
    );
    const source =
      assessmentId && sourceQuestionId
        ? await lockSourceQuestion(tx, assessmentId, sourceQuestionId)
        : undefined;
    if (!source?.correctAnswer) {
      throw new ApiError(
        'sourceQuestionMissing',
        `session question ${questionId} has no scored text question in an assessment`,
      );
    }
    const knownAnswers = [source.correctAnswer, ...source.acceptedAnswers];
    const normalizedAnswer = parseAnswer(source, answer, 'answer');
    if (knownAnswers.map(normalizeText).includes(normalizedAnswer)) {
      return;
    }
    if (source.acceptedAnswers.length >= limits.maxAcceptedAnswers) {
      throw new ApiError(
        'acceptedAnswersFull',
        `acceptedAnswers has ${source.acceptedAnswers.length} items, which is the maximum`,
      );
    }
    await tx
      .update(questions)
      .set({ acceptedAnswers: [...source.acceptedAnswers, answer] })
      .where(eq(questions.id, source.id));
    await tx
      .update(assessments)
      .set({ updatedAt: getNextUpdatedAt(clock) })
      .where(eq(assessments.id, source.assessmentId));
  });
}
