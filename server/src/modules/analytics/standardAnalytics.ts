import { and, eq, ne, or } from 'drizzle-orm';
import { indexBy } from '../../collections.ts';
import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { sessions, standards } from '../../db/schema/index.ts';
import { createNotFoundError } from '../../http/apiError.ts';
import { getOwnedClass } from '../classes/access.ts';
import { aggregateResults } from './aggregateResults.ts';
import {
  overallMastery,
  pooledSessionScores,
  questionScores,
  recentMastery,
  studentMastery,
} from './aggregations.ts';
import type { SessionFilter } from './inputSchemas.ts';
import { rankRoster, startedAtColumn } from './queries.ts';
import { matchSessions, type ResultScope } from './resultSet.ts';

/** A deleted target is still found, because past results keep it. */
async function getStandard(db: Database, teacherId: string, id: string) {
  const [standard] = await db
    .select({ code: standards.code, description: standards.description })
    .from(standards)
    .where(
      and(
        eq(standards.id, id),
        or(ne(standards.framework, 'custom'), eq(standards.ownerId, teacherId)),
      ),
    );
  if (!standard) {
    throw createNotFoundError('standard', id);
  }
  return { standardId: id, ...standard };
}

/** Includes a live session, whose closed questions already count toward mastery. */
function listSessions(db: Database, scope: ResultScope) {
  const { id, title, format, kind } = sessions;
  return db
    .select({ id, title, format, kind, startedAt: startedAtColumn })
    .from(sessions)
    .where(matchSessions(scope))
    .orderBy(sessions.startedAt, sessions.id);
}

export async function getStandardAnalytics(
  { db }: AppContext,
  teacherId: string,
  { classId, standardId }: { classId: string; standardId: string },
  filter: SessionFilter,
) {
  const { name } = await getOwnedClass(db, teacherId, classId);
  const standard = await getStandard(db, teacherId, standardId);
  const scope: ResultScope = {
    ...filter,
    viewer: 'teacher',
    classId,
    standardId,
  };
  const figures = await aggregateResults(db, scope, {
    overallMastery,
    recentMastery,
    studentMastery,
    pooledSessionScores,
    questionScores,
  });
  const taggedSessions = await listSessions(db, scope);
  const sessionById = indexBy(taggedSessions, session => session.id);
  const scoreBySession = indexBy(
    figures.pooledSessionScores,
    score => score.sessionId,
  );
  return {
    className: name,
    mastery: { ...standard, ...figures.overallMastery },
    recentMastery: figures.recentMastery,
    sessions: taggedSessions.flatMap(session => {
      const score = scoreBySession.get(session.id);
      return score ? { ...session, scorePct: score.scorePct } : [];
    }),
    questions: figures.questionScores.flatMap(question => {
      const session = sessionById.get(question.sessionId);
      return session
        ? {
            ...question,
            sessionTitle: session.title,
            startedAt: session.startedAt,
          }
        : [];
    }),
    students: await rankRoster(db, classId, figures.studentMastery),
  };
}
