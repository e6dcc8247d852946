import { randomUUID } from 'node:crypto';
import type { TestUser } from './clients.ts';

export async function findStandard(user: TestUser, code: string) {
  const { body } = await user
    .get('/standards')
    .query({ query: code })
    .expect(200);
  return body.items[0];
}

export async function createTarget(teacher: TestUser, overrides = {}) {
  const target = { code: randomUUID().slice(0, 8), description: 'Lab safety' };
  const { body } = await teacher
    .post('/standards', { ...target, ...overrides })
    .expect(201);
  return body;
}

/** A valid request body. Each of `questions` overrides fields of a multiple-choice question tagged 6.RP.A.2. */
export async function buildAssessmentRequest(
  teacher: TestUser,
  {
    questions = [{}],
    ...overrides
  }: { questions?: object[]; [field: string]: unknown } = {},
) {
  const standard = await findStandard(teacher, '6.RP.A.2');
  return {
    title: 'Exit ticket',
    format: 'exitTicket',
    kind: 'formative',
    questions: questions.map(question => ({
      type: 'mc',
      prompt: 'What is 150 miles on 6 gallons, in miles per gallon?',
      choices: ['20', '25', '30'],
      correct: '25',
      points: 1,
      standardIds: [standard.id],
      ...question,
    })),
    ...overrides,
  };
}

export async function postAssessment(teacher: TestUser, overrides = {}) {
  return teacher.post(
    '/assessments',
    await buildAssessmentRequest(teacher, overrides),
  );
}

export async function createAssessment(teacher: TestUser, overrides = {}) {
  const request = await buildAssessmentRequest(teacher, overrides);
  const { body } = await teacher.post('/assessments', request).expect(201);
  return body;
}
