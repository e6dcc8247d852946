import { and, eq, gte, inArray, lt, sql, type SQL } from 'drizzle-orm';
import { sessions } from '../../db/schema/index.ts';
import { isWithinEnrollmentGap } from '../classes/enrollmentGaps.ts';
import type { SessionFilter } from './inputSchemas.ts';

interface ScopeFilter extends SessionFilter {
  sessionIds?: string[];
  standardId?: string;
}

/**
 * A teacher sees one class's enrolled students, and a student only their own
 * history. The server sees every participant of an ended session.
 */
export type ResultScope = ScopeFilter &
  (
    | { viewer: 'teacher'; classId: string; studentId?: string }
    | { viewer: 'student'; studentId: string; classId?: string }
    | {
        viewer: 'server';
        sessionIds: string[];
        classId?: never;
        studentId?: never;
      }
  );

function matchViewer(scope: ResultScope) {
  switch (scope.viewer) {
    case 'teacher':
      return sql`${sessions.state} <> 'draft'`;
    case 'student':
      return sql`(${sessions.state} = 'ended' or ${sessions.showFeedback})
        and ${sessions.classId} = any(array(
          select class_id from enrollments where student_id = ${scope.studentId}
        ))`;
    case 'server':
      return sql`${sessions.state} = 'ended'`;
  }
}

/** The condition on `sessions` for the sessions whose results `scope` includes. */
export function matchSessions(scope: ResultScope) {
  const { classId, sessionIds, standardId, from, to, kind } = scope;
  const matchStandard = sql`exists (
    select from session_questions question
    join session_question_standards tag on tag.question_id = question.id
    where question.session_id = ${sessions.id} and tag.standard_id = ${standardId}
  )`;
  return and(
    matchViewer(scope),
    classId ? eq(sessions.classId, classId) : undefined,
    sessionIds && inArray(sessions.id, sessionIds),
    standardId ? matchStandard : undefined,
    from && gte(sessions.startedAt, from),
    to && lt(sessions.startedAt, to),
    kind && eq(sessions.kind, kind),
  );
}

const selectLaunchTime = sql`select min(opened_at) from question_runs where question_id = question.id`;

/** The students with at least one response in the current `sessions` row. */
function selectParticipants({ viewer, studentId }: ResultScope) {
  return sql`
    select respondent.*, enrollment.joined_at, enrollment.removed_at
    from (
      select
        response.student_id,
        array_agg(run.question_id) as answered_ids,
        array_agg(run.question_id) filter (where response.is_correct) as correct_ids
      from question_runs run
      join responses response on response.question_run_id = run.id
      where run.session_id = sessions.id
        and not response.is_superseded
        and ${studentId ? sql`response.student_id = ${studentId}` : sql`true`}
      group by response.student_id
    ) respondent
    join enrollments enrollment using (student_id)
    where enrollment.class_id = sessions.class_id
      and ${viewer === 'teacher' ? sql`enrollment.removed_at is null` : sql`true`}`;
}

/** The launched, scored questions of the current `sessions` row that are not excluded. */
function selectScoredQuestions({ standardId }: ResultScope) {
  const standardIds = sql`array(
    select standard_id from session_question_standards where question_id = question.id
  )`;
  return sql`
    select id, position, points, closed_at, ${standardIds} as standard_ids
    from session_questions question
    where session_id = sessions.id
      and is_scored
      and not is_excluded
      and (closed_at is not null or (${selectLaunchTime}) is not null)
      and ${standardId ? sql`${standardId} = any(${standardIds})` : sql`true`}`;
}

/**
 * The one definition of which responses count. It has a row for each
 * participant and each question that counts toward their session score, or one
 * row with a null `question_id` for a participant who has no such question.
 *
 * LATERAL evaluates one session at a time through indexes, so the cost is
 * linear in the sessions selected, whatever the tables' sizes and statistics.
 */
export function selectResults(scope: ResultScope, sessionCondition?: SQL) {
  const isAnswered = sql`question.id = any(participant.answered_ids)`;
  const isWithinGap = isWithinEnrollmentGap(
    { classId: sessions.classId, studentId: sql`participant.student_id` },
    { id: sql`question.id`, closedAt: sql`question.closed_at` },
  );
  const wasEnrolled = sql`(
    coalesce(question.closed_at, 'infinity') >= participant.joined_at
    and (participant.removed_at is null or (${selectLaunchTime}) <= participant.removed_at)
    and not ${isWithinGap}
  )`;
  return sql`
    select sessions.id as session_id, result.*
    from sessions
    cross join lateral (
      with
        participant as materialized (${selectParticipants(scope)}),
        question as materialized (${selectScoredQuestions(scope)})
      select
        participant.student_id,
        question.id as question_id,
        question.position,
        case when question.id = any(participant.correct_ids) then question.points else 0 end as earned,
        question.points as possible,
        ${isAnswered} as is_answered,
        question.closed_at is not null and (
          ${isAnswered} or (sessions.state = 'ended' and sessions.kind = 'summative')
        ) as counts_toward_mastery,
        question.standard_ids
      from participant
      left join question on ${isAnswered} or ${wasEnrolled}
    ) result
    where ${and(matchSessions(scope), sessionCondition)}`;
}
