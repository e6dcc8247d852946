import fc from 'fast-check';
import { expect, it } from 'vitest';
import { storePendingTotals } from '../../src/modules/analytics/storedTotals.ts';
import { registerStudent, registerTeacher } from '../support/clients.ts';
import {
  getAnalytics,
  getProgress,
  getResults,
  getStandardAnalytics,
} from '../support/history.ts';
import { startTestServer } from '../support/testServer.ts';
import {
  historyArbitrary,
  storeHistory,
  STUDENT_COUNT,
} from './randomHistory.ts';
import {
  getExpectedMastery,
  getExpectedScore,
  getMean,
} from './referenceModel.ts';

const SEED = 20_270_112;
const RUN_COUNT = 40;
const TIMEOUT_MS = 600_000;
const NO_MASTERY = {
  questionCount: 0,
  earnedPoints: 0,
  possiblePoints: 0,
  masteryPct: null,
};

const studentIndexes = [...Array(STUDENT_COUNT).keys()];

const server = await startTestServer();

function findMastery(masteries, { id }) {
  return masteries.find(item => item.standardId === id) ?? NO_MASTERY;
}

async function compareSessionScores(
  history,
  fixture,
  enrolledIndexes: number[],
) {
  const analytics = await getAnalytics(fixture);
  for (const [sessionIndex, session] of fixture.sessions.entries()) {
    const scores = enrolledIndexes.map(index =>
      getExpectedScore(history, index, sessionIndex),
    );
    const mean = getMean(scores);
    const averagePct = mean === null ? null : expect.closeTo(mean, 9);
    const results = await getResults(fixture, session);
    expect(results).toMatchObject({
      averagePct,
      students: scores.map(scorePct => ({ scorePct })),
    });
    expect(analytics.sessions[sessionIndex]?.averagePct).toEqual(
      results.session.state === 'ended' ? averagePct : undefined,
    );
  }
}

async function compareClassMastery(
  history,
  fixture,
  enrolledIndexes: number[],
) {
  const analytics = await getAnalytics(fixture);
  for (const [tag, target] of fixture.targets.entries()) {
    const mastery = getExpectedMastery(history, enrolledIndexes, { tag });
    expect(findMastery(analytics.standards, target)).toMatchObject(mastery);
    expect(await getStandardAnalytics(fixture, target)).toMatchObject({
      mastery,
      recentMastery: getExpectedMastery(history, enrolledIndexes, {
        tag,
        latestCount: 5,
      }),
    });
  }
  for (const index of enrolledIndexes) {
    const student = analytics.students.find(
      ({ studentId }) => studentId === fixture.students[index].id,
    );
    expect(student).toMatchObject(getExpectedMastery(history, [index]));
    for (const [tag, target] of fixture.targets.entries()) {
      const { questionCount, masteryPct } = getExpectedMastery(
        history,
        [index],
        { tag },
      );
      expect(findMastery(student.standards, target)).toMatchObject({
        questionCount,
        masteryPct,
      });
    }
  }
}

async function compareProgress(history, fixture, studentIndex: number) {
  const progress = await getProgress(fixture.students[studentIndex]);
  for (const [tag, target] of fixture.targets.entries()) {
    expect(findMastery(progress.standards, target)).toMatchObject(
      getExpectedMastery(history, [studentIndex], { tag, isStudentView: true }),
    );
  }
  for (const [sessionIndex, { id }] of fixture.sessions.entries()) {
    const isLive =
      history.lastSessionState === 'live' &&
      sessionIndex === fixture.sessions.length - 1;
    expect(
      progress.sessions.find(session => session.id === id)?.scorePct ?? null,
    ).toBe(
      isLive ? null : getExpectedScore(history, studentIndex, sessionIndex),
    );
  }
}

async function compareClassAverage(history, fixture, studentIndex: number) {
  const endedCount =
    fixture.sessions.length - (history.lastSessionState === 'live' ? 1 : 0);
  const mean = getMean(
    [...Array(endedCount).keys()].map(sessionIndex =>
      getExpectedScore(history, studentIndex, sessionIndex),
    ),
  );
  const { body } = await fixture.students[studentIndex].get('/classes');
  expect(body.items).toMatchObject([
    { averagePct: mean === null ? null : expect.closeTo(mean, 9) },
  ]);
}

async function compareFigures(history, fixture) {
  const enrolledIndexes = studentIndexes.filter(
    index => !history.removals[index],
  );

  await compareSessionScores(history, fixture, enrolledIndexes);
  await compareClassMastery(history, fixture, enrolledIndexes);
  for (const index of studentIndexes) {
    await compareProgress(history, fixture, index);
  }
  for (const index of enrolledIndexes) {
    await compareClassAverage(history, fixture, index);
  }
}

it(
  'agrees with a plain calculation over random histories, before and after their totals are stored',
  async () => {
    const teacher = await registerTeacher(server);

    const property = fc.asyncProperty(historyArbitrary, async history => {
      const students = await Promise.all(
        studentIndexes.map(index =>
          registerStudent(server, `Student ${index}`),
        ),
      );
      const stored = await storeHistory(server, teacher, students, history);
      const fixture = { teacher, students, ...stored };

      await compareFigures(history, fixture);
      await storePendingTotals(server.db);
      await compareFigures(history, fixture);
    });

    await fc.assert(property, {
      seed: SEED,
      numRuns: RUN_COUNT,
      endOnFailure: true,
    });
  },
  TIMEOUT_MS,
);
