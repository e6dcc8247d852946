import {
  compareDisplayNames,
  indexBy,
  naturalCollator,
} from '../../../collections.ts';
import type { AppContext } from '../../../context.ts';
import { getOwnedClass } from '../../classes/access.ts';
import { getClassAnalytics } from '../classAnalytics.ts';
import type { CsvQuery, SessionFilter } from '../inputSchemas.ts';
import { listEndedSessions, listRosterWithFlags } from '../queries.ts';
import { matchSessions, type ResultScope } from '../resultSet.ts';
import type { QuestionResult, SessionResults } from '../schemas.ts';
import { getSessionResults } from '../sessionResults.ts';
import { listClassScores } from '../storedScores.ts';
import { createCsvFile, createDateFormatter, type Cell } from './csvFile.ts';
import { csvLabels, type CsvLabels } from './labels.ts';

function getMean(percents: (number | null)[]) {
  const values = percents.filter(percent => percent !== null);
  const total = values.reduce((sum, value) => sum + value, 0);
  return values.length > 0 ? total / values.length : null;
}

/** The student's answer and its points. */
function getAnswerCells(
  question: QuestionResult,
  student: SessionResults['students'][number],
  labels: CsvLabels,
): Cell[] {
  const tile = question.tiles.find(
    ({ studentId }) => studentId === student.studentId,
  );
  if (!tile?.answer) {
    const isUnanswered = student.unansweredQuestionIds.includes(question.id);
    return isUnanswered ? [labels.skipped, 0] : [null, null];
  }
  const booleanLabel = tile.answer === 'true' ? labels.true : labels.false;
  const points = tile.state === 'correct' ? question.points : 0;
  return [
    question.type === 'tf' ? booleanLabel : tile.answer,
    question.isScored && !question.isExcluded ? points : null,
  ];
}

/** Null for a student who answered only unscored questions. */
function describeMissingScore(
  student: SessionResults['students'][number],
  labels: CsvLabels,
): Cell {
  if (student.hasJoinedLater) {
    return labels.joinedLater;
  }
  return student.hasResponses ? null : labels.noAnswers;
}

export async function exportSession(
  context: AppContext,
  teacherId: string,
  sessionId: string,
  { language, timeZone }: CsvQuery,
) {
  const labels = csvLabels[language];
  const results = await getSessionResults(context, teacherId, sessionId);
  const questions = results.questions.filter(question => question.isLaunched);
  const header = [
    labels.student,
    labels.score,
    labels.earnedPoints,
    labels.possiblePoints,
    ...questions.flatMap(({ position, prompt }) => [
      `${position + 1}. ${prompt || labels.question}`,
      `${position + 1}. ${labels.points}`,
    ]),
  ];
  const rows = results.students.map(student => [
    student.displayName,
    ...(student.scorePct === null
      ? [describeMissingScore(student, labels), null, null]
      : [student.scorePct, student.earnedPoints, student.possiblePoints]),
    ...questions.flatMap(question => getAnswerCells(question, student, labels)),
  ]);
  const { title, startedAt } = results.session;
  const date = createDateFormatter(timeZone)(startedAt ?? context.clock.now());
  return createCsvFile(`${title} ${date}`, [header, ...rows]);
}

export async function exportGradebook(
  { db }: AppContext,
  teacherId: string,
  classId: string,
  { language, timeZone, ...filter }: CsvQuery & SessionFilter,
) {
  const labels = csvLabels[language];
  const formatDate = createDateFormatter(timeZone);
  const { name } = await getOwnedClass(db, teacherId, classId);
  const scope: ResultScope = { ...filter, viewer: 'teacher', classId };
  const endedSessions = await listEndedSessions(db, matchSessions(scope));
  const classScores = await listClassScores(db, classId, endedSessions);
  const scoresBySession = indexBy(classScores, scores => scores.sessionId);
  const sessions = endedSessions.filter(({ id }) => scoresBySession.has(id));
  const header = [
    labels.student,
    labels.average,
    ...sessions.map(
      ({ startedAt, title }) => `${formatDate(startedAt)} ${title}`,
    ),
  ];
  const roster = await listRosterWithFlags(db, classId);
  const rows = roster.map(({ studentId, displayName }) => {
    const percents = sessions.map(
      ({ id }) => scoresBySession.get(id)?.scorePctByStudent[studentId] ?? null,
    );
    return [displayName, getMean(percents), ...percents];
  });
  return createCsvFile(`${name} ${labels.gradebook}`, [header, ...rows]);
}

export async function exportMastery(
  context: AppContext,
  teacherId: string,
  classId: string,
  { language, from, to, kind }: CsvQuery & SessionFilter,
) {
  const labels = csvLabels[language];
  const analytics = await getClassAnalytics(context, teacherId, classId, {
    from,
    to,
    kind,
  });
  const standards = analytics.standards.toSorted((first, second) =>
    naturalCollator.compare(first.code, second.code),
  );
  const header = [
    labels.student,
    labels.overallMastery,
    ...standards.map(standard => `${standard.code} (%)`),
  ];
  const rows = analytics.students.toSorted(compareDisplayNames).map(student => {
    const cells = indexBy(student.standards, cell => cell.standardId);
    return [
      student.displayName,
      student.masteryPct ?? labels.notEnoughData,
      ...standards.map(
        ({ standardId }) =>
          cells.get(standardId)?.masteryPct ?? labels.notEnoughData,
      ),
    ];
  });
  const name = `${analytics.className} ${labels.mastery}`;
  return createCsvFile(name, [header, ...rows]);
}
