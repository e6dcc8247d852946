import { afterAll, afterEach, inject } from 'vitest';
import { parseConfig } from '../../src/config.ts';
import { createLogger } from '../../src/logger.ts';
import { startServer } from '../../src/server.ts';
import { createTemporaryDatabase } from './databases.ts';

/** Follows real time, plus an offset that a test can advance. */
function createTestClock() {
  let offsetMs = 0;
  afterEach(() => {
    offsetMs = 0;
  });
  return {
    now: () => new Date(Date.now() + offsetMs),
    advance(milliseconds: number) {
      offsetMs += milliseconds;
    },
    set(instant: Date | string) {
      offsetMs = new Date(instant).getTime() - Date.now();
    },
  };
}

/** Creates a migrated database that is dropped after the test file. */
export async function createTestDatabase() {
  const database = await createTemporaryDatabase(
    inject('templateDatabaseName'),
  );
  afterAll(database.drop);
  return database;
}

/** Starts a server on a database of its own. Await it at the top level of a test file. */
export async function startTestServer(environment = {}) {
  const database = await createTestDatabase();
  const clock = createTestClock();
  const logLines: string[] = [];
  const logger = createLogger('info', {
    write(line) {
      logLines.push(line);
      if (JSON.parse(line).msg === 'request failed') {
        process.stderr.write(line);
      }
    },
  });
  const config = parseConfig({
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: '5',
    PORT: '0',
    ...environment,
  });
  const { context, port, close } = await startServer(config, clock, logger);
  afterAll(close);
  return {
    url: `http://127.0.0.1:${port}`,
    databaseUrl: database.url,
    context,
    db: context.db,
    clock,
    logLines,
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
