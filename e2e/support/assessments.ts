import type { Account } from '../harness';

export function createTarget(teacher: Account, fields = {}) {
  return teacher.api.post('/standards', {
    code: 'PCT-1',
    description: 'Find a percent of a quantity',
    ...fields,
  });
}

/** A multiple-choice question whose correct answer is "25". */
export function buildQuestion(fields = {}) {
  return {
    type: 'mc',
    prompt: 'What is 50% of 50?',
    choices: ['10', '25', '50', '100'],
    correct: '25',
    points: 1,
    standardIds: [],
    ...fields,
  };
}

export function createAssessment(teacher: Account, fields = {}) {
  return teacher.api.post('/assessments', {
    title: 'Percent of a number',
    format: 'exitTicket',
    kind: 'formative',
    questions: [buildQuestion()],
    ...fields,
  });
}
