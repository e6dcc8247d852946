import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/clock.ts';
import { createClassWithStudent, removeStudent } from '../support/classes.ts';
import {
  createClient,
  generateCredentials,
  registerStudent,
  registerTeacher,
} from '../support/clients.ts';
import {
  issueResetCode,
  resetPassword,
  saveResetCode,
  setResetPermission,
} from '../support/recovery.ts';
import { SERVER_DIRECTORY } from '../support/serverProcess.ts';
import { connectSocket, waitForEvent } from '../support/sockets.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function createTeacherIssuedCode() {
  const { teacher, schoolClass, student } =
    await createClassWithStudent(server);
  await setResetPermission(student, teacher, true).expect(200);
  const { body } = await issueResetCode(teacher, schoolClass, student).expect(
    201,
  );
  return { teacher, schoolClass, student, resetCode: body.resetCode };
}

function runResetCodeCommand(email: string) {
  return promisify(execFile)(
    process.execPath,
    ['--import=tsx', 'src/cli/issueResetCode.ts', email],
    {
      cwd: SERVER_DIRECTORY,
      env: { DATABASE_URL: server.databaseUrl },
    },
  );
}

describe('POST /auth/reset-password', () => {
  it('sets the new password', async () => {
    const student = await registerStudent(server);
    const { password } = generateCredentials();

    await resetPassword(student, await saveResetCode(student), password).expect(
      200,
    );

    const response = await createClient(server).post('/auth/login', {
      email: student.email,
      password,
    });
    expect(response.status).toBe(200);
  });

  it('signs in the device that made the request', async () => {
    const student = await registerStudent(server);

    const { body } = await resetPassword(student, await saveResetCode(student));

    expect((await createClient(server, body.token).get('/me')).body.id).toBe(
      student.id,
    );
  });

  it('signs out every other device', async () => {
    const student = await registerStudent(server);
    const disconnection = waitForEvent(
      await connectSocket(student),
      'disconnect',
    );

    await resetPassword(student, await saveResetCode(student));

    expect((await student.get('/me')).status).toBe(401);
    expect(await disconnection).toBe('io server disconnect');
  });

  it('ignores letter case, spaces and hyphens in the code', async () => {
    const student = await registerStudent(server);
    const resetCode = await saveResetCode(student);

    const response = await resetPassword(
      student,
      resetCode.toLowerCase().replaceAll('-', ' '),
    );

    expect(response.status).toBe(200);
  });

  it('accepts a code once, also from concurrent requests', async () => {
    const student = await registerStudent(server);
    const resetCode = await saveResetCode(student);

    const responses = await Promise.all([
      resetPassword(student, resetCode),
      resetPassword(student, resetCode),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  it("rejects another account's code", async () => {
    const resetCode = await saveResetCode(await registerStudent(server));

    const response = await resetPassword(
      await registerStudent(server),
      resetCode,
    );

    expect(response.body.code).toBe('invalidResetCode');
  });
});

describe('a saved reset code', () => {
  it('requires the password', async () => {
    const teacher = await registerTeacher(server);

    const response = await teacher.post('/me/reset-code', {
      password: 'wrong',
    });

    expect(response.body.code).toBe('wrongPassword');
  });

  it('sets hasSavedResetCode', async () => {
    const teacher = await registerTeacher(server);

    await saveResetCode(teacher);

    expect((await teacher.get('/me')).body.hasSavedResetCode).toBe(true);
  });

  it('does not expire', async () => {
    const teacher = await registerTeacher(server);
    const resetCode = await saveResetCode(teacher);

    server.clock.advance(1000 * DAY_MS);

    expect((await resetPassword(teacher, resetCode)).status).toBe(200);
  });

  it('is voided by the next one', async () => {
    const teacher = await registerTeacher(server);
    const resetCode = await saveResetCode(teacher);

    await saveResetCode(teacher);

    expect((await resetPassword(teacher, resetCode)).status).toBe(400);
  });
});

describe('a teacher-issued reset code', () => {
  it('is refused until the student allows that teacher', async () => {
    const { teacher, schoolClass, student } =
      await createClassWithStudent(server);

    const response = await issueResetCode(teacher, schoolClass, student);

    expect([response.status, response.body.code]).toEqual([
      409,
      'resetNotAllowed',
    ]);
  });

  it('is refused for a removed student', async () => {
    const { teacher, schoolClass, student } = await createTeacherIssuedCode();

    await removeStudent(teacher, schoolClass, student);

    expect((await issueResetCode(teacher, schoolClass, student)).status).toBe(
      404,
    );
  });

  it.each([
    [14, 200],
    [15, 400],
  ])('after %i minutes gets %i', async (minuteCount, expectedStatus) => {
    const { student, resetCode } = await createTeacherIssuedCode();

    server.clock.advance(minuteCount * MINUTE_MS);

    expect((await resetPassword(student, resetCode)).status).toBe(
      expectedStatus,
    );
  });

  it('is voided when the student withdraws the permission', async () => {
    const { teacher, student, resetCode } = await createTeacherIssuedCode();

    await setResetPermission(student, teacher, false);

    expect((await resetPassword(student, resetCode)).status).toBe(400);
  });

  it("is logged for the student with the issuer's name", async () => {
    const { teacher, student, resetCode } = await createTeacherIssuedCode();

    const { body } = await resetPassword(student, resetCode);

    const log = await createClient(server, body.token).get(
      '/me/password-resets',
    );
    expect(log.body.items).toMatchObject([
      { source: 'teacher', issuerName: teacher.displayName },
    ]);
  });
});

describe('GET /me/reset-permissions', () => {
  it("lists a new class's teacher as not allowed", async () => {
    const { teacher, student } = await createClassWithStudent(server);

    const { body } = await student.get('/me/reset-permissions');

    expect(body.items).toEqual([
      {
        teacherId: teacher.id,
        teacherName: teacher.displayName,
        isAllowed: false,
      },
    ]);
  });

  it('keeps listing an allowed teacher after removal from the class', async () => {
    const { teacher, schoolClass, student } = await createTeacherIssuedCode();

    await removeStudent(teacher, schoolClass, student);

    const { body } = await student.get('/me/reset-permissions');
    expect(body.items).toMatchObject([
      { teacherId: teacher.id, isAllowed: true },
    ]);
  });
});

describe('the reset-code command', () => {
  it('prints a code that resets the password', async () => {
    const teacher = await registerTeacher(server);

    const { stdout } = await runResetCodeCommand(teacher.email.toUpperCase());

    expect((await resetPassword(teacher, stdout.split(' ')[0])).status).toBe(
      200,
    );
  });

  it('fails for an unknown email', async () => {
    await expect(runResetCodeCommand('nobody@example.com')).rejects.toThrow(
      'No account has the email',
    );
  });
});
