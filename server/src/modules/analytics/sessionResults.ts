import { and, eq, gt } from 'drizzle-orm';
import { indexBy } from '../../collections.ts';
import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { enrollments, questionRuns, responses } from '../../db/schema/index.ts';
import { countTiles, createTile } from '../responses/tiles.ts';
import { getOwnSession, listQuestionRuns } from '../sessions/queries.ts';
import { listSessionQuestions } from '../sessions/sessionQuestions.ts';
import {
  sessionAverages,
  sessionScores,
  standardMastery,
  unansweredResults,
} from './aggregations.ts';
import { findLowestAccuracyQuestion } from './lowestAccuracyQuestion.ts';
import { EMPTY_SCORE, listRosterWithFlags } from './queries.ts';
import { aggregateResults } from './aggregateResults.ts';
import type { QuestionResult, SessionResults } from './schemas.ts';

async function listQuestionResults(
  db: Database,
  sessionId: string,
  studentIds: string[],
): Promise<QuestionResult[]> {
  const questions = await listSessionQuestions(db, sessionId);
  const runs = await listQuestionRuns(db, sessionId);
  const latestResponses = await db
    .select({ questionId: questionRuns.questionId, response: responses })
    .from(questionRuns)
    .innerJoin(responses, eq(responses.questionRunId, questionRuns.id))
    .where(
      and(
        eq(questionRuns.sessionId, sessionId),
        eq(responses.isSuperseded, false),
      ),
    );
  const rowByKey = indexBy(
    latestResponses,
    row => `${row.questionId} ${row.response.studentId}`,
  );
  return questions.map(question => {
    const tiles = studentIds.map(id =>
      createTile(id, rowByKey.get(`${question.id} ${id}`)?.response),
    );
    const { answeredCount, correctCount } = countTiles(tiles);
    const hasAccuracy = question.isScored && answeredCount > 0;
    return {
      ...question,
      isLaunched: runs.some(run => run.questionId === question.id),
      answeredCount,
      correctCount,
      accuracyPct: hasAccuracy ? (100 * correctCount) / answeredCount : null,
      tiles,
    };
  });
}

/** The students who first joined the class after the session ended. */
async function listLaterStudentIds(
  db: Database,
  { classId, endedAt }: { classId: string; endedAt: Date | null },
): Promise<string[]> {
  if (endedAt === null) {
    return [];
  }
  const rows = await db
    .select({ studentId: enrollments.studentId })
    .from(enrollments)
    .where(
      and(eq(enrollments.classId, classId), gt(enrollments.joinedAt, endedAt)),
    );
  return rows.map(row => row.studentId);
}

async function readSessionResults(
  tx: Database,
  teacherId: string,
  sessionId: string,
): Promise<SessionResults> {
  const session = await getOwnSession(tx, teacherId, sessionId);
  const roster = await listRosterWithFlags(tx, session.classId);
  const laterStudentIds = await listLaterStudentIds(tx, session);
  const questions = await listQuestionResults(
    tx,
    sessionId,
    roster.map(student => student.studentId),
  );
  const figures = await aggregateResults(
    tx,
    { viewer: 'teacher', classId: session.classId, sessionIds: [sessionId] },
    { sessionAverages, sessionScores, standardMastery, unansweredResults },
  );
  const [average] = figures.sessionAverages;
  const scoreByStudent = indexBy(
    figures.sessionScores,
    score => score.studentId,
  );
  return {
    session,
    averagePct: average?.averagePct ?? null,
    participantCount: average?.participantCount ?? 0,
    questions,
    students: roster.map(student => ({
      ...student,
      ...(scoreByStudent.get(student.studentId) ?? EMPTY_SCORE),
      hasResponses: scoreByStudent.has(student.studentId),
      hasJoinedLater: laterStudentIds.includes(student.studentId),
      unansweredQuestionIds: figures.unansweredResults
        .filter(result => result.studentId === student.studentId)
        .map(result => result.questionId),
    })),
    standards: figures.standardMastery,
    lowestAccuracyQuestion: findLowestAccuracyQuestion(questions),
  };
}

/** Reads one snapshot, so that a concurrent regrade cannot make the answers and the scores disagree. */
export function getSessionResults(
  { db }: AppContext,
  teacherId: string,
  sessionId: string,
) {
  return db.transaction(tx => readSessionResults(tx, teacherId, sessionId), {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });
}
