import { isAxiosError } from 'axios';
import type { Schemas } from './types';

type ErrorBody = Schemas['ApiError'];

export type FieldError = NonNullable<ErrorBody['fields']>[string];

/** The server's codes, plus the failures in which no error body arrives. */
type ApiErrorCode =
  Schemas['ErrorCode'] | 'timeout' | 'networkFailure' | 'serverFailure';

interface ApiErrorDetails extends Omit<ErrorBody, 'code'> {
  code: ApiErrorCode;
  status?: number;
}

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** Undefined when no response arrived. */
  readonly status: number | undefined;
  readonly fields: Record<string, FieldError>;
  readonly retryAfterSeconds: number | undefined;

  constructor(details: ApiErrorDetails) {
    super(details.message);
    this.name = 'ApiError';
    this.code = details.code;
    this.status = details.status;
    this.fields = details.fields ?? {};
    this.retryAfterSeconds = details.retryAfterSeconds;
  }

  /** True for a 4xx: the server stored nothing and would refuse the same request again. */
  get isRefusal(): boolean {
    return this.status !== undefined && this.status < 500;
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

export function toApiError(error: unknown): ApiError {
  if (!isAxiosError<ErrorBody | null>(error)) {
    return new ApiError({ code: 'networkFailure', message: String(error) });
  }
  const { response, message } = error;
  if (!response) {
    const code = error.code === 'ETIMEDOUT' ? 'timeout' : 'networkFailure';
    return new ApiError({ code, message });
  }
  const { status, data } = response;
  // A proxy in front of the server can answer without an error body.
  if (status >= 500 || !data?.code) {
    return new ApiError({ code: 'serverFailure', message, status });
  }
  return new ApiError({ ...data, status });
}
