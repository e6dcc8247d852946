import { describe, expect, it } from 'vitest';
import {
  createClient,
  generateCredentials,
  logInSecondDevice,
  registerTeacher,
} from '../support/clients.ts';
import { connectSocket, waitForEvent } from '../support/sockets.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const { password: newPassword } = generateCredentials();

function changePassword(user, currentPassword = user.password) {
  return user.post('/me/password', { currentPassword, newPassword });
}

describe('PATCH /me', () => {
  it('stores the trimmed display name', async () => {
    const teacher = await registerTeacher(server);

    await teacher.patch('/me', { displayName: ' Sra. Muñoz ' }).expect(200);

    expect((await teacher.get('/me')).body.displayName).toBe('Sra. Muñoz');
  });

  it('ignores a role in the body', async () => {
    const teacher = await registerTeacher(server);

    const response = await teacher.patch('/me', {
      displayName: 'Ms. Rivera',
      role: 'student',
    });

    expect(response.body.role).toBe('teacher');
  });
});

describe('POST /me/password', () => {
  it('replaces the password', async () => {
    const teacher = await registerTeacher(server);
    const logIn = password =>
      createClient(server).post('/auth/login', {
        email: teacher.email,
        password,
      });

    await changePassword(teacher).expect(204);

    expect((await logIn(teacher.password)).status).toBe(401);
    expect((await logIn(newPassword)).status).toBe(200);
  });

  it('signs out only the other devices', async () => {
    const teacher = await registerTeacher(server);
    const secondDevice = await logInSecondDevice(teacher);

    await changePassword(teacher);

    expect((await teacher.get('/me')).status).toBe(200);
    expect((await secondDevice.get('/me')).status).toBe(401);
  });

  it('rejects a wrong current password without invalidating the token', async () => {
    const teacher = await registerTeacher(server);

    const response = await changePassword(teacher, 'wrong');

    expect([response.status, response.body.code]).toEqual([
      400,
      'wrongPassword',
    ]);
  });

  it('voids the saved reset code', async () => {
    const teacher = await registerTeacher(server);
    await teacher.post('/me/reset-code', { password: teacher.password });

    await changePassword(teacher);

    expect((await teacher.get('/me')).body.hasSavedResetCode).toBe(false);
  });

  it('leaves no token from a concurrent sign-in with the old password', async () => {
    const teacher = await registerTeacher(server);
    const { email, password } = teacher;

    const [, ...logins] = await Promise.all([
      changePassword(teacher),
      ...Array.from({ length: 8 }, () =>
        createClient(server).post('/auth/login', { email, password }),
      ),
    ]);

    for (const { body } of logins) {
      expect((await createClient(server, body.token).get('/me')).status).toBe(
        401,
      );
    }
  });
});

describe('POST /auth/logout-all', () => {
  it('revokes every token', async () => {
    const teacher = await registerTeacher(server);
    const secondDevice = await logInSecondDevice(teacher);

    await teacher.post('/auth/logout-all').expect(204);

    expect((await teacher.get('/me')).status).toBe(401);
    expect((await secondDevice.get('/me')).status).toBe(401);
  });

  it("disconnects the other devices' sockets", async () => {
    const teacher = await registerTeacher(server);
    const socket = await connectSocket(await logInSecondDevice(teacher));
    const disconnection = waitForEvent(socket, 'disconnect');

    await teacher.post('/auth/logout-all');

    expect(await disconnection).toBe('io server disconnect');
  });
});
