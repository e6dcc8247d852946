import type { Pool } from 'pg';
import { createBatchedCall } from '../../db/batching.ts';
import { rateLimits } from '../../limits.ts';
import type { AnswerResult } from '../scoring/index.ts';

interface ScoredResponse extends AnswerResult {
  questionRunId: string;
  /** The run's value when the answer was scored. */
  scoringRevision: number;
  studentId: string;
  answer: string;
  normalizedAnswer: string;
  submittedAt: Date;
}

/** `id` is null when the student is over the rate limit. */
type UpsertResult = { studentId: string } & (
  { id: string; revision: number } | { id: null; rateLimitRemainingMs: number }
);

// FOR SHARE makes a close or a regrade wait until this statement commits. If
// one of them got the lock first, the run no longer matches and no row returns.
// FOR KEY SHARE skips a just-deleted student, who would fail the whole batch.
// The rate limit is counted here so that a batch costs one commit, and in key
// order so that concurrent batches cannot deadlock.
const UPSERT_RESPONSES = `
  with open_run as (
    select id, question_id, run_number from question_runs
    where id = $1 and state = 'open' and scoring_revision = $2
    for share
  ), batch as (
    select item.*, 'answers:' || encode(sha256(uuid_send("studentId")), 'hex') as key
    from open_run, json_to_recordset($3) as item(
      "studentId" uuid, answer text, "normalizedAnswer" text,
      "isCorrect" boolean, score int, "submittedAt" timestamptz
    ), lateral (select from users where id = "studentId" for key share) student
  ), rate_limit as (
    insert into rate_limit_counters as counter (key, points, expire)
    select key, 1, $4::bigint + ${rateLimits.answers.windowSeconds * 1000}
    from batch order by key
    on conflict (key) do update set
      points = case when counter.expire <= $4 then 1 else counter.points + 1 end,
      expire = case when counter.expire <= $4 then excluded.expire else counter.expire end
    returning key, points, expire
  ), stored as (
    insert into responses
      (question_run_id, student_id, answer, normalized_answer, is_correct, score, submitted_at)
    select $1, "studentId", answer, "normalizedAnswer", "isCorrect", score, "submittedAt"
    from batch join rate_limit using (key) where points <= ${rateLimits.answers.maxCount}
    on conflict (question_run_id, student_id) do update set
      answer = excluded.answer, normalized_answer = excluded.normalized_answer,
      is_correct = excluded.is_correct, score = excluded.score,
      submitted_at = excluded.submitted_at, revision = responses.revision + 1
    returning id, revision, student_id as "studentId"
  ), superseded as (
    update responses set is_superseded = true
    where exists (select from open_run where run_number > 1)
      and student_id = any (array(select "studentId" from stored))
      and question_run_id = any (array(
        select earlier_run.id from question_runs earlier_run, open_run
        where earlier_run.question_id = open_run.question_id and earlier_run.id <> $1
      ))
  )
  select "studentId", stored.id, stored.revision, (expire - $4)::float8 as "rateLimitRemainingMs"
  from batch join rate_limit using (key) left join stored using ("studentId")`;

async function upsertResponses(
  pool: Pool,
  responses: [ScoredResponse, ...ScoredResponse[]],
) {
  const [{ questionRunId, scoringRevision, submittedAt }] = responses;
  // A statement can write a row only once, so each student's earliest response goes first.
  const batch = new Map(
    responses.toReversed().map(response => [response.studentId, response]),
  );
  const { rows } = await pool.query<UpsertResult>({
    name: 'upsert_responses',
    text: UPSERT_RESPONSES,
    values: [
      questionRunId,
      scoringRevision,
      JSON.stringify([...batch.values()]),
      submittedAt.getTime(),
    ],
  });
  const rowsByStudentId = new Map(rows.map(row => [row.studentId, row]));
  return (response: ScoredResponse) => {
    const row = rowsByStudentId.get(response.studentId);
    const isInBatch = batch.get(response.studentId) === response;
    return isInBatch || row?.id === null ? row : undefined;
  };
}

/**
 * Gives undefined when the response must be read and scored again: the run was
 * closed or regraded, or the same student's earlier response was in the batch.
 */
export function createUpsertResponse(pool: Pool) {
  return createBatchedCall(
    (response: ScoredResponse) =>
      `${response.questionRunId}:${response.scoringRevision}`,
    responses => upsertResponses(pool, responses),
  );
}
