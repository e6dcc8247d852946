import { expect, it } from 'vitest';
import { DAY_MS } from '../../src/clock.ts';
import { issueOperatorResetCode } from '../../src/modules/accounts/resetCodes.ts';
import { generateCredentials, registerStudent } from '../support/clients.ts';
import { buildRowLock, runInterleaved } from '../support/locks.ts';
import { resetPassword } from '../support/recovery.ts';
import { connectSocket } from '../support/sockets.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const { password: newPassword } = generateCredentials();

it.each([
  ['/me/password', password => ({ currentPassword: password, newPassword })],
  ['/me/reset-code', password => ({ password })],
  ['/me/delete', password => ({ password })],
])(
  'refuses POST %s with a password that a concurrent reset replaces',
  async (path, buildBody) => {
    const student = await registerStudent(server);
    const { resetCode } = await issueOperatorResetCode(
      server.db,
      server.clock.now(),
      student.email,
    );

    const [, response] = await runInterleaved(
      server.databaseUrl,
      buildRowLock('users', student),
      () => resetPassword(student, resetCode).expect(200),
      () => student.post(path, buildBody(student.password)),
    );

    expect(response.body.code).toBe('wrongPassword');
  },
);

it('disconnects a socket whose token is revoked during the handshake', async () => {
  const student = await registerStudent(server);
  // Makes the handshake renew the token, and so wait for the deletion.
  server.clock.advance(DAY_MS);

  const [socket] = await runInterleaved(
    server.databaseUrl,
    `delete from tokens where user_id = '${student.id}'`,
    () => connectSocket(student),
  );

  await expect.poll(() => socket.connected).toBe(false);
});
