import { FORM_ERROR, setIn, type SubmissionErrors } from 'final-form';
import { ApiError, type FieldError } from '../services/api';

/** Returns the error that the server would return, so that both are translated alike. */
export type Validator = (value: string | undefined) => FieldError | undefined;

/** Checks the length after trimming, as the server does. `min: 0` makes the text optional. */
export function createTextValidator(limit: {
  min?: number;
  max: number;
}): Validator {
  const { min = 1, max } = limit;
  return (value = '') => {
    const { length } = value.trim();
    if (length < min) {
      return length === 0
        ? { code: 'required' }
        : { code: 'tooShort', limit: min };
    }
    return length > max ? { code: 'tooLong', limit: max } : undefined;
  };
}

/**
 * Runs a form's request and converts its failure to final-form's submission errors:
 * each refused field under its path, or the whole error under FORM_ERROR.
 */
export async function submitForm(
  request: Promise<unknown>,
): Promise<SubmissionErrors> {
  try {
    await request;
    return undefined;
  } catch (error) {
    const fields =
      error instanceof ApiError ? Object.entries(error.fields) : [];
    if (fields.length === 0) {
      return { [FORM_ERROR]: error };
    }
    return fields.reduce<object>(
      (errors, [path, fieldError]) => setIn(errors, path, fieldError) ?? errors,
      {},
    );
  }
}
