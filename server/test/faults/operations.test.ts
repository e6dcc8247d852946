import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { describe, expect, it, onTestFinished } from 'vitest';
import { migrateDatabase } from '../../src/db/migrate.ts';
import { createClient } from '../support/clients.ts';
import { createTemporaryDatabase } from '../support/databases.ts';
import { getPostgresBinary } from '../support/privateCluster.ts';
import {
  createOpenQuestionRun,
  getTile,
  submitResponse,
} from '../support/sessions.ts';
import { startTestServer } from '../support/testServer.ts';
import { routeTo, spawnServerForTest } from './support.ts';

const server = await startTestServer();

async function createEmptyDatabase() {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  return database;
}

async function copyThroughBackup(sourceUrl: string, targetUrl: string) {
  const runFile = promisify(execFile);
  const backup = await runFile(
    await getPostgresBinary('pg_dump'),
    ['--format=custom', sourceUrl],
    { encoding: 'buffer' },
  );
  const restore = runFile(await getPostgresBinary('pg_restore'), [
    '--no-owner',
    '--single-transaction',
    `--dbname=${targetUrl}`,
  ]);
  restore.child.stdin.end(backup.stdout);
  await restore;
}

describe('migrations', () => {
  it('must be applied before the server starts', async () => {
    const { url } = await createEmptyDatabase();

    await expect(spawnServerForTest(url)).rejects.toThrow(
      'run "npm run migrate"',
    );
  });

  it('can run twice at once', async () => {
    const { url } = await createEmptyDatabase();

    await Promise.all([migrateDatabase(url), migrateDatabase(url)]);

    const response = await createClient(await spawnServerForTest(url)).get(
      '/health',
    );
    expect(response.status).toBe(200);
  });
});

describe('a restored backup', () => {
  it('serves the same tokens and answers', async () => {
    const { teacher, student, session, questionRun } =
      await createOpenQuestionRun(server);
    await submitResponse(student, questionRun, '25').expect(200);
    const { url } = await createEmptyDatabase();

    await copyThroughBackup(server.databaseUrl, url);

    const restoredTeacher = routeTo(await spawnServerForTest(url), teacher);
    expect(await getTile(restoredTeacher, session, student)).toMatchObject({
      answer: '25',
      state: 'correct',
    });
  });
});
