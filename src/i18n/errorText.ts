import { ApiError, type FieldError } from '../services/api';
import { i18next } from '.';

/** The user's words for an error. The technical `message` is never shown. */
export function getErrorText(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return i18next.t('errors:unexpected');
  }
  return i18next.t(`errors:codes.${error.code}`, {
    count: Math.ceil((error.retryAfterSeconds ?? 60) / 60),
    // A newer server can send a code that this version does not know.
    defaultValue: i18next.t('errors:unexpected'),
  });
}

export function getFieldErrorText({ code, limit }: FieldError): string {
  return i18next.t(`errors:fields.${code}`, {
    limit,
    defaultValue: i18next.t('errors:fields.invalid'),
  });
}
