import type { Schemas } from '../../src/services/api/types';
import type { FakeResponses } from '../fakes/endpoints';
import { buildClass } from './classFixtures';
import { pressButton, pressTab } from './interactions';
import { renderApp } from './renderApp';
import {
  buildSessionHeader,
  buildSessionQuestion,
  buildTile,
} from './teacherSnapshotFixtures';

const STARTED_AT = '2027-01-12T12:00:00.000Z';
const MAYA = {
  studentId: 'student-1',
  displayName: 'Maya Chen',
  isFlagged: false,
};

export function buildMasteryTotals(overrides = {}): Schemas['MasteryTotals'] {
  return {
    questionCount: 4,
    earnedPoints: 2,
    possiblePoints: 4,
    masteryPct: 50,
    ...overrides,
  };
}

export function buildMastery(overrides = {}): Schemas['Mastery'] {
  return {
    ...buildMasteryTotals(),
    standardId: 'standard-1',
    code: '6.RP.A.2',
    description: 'Unit rates',
    ...overrides,
  };
}

export function buildStudentMastery(
  overrides = {},
): Schemas['ClassStudentMastery'] {
  return {
    ...MAYA,
    ...buildMasteryTotals(),
    standards: [buildMastery()],
    ...overrides,
  };
}

export function buildClassSession(overrides = {}): Schemas['PastSession'] {
  return {
    id: 'session-1',
    assessmentId: 'assessment-1',
    title: 'Percents',
    format: 'exitTicket',
    kind: 'formative',
    startedAt: STARTED_AT,
    participantCount: 1,
    averagePct: 50,
    ...overrides,
  };
}

export function buildClassAnalytics(overrides = {}): Schemas['ClassAnalytics'] {
  return {
    className: 'Period 3 Math',
    standards: [buildMastery()],
    sessions: [buildClassSession()],
    students: [buildStudentMastery()],
    ...overrides,
  };
}

export function buildQuestionResult(overrides = {}): Schemas['QuestionResult'] {
  return {
    ...buildSessionQuestion(),
    isLaunched: true,
    answeredCount: 1,
    correctCount: 0,
    accuracyPct: 0,
    tiles: [buildTile(MAYA.studentId, 'wrong', '10')],
    ...overrides,
  };
}

export function buildStudentResult(overrides = {}): Schemas['StudentResult'] {
  return {
    ...MAYA,
    hasResponses: true,
    earnedPoints: 0,
    possiblePoints: 1,
    scorePct: 0,
    hasJoinedLater: false,
    unansweredQuestionIds: [],
    ...overrides,
  };
}

export function buildSessionResults(overrides = {}): Schemas['SessionResults'] {
  return {
    session: buildSessionHeader({ state: 'ended' }),
    averagePct: 0,
    participantCount: 1,
    questions: [buildQuestionResult()],
    students: [buildStudentResult()],
    standards: [],
    lowestAccuracyQuestion: null,
    ...overrides,
  };
}

async function renderClass(responses: FakeResponses) {
  const app = await renderApp({
    role: 'teacher',
    responses: {
      'GET /classes': { items: [buildClass()] },
      'GET /classes/{id}': buildClass(),
      'GET /classes/{id}/students': { items: [] },
      'GET /classes/{id}/flags': { items: [], nextCursor: null },
      'GET /classes/{id}/analytics': buildClassAnalytics(),
      'GET /classes/{id}/sessions': {
        items: [buildClassSession()],
        nextCursor: null,
      },
      ...responses,
    },
  });
  await pressButton(/^Period 3 Math/);
  return app;
}

export async function renderClassAnalytics(responses: FakeResponses = {}) {
  const app = await renderClass(responses);
  await pressButton('Analytics');
  return app;
}

export async function renderSessionList(responses: FakeResponses = {}) {
  const app = await renderClass(responses);
  await pressTab('Sessions');
  return app;
}
