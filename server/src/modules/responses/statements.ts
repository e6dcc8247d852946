import type { Pool } from 'pg';
import type { Clock } from '../../clock.ts';
import { createCountResponses } from './countResponses.ts';
import { createFindSubmission } from './findSubmission.ts';
import { createUpsertResponse } from './upsertResponse.ts';

/**
 * The three statements of an answer. Concurrent answers share each round trip:
 * the reads across all classes, and the write per question run, so that a lock
 * on one class's run delays no other class.
 */
export function createAnswerStatements(pool: Pool, clock: Clock) {
  return {
    findSubmission: createFindSubmission(pool, clock),
    upsertResponse: createUpsertResponse(pool),
    countResponses: createCountResponses(pool),
  };
}

export type AnswerStatements = ReturnType<typeof createAnswerStatements>;
