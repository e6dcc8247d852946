import { sql, type SQL } from 'drizzle-orm';
import { limits } from '../../limits.ts';
import type { Mastery, MasteryTotals, SessionScore } from './schemas.ts';

// Subqueries for `aggregateResults`, over the relations that resultSet.ts defines.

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

/** For a group that has one row per distinct question. */
const masteryPercentage = sql`
  case when count(*) >= ${limits.minMasteryQuestions} then ${percentage} end`;

const pointColumns = sql`
  coalesce(sum(earned), 0) as "earnedPoints",
  coalesce(sum(possible), 0) as "possiblePoints"`;

const masteryColumns = sql`
  count(*) as "questionCount", ${pointColumns}, ${masteryPercentage} as "masteryPct"`;

/** One row per question, with the points of all its students pooled. */
const pooledQuestions = sql`
  select question.*, total.earned, total.possible
  from (
    select question_id, sum(earned) as earned, sum(possible) as possible
    from mastery_results
    group by question_id
  ) total
  join scored_questions question on question.id = total.question_id`;

/** One row per participant; the points are null in a session without scored questions. */
const participantScores = sql`
  select participant.session_id, participant.student_id, participant.class_id, participant.is_ended,
    score.earned, score.possible, score.pct
  from participants participant
  left join (
    select session_id, student_id, sum(earned) as earned, sum(possible) as possible, ${percentage} as pct
    from results
    group by session_id, student_id
  ) score using (session_id, student_id)`;

/** Lowest first; standards without enough data last. */
export const standardMastery = selectRows<Mastery>(sql`
  select standard.code, standard.description, mastery.*
  from (
    select standard_id as "standardId", ${masteryColumns}
    from (${pooledQuestions}) question, unnest(question.standard_ids) standard_id
    group by standard_id
  ) mastery
  join standards standard on standard.id = mastery."standardId"
  order by mastery."masteryPct" nulls last, standard.code, standard.id`);

/** Each question once, whatever its tags. */
export const overallMastery = selectRow<MasteryTotals>(sql`
  select ${masteryColumns} from (${pooledQuestions}) question`);

export const recentMastery = selectRow<MasteryTotals>(sql`
  select ${masteryColumns}
  from (
    ${pooledQuestions}
    order by question.closed_at desc, question.position desc
    limit ${limits.recentMasteryQuestions}
  ) question`);

export const studentMastery = selectRows<
  MasteryTotals & { studentId: string }
>(sql`
  select student_id as "studentId", ${masteryColumns}
  from mastery_results
  group by student_id`);

export const studentStandardMastery = selectRows<{
  studentId: string;
  standardId: string;
  questionCount: number;
  masteryPct: number | null;
}>(sql`
  select
    student_id as "studentId",
    tag.standard_id as "standardId",
    count(*) as "questionCount",
    ${masteryPercentage} as "masteryPct"
  from mastery_results result
  join (
    select id, unnest(standard_ids) as standard_id from scored_questions
  ) tag on tag.id = result.question_id
  group by student_id, tag.standard_id`);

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
    id,
    session_id as "sessionId",
    position,
    (select prompt from session_questions where id = question.id),
    earned as "earnedPoints",
    possible as "possiblePoints",
    100 * earned::float8 / possible as "scorePct"
  from (${pooledQuestions}) question
  order by closed_at desc, position desc`);

/** The pooled points of each session's questions. */
export const pooledSessionScores = selectRows<{
  sessionId: string;
  scorePct: number;
}>(sql`
  select session_id as "sessionId", ${percentage} as "scorePct"
  from mastery_results
  group by session_id`);

export const sessionScores = selectRows<
  SessionScore & { sessionId: string; studentId: string }
>(sql`
  select
    session_id as "sessionId",
    student_id as "studentId",
    coalesce(earned, 0) as "earnedPoints",
    coalesce(possible, 0) as "possiblePoints",
    pct as "scorePct"
  from (${participantScores}) score`);

export interface SessionAverage {
  sessionId: string;
  participantCount: number;
  averagePct: number | null;
}

export const sessionAverages = selectRows<SessionAverage>(sql`
  select session_id as "sessionId", count(*) as "participantCount", avg(pct) as "averagePct"
  from (${participantScores}) score
  group by session_id`);

/** The mean of each student's scores in each class's ended sessions. */
export const studentAverages = selectRows<{
  classId: string;
  studentId: string;
  averagePct: number | null;
}>(sql`
  select class_id as "classId", student_id as "studentId", avg(pct) as "averagePct"
  from (${participantScores}) score
  where is_ended
  group by class_id, student_id`);

/** The scored questions that earned a participant 0 because they did not answer. */
export const unansweredResults = selectRows<{
  questionId: string;
  studentId: string;
}>(sql`
  select question_id as "questionId", student_id as "studentId"
  from results
  where not is_answered`);
