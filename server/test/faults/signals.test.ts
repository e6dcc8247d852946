import { describe, expect, it } from 'vitest';
import { createOpenQuestionRun, submitResponse } from '../support/sessions.ts';
import { connectSocket, waitForEvent } from '../support/sockets.ts';
import { holdLocks } from '../support/locks.ts';
import { createTestDatabase } from '../support/testServer.ts';
import { registerStudent } from '../support/clients.ts';
import {
  answerDuringFault,
  createAnsweringClass,
  expectNoLostAnswer,
  getStoredAnswers,
  getTileAnswers,
  routeTo,
  spawnServerForTest,
  watchTiles,
} from './support.ts';

const database = await createTestDatabase();

describe('SIGKILL during a burst', () => {
  it('loses no acknowledged answer', async () => {
    const server = await spawnServerForTest(database.url);
    const fixture = await createAnsweringClass(server, 35);

    const { acknowledgedAnswers } = await answerDuringFault(fixture, () =>
      server.stop('SIGKILL'),
    );
    await spawnServerForTest(database.url, server.port);

    expectNoLostAnswer(await getStoredAnswers(fixture), acknowledgedAnswers);
  });

  it("is followed by the teacher's grid catching up by itself", async () => {
    const server = await spawnServerForTest(database.url);
    const fixture = await createAnsweringClass(server, 35);
    const { tiles } = await watchTiles(fixture.teacher, fixture.session);

    await answerDuringFault(fixture, () => server.stop('SIGKILL'));
    await spawnServerForTest(database.url, server.port);
    await submitResponse(fixture.student, fixture.questionRun, '1000').expect(
      200,
    );

    await expect
      .poll(() => getTileAnswers(tiles))
      .toEqual(await getStoredAnswers(fixture));
  });

  it("of the students' process leaves no stale tile on the teacher's process", async () => {
    const teacherServer = await spawnServerForTest(database.url);
    const studentServer = await spawnServerForTest(database.url);
    const fixture = await createAnsweringClass(teacherServer, 35);
    const students = fixture.students.map(student =>
      routeTo(studentServer, student),
    );
    const { tiles, socket } = await watchTiles(
      fixture.teacher,
      fixture.session,
    );
    const reconnection = waitForEvent(socket, 'connect');

    await answerDuringFault({ ...fixture, students }, () =>
      studentServer.stop('SIGKILL'),
    );
    await reconnection;

    await expect
      .poll(() => getTileAnswers(tiles))
      .toEqual(await getStoredAnswers(fixture));
  });
});

describe('SIGTERM', () => {
  it('lets a request in flight finish', async () => {
    const server = await spawnServerForTest(database.url);
    const { student, questionRun } = await createOpenQuestionRun(server);
    const lock = await holdLocks(
      database.url,
      'select from question_runs for update',
    );
    const status = submitResponse(student, questionRun, '25').then(
      response => response.status,
    );
    await expect.poll(lock.countWaiters).toBe(1);

    server.child.kill('SIGTERM');
    await server.waitForLog(/server draining/);
    await lock.release();

    expect(await status).toBe(200);
  });

  async function stopDuringBurst() {
    const server = await spawnServerForTest(database.url);
    const fixture = await createAnsweringClass(server, 35);
    const result = await answerDuringFault(fixture, () =>
      server.stop('SIGTERM'),
    );
    return { ...result, fixture, port: server.port };
  }

  it('during a burst exits with code 0', async () => {
    expect((await stopDuringBurst()).faultResult).toBe(0);
  });

  it('during a burst fails no accepted request', async () => {
    const { fixture, acknowledgedAnswers, port } = await stopDuringBurst();

    await spawnServerForTest(database.url, port);

    expect(await getStoredAnswers(fixture)).toEqual(acknowledgedAnswers);
  });

  it('closes sockets in the way that makes clients reconnect', async () => {
    const server = await spawnServerForTest(database.url);
    const socket = await connectSocket(await registerStudent(server));
    const disconnection = waitForEvent(socket, 'disconnect');

    await server.stop('SIGTERM');

    expect(await disconnection).toBe('transport close');
  });
});
