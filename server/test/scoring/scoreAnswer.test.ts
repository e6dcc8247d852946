import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  listCorrectAnswers,
  normalizeAnswer,
  scoreAnswer,
} from '../../src/modules/scoring/index.ts';

fc.configureGlobal({ seed: 20270110 });

function buildRules(type, correctAnswer, overrides = {}) {
  return {
    type,
    correctAnswer,
    choices: [],
    acceptedAnswers: [],
    tolerance: null,
    requiresExactForm: false,
    points: 3,
    scoreOverrides: [],
    ...overrides,
  };
}

const buildOverride = (answer, isCorrect) => ({
  normalizedAnswer: answer,
  answer,
  isCorrect,
});

const getResult = (rules, answer) =>
  scoreAnswer(rules, normalizeAnswer(rules, answer));

describe('numeric answers', () => {
  it.each([
    ['45.8', '0.2', '46', true],
    ['45.8', '0.2', '45.6', true],
    ['45.8', '0.2', '46.01', false],
    ['-3', null, '\u22123', true],
    ['1250', null, '1,250', true],
    ['2.5', null, '2,5', true],
    ['87/14', null, '6 3/14', true],
    ['0', null, '0', true],
    ['3/4', null, '6/8', true],
    ['1/3', null, '0.33333333333333333333', false],
    ['9007199254740993', null, '9007199254740992', false],
  ])('scores key %s ± %s and %j as %s', (key, tolerance, answer, expected) => {
    const rules = buildRules('numeric', key, { tolerance });

    expect(getResult(rules, answer).isCorrect).toBe(expected);
  });

  it.each(['-', '6/3/14', '1/0', '5 cm', ''])('rejects %j', answer => {
    expect(normalizeAnswer(buildRules('numeric', '5'), answer)).toBeNull();
  });

  it.each([
    ['3/4', ' 3 / 4', true],
    ['3/4', '6/8', false],
    ['3/4', '0.75', false],
    ['1 1/2', '3/2', false],
    ['0.75', '.75', true],
    ['3.1', '3.10', false],
    ['-1250', '\u22121,250', true],
  ])('scores exact form %s and %j as %s', (key, answer, expected) => {
    const rules = buildRules('numeric', key, { requiresExactForm: true });

    expect(getResult(rules, answer).isCorrect).toBe(expected);
  });

  it('gives equal values one normalizedAnswer', () => {
    const rules = buildRules('numeric', '1');

    const normalized = ['1.5', '3/2', '1 1/2', '1,50'].map(answer =>
      normalizeAnswer(rules, answer),
    );

    expect(new Set(normalized)).toEqual(new Set(['3/2']));
  });

  it('agrees with integer arithmetic on the tolerance boundary', () => {
    const formatHundredths = value => (value / 100).toFixed(2);
    fc.assert(
      fc.property(
        fc.integer({ min: -1e6, max: 1e6 }),
        fc.nat(5),
        fc.integer({ min: -6, max: 6 }),
        (key, tolerance, offset) => {
          const rules = buildRules('numeric', formatHundredths(key), {
            tolerance: formatHundredths(tolerance),
          });
          expect(
            getResult(rules, formatHundredths(key + offset)).isCorrect,
          ).toBe(Math.abs(offset) <= tolerance);
        },
      ),
    );
  });
});

describe('text answers', () => {
  it.each([
    ["don't", 'Don\u2019t ', true],
    ['unit rate', 'unit   rate', true],
    ['unit rate', '\tUnit\u00A0\nRATE', true],
    ['"a"', '\u201Ca\u201D', true],
    ['él', 'E\u0301L', true],
    ['él', 'el', false],
    ['ratio', 'ration', false],
  ])('scores key %j and %j as %s', (key, answer, expected) => {
    expect(getResult(buildRules('text', key), answer).isCorrect).toBe(expected);
  });

  it('accepts a further accepted answer', () => {
    const rules = buildRules('text', 'mean', { acceptedAnswers: ['Average'] });

    expect(getResult(rules, 'average').isCorrect).toBe(true);
  });

  it('rejects a blank answer', () => {
    expect(normalizeAnswer(buildRules('text', 'mean'), ' \n')).toBeNull();
  });

  it('leaves a normalizedAnswer unchanged when normalized again', () => {
    const rules = buildRules('text', null);
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), text => {
        const normalized = normalizeAnswer(rules, `x${text}`);
        expect(normalizeAnswer(rules, normalized)).toBe(normalized);
      }),
    );
  });
});

describe('choice answers', () => {
  const rules = buildRules('mc', 'Co', { choices: ['Co', 'CO'] });

  it('awards the points for the correct choice', () => {
    expect(getResult(rules, 'Co')).toEqual({ isCorrect: true, score: 3 });
  });

  it('distinguishes choices that differ only in case', () => {
    expect(getResult(rules, 'CO')).toEqual({ isCorrect: false, score: 0 });
  });

  it('rejects an answer that is not a choice', () => {
    expect(normalizeAnswer(rules, 'C')).toBeNull();
  });

  it('rejects a true/false answer other than "true" and "false"', () => {
    expect(normalizeAnswer(buildRules('tf', 'true'), 'yes')).toBeNull();
  });
});

describe('score overrides', () => {
  it('leaves a question without a key unscored', () => {
    expect(getResult(buildRules('text', null), 'mean').isCorrect).toBeNull();
  });

  it('takes precedence over the key', () => {
    const scoreOverrides = [buildOverride('mean', false)];
    const rules = buildRules('text', 'mean', { scoreOverrides });

    expect(getResult(rules, 'mean').isCorrect).toBe(false);
  });

  it('scores the other answers as wrong once one is marked correct', () => {
    const scoreOverrides = [buildOverride('mean', true)];
    const rules = buildRules('text', null, { scoreOverrides });

    expect(getResult(rules, 'mode').isCorrect).toBe(false);
  });

  it('replaces an overridden key in the list of correct answers', () => {
    const scoreOverrides = [
      buildOverride('mean', false),
      buildOverride('median', true),
    ];
    const rules = buildRules('text', 'Mean', { scoreOverrides });

    expect(listCorrectAnswers(rules)).toEqual(['median']);
  });
});
