import { createInvalidFieldError } from '../../http/apiError.ts';
import { limits } from '../../limits.ts';
import { normalizeAnswer, type AnswerFormat } from '../scoring/index.ts';

/**
 * Returns the normalized form of `answer`, or throws `invalidInput` for
 * `fieldName`. The message omits the value, which may be a student's answer.
 */
export function parseAnswer(
  format: AnswerFormat,
  answer: string,
  fieldName: string,
) {
  const isNumeric = format.type === 'numeric';
  const limit = limits.numericAnswerMaxLength;
  if (isNumeric && answer.length > limit) {
    throw createInvalidFieldError(
      fieldName,
      { code: 'tooLong', limit },
      `has ${answer.length} characters; the maximum is ${limit}`,
    );
  }
  const normalizedAnswer = normalizeAnswer(format, answer);
  if (normalizedAnswer === null) {
    throw createInvalidFieldError(
      fieldName,
      { code: isNumeric ? 'invalidNumber' : 'invalid' },
      `is not valid for a question of type ${format.type}`,
    );
  }
  return normalizedAnswer;
}
