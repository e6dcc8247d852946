import { normalizeAnswer } from './normalizeAnswer.ts';
import { parseNumber } from './parseNumber.ts';
import type { AnswerResult, ScoringRules } from './types.ts';

/** A question without a key becomes scored once an answer is marked correct. */
export function isQuestionScored(rules: ScoringRules): boolean {
  return (
    rules.correctAnswer !== null ||
    rules.scoreOverrides.some(override => override.isCorrect)
  );
}

function listKeys({ correctAnswer, acceptedAnswers }: ScoringRules): string[] {
  return correctAnswer === null ? [] : [correctAnswer, ...acceptedAnswers];
}

function isWithinTolerance(answer: string, key: string, tolerance: string) {
  const [answerValue, keyValue, toleranceValue] = [answer, key, tolerance].map(
    text => parseNumber(text)?.value,
  );
  if (!answerValue || !keyValue || !toleranceValue) {
    throw new Error(
      `answer, key ("${key}") and tolerance ("${tolerance}") must be numbers`,
    );
  }
  return answerValue.sub(keyValue).abs().lte(toleranceValue);
}

function matchesKey(rules: ScoringRules, normalizedAnswer: string) {
  return listKeys(rules).some(key =>
    rules.type === 'numeric' && !rules.requiresExactForm
      ? isWithinTolerance(normalizedAnswer, key, rules.tolerance ?? '0')
      : normalizeAnswer(rules, key) === normalizedAnswer,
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
    matchesKey(rules, normalizedAnswer);
  return { isCorrect, score: isCorrect ? rules.points : 0 };
}

/** The answers to display as correct after overrides, with the key first. */
export function listCorrectAnswers(rules: ScoringRules): string[] {
  const keys = listKeys(rules);
  const normalizedKeys = keys.map(key => normalizeAnswer(rules, key));
  const validKeys = keys.filter(
    key => findOverride(rules, normalizeAnswer(rules, key))?.isCorrect ?? true,
  );
  const overriddenAnswers = rules.scoreOverrides
    .filter(override => override.isCorrect)
    .filter(override => !normalizedKeys.includes(override.normalizedAnswer))
    .map(override => override.answer);
  return [...validKeys, ...overriddenAnswers];
}
