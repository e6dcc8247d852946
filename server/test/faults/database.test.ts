import pg from 'pg';
import { afterAll, describe, expect, it } from 'vitest';
import { migrateDatabase } from '../../src/db/migrate.ts';
import { createClient, registerTeacher } from '../support/clients.ts';
import { startPrivateCluster } from '../support/privateCluster.ts';
import { submitResponse } from '../support/sessions.ts';
import { connectSocket, waitForEvent } from '../support/sockets.ts';
import {
  answerDuringFault,
  createAnsweringClass,
  expectNoLostAnswer,
  getStoredAnswers,
  getTileAnswers,
  routeTo,
  spawnServer,
  watchTiles,
} from './support.ts';

const cluster = await startPrivateCluster();
afterAll(cluster.remove);
await migrateDatabase(cluster.url);
const [server, secondServer] = await Promise.all([
  spawnServer(cluster.url),
  spawnServer(cluster.url),
]);
afterAll(() => Promise.all([server.stop(), secondServer.stop()]));

async function dropConnections() {
  const client = new pg.Client(cluster.url);
  await client.connect();
  await client.query(
    `select pg_terminate_backend(pid) from pg_stat_activity where application_name = 'bellslip'`,
  );
  await client.end();
}

/** Sockets are accepted only while a process receives the other processes' events. */
async function waitForRecovery() {
  for (const process of [server, secondServer]) {
    await expect
      .poll(async () => (await createClient(process).get('/health')).status)
      .toBe(200);
    await connectSocket(await registerTeacher(process));
  }
}

describe('while PostgreSQL is stopped', () => {
  it('requests get 503, and no token is reported invalid', async () => {
    const { teacher, student, questionRun } = await createAnsweringClass(
      server,
      1,
    );
    await cluster.stop('fast');

    const responses = await Promise.all([
      teacher.get('/health'),
      teacher.get('/me'),
      teacher.post('/auth/login', {
        email: teacher.email,
        password: teacher.password,
      }),
      submitResponse(student, questionRun, '1'),
    ]);
    await cluster.start();
    await waitForRecovery();

    expect(responses.map(({ status, body }) => [status, body.code])).toEqual(
      Array(4).fill([503, 'serviceUnavailable']),
    );
  });
});

describe('a crash of PostgreSQL during a burst', () => {
  async function crashDuringBurst(fixture) {
    const result = await answerDuringFault(fixture, () =>
      cluster.stop('immediate'),
    );
    await cluster.start();
    await waitForRecovery();
    return result;
  }

  it('loses no acknowledged answer', async () => {
    const fixture = await createAnsweringClass(server, 35);

    const { acknowledgedAnswers } = await crashDuringBurst(fixture);

    expectNoLostAnswer(await getStoredAnswers(fixture), acknowledgedAnswers);
  });

  it('refuses the other answers with 503', async () => {
    const fixture = await createAnsweringClass(server, 35);

    const { failures } = await crashDuringBurst(fixture);

    expect(new Set(failures)).toEqual(new Set([503]));
  });

  it('leaves the grids on both processes right', async () => {
    const fixture = await createAnsweringClass(server, 35);
    const localGrid = await watchTiles(fixture.teacher, fixture.session);
    const remoteGrid = await watchTiles(
      routeTo(secondServer, fixture.teacher),
      fixture.session,
    );

    await crashDuringBurst(fixture);

    const storedAnswers = await getStoredAnswers(fixture);
    await expect
      .poll(() => getTileAnswers(localGrid.tiles))
      .toEqual(storedAnswers);
    await expect
      .poll(() => getTileAnswers(remoteGrid.tiles))
      .toEqual(storedAnswers);
  });
});

describe('dropped connections', () => {
  it('hide no answer from a teacher on another process, however often they drop', async () => {
    const { teacher, student, session, questionRun } =
      await createAnsweringClass(server, 1);
    const { tiles, socket } = await watchTiles(
      routeTo(secondServer, teacher),
      session,
    );

    // More drops than the adapter's pool has connections, to expose a leak.
    for (const answer of ['1', '2', '3', '4']) {
      await waitForRecovery();
      const disconnection = waitForEvent(socket, 'disconnect');
      await dropConnections();
      await disconnection;
      await expect
        .poll(
          async () =>
            (await submitResponse(student, questionRun, answer)).status,
        )
        .toBe(200);

      await expect.poll(() => tiles.get(student.id)?.answer).toBe(answer);
    }
  });
});
