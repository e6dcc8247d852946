import { normalizeAnswer } from './normalizeAnswer.ts';
import { parseNumber } from './parseNumber.ts';
import type { AnswerResult, ScoringRules } from './types.ts';

/** A question without `correctAnswer` becomes scored once an answer is marked correct. */
export function isQuestionScored(rules: ScoringRules): boolean {
  return (
    rules.correctAnswer !== null ||
    rules.scoreOverrides.some(override => override.isCorrect)
  );
}

function listExpectedAnswers({
  correctAnswer,
  acceptedAnswers,
}: ScoringRules): string[] {
  return correctAnswer === null ? [] : [correctAnswer, ...acceptedAnswers];
}

function isWithinTolerance(
  answer: string,
  expected: string,
  tolerance: string,
) {
  const [answerValue, expectedValue, toleranceValue] = [
    answer,
    expected,
    tolerance,
  ].map(text => parseNumber(text)?.value);
  if (!answerValue || !expectedValue || !toleranceValue) {
    throw new Error(
      `answer, expected ("${expected}") and tolerance ("${tolerance}") must be numbers`,
    );
  }
  return answerValue.sub(expectedValue).abs().lte(toleranceValue);
}

function matchesExpectedAnswer(rules: ScoringRules, normalizedAnswer: string) {
  return listExpectedAnswers(rules).some(expected =>
    rules.type === 'numeric' && !rules.requiresExactForm
      ? isWithinTolerance(normalizedAnswer, expected, rules.tolerance ?? '0')
      : normalizeAnswer(rules, expected) === normalizedAnswer,
  );
}

function findOverride(rules: ScoringRules, normalizedAnswer: string | null) {
  return rules.scoreOverrides.find(
    override => override.normalizedAnswer === normalizedAnswer,
  );
}

/** `normalizedAnswer` is a result of `normalizeAnswer` for the same question. */
export function scoreAnswer(
  rules: ScoringRules,
  normalizedAnswer: string,
): AnswerResult {
  if (!isQuestionScored(rules)) {
    return { isCorrect: null, score: 0 };
  }
  const isCorrect =
    findOverride(rules, normalizedAnswer)?.isCorrect ??
    matchesExpectedAnswer(rules, normalizedAnswer);
  return { isCorrect, score: isCorrect ? rules.points : 0 };
}

/** The answers to display as correct after overrides, with `correctAnswer` first. */
export function listCorrectAnswers(rules: ScoringRules): string[] {
  const expectedAnswers = listExpectedAnswers(rules);
  const normalizedExpectedAnswers = expectedAnswers.map(expected =>
    normalizeAnswer(rules, expected),
  );
  const validAnswers = expectedAnswers.filter(
    expected =>
      findOverride(rules, normalizeAnswer(rules, expected))?.isCorrect ?? true,
  );
  const overriddenAnswers = rules.scoreOverrides
    .filter(override => override.isCorrect)
    .filter(
      override =>
        !normalizedExpectedAnswers.includes(override.normalizedAnswer),
    )
    .map(override => override.answer);
  return [...validAnswers, ...overriddenAnswers];
}
