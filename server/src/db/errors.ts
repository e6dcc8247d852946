import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

const UNIQUE_VIOLATION = '23505';
const FOREIGN_KEY_VIOLATION = '23503';
const UNDEFINED_TABLE = '42P01';

// SQLSTATE classes 08 (connection), 40 (deadlock), 53 (resources) and 57
// (shutdown), 55000 (not accepting connections), and socket errors.
const TRANSIENT_ERROR_CODE =
  /^(08|40|53|57|55000|ECONN|EPIPE|ETIMEDOUT|EHOST|ENET|ENOTFOUND|EAI_AGAIN)/;

// node-postgres gives these errors no code.
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* is not queryable)/;

function getDriverError(error: unknown) {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

function getDatabaseError(error: unknown) {
  const cause = getDriverError(error);
  return cause instanceof pg.DatabaseError ? cause : undefined;
}

export function isUniqueViolation(error: unknown, constraint: string) {
  const cause = getDatabaseError(error);
  return cause?.code === UNIQUE_VIOLATION && cause.constraint === constraint;
}

export function isForeignKeyViolation(error: unknown) {
  return getDatabaseError(error)?.code === FOREIGN_KEY_VIOLATION;
}

export function isUndefinedTable(error: unknown) {
  return getDatabaseError(error)?.code === UNDEFINED_TABLE;
}

/** Whether the same request can succeed later. */
export function isTransientDatabaseError(error: unknown) {
  const cause = getDriverError(error);
  if (!(cause instanceof Error)) {
    return false;
  }
  return 'code' in cause
    ? TRANSIENT_ERROR_CODE.test(String(cause.code))
    : CONNECTION_ERROR_MESSAGE.test(cause.message);
}
