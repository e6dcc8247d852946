import { and, not, sql, type SQL } from 'drizzle-orm';
import { sessions } from '../../db/schema/index.ts';
import { limits } from '../../limits.ts';
import { matchSessions, selectResults, type ResultScope } from './resultSet.ts';

export const totalsColumns = sql`session_id, student_id, standard_id,
  score_earned, score_possible, earned, possible, question_mask`;

const questionBit = sql`B'1'::bit(${sql.raw(String(limits.maxQuestionsPerSession))}) >> position`;

/**
 * Sums the results into a row for each session, participant and standard, and
 * a row with a null `standard_id` for all the participant's questions.
 *
 * - `score_earned` and `score_possible` are the points toward the session score.
 * - `earned` and `possible` are the points toward mastery.
 * - `question_mask` has the bit at the position of each question that counts toward mastery.
 *
 * Each is null when no question counts.
 */
export function computeTotals(scope: ResultScope, sessionCondition?: SQL) {
  return sql`
    select
      session_id,
      student_id,
      standard_id,
      sum(earned) filter (where question_id is not null)::int as score_earned,
      sum(possible)::int as score_possible,
      sum(earned) filter (where counts_toward_mastery)::int as earned,
      sum(possible) filter (where counts_toward_mastery)::int as possible,
      bit_or(${questionBit}) filter (where counts_toward_mastery) as question_mask
    from (${selectResults(scope, sessionCondition)}) result
    cross join unnest(array_prepend(null, standard_ids)) standard_id
    group by session_id, student_id, standard_id`;
}

function selectStoredTotals(scope: ResultScope) {
  const { viewer, classId, studentId, standardId } = scope;
  const isEnrolled = sql`student_id not in (
    select student_id from enrollments where class_id = ${classId} and removed_at is not null
  )`;
  // With a join in place of the array, the planner may scan every class's totals.
  const isSelectedSession = sql`session_id = any(array(
    select id from sessions where has_stored_totals and ${matchSessions(scope)}
  ))`;
  return sql`select ${totalsColumns} from stored_totals where ${and(
    isSelectedSession,
    viewer === 'teacher' ? isEnrolled : undefined,
    studentId ? sql`student_id = ${studentId}` : undefined,
    standardId ? sql`standard_id = ${standardId}` : undefined,
  )}`;
}

/** The totals of all sessions in `scope`, whether they are stored or not. */
export function selectTotals(scope: ResultScope) {
  const pendingTotals = computeTotals(scope, not(sessions.hasStoredTotals));
  return sql`${selectStoredTotals(scope)} union all ${pendingTotals}`;
}
