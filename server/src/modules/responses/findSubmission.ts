import type { Pool } from 'pg';
import type { Clock } from '../../clock.ts';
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
  tokenHash: string;
  userId: string;
  role: Role;
  hasOtherDevices: boolean;
} & ({ questionRunId: null } | ({ questionRunId: string } & AnswerTarget));

// The subquery hides the length of $1. Seeing it, PostgreSQL would plan every
// execution anew, which takes longer than the execution.
const FIND_SUBMISSIONS = `
  select tokens.token_hash as "tokenHash", users.id as "userId", users.role, target.*,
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
  where tokens.token_hash = any ((select $1::text[])::text[]) and tokens.expires_at > $3`;

/** Reads the token, the enrollment and the question. Gives undefined for an invalid token. */
export function createFindSubmission(pool: Pool, clock: Clock) {
  return createBatchedCall(
    (request: { tokenHash: string; questionRunId: string }) =>
      request.questionRunId,
    async requests => {
      const { rows } = await pool.query<Submission>({
        name: 'find_submissions',
        text: FIND_SUBMISSIONS,
        values: [
          requests.map(request => request.tokenHash),
          requests[0].questionRunId,
          clock.now(),
        ],
      });
      const rowsByTokenHash = new Map(rows.map(row => [row.tokenHash, row]));
      return request => rowsByTokenHash.get(request.tokenHash);
    },
  );
}
