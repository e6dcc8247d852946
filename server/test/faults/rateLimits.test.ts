import pg from 'pg';
import { afterAll, afterEach, describe, expect, it } from 'vitest';
import {
  createClient,
  generateCredentials,
  registerStudent,
  registerTeacher,
  type TestUser,
} from '../support/clients.ts';
import { resetPassword, saveResetCode } from '../support/recovery.ts';
import { createOpenQuestionRun, submitResponse } from '../support/sessions.ts';
import { createTestDatabase } from '../support/testServer.ts';
import { routeTo, spawnServer } from './support.ts';

const database = await createTestDatabase();
const servers = await Promise.all([
  spawnServer(database.url),
  spawnServer(database.url),
]);
const [server] = servers;
const pool = new pg.Pool({ connectionString: database.url });
afterAll(() => Promise.all([...servers.map(({ stop }) => stop()), pool.end()]));
afterEach(() => pool.query('delete from rate_limit_counters'));

/** Sends the requests at once, alternating between the processes, and counts each status. */
async function sendToBoth(user: TestUser, requestCount: number, send) {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, (_, index) =>
      send(routeTo(servers[index % 2], user)),
    ),
  );
  const countsByStatus = {};
  for (const { status } of responses) {
    countsByStatus[status] = (countsByStatus[status] ?? 0) + 1;
  }
  return countsByStatus;
}

function logIn(user: TestUser, password = user.password) {
  return createClient(user).post('/auth/login', {
    email: user.email,
    password,
  });
}

async function createLockedOutStudent() {
  const student = await registerStudent(server);
  await sendToBoth(student, 10, user => logIn(user, 'wrong'));
  return student;
}

describe('across two processes, the limit', () => {
  it.each([
    ['sign-ins', 401, user => logIn(user, 'wrong')],
    ['reset codes', 400, user => resetPassword(user, 'BCDF-GHJK')],
    [
      'password confirmations',
      400,
      user => user.post('/me/delete', { password: 'wrong' }),
    ],
  ])('of wrong %s is 10', async (_name, status, send) => {
    const student = await registerStudent(server);

    expect(await sendToBoth(student, 15, send)).toEqual({
      [status]: 10,
      429: 5,
    });
  });

  it.each([
    [
      'join',
      registerStudent,
      user => user.post('/classes/join', { joinCode: 'BBBBBB' }),
    ],
    [
      'invite',
      registerTeacher,
      user => user.post('/orgs/join', { inviteCode: 'BBBBBBBB' }),
    ],
  ])('of wrong %s codes is 20', async (_name, register, send) => {
    expect(await sendToBoth(await register(server), 25, send)).toEqual({
      404: 20,
      429: 5,
    });
  });

  it('of answers is 120', async () => {
    const { student, questionRun } = await createOpenQuestionRun(server);

    const counts = await sendToBoth(student, 130, user =>
      submitResponse(user, questionRun, '25'),
    );

    expect(counts).toEqual({ 200: 120, 429: 10 });
  });

  it('of sign-ins from one address is 5,000', async () => {
    const student = await registerStudent(server);
    await pool.query(
      `update rate_limit_counters set points = 4998 where key like 'authRequests:%'`,
    );

    expect(await sendToBoth(student, 4, logIn)).toEqual({ 200: 2, 429: 2 });
  });

  it('admits 160 sign-ups from one address', async () => {
    const counts = await sendToBoth(await registerStudent(server), 160, user =>
      createClient(user).post('/auth/register', {
        ...generateCredentials(),
        role: 'student',
        displayName: 'Ava',
      }),
    );

    expect(counts).toEqual({ 201: 160 });
  });
});

describe('a lockout', () => {
  it('refuses the right password', async () => {
    const response = await logIn(await createLockedOutStudent());

    expect(response.body.code).toBe('tooManyAttempts');
  });

  it('says when to try again', async () => {
    const { body, headers } = await logIn(await createLockedOutStudent());

    expect(body.retryAfterSeconds).toBeGreaterThan(10 * 60);
    expect(headers['retry-after']).toBe(String(body.retryAfterSeconds));
  });

  it('does not affect a signed-in device', async () => {
    const student = await createLockedOutStudent();

    expect((await student.get('/me')).status).toBe(200);
  });

  it('does not affect another account at the same address', async () => {
    await createLockedOutStudent();

    expect((await logIn(await registerStudent(server))).status).toBe(200);
  });

  it('is cleared by a password reset', async () => {
    const student = await createLockedOutStudent();
    const { password } = generateCredentials();

    await resetPassword(student, await saveResetCode(student), password).expect(
      200,
    );

    expect((await logIn(student, password)).status).toBe(200);
  });

  it('ends after 15 minutes', async () => {
    const student = await createLockedOutStudent();

    await pool.query(
      'update rate_limit_counters set expire = expire - 15 * 60 * 1000',
    );

    expect((await logIn(student)).status).toBe(200);
  });

  it('is not caused by successful sign-ins', async () => {
    const student = await registerStudent(server);

    await sendToBoth(student, 10, logIn);

    expect((await logIn(student)).status).toBe(200);
  });
});
