import type { Pool } from 'pg';
import { groupBy } from '../../collections.ts';
import { createBatchedCall } from '../../db/batching.ts';
import { getFirstRow } from '../../db/database.ts';
import type { ResponseCounts } from './schemas.ts';

// The subquery hides the length of $1, so that PostgreSQL reuses one plan.
const COUNT_RESPONSES = `
  select run_id as "questionRunId", counts.*
  from unnest((select $1::uuid[])) as run_id, lateral (
    select count(*)::int as "enrolledCount",
      count(responses.student_id)::int as "answeredCount",
      count(*) filter (where responses.is_correct)::int as "correctCount"
    from question_runs run
    join sessions on sessions.id = run.session_id
    join enrollments on enrollments.class_id = sessions.class_id and enrollments.removed_at is null
    left join responses
      on responses.question_run_id = run_id and responses.student_id = enrollments.student_id
    where run.id = run_id
  ) counts`;

/** Each count starts after its callers' commits, so a burst's last count includes every answer. */
export function createCountResponses(pool: Pool) {
  return createBatchedCall(
    () => 'all',
    async (questionRunIds: string[]) => {
      const { rows } = await pool.query<
        ResponseCounts & { questionRunId: string }
      >({
        name: 'count_responses',
        text: COUNT_RESPONSES,
        values: [[...new Set(questionRunIds)]],
      });
      const rowsByRunId = groupBy(rows, row => row.questionRunId);
      return (questionRunId: string) =>
        getFirstRow(rowsByRunId.get(questionRunId) ?? []);
    },
  );
}
