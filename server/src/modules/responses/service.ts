import type { AppContext } from '../../context.ts';
import { ApiError, createNotFoundError } from '../../http/apiError.ts';
import {
  createInvalidTokenError,
  requireRole,
} from '../../http/authentication.ts';
import { createRateLimitError } from '../../http/rateLimiters.ts';
import { getUserRoom } from '../../realtime/rooms.ts';
import { scoreAnswer } from '../scoring/index.ts';
import { isPastDeadline } from '../sessions/deadline.ts';
import { createRemovedError } from '../sessions/roster.ts';
import { parseAnswer } from './parseAnswer.ts';
import { findSubmission, upsertResponse } from './statements.ts';
import { createTile } from './tiles.ts';

async function authorizeSubmission(
  { pool, clock }: AppContext,
  tokenHash: string,
  questionRunId: string,
) {
  const submission = await findSubmission(
    pool,
    tokenHash,
    questionRunId,
    clock.now(),
  );
  if (!submission) {
    throw createInvalidTokenError();
  }
  requireRole(submission.role, 'student');
  if (submission.questionRunId === null) {
    throw createNotFoundError('question run', questionRunId);
  }
  if (submission.isRemoved) {
    throw createRemovedError(submission.classId);
  }
  if (!submission.isOpen || isPastDeadline(submission.startedAt, clock.now())) {
    throw new ApiError(
      'questionRunClosed',
      `question run ${questionRunId} is closed`,
    );
  }
  return submission;
}

/** Returns undefined when a close or a regrade came between the read and the write. */
async function storeResponse(
  context: AppContext,
  tokenHash: string,
  questionRunId: string,
  answer: string,
) {
  const submission = await authorizeSubmission(
    context,
    tokenHash,
    questionRunId,
  );
  const normalizedAnswer = parseAnswer(submission, answer, 'answer');
  const scoredResponse = {
    questionRunId,
    studentId: submission.userId,
    answer,
    normalizedAnswer,
    submittedAt: context.clock.now(),
    ...scoreAnswer(submission, normalizedAnswer),
  };
  const result = await upsertResponse(
    context.pool,
    scoredResponse,
    submission.scoringRevision,
  );
  if (result?.id === null) {
    const remainingMs = result.rateLimitRemainingMs;
    throw createRateLimitError('answers', 'tooManyRequests', remainingMs);
  }
  return result && { submission, response: { ...scoredResponse, ...result } };
}

export async function submitResponse(
  context: AppContext,
  tokenHash: string,
  questionRunId: string,
  answer: string,
) {
  let stored;
  // The next attempt either finds the run closed or scores by the new rules.
  while (!stored) {
    stored = await storeResponse(context, tokenHash, questionRunId, answer);
  }
  const { submission, response } = stored;
  const { userId, sessionId, questionId } = submission;
  context.tileQueue.enqueueTile(submission, createTile(userId, response));
  if (submission.hasOtherDevices) {
    context.publisher.publish(getUserRoom(userId), 'responseSaved', {
      sessionId,
      questionId,
      response,
    });
  }
  return response;
}
