import { eq, inArray, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import {
  questionRuns,
  responses,
  sessionQuestions,
} from '../../db/schema/index.ts';
import { ApiError } from '../../http/apiError.ts';
import { updateStoredScores } from '../analytics/storedScores.ts';
import { parseAnswer } from '../responses/parseAnswer.ts';
import { isQuestionScored, scoreAnswer } from '../scoring/index.ts';
import type {
  ScoreOverrideInput,
  SessionQuestionUpdate,
} from './inputSchemas.ts';
import { prepareClassEvent } from './notifications.ts';
import { lockOwnQuestion, type SessionQuestionRow } from './queries.ts';
import { getSessionQuestion, isGradable } from './sessionQuestions.ts';

interface DistinctAnswer {
  normalizedAnswer: string;
  /** The most common spelling. */
  answer: string;
}

type ChangeQuestion = (
  question: SessionQuestionRow,
  distinctAnswers: DistinctAnswer[],
) => SessionQuestionRow;

/**
 * Waits for the answers in flight, so that the regrade sees them. An answer
 * that was scored before the commit but is not stored yet is scored again.
 */
async function incrementScoringRevision(tx: Database, questionId: string) {
  const runs = await tx
    .update(questionRuns)
    .set({ scoringRevision: sql`${questionRuns.scoringRevision} + 1` })
    .where(eq(questionRuns.questionId, questionId))
    .returning({ id: questionRuns.id });
  return runs.map(run => run.id);
}

function listDistinctAnswers(tx: Database, questionRunIds: string[]) {
  return tx
    .select({
      normalizedAnswer: responses.normalizedAnswer,
      answer: sql<string>`mode() within group (order by ${responses.answer})`,
    })
    .from(responses)
    .where(inArray(responses.questionRunId, questionRunIds))
    .groupBy(responses.normalizedAnswer);
}

async function rescoreResponses(
  tx: Database,
  question: SessionQuestionRow,
  questionRunIds: string[],
  distinctAnswers: DistinctAnswer[],
) {
  const correctAnswers = distinctAnswers
    .map(({ normalizedAnswer }) => normalizedAnswer)
    .filter(answer => scoreAnswer(question, answer).isCorrect);
  const isCorrect = inArray(responses.normalizedAnswer, correctAnswers);
  await tx
    .update(responses)
    .set({
      isCorrect: isQuestionScored(question) ? isCorrect : null,
      score: sql`case when ${isCorrect} then ${question.points}::int else 0 end`,
      // Also where the result is unchanged: students can read their revision,
      // and must not learn a withheld result from it.
      revision: sql`${responses.revision} + 1`,
    })
    .where(inArray(responses.questionRunId, questionRunIds));
}

async function regradeQuestion(
  context: AppContext,
  teacherId: string,
  questionId: string,
  changeQuestion: ChangeQuestion,
) {
  const { result, publish } = await context.db.transaction(async tx => {
    const { session, question } = await lockOwnQuestion(
      tx,
      teacherId,
      questionId,
    );
    if (!isGradable(question)) {
      throw new ApiError(
        'questionUnscored',
        `session question ${questionId} is open-ended or belongs to a poll`,
      );
    }
    const runIds = await incrementScoringRevision(tx, questionId);
    const distinctAnswers = await listDistinctAnswers(tx, runIds);
    const changed = changeQuestion(question, distinctAnswers);
    await tx
      .update(sessionQuestions)
      .set({
        correctAnswer: changed.correctAnswer,
        scoreOverrides: changed.scoreOverrides,
        isExcluded: changed.isExcluded,
        isScored: isQuestionScored(changed),
      })
      .where(eq(sessionQuestions.id, questionId));
    await rescoreResponses(tx, changed, runIds, distinctAnswers);
    await updateStoredScores(tx, session.id);
    return {
      result: await getSessionQuestion(tx, questionId),
      publish: await prepareClassEvent(context, tx, session, 'sessionUpdated'),
    };
  });
  publish();
  return result;
}

function changeCorrectAnswer(
  question: SessionQuestionRow,
  correct: string | null,
) {
  if (correct === null) {
    return { ...question, correctAnswer: question.originalCorrectAnswer };
  }
  const normalizedAnswer = parseAnswer(question, correct, 'correct');
  return {
    ...question,
    correctAnswer: correct,
    // An earlier "wrong" on the same answer would hide the new correct answer.
    scoreOverrides: question.scoreOverrides.filter(
      override =>
        override.isCorrect || override.normalizedAnswer !== normalizedAnswer,
    ),
  };
}

export function updateSessionQuestion(
  context: AppContext,
  teacherId: string,
  questionId: string,
  { correct, isExcluded }: SessionQuestionUpdate,
) {
  return regradeQuestion(context, teacherId, questionId, question => ({
    ...(correct === undefined
      ? question
      : changeCorrectAnswer(question, correct)),
    isExcluded: isExcluded ?? question.isExcluded,
  }));
}

export function setScoreOverride(
  context: AppContext,
  teacherId: string,
  questionId: string,
  { normalizedAnswer, isCorrect }: ScoreOverrideInput,
) {
  const changeQuestion: ChangeQuestion = (question, distinctAnswers) => {
    const knownAnswer = [...distinctAnswers, ...question.scoreOverrides].find(
      distinct => distinct.normalizedAnswer === normalizedAnswer,
    );
    const target = knownAnswer ?? {
      normalizedAnswer: parseAnswer(
        question,
        normalizedAnswer,
        'normalizedAnswer',
      ),
      answer: normalizedAnswer,
    };
    const scoreOverrides = question.scoreOverrides.filter(
      override => override.normalizedAnswer !== target.normalizedAnswer,
    );
    if (isCorrect !== null) {
      scoreOverrides.push({ ...target, isCorrect });
    }
    return { ...question, scoreOverrides };
  };
  return regradeQuestion(context, teacherId, questionId, changeQuestion);
}
