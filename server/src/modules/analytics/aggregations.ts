import { sql, type SQL } from 'drizzle-orm';
import { limits } from '../../limits.ts';
import type { Mastery, MasteryTotals, SessionScore } from './schemas.ts';

// Subqueries for `aggregateResults`, over the relations that it lists.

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

function buildMasteryColumns(questionCount: SQL) {
  return sql`
    ${questionCount} as "questionCount",
    ${pointColumns},
    case when ${questionCount} >= ${limits.minMasteryQuestions} then ${percentage} end as "masteryPct"`;
}

/** For a group of totals that has at most one row per session. */
const masteryColumns = buildMasteryColumns(
  // The casts avoid summing as `numeric`, which is slower.
  sql`coalesce(sum(bit_count(question_mask)::int), 0)`,
);

/** Merges the students' totals, so that a question counts once however many answered it. */
function poolStudents(totals: SQL) {
  return sql`(
    select
      session_id,
      standard_id,
      sum(earned)::int as earned,
      sum(possible)::int as possible,
      bit_or(question_mask) as question_mask
    from ${totals}
    where question_mask is not null
    group by session_id, standard_id
  ) pooled_total`;
}

/** One row per question, with the points of all its students pooled. */
const latestQuestions = sql`(
  select pooled_question.*, question.session_id, question.position, question.prompt
  from (
    select question_id, sum(earned) as earned, sum(possible) as possible
    from results
    where counts_toward_mastery
    group by question_id
  ) pooled_question
  join session_questions question on question.id = question_id
  order by question.closed_at desc, question.position desc
)`;

export const participantScores = sql`
  select
    session_id as "sessionId",
    student_id as "studentId",
    coalesce(score_earned, 0) as "earnedPoints",
    coalesce(score_possible, 0) as "possiblePoints",
    100 * score_earned::float8 / score_possible as "scorePct"
  from totals`;

/** Lowest first; standards without enough data last. */
export const standardMastery = selectRows<Mastery>(sql`
  select standard.code, standard.description, mastery.*
  from (
    select standard_id as "standardId", ${masteryColumns}
    from ${poolStudents(sql`standard_totals`)}
    group by standard_id
  ) mastery
  join standards standard on standard.id = mastery."standardId"
  order by mastery."masteryPct" nulls last, standard.code, standard.id`);

/** Each question once, whatever its tags. */
export const overallMastery = selectRow<MasteryTotals>(sql`
  select ${masteryColumns} from ${poolStudents(sql`totals`)}`);

export const recentMastery = selectRow<MasteryTotals>(sql`
  select ${buildMasteryColumns(sql`count(*)`)}
  from (${latestQuestions} limit ${limits.recentMasteryQuestions}) question`);

export const studentMastery = selectRows<
  MasteryTotals & { studentId: string }
>(sql`
  select student_id as "studentId", ${masteryColumns}
  from totals
  group by student_id`);

export const studentStandardMastery = selectRows<
  MasteryTotals & { studentId: string; standardId: string }
>(sql`
  select student_id as "studentId", standard_id as "standardId", ${masteryColumns}
  from standard_totals
  where question_mask is not null
  group by student_id, standard_id`);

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
  from totals
  where question_mask is not null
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
