import { ApiError, type FieldError } from '../../http/apiError.ts';
import { limits } from '../../limits.ts';
import { normalizeAnswer, type AnswerFormat } from '../scoring/index.ts';

/** Returns the normalized form of `answer`, or throws `invalidInput` for `fieldName`. */
export function parseAnswer(
  format: AnswerFormat,
  answer: string,
  fieldName: string,
) {
  // The message omits the value, which may be a student's answer.
  const createError = (fieldError: FieldError, reason: string) =>
    new ApiError('invalidInput', `${fieldName} ${reason}`, {
      fields: { [fieldName]: fieldError },
    });

  const isNumeric = format.type === 'numeric';
  const limit = limits.numericAnswerMaxLength;
  if (isNumeric && answer.length > limit) {
    throw createError(
      { code: 'tooLong', limit },
      `has ${answer.length} characters; the maximum is ${limit}`,
    );
  }
  const normalizedAnswer = normalizeAnswer(format, answer);
  if (normalizedAnswer === null) {
    throw createError(
      { code: isNumeric ? 'invalidNumber' : 'invalid' },
      `is not valid for a question of type ${format.type}`,
    );
  }
  return normalizedAnswer;
}
