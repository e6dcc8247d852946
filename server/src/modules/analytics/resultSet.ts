import { and, eq, gte, inArray, lt, sql, type SQL } from 'drizzle-orm';
import { getFirstRow, type Database } from '../../db/database.ts';
import { sessions } from '../../db/schema/index.ts';
import type { SessionFilter } from './inputSchemas.ts';

interface ScopeFilter extends SessionFilter {
  sessionIds?: string[];
  standardId?: string;
}

/** A teacher sees one class's enrolled students; a student sees only their own history. */
export type ResultScope = ScopeFilter &
  (
    | { viewer: 'teacher'; classId: string; studentId?: string }
    | { viewer: 'student'; studentId: string; classId?: string }
  );

/** The condition on `sessions` for the sessions whose results `scope` includes. */
export function matchSessions(scope: ResultScope) {
  const { classId, sessionIds, standardId, from, to, kind } = scope;
  const matchViewer =
    scope.viewer === 'teacher'
      ? sql`${sessions.state} <> 'draft'`
      : sql`(${sessions.state} = 'ended' or ${sessions.showFeedback})
          and ${sessions.classId} = any(array(
            select class_id from enrollments where student_id = ${scope.studentId}
          ))`;
  const matchStandard = sql`exists (
    select from session_questions question
    join session_question_standards tag on tag.question_id = question.id
    where question.session_id = ${sessions.id} and tag.standard_id = ${standardId}
  )`;
  return and(
    matchViewer,
    classId ? eq(sessions.classId, classId) : undefined,
    sessionIds && inArray(sessions.id, sessionIds),
    standardId ? matchStandard : undefined,
    from && gte(sessions.startedAt, from),
    to && lt(sessions.startedAt, to),
    kind && eq(sessions.kind, kind),
  );
}

/**
 * The one definition of which responses count. Aggregations read:
 *
 * - `participants`: each student with at least one response in a session.
 * - `scored_questions`: each launched, scored question that is not excluded.
 * - `results`: each pair of those, if it counts toward the session score.
 * - `mastery_results`: the `results` that also count toward mastery.
 */
function defineResultSet(scope: ResultScope) {
  const isTeacher = scope.viewer === 'teacher';
  const matchStudent = scope.studentId
    ? sql`response.student_id = ${scope.studentId}`
    : sql`true`;
  const matchTag = scope.standardId
    ? sql`exists (
        select from session_question_standards
        where question_id = question.id and standard_id = ${scope.standardId}
      )`
    : sql`true`;
  return sql`
    scoped_sessions as (
      select id, class_id, state, kind from sessions where ${matchSessions(scope)}
    ),
    participants as (
      select
        session.id as session_id,
        session.class_id,
        session.state = 'ended' as is_ended,
        session.kind = 'summative' as is_summative,
        enrollment.joined_at,
        enrollment.removed_at,
        respondent.*
      from scoped_sessions session
      -- LATERAL reads responses by index, one session at a time, whatever the table's size.
      cross join lateral (
        select
          response.student_id,
          array_agg(run.question_id) as answered_ids,
          array_agg(run.question_id) filter (where response.is_correct) as correct_ids
        from question_runs run
        join responses response on response.question_run_id = run.id
        where run.session_id = session.id and not response.is_superseded and ${matchStudent}
        group by response.student_id
      ) respondent
      join enrollments enrollment
        on enrollment.class_id = session.class_id
        and enrollment.student_id = respondent.student_id
      where ${isTeacher ? sql`enrollment.removed_at is null` : sql`true`}
    ),
    scored_questions as materialized (
      select
        question.id,
        question.session_id,
        question.position,
        question.points,
        first_run.opened_at,
        question.closed_at,
        array(
          select standard_id from session_question_standards where question_id = question.id
        ) as standard_ids
      from question_runs first_run
      join session_questions question on question.id = first_run.question_id
      where first_run.run_number = 1
        and first_run.session_id = any(array(select id from scoped_sessions))
        and question.is_scored
        and not question.is_excluded
        and ${matchTag}
    ),
    results as (
      select
        participant.session_id,
        participant.student_id,
        question.id as question_id,
        case when question.id = any(participant.correct_ids) then question.points else 0 end as earned,
        question.points as possible,
        question.id = any(participant.answered_ids) as is_answered,
        question.closed_at is not null and (
          question.id = any(participant.answered_ids)
          or (participant.is_ended and participant.is_summative)
        ) as counts_toward_mastery
      from participants participant
      join scored_questions question on question.session_id = participant.session_id
      -- An unanswered question counts only if the student was in the class for it.
      where question.id = any(participant.answered_ids) or (
        coalesce(question.closed_at, 'infinity') >= participant.joined_at
        and question.opened_at <= coalesce(participant.removed_at, 'infinity')
      )
    ),
    mastery_results as not materialized (
      select * from results where counts_toward_mastery
    )`;
}

/** Computes several aggregations in one statement, so they share one scan and one snapshot. */
export async function aggregateResults<Fields extends Record<string, SQL>>(
  db: Database,
  scope: ResultScope,
  aggregations: Fields,
) {
  const columns = Object.entries(aggregations).map(
    ([name, aggregation]) => sql`${aggregation} as ${sql.identifier(name)}`,
  );
  const { rows } = await db.execute<{
    [Name in keyof Fields]: Fields[Name]['_']['type'];
  }>(sql`with ${defineResultSet(scope)} select ${sql.join(columns, sql`, `)}`);
  return getFirstRow(rows);
}
