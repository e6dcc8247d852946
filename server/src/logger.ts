import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';

/** Database errors quote parameters and row values, which may be emails or answers. */
export function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return { ...serializeError(error.cause), query: error.query };
  }
  if (error instanceof pg.DatabaseError) {
    const { code, table, column, constraint, routine } = error;
    const isDataException = code?.startsWith('22');
    const message = isDataException ? 'data exception' : error.message;
    return { message, code, table, column, constraint, routine };
  }
  if (error instanceof Error) {
    return { message: error.message, stack: error.stack };
  }
  return { message: String(error) };
}

/** Log an error as `logger.error({ err }, 'what failed')`. */
export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
