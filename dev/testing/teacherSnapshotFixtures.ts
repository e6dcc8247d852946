import type { Schemas, ServerEvents } from '../../src/services/api/types';

type Tile = Schemas['Tile'];

const SERVER_TIME = '2026-09-03T15:00:00.000Z';

export const sessionStudents: Schemas['SessionStudent'][] = [
  { id: 'ava', displayName: 'Ava Patel', isConnected: true },
  { id: 'ben', displayName: 'Ben Carter', isConnected: true },
  { id: 'eli', displayName: 'Eli Rosen', isConnected: true },
];

/** A multiple-choice question whose correct answer is B, "25". */
export function buildSessionQuestion(
  overrides: Partial<Schemas['SessionQuestion']> = {},
): Schemas['SessionQuestion'] {
  return {
    id: 'question-1',
    position: 0,
    type: 'mc',
    prompt: 'What is 50% of 50?',
    choices: ['10', '25', '50'],
    correct: '25',
    originalCorrect: '25',
    correctAnswers: ['25'],
    acceptedAnswers: [],
    scoreOverrides: [],
    tolerance: null,
    requiresExactForm: false,
    explanation: null,
    points: 1,
    standardIds: [],
    standards: [],
    isScored: true,
    isAdHoc: false,
    isGradable: true,
    isExcluded: false,
    wasFeedbackShown: false,
    ...overrides,
  };
}

export function buildTile(
  studentId: string,
  state: Tile['state'] = 'waiting',
  answer: string | null = null,
  revision = answer === null ? 0 : 1,
): Tile {
  const normalizedAnswer = answer?.toLowerCase() ?? null;
  return { studentId, state, answer, normalizedAnswer, revision };
}

/** Students without an entry in `tiles` are waiting. */
export function buildTeacherRun({
  tiles = [],
  ...overrides
}: Partial<Schemas['TeacherQuestionRun']> = {}): Schemas['TeacherQuestionRun'] {
  return {
    id: 'run-1',
    sessionId: 'session-1',
    questionId: 'question-1',
    runNumber: 1,
    state: 'open',
    openedAt: SERVER_TIME,
    closedAt: null,
    tiles: sessionStudents.map(
      ({ id }) => tiles.find(tile => tile.studentId === id) ?? buildTile(id),
    ),
    responseCounts: { enrolledCount: 3, answeredCount: 0, correctCount: 0 },
    ...overrides,
  };
}

export function buildSessionHeader(
  overrides: Partial<Schemas['SessionHeader']> = {},
): Schemas['SessionHeader'] {
  return {
    id: 'session-1',
    classId: 'class-1',
    className: 'Period 3 Math',
    assessmentId: 'assessment-1',
    title: 'Percents',
    format: 'exitTicket',
    kind: 'formative',
    state: 'live',
    launchMode: 'sequential',
    showFeedback: true,
    startedAt: SERVER_TIME,
    endedAt: null,
    ...overrides,
  };
}

/** Three connected students and one open question that nobody has answered. */
export function buildTeacherSnapshot(overrides = {}) {
  return {
    session: buildSessionHeader(),
    joinCode: 'K7M2QX',
    questions: [buildSessionQuestion()],
    students: sessionStudents,
    questionRuns: [buildTeacherRun()],
    flags: [],
    serverTime: SERVER_TIME,
    clockOffsetMs: 0,
    ...overrides,
  };
}

export function buildResponseEvent(
  tile: Tile,
  { questionRunId = 'run-1', answeredCount = 1 } = {},
): ServerEvents['responseReceived'] {
  return {
    sessionId: 'session-1',
    questionRunId,
    tile,
    responseCounts: { enrolledCount: 3, answeredCount, correctCount: 0 },
  };
}

export function buildFlag(overrides = {}): Schemas['Flag'] {
  return {
    id: 'flag-1',
    classId: 'class-1',
    studentId: 'ava',
    studentName: 'Ava Patel',
    teacherId: 'teacher-1',
    note: 'Flips the ratio',
    resolved: false,
    createdAt: SERVER_TIME,
    ...overrides,
  };
}
