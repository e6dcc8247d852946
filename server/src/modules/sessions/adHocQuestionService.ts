import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import { getFirstRow, type Database } from '../../db/database.ts';
import {
  sessionQuestions,
  sessionQuestionStandards,
} from '../../db/schema/index.ts';
import { ApiError, createNotFoundError } from '../../http/apiError.ts';
import { limits } from '../../limits.ts';
import { parseAnswer } from '../responses/parseAnswer.ts';
import { findTaggableStandardIds } from '../standards/access.ts';
import type { AdHocQuestionInput } from './inputSchemas.ts';
import { lockOwnSession, requireLiveSession } from './queries.ts';
import { openRuns, publishRunChanges } from './runTransitions.ts';
import { getSessionQuestion } from './sessionQuestions.ts';

async function tagQuestion(
  tx: Database,
  teacherId: string,
  questionId: string,
  standardIds: string[],
) {
  if (standardIds.length === 0) {
    return;
  }
  const taggableIds = await findTaggableStandardIds(tx, teacherId, standardIds);
  const unknownId = standardIds.find(id => !taggableIds.has(id));
  if (unknownId) {
    throw createNotFoundError('standard', unknownId);
  }
  await tx.insert(sessionQuestionStandards).values(
    [...new Set(standardIds)].map((standardId, position) => ({
      questionId,
      standardId,
      position,
    })),
  );
}

async function getNextPosition(tx: Database, sessionId: string) {
  const questionCount = await tx.$count(
    sessionQuestions,
    eq(sessionQuestions.sessionId, sessionId),
  );
  if (questionCount >= limits.maxQuestionsPerSession) {
    throw new ApiError(
      'sessionFull',
      `session ${sessionId} has ${questionCount} questions, which is the maximum`,
    );
  }
  return questionCount;
}

/** Appends a question to a live session and launches it. */
export async function createAdHocQuestion(
  context: AppContext,
  teacherId: string,
  sessionId: string,
  input: AdHocQuestionInput,
) {
  const { db, clock } = context;
  const { type, correct, prompt = '', points = limits.minPoints } = input;
  const choices = type === 'mc' ? (input.choices ?? []) : [];
  const format = { type, choices, requiresExactForm: false };
  if (correct !== null) {
    parseAnswer(format, correct, 'correct');
  }
  const { question, changes } = await db.transaction(async tx => {
    const session = await lockOwnSession(tx, teacherId, sessionId);
    requireLiveSession(session, clock.now());
    const id = crypto.randomUUID();
    await tx.insert(sessionQuestions).values({
      ...format,
      id,
      sessionId,
      position: await getNextPosition(tx, sessionId),
      prompt,
      points,
      correctAnswer: correct,
      originalCorrectAnswer: correct,
      isScored: correct !== null,
    });
    await tagQuestion(tx, teacherId, id, input.standardIds ?? []);
    return {
      changes: await openRuns(tx, clock, session, [id]),
      question: await getSessionQuestion(tx, id),
    };
  });
  publishRunChanges(context, changes);
  return { question, questionRun: getFirstRow(changes.openedRuns) };
}
