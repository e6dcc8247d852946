import type { AppContext } from '../../context.ts';
import { ApiError, createNotFoundError } from '../../http/apiError.ts';
import {
  createInvalidTokenError,
  requireRole,
} from '../../http/authentication.ts';
import { createRateLimitError } from '../../http/rateLimiters.ts';
import { getTeacherRoom, getUserRoom } from '../../realtime/rooms.ts';
import { createRemovedError } from '../classes/access.ts';
import { scoreAnswer } from '../scoring/index.ts';
import { isPastDeadline } from '../sessions/deadline.ts';
import { parseAnswer } from './parseAnswer.ts';
import type { Tile } from './schemas.ts';
import { createTile } from './tiles.ts';

async function authorizeSubmission(
  { answerStatements, clock }: AppContext,
  tokenHash: string,
  questionRunId: string,
) {
  const submission = await answerStatements.findSubmission({
    tokenHash,
    questionRunId,
  });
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

/** Returns undefined when nothing was stored and the attempt must be repeated. */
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
    scoringRevision: submission.scoringRevision,
    studentId: submission.userId,
    answer,
    normalizedAnswer,
    submittedAt: context.clock.now(),
    ...scoreAnswer(submission, normalizedAnswer),
  };
  const result = await context.answerStatements.upsertResponse(scoredResponse);
  if (result?.id === null) {
    const remainingMs = result.rateLimitRemainingMs;
    throw createRateLimitError('answers', 'tooManyRequests', remainingMs);
  }
  return result && { submission, response: { ...scoredResponse, ...result } };
}

async function publishTile(
  { answerStatements, publisher, logger }: AppContext,
  {
    sessionId,
    classId,
    questionRunId,
  }: Record<'sessionId' | 'classId' | 'questionRunId', string>,
  tile: Tile,
) {
  const room = getTeacherRoom(sessionId);
  try {
    const responseCounts = await answerStatements.countResponses(questionRunId);
    publisher.publish(room, 'responseReceived', {
      sessionId,
      questionRunId,
      tile,
      responseCounts,
    });
  } catch (err) {
    logger.error({ err, questionRunId }, 'response count failed');
    // The answer is stored, so a refetch of the snapshot shows it.
    publisher.publish(room, 'sessionUpdated', { sessionId, classId });
  }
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
  await publishTile(context, submission, createTile(userId, response));
  if (submission.hasOtherDevices) {
    context.publisher.publish(getUserRoom(userId), 'responseSaved', {
      sessionId,
      questionId,
      response,
    });
  }
  return response;
}
