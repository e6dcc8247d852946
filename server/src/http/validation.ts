import type { z } from 'zod';
import { ApiError, fieldErrorCodeSchema, type FieldError } from './apiError.ts';
import type { FieldErrorCode } from './errorCodes.ts';

const MAX_REPORTED_ISSUES = 50;

/** The options of a `.refine()`, or with `code: 'custom'` of an `addIssue()`, that report `code`. */
export function describeIssue(
  code: FieldErrorCode,
  message: string,
  path: PropertyKey[] = [],
) {
  return { message, path, params: { code } };
}

function toFieldError(issue: z.core.$ZodIssue): FieldError {
  switch (issue.code) {
    case 'too_small': {
      const limit = Number(issue.minimum);
      if (issue.origin === 'string') {
        return limit === 1 ? { code: 'required' } : { code: 'tooShort', limit };
      }
      const isArray = issue.origin === 'array';
      return { code: isArray ? 'tooFewItems' : 'tooSmall', limit };
    }
    case 'too_big': {
      const limit = Number(issue.maximum);
      if (issue.origin === 'string') {
        return { code: 'tooLong', limit };
      }
      const isArray = issue.origin === 'array';
      return { code: isArray ? 'tooManyItems' : 'tooLarge', limit };
    }
    case 'invalid_format':
      return { code: issue.format === 'email' ? 'invalidEmail' : 'invalid' };
    case 'custom':
      return {
        code: fieldErrorCodeSchema.catch('invalid').parse(issue.params?.code),
      };
    default:
      return { code: issue.input === undefined ? 'required' : 'invalid' };
  }
}

/** Returns the parsed input, or throws `invalidInput` with the first error of each field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) {
    return result.data;
  }
  const fields: Record<string, FieldError> = {};
  const messages: string[] = [];
  for (const issue of result.error.issues.slice(0, MAX_REPORTED_ISSUES)) {
    const path = issue.path.join('.') || 'body';
    fields[path] ??= toFieldError(issue);
    messages.push(`${path}: ${issue.message}`);
  }
  throw new ApiError('invalidInput', messages.join('; '), { fields });
}
