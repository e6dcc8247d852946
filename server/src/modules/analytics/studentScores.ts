import type { Database } from '../../db/database.ts';
import { sessionScores } from './aggregations.ts';
import { aggregateResults } from './aggregateResults.ts';

/** The score in an ended session, or null without a response or a scored question. */
export async function getStudentSessionScore(
  db: Database,
  sessionId: string,
  studentId: string,
) {
  const figures = await aggregateResults(
    db,
    { viewer: 'student', studentId, sessionIds: [sessionId] },
    { sessionScores },
  );
  return figures.sessionScores.find(score => score.scorePct !== null) ?? null;
}
