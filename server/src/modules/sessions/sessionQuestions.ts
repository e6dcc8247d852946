import { eq, type SQL } from 'drizzle-orm';
import { getFirstRow, type Database } from '../../db/database.ts';
import {
  questionStandards,
  sessionQuestions,
  sessionQuestionStandards,
  standards,
} from '../../db/schema/index.ts';
import { ApiError } from '../../http/apiError.ts';
import { listQuestions } from '../assessments/questions.ts';
import { listCorrectAnswers, parseNumber } from '../scoring/index.ts';
import type { SessionQuestionRow } from './queries.ts';

/** Poll questions and open-ended questions stay unscored; an ad hoc question need not. */
export function isGradable(question: SessionQuestionRow) {
  return (
    question.sourceQuestionId === null ||
    question.originalCorrectAnswer !== null
  );
}

async function listTeacherQuestions(db: Database, condition: SQL) {
  const rows = await db
    .select()
    .from(sessionQuestions)
    .where(condition)
    .orderBy(sessionQuestions.position);
  const tags = await db
    .select({
      questionId: sessionQuestions.id,
      id: standards.id,
      code: standards.code,
      description: standards.description,
    })
    .from(sessionQuestions)
    .innerJoin(
      sessionQuestionStandards,
      eq(sessionQuestionStandards.questionId, sessionQuestions.id),
    )
    .innerJoin(standards, eq(standards.id, sessionQuestionStandards.standardId))
    .where(condition)
    .orderBy(sessionQuestionStandards.position);

  return rows.map(row => {
    const questionTags = tags.filter(tag => tag.questionId === row.id);
    return {
      ...row,
      correct: row.correctAnswer,
      originalCorrect: row.originalCorrectAnswer,
      tolerance: parseNumber(row.tolerance ?? '')?.value.valueOf() ?? null,
      correctAnswers: listCorrectAnswers(row),
      standardIds: questionTags.map(tag => tag.id),
      standards: questionTags,
      isAdHoc: row.sourceQuestionId === null,
      isGradable: isGradable(row),
    };
  });
}

export function listSessionQuestions(db: Database, sessionId: string) {
  return listTeacherQuestions(db, eq(sessionQuestions.sessionId, sessionId));
}

export async function getSessionQuestion(db: Database, questionId: string) {
  return getFirstRow(
    await listTeacherQuestions(db, eq(sessionQuestions.id, questionId)),
  );
}

/** Copies the assessment's questions and tags into the session. */
export async function copyQuestions(
  tx: Database,
  sessionId: string,
  assessmentId: string,
  isPoll: boolean,
) {
  const sources = await listQuestions(tx, assessmentId);
  if (sources.length === 0) {
    throw new ApiError(
      'assessmentEmpty',
      `assessment ${assessmentId} has 0 questions; the minimum is 1`,
    );
  }
  await tx.insert(sessionQuestions).values(
    sources.map(({ id, ...content }, position) => {
      // A poll may still hold the correct answers that were typed under another format.
      const correctAnswer = isPoll ? null : content.correctAnswer;
      return {
        ...content,
        sessionId,
        sourceQuestionId: id,
        position,
        correctAnswer,
        originalCorrectAnswer: correctAnswer,
        isScored: correctAnswer !== null,
      };
    }),
  );
  await tx.insert(sessionQuestionStandards).select(
    tx
      .select({
        questionId: sessionQuestions.id,
        standardId: questionStandards.standardId,
        position: questionStandards.position,
      })
      .from(sessionQuestions)
      .innerJoin(
        questionStandards,
        eq(questionStandards.questionId, sessionQuestions.sourceQuestionId),
      )
      .where(eq(sessionQuestions.sessionId, sessionId)),
  );
}
