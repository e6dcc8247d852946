import { z } from 'zod';
import {
  errorStatuses,
  fieldErrorCodes,
  type ErrorCode,
} from './errorCodes.ts';

export const fieldErrorCodeSchema = z
  .enum(fieldErrorCodes)
  .meta({ id: 'FieldErrorCode' });

const fieldErrorSchema = z
  .object({ code: fieldErrorCodeSchema, limit: z.number().optional() })
  .meta({ id: 'FieldError' });

export const apiErrorSchema = z
  .object({
    code: z.enum(Object.keys(errorStatuses)).meta({ id: 'ErrorCode' }),
    message: z.string(),
    fields: z.record(z.string(), fieldErrorSchema).optional(),
    retryAfterSeconds: z.int().optional(),
  })
  .meta({ id: 'ApiError' });

export type FieldError = z.infer<typeof fieldErrorSchema>;

interface ApiErrorDetails {
  /** Keyed by dotted path, such as `questions.0.prompt`. */
  fields?: Record<string, FieldError>;
  retryAfterSeconds?: number;
}

/** A refusal. `message` names the parameter and its value, but never a secret. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ApiErrorDetails = {},
  ) {
    super(message);
  }
}

/** Also for a resource that belongs to someone else, so that its existence stays private. */
export function createNotFoundError(resourceName: string, id: string) {
  return new ApiError('notFound', `${resourceName} ${id} was not found`);
}

/** Returns the first of `rows`, or throws `notFound`. */
export function requireRow<Row>(
  [row]: Row[],
  resourceName: string,
  id: string,
) {
  if (!row) {
    throw createNotFoundError(resourceName, id);
  }
  return row;
}

/** For a rule that a route's schema cannot check. `path` is dotted, as in `fields`. */
export function createInvalidFieldError(
  path: string,
  fieldError: FieldError,
  reason: string,
) {
  return new ApiError('invalidInput', `${path}: ${reason}`, {
    fields: { [path]: fieldError },
  });
}
