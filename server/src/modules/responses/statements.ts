import type { Pool } from 'pg';
import { getFirstRow } from '../../db/database.ts';
import type { Role } from '../../http/authentication.ts';
import { rateLimits } from '../../limits.ts';
import type { AnswerResult, ScoringRules } from '../scoring/index.ts';
import type { ResponseCounts } from './schemas.ts';

export interface AnswerTarget extends ScoringRules {
  sessionId: string;
  classId: string;
  questionId: string;
  startedAt: Date;
  isOpen: boolean;
  scoringRevision: number;
  isRemoved: boolean;
}

/** `questionRunId` is null when the run is missing or the user never joined its class. */
export type Submission = {
  userId: string;
  role: Role;
  hasOtherDevices: boolean;
} & ({ questionRunId: null } | ({ questionRunId: string } & AnswerTarget));

/** Reads the token, the enrollment and the question in one round trip. */
export async function findSubmission(
  pool: Pool,
  tokenHash: string,
  questionRunId: string,
  now: Date,
) {
  const { rows } = await pool.query<Submission>({
    name: 'find_submission',
    text: `
      select users.id as "userId", users.role, target.*,
        exists (
          select from tokens other_token
          where other_token.user_id = users.id and other_token.id <> tokens.id
        ) as "hasOtherDevices"
      from tokens
      join users on users.id = tokens.user_id
      left join lateral (
        select run.id as "questionRunId", run.state = 'open' as "isOpen",
          run.scoring_revision as "scoringRevision",
          sessions.id as "sessionId", sessions.class_id as "classId",
          sessions.started_at as "startedAt",
          enrollments.removed_at is not null as "isRemoved",
          question.id as "questionId", question.type, question.choices,
          question.correct_answer as "correctAnswer",
          question.accepted_answers as "acceptedAnswers", question.tolerance,
          question.requires_exact_form as "requiresExactForm", question.points,
          question.score_overrides as "scoreOverrides"
        from question_runs run
        join session_questions question on question.id = run.question_id
        join sessions on sessions.id = run.session_id
        join enrollments
          on enrollments.class_id = sessions.class_id and enrollments.student_id = users.id
        where run.id = $2
      ) target on true
      where tokens.token_hash = $1 and tokens.expires_at > $3`,
    values: [tokenHash, questionRunId, now],
  });
  return rows[0];
}

interface ScoredResponse extends AnswerResult {
  questionRunId: string;
  studentId: string;
  answer: string;
  normalizedAnswer: string;
  submittedAt: Date;
}

/** `id` is null when the student is over the rate limit. */
type UpsertResult =
  { id: string; revision: number } | { id: null; rateLimitRemainingMs: number };

// FOR SHARE makes a close or a regrade wait until this statement commits. If
// one of them got the lock first, the run no longer matches and no row returns.
// The rate limit is counted here so that an answer costs one commit, not two.
const UPSERT_RESPONSE = `
  with open_run as (
    select id, question_id, run_number from question_runs
    where id = $1 and state = 'open' and scoring_revision = $2
    for share
  ), rate_limit as (
    insert into rate_limit_counters as counter (key, points, expire)
    select 'answers:' || $3::uuid, 1, $9::bigint + ${rateLimits.answers.windowSeconds * 1000}
    from open_run
    on conflict (key) do update set
      points = case when counter.expire <= $9 then 1 else counter.points + 1 end,
      expire = case when counter.expire <= $9 then excluded.expire else counter.expire end
    returning points, expire
  ), stored as (
    insert into responses
      (question_run_id, student_id, answer, normalized_answer, is_correct, score, submitted_at)
    select $1, $3, $4, $5, $6, $7, $8
    from rate_limit where points <= ${rateLimits.answers.maxCount}
    on conflict (question_run_id, student_id) do update set
      answer = excluded.answer, normalized_answer = excluded.normalized_answer,
      is_correct = excluded.is_correct, score = excluded.score,
      submitted_at = excluded.submitted_at, revision = responses.revision + 1
    returning id, revision
  ), superseded as (
    update responses set is_superseded = true
    where student_id = $3 and exists (select from stored, open_run where run_number > 1)
      and question_run_id = any (array(
        select earlier_run.id from question_runs earlier_run, open_run
        where earlier_run.question_id = open_run.question_id and earlier_run.id <> $1
      ))
  )
  select stored.id, stored.revision, (expire - $9)::float8 as "rateLimitRemainingMs"
  from rate_limit left join stored on true`;

/** Returns undefined when the run closed or was regraded after `scoringRevision` was read. */
export async function upsertResponse(
  pool: Pool,
  response: ScoredResponse,
  scoringRevision: number,
) {
  const { rows } = await pool.query<UpsertResult>({
    name: 'upsert_response',
    text: UPSERT_RESPONSE,
    values: [
      response.questionRunId,
      scoringRevision,
      response.studentId,
      response.answer,
      response.normalizedAnswer,
      response.isCorrect,
      response.score,
      response.submittedAt,
      response.submittedAt.getTime(),
    ],
  });
  return rows[0];
}

export async function countResponses(
  pool: Pool,
  classId: string,
  questionRunId: string,
) {
  const { rows } = await pool.query<ResponseCounts>({
    name: 'count_responses',
    text: `
      select count(*)::int as "enrolledCount",
        count(responses.student_id)::int as "answeredCount",
        count(*) filter (where responses.is_correct)::int as "correctCount"
      from enrollments
      left join responses
        on responses.question_run_id = $2 and responses.student_id = enrollments.student_id
      where enrollments.class_id = $1 and enrollments.removed_at is null`,
    values: [classId, questionRunId],
  });
  return getFirstRow(rows);
}
