import type { Schemas } from '../../src/services/api';

export function buildStandard(overrides = {}): Schemas['StandardMatch'] {
  return {
    id: 'standard-1',
    framework: 'commonCore',
    code: '6.RP.A.2',
    description: 'Understanding unit rates',
    subject: 'math',
    grade: '6',
    ownerId: null,
    isRecent: false,
    ...overrides,
  };
}

export function buildQuestion(overrides = {}): Schemas['Question'] {
  return {
    id: 'question-1',
    assessmentId: 'assessment-1',
    position: 0,
    type: 'mc',
    prompt: 'What is 50% of 50?',
    choices: ['10', '25'],
    correct: '25',
    acceptedAnswers: [],
    tolerance: null,
    requiresExactForm: false,
    explanation: null,
    points: 1,
    standardIds: ['standard-1'],
    ...overrides,
  };
}

/** Serves both as an assessment and as its summary. */
export function buildAssessment(
  overrides: Partial<Schemas['Assessment']> = {},
): Schemas['Assessment'] & Schemas['AssessmentSummary'] {
  const { questions = [buildQuestion()] } = overrides;
  return {
    id: 'assessment-1',
    ownerId: 'teacher-1',
    ownerName: 'Ms. Rivera',
    title: 'Unit rates',
    format: 'exitTicket',
    kind: 'formative',
    shareScope: 'private',
    shareOrgId: null,
    sourceAssessmentId: null,
    updatedAt: '2027-01-10T10:00:00.000Z',
    standards: [buildStandard()],
    questions,
    questionCount: questions.length,
    ...overrides,
  };
}

export function buildPage<Item>(...items: Item[]) {
  return { items, nextCursor: null };
}
