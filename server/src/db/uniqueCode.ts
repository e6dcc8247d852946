import { generateCode } from '../codes.ts';
import { isUniqueViolation } from './errors.ts';

const MAX_ATTEMPTS = 5;

/**
 * Calls `write` with a random code, and again with another while it violates
 * `constraint`. A violation aborts a transaction, so `write` must contain any
 * transaction that it needs.
 */
export async function writeUniqueCode<Result>(
  { constraint, length }: { constraint: string; length: number },
  write: (code: string) => Promise<Result>,
) {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await write(generateCode(length));
    } catch (error) {
      if (attempt === MAX_ATTEMPTS || !isUniqueViolation(error, constraint)) {
        throw error;
      }
    }
  }
}
