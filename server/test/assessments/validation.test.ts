import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { postAssessment } from '../support/assessments.ts';
import { registerTeacher } from '../support/clients.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const teacher = await registerTeacher(server);

function createList(
  length: number,
  createItem = (index: number): unknown => String(index),
) {
  return Array.from({ length }, (_, index) => createItem(index));
}

describe('a refused assessment', () => {
  // prettier-ignore
  it.each([
    ['title', { code: 'required' }, { title: '  ' }],
    ['title', { code: 'tooLong', limit: 120 }, { title: 'x'.repeat(121) }],
    ['title', { code: 'invalidCharacter' }, { title: 'a\0b' }],
    ['format', { code: 'invalid' }, { format: 'survey' }],
    ['shareOrgId', { code: 'required' }, { shareScope: 'school' }],
    ['questions', { code: 'tooManyItems', limit: 100 }, { questions: createList(101, () => ({})) }],
  ])('names %s with %o', async (field, expectedError, overrides) => {
    const { body } = await postAssessment(teacher, overrides);

    expect(body.fields).toEqual({ [field]: expectedError });
  });
});

describe('a refused question', () => {
  // prettier-ignore
  it.each([
    ['prompt', { code: 'required' }, { prompt: '' }],
    ['prompt', { code: 'tooLong', limit: 1000 }, { prompt: 'x'.repeat(1001) }],
    ['choices', { code: 'tooFewItems', limit: 2 }, { choices: ['25'] }],
    ['choices', { code: 'tooManyItems', limit: 6 }, { choices: createList(7), correct: '1' }],
    ['choices.1', { code: 'duplicate' }, { choices: ['25', ' 25 '] }],
    ['choices.1', { code: 'required' }, { choices: ['25', ' '] }],
    ['correct', { code: 'required' }, { correct: null }],
    ['correct', { code: 'notAChoice' }, { correct: '26' }],
    ['correct', { code: 'notAChoice' }, { type: 'tf', correct: 'yes' }],
    ['correct', { code: 'invalidNumber' }, { type: 'numeric', correct: '5 cm' }],
    ['correct', { code: 'tooLong', limit: 40 }, { type: 'numeric', correct: '1'.repeat(41) }],
    ['correct', { code: 'required' }, { type: 'text', correct: ' ' }],
    ['acceptedAnswers', { code: 'tooManyItems', limit: 10 }, { type: 'text', acceptedAnswers: createList(11) }],
    ['tolerance', { code: 'tooSmall', limit: 0 }, { type: 'numeric', tolerance: -1 }],
    ['points', { code: 'tooSmall', limit: 1 }, { points: 0 }],
    ['points', { code: 'tooLarge', limit: 100 }, { points: 101 }],
    ['points', { code: 'invalid' }, { points: 1.5 }],
    ['standardIds', { code: 'required' }, { standardIds: [] }],
    ['standardIds', { code: 'tooManyItems', limit: 10 }, { standardIds: createList(11, () => randomUUID()) }],
  ])('names %s with %o', async (field, expectedError, question) => {
    const { body } = await postAssessment(teacher, { questions: [{}, question] });

    expect(body.fields).toEqual({ [`questions.1.${field}`]: expectedError });
  });
});

describe('an accepted assessment', () => {
  const unscored = { correct: null, standardIds: [] };

  it.each([
    ['no questions', { questions: [] }],
    ['100 questions', { questions: createList(100, () => ({})) }],
    [
      'a poll question without a correct answer or tag',
      { format: 'poll', questions: [unscored] },
    ],
    [
      'an open-ended question without a tag',
      { questions: [{ ...unscored, type: 'text' }] },
    ],
    [
      'choices that differ only in case',
      { questions: [{ choices: ['Co', 'CO'], correct: 'CO' }] },
    ],
  ])('may have %s', async (_, overrides) => {
    expect((await postAssessment(teacher, overrides)).status).toBe(201);
  });
});
