import type { ErrorRequestHandler } from 'express';
import { z } from 'zod';
import {
  isForeignKeyViolation,
  isTransientDatabaseError,
} from '../db/errors.ts';
import { limits } from '../limits.ts';
import { ApiError } from './apiError.ts';
import { errorStatuses } from './errorCodes.ts';

/** How Express and its body parser report a request that they cannot read. */
const requestErrorSchema = z.object({
  status: z.int().min(400).max(499),
  type: z.string().default('uri.malformed'),
});

function toApiError(error: unknown) {
  if (error instanceof ApiError) {
    return error;
  }
  const requestError = requestErrorSchema.safeParse(error).data;
  if (requestError?.status === 413) {
    return new ApiError(
      'payloadTooLarge',
      `body exceeds the maximum of ${limits.requestBodyMaxBytes} bytes`,
    );
  }
  if (requestError) {
    // The original message quotes the body, which may hold a password.
    return new ApiError(
      'invalidInput',
      `request is malformed: ${requestError.type}`,
    );
  }
  if (isForeignKeyViolation(error)) {
    return new ApiError('notFound', 'a referenced resource no longer exists');
  }
  if (isTransientDatabaseError(error)) {
    return new ApiError('serviceUnavailable', 'the database is unavailable');
  }
  return new ApiError('internalError', 'the request failed unexpectedly');
}

export const handleError: ErrorRequestHandler = (
  error: unknown,
  request,
  response,
  next,
) => {
  if (response.headersSent) {
    next(error);
    return;
  }
  const { code, message, details } = toApiError(error);
  const status = errorStatuses[code];
  if (status >= 500) {
    request.log.error({ err: error }, 'request failed');
  }
  if (details.retryAfterSeconds !== undefined) {
    response.set('Retry-After', String(details.retryAfterSeconds));
  }
  response.status(status).json({ code, message, ...details });
};
