import type { Pool } from 'pg';
import type { Clock } from '../../clock.ts';
import { createBatchedCall } from '../../db/batching.ts';
import { getFirstRow } from '../../db/database.ts';
import { createFindSubmission } from './findSubmission.ts';
import type { ResponseCounts } from './schemas.ts';
import { createUpsertResponse } from './upsertResponse.ts';

const COUNT_RESPONSES = `
  select count(*)::int as "enrolledCount",
    count(responses.student_id)::int as "answeredCount",
    count(*) filter (where responses.is_correct)::int as "correctCount"
  from enrollments
  left join responses
    on responses.question_run_id = $2 and responses.student_id = enrollments.student_id
  where enrollments.class_id = $1 and enrollments.removed_at is null`;

/** Each count starts after its callers' commits, so a burst's last count includes every answer. */
function createCountResponses(pool: Pool) {
  return createBatchedCall(
    (run: { classId: string; questionRunId: string }) => run.questionRunId,
    async ([{ classId, questionRunId }]) => {
      const { rows } = await pool.query<ResponseCounts>({
        name: 'count_responses',
        text: COUNT_RESPONSES,
        values: [classId, questionRunId],
      });
      return () => getFirstRow(rows);
    },
  );
}

/**
 * The three statements of an answer. Each is batched by question run, so a
 * class that answers at once shares a few round trips and commits, and a lock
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
