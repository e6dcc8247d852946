import type { Pool } from 'pg';
import type { Clock } from '../../clock.ts';
import { indexBy } from '../../collections.ts';
import { createBatchedCall } from '../../db/batching.ts';
import type { Role } from '../../http/authentication.ts';
import type { ScoringRules } from '../scoring/index.ts';

interface AnswerTarget extends ScoringRules {
  sessionId: string;
  classId: string;
  questionId: string;
  startedAt: Date;
  isOpen: boolean;
  scoringRevision: number;
  isRemoved: boolean;
}

/** `questionRunId` is null when the run is missing or the user never joined its class. */
type Submission = {
  requestKey: string;
  userId: string;
  role: Role;
  hasOtherDevices: boolean;
} & ({ questionRunId: null } | ({ questionRunId: string } & AnswerTarget));

interface SubmissionRequest {
  tokenHash: string;
  questionRunId: string;
}

// The subqueries hide the arrays' length. Seeing it, PostgreSQL would plan every
// execution anew, which takes longer than the execution.
const FIND_SUBMISSIONS = `
  select request.token_hash || request.run_id as "requestKey",
    users.id as "userId", users.role, target.*,
    exists (
      select from tokens other_token
      where other_token.user_id = users.id and other_token.id <> tokens.id
    ) as "hasOtherDevices"
  from unnest((select $1::text[]), (select $2::text[])) as request(token_hash, run_id)
  join tokens using (token_hash)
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
    where run.id = request.run_id::uuid
  ) target on true
  where tokens.expires_at > $3`;

/** Reads the token, the enrollment and the question. Gives undefined for an invalid token. */
export function createFindSubmission(pool: Pool, clock: Clock) {
  return createBatchedCall(
    () => 'all',
    async (requests: SubmissionRequest[]) => {
      const { rows } = await pool.query<Submission>({
        name: 'find_submissions',
        text: FIND_SUBMISSIONS,
        values: [
          requests.map(request => request.tokenHash),
          requests.map(request => request.questionRunId),
          clock.now(),
        ],
      });
      const rowsByKey = indexBy(rows, row => row.requestKey);
      return ({ tokenHash, questionRunId }: SubmissionRequest) =>
        rowsByKey.get(tokenHash + questionRunId);
    },
  );
}
