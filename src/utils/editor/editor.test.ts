import {
  buildAssessment,
  buildQuestion,
} from '../../../dev/testing/assessmentFixtures';
import { getCopyTitle } from './copyTitle';
import { toAssessmentRequest, toQuestionRequest } from './requests';
import { createStarterValues, STARTERS } from './starters';
import { isAssessmentComplete, listQuestionErrors } from './validation';
import {
  createAssessmentValues,
  createQuestionValues,
  toAssessmentValues,
} from './values';

function buildChoices(...texts: string[]) {
  return texts.map((text, index) => ({ id: String(index), text }));
}

function buildValues(overrides = {}) {
  return {
    ...createQuestionValues(),
    prompt: 'What is 50% of 50?',
    choices: buildChoices('25', '10'),
    correctChoiceId: '0',
    tags: [{ id: 'standard-1', code: '6.RP.A.2', description: 'Unit rates' }],
    ...overrides,
  };
}

describe('listQuestionErrors', () => {
  // prettier-ignore
  it.each([
    ['prompt', 'required', { prompt: ' ' }],
    ['choices[1].text', 'required', { choices: buildChoices('25', '', '') }],
    ['choices[1].text', 'duplicate', { choices: buildChoices('25', ' 25 ') }],
    ['correctChoiceId', 'notAChoice', { choices: buildChoices('', '10', '25') }],
    ['correctBoolean', 'notAChoice', { type: 'tf' }],
    ['correctNumber', 'invalidNumber', { type: 'numeric', correctNumber: '5 cm' }],
    ['tolerance', 'invalid', { type: 'numeric', correctNumber: '0', tolerance: '-1' }],
    ['correctText', 'required', { type: 'text' }],
    ['tags', 'required', { tags: [] }],
    ['points', 'tooLarge', { points: '101' }],
    ['explanation', 'tooLong', { explanation: 'x'.repeat(1001) }],
  ])('reports %s as %s', (name, code, overrides) => {
    expect(listQuestionErrors(buildValues(overrides), false)).toMatchObject([{ name, error: { code } }]);
  });

  it('requires no answer or tag in a poll', () => {
    expect(
      listQuestionErrors(
        buildValues({ correctChoiceId: undefined, tags: [] }),
        true,
      ),
    ).toEqual([]);
  });

  it('requires no answer or tag for an open-ended question', () => {
    expect(
      listQuestionErrors(
        buildValues({ type: 'text', isOpenEnded: true, tags: [] }),
        false,
      ),
    ).toEqual([]);
  });
});

describe('toQuestionRequest', () => {
  it('leaves out blank choices', () => {
    const values = buildValues({ choices: buildChoices(' 25 ', '', '10') });

    expect(toQuestionRequest(values)).toMatchObject({
      choices: ['25', '10'],
      correct: '25',
    });
  });

  it("sends only the current type's answer", () => {
    const values = buildValues({
      type: 'tf',
      correctBoolean: 'false',
      tolerance: '1',
    });

    expect(toQuestionRequest(values)).toMatchObject({
      choices: [],
      correct: 'false',
      tolerance: null,
    });
  });
});

describe('toAssessmentValues', () => {
  it.each([
    { type: 'mc', choices: ['10', '25'], correct: '25', explanation: 'Half.' },
    { type: 'tf', choices: [], correct: 'false' },
    { type: 'numeric', choices: [], correct: '0', tolerance: 0.2 },
    { type: 'numeric', choices: [], correct: '3/4', requiresExactForm: true },
    { type: 'text', choices: [], correct: 'rate', acceptedAnswers: ['a rate'] },
    { type: 'text', choices: [], correct: null },
  ])('converts back to the same question: %j', question => {
    const values = toAssessmentValues(
      buildAssessment({ questions: [buildQuestion(question)] }),
    );

    expect(toAssessmentRequest(values).questions).toMatchObject([question]);
  });
});

describe('isAssessmentComplete', () => {
  it('validates the questions again when a poll becomes a quiz', () => {
    const poll = createAssessmentValues({
      title: 'Percents',
      format: 'poll',
      questions: [buildValues({ correctChoiceId: undefined })],
    });

    expect(isAssessmentComplete(poll)).toBe(true);
    expect(isAssessmentComplete({ ...poll, format: 'quiz' })).toBe(false);
  });
});

describe('createStarterValues', () => {
  it.each(STARTERS)('makes $id complete without an edit', starter => {
    expect(isAssessmentComplete(createStarterValues(starter))).toBe(true);
  });
});

describe('getCopyTitle', () => {
  it('stays within the title limit', () => {
    expect(getCopyTitle('x'.repeat(120))).toHaveLength(120);
  });
});
