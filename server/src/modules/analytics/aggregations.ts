import { sql, type SQL } from 'drizzle-orm';
import { limits } from '../../limits.ts';
import type { Mastery, MasteryTotals, SessionScore } from './schemas.ts';

// Subqueries for `aggregateResults`, over the `results` that resultSet.ts defines.

function selectRows<Row>(query: SQL) {
  return sql<
    Row[]
  >`(select coalesce(json_agg(item), '[]') from (${query}) item)`;
}

function selectRow<Row>(query: SQL) {
  return sql<Row>`(select to_json(item) from (${query}) item)`;
}

// Multiplying before dividing keeps a whole percentage exact, as goals require.
const percentage = sql`100 * sum(earned)::float8 / sum(possible)::float8`;

const pointColumns = sql`
  coalesce(sum(earned), 0) as "earnedPoints",
  coalesce(sum(possible), 0) as "possiblePoints"`;

/** For a group that has one row per distinct question. */
const masteryColumns = sql`
  count(*) as "questionCount",
  ${pointColumns},
  case when count(*) >= ${limits.minMasteryQuestions} then ${percentage} end as "masteryPct"`;

/** One row per question, with the points of all its students pooled. */
const pooledQuestions = sql`(
  select question_id, sum(earned) as earned, sum(possible) as possible
  from results
  where counts_toward_mastery
  group by question_id
) pooled_question`;

const latestQuestions = sql`(
  select pooled_question.*, question.session_id, question.position, question.prompt
  from ${pooledQuestions}
  join session_questions question on question.id = question_id
  order by question.closed_at desc, question.position desc
)`;

export const participantScores = sql`
  select
    session_id as "sessionId",
    student_id as "studentId",
    ${pointColumns},
    ${percentage} as "scorePct"
  from results
  group by session_id, student_id`;

/** Lowest first; standards without enough data last. */
export const standardMastery = selectRows<Mastery>(sql`
  select standard.code, standard.description, mastery.*
  from (
    select standard_id as "standardId", ${masteryColumns}
    from ${pooledQuestions}
    -- A plain join could be planned as a scan of every class's tags.
    cross join unnest(array(
      select standard_id from session_question_standards where question_id = pooled_question.question_id
    )) standard_id
    group by standard_id
  ) mastery
  join standards standard on standard.id = mastery."standardId"
  order by mastery."masteryPct" nulls last, standard.code, standard.id`);

/** Each question once, whatever its tags. */
export const overallMastery = selectRow<MasteryTotals>(sql`
  select ${masteryColumns} from ${pooledQuestions}`);

export const recentMastery = selectRow<MasteryTotals>(sql`
  select ${masteryColumns}
  from (${latestQuestions} limit ${limits.recentMasteryQuestions}) question`);

export const studentMastery = selectRows<
  MasteryTotals & { studentId: string }
>(sql`
  select student_id as "studentId", ${masteryColumns}
  from results
  where counts_toward_mastery
  group by student_id`);

/** Requires a scope with `needsStandardIds`. */
export const studentStandardMastery = selectRows<
  MasteryTotals & { studentId: string; standardId: string }
>(sql`
  select student_id as "studentId", unnest(standard_ids) as "standardId", ${masteryColumns}
  from results
  where counts_toward_mastery
  group by "studentId", "standardId"`);

/** The pooled points of each question, latest first. */
export const questionScores = selectRows<
  SessionScore & {
    id: string;
    sessionId: string;
    position: number;
    prompt: string;
  }
>(sql`
  select
    question_id as id,
    session_id as "sessionId",
    position,
    prompt,
    earned as "earnedPoints",
    possible as "possiblePoints",
    100 * earned::float8 / possible as "scorePct"
  from ${latestQuestions} question`);

/** The pooled points of each session's questions. */
export const pooledSessionScores = selectRows<{
  sessionId: string;
  scorePct: number;
}>(sql`
  select session_id as "sessionId", ${percentage} as "scorePct"
  from results
  where counts_toward_mastery
  group by session_id`);

export const sessionScores = selectRows<
  SessionScore & { sessionId: string; studentId: string }
>(participantScores);

interface SessionAverage {
  sessionId: string;
  participantCount: number;
  averagePct: number | null;
}

export const sessionAverages = selectRows<SessionAverage>(sql`
  select "sessionId", count(*) as "participantCount", avg("scorePct") as "averagePct"
  from (${participantScores}) score
  group by "sessionId"`);

/** The scored questions that earned a participant 0 because they did not answer. */
export const unansweredResults = selectRows<{
  questionId: string;
  studentId: string;
}>(sql`
  select question_id as "questionId", student_id as "studentId"
  from results
  where not is_answered`);
