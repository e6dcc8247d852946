import type { Schemas } from '../../src/services/api/types';

const STARTED_AT = '2027-01-12T15:00:00.000Z';

export function buildStudentClass(overrides = {}): Schemas['StudentClass'] {
  return {
    id: 'class-1',
    name: 'Period 3 Math',
    period: '3',
    subject: 'Math',
    archived: false,
    teacherId: 'teacher-1',
    teacherName: 'Ms. Alvarez',
    averagePct: null,
    createdAt: STARTED_AT,
    joinedAt: STARTED_AT,
    ...overrides,
  };
}

export function buildStudentSession(overrides = {}): Schemas['StudentSession'] {
  return {
    id: 'session-1',
    classId: 'class-1',
    className: 'Period 3 Math',
    title: 'Unit rates',
    format: 'exitTicket',
    kind: 'formative',
    state: 'live',
    launchMode: 'sequential',
    showFeedback: true,
    startedAt: STARTED_AT,
    endedAt: null,
    ...overrides,
  };
}

/** An open multiple-choice question whose ids and prompt end in the one-based `number`. */
export function buildOpenQuestion(
  number: number,
  overrides = {},
): Schemas['StudentQuestion'] {
  return {
    id: `question-${number}`,
    position: number - 1,
    type: 'mc',
    prompt: `Prompt ${number}`,
    choices: ['10', '25'],
    requiresExactForm: false,
    points: 1,
    isScored: true,
    isClosedBeforeJoin: false,
    questionRun: {
      id: `run-${number}`,
      sessionId: 'session-1',
      questionId: `question-${number}`,
      runNumber: 1,
      state: 'open',
      openedAt: STARTED_AT,
      closedAt: null,
    },
    response: null,
    previousAnswer: null,
    feedback: null,
    ...overrides,
  };
}

/** A question with a higher `number` closed later. */
export function buildClosedQuestion(
  number: number,
  overrides = {},
): Schemas['StudentQuestion'] {
  const question = buildOpenQuestion(number, overrides);
  const closedAt = new Date(Date.parse(STARTED_AT) + number).toISOString();
  return {
    ...question,
    questionRun: { ...question.questionRun, state: 'closed', closedAt },
  };
}

/** The answer "25" to question 1. */
export function buildResponse(overrides = {}): Schemas['StudentResponse'] {
  return {
    id: 'response-1',
    questionRunId: 'run-1',
    answer: '25',
    revision: 1,
    submittedAt: STARTED_AT,
    ...overrides,
  };
}

export function buildFeedback(overrides = {}): Schemas['Feedback'] {
  return {
    isCorrect: true,
    score: 1,
    correct: '25',
    explanation: null,
    isExcluded: false,
    ...overrides,
  };
}

export function buildStudentSnapshot(
  questions: Schemas['StudentQuestion'][],
  sessionOverrides = {},
): Schemas['StudentSnapshot'] {
  return {
    session: buildStudentSession(sessionOverrides),
    questionCount: 3,
    questions,
    score: null,
    serverTime: STARTED_AT,
  };
}

export function buildSkill(overrides = {}): Schemas['Mastery'] {
  return {
    standardId: 'standard-1',
    code: '6.RP.A.2',
    description: 'Unit rates',
    questionCount: 4,
    earnedPoints: 2,
    possiblePoints: 4,
    masteryPct: 50,
    ...overrides,
  };
}

export function buildGoal(overrides = {}): Schemas['Goal'] {
  return {
    ...buildSkill(),
    id: 'goal-1',
    targetPct: 80,
    dueDate: '2999-02-05',
    progressPct: 62.5,
    isMet: false,
    createdAt: STARTED_AT,
    ...overrides,
  };
}
