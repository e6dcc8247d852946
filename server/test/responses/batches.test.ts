import { describe, expect, it } from 'vitest';
import { enrollStudent } from '../support/classes.ts';
import { createClient } from '../support/clients.ts';
import { holdLocks } from '../support/locks.ts';
import { createOpenQuestionRun, submitResponse } from '../support/sessions.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

describe('simultaneous answers to one question run', () => {
  it('each get their own result', async () => {
    const { student, teacher, schoolClass, questionRun } =
      await createOpenQuestionRun(server);
    const classmate = await enrollStudent(server, schoolClass);

    const responses = await Promise.all([
      submitResponse(student, questionRun, '25'),
      submitResponse(classmate, questionRun, '30'),
      submitResponse(teacher, questionRun, '25'),
      submitResponse(createClient(server, 'unknown'), questionRun, '25'),
    ]);

    expect(responses.map(({ body }) => body.answer ?? body.code)).toEqual([
      '25',
      '30',
      'wrongRole',
      'invalidToken',
    ]);
  });

  it("are stored although one student's account is being deleted", async () => {
    const { student, schoolClass, questionRun } =
      await createOpenQuestionRun(server);
    const classmate = await enrollStudent(server, schoolClass);
    const deletion = await holdLocks(
      server.databaseUrl,
      `delete from users where id = '${student.id}'`,
    );
    const submissions = Promise.all(
      [student, classmate].map(user => submitResponse(user, questionRun, '25')),
    );
    await expect.poll(deletion.countWaiters).toBe(1);

    await deletion.release();

    expect((await submissions).map(({ status }) => status)).toEqual([401, 200]);
  });

  it("do not delay another class's answer while their run is locked", async () => {
    const locked = await createOpenQuestionRun(server);
    const other = await createOpenQuestionRun(server);
    const lock = await holdLocks(
      server.databaseUrl,
      `select from question_runs where id = '${locked.questionRun.id}' for update`,
    );
    const waitingSubmission = submitResponse(
      locked.student,
      locked.questionRun,
      '25',
    ).then(({ status }) => status);
    await expect.poll(lock.countWaiters).toBe(1);

    const response = await submitResponse(
      other.student,
      other.questionRun,
      '25',
    );
    await lock.release();

    expect([response.status, await waitingSubmission]).toEqual([200, 200]);
  });
});
