export { normalizeAnswer, normalizeText } from './normalizeAnswer.ts';
export { parseNumber } from './parseNumber.ts';
export {
  isQuestionScored,
  listCorrectAnswers,
  scoreAnswer,
} from './scoreAnswer.ts';
export type {
  AnswerFormat,
  AnswerResult,
  ScoreOverride,
  ScoringRules,
} from './types.ts';
