import { expect, it, vi } from 'vitest';
import { generateCode } from '../../src/codes.ts';
import { createClass } from '../support/classes.ts';
import { registerTeacher } from '../support/clients.ts';
import { createOrg } from '../support/orgs.ts';
import { startTestServer } from '../support/testServer.ts';

vi.mock('../../src/codes.ts', { spy: true });

const server = await startTestServer();

it('generates another join code after a collision', async () => {
  const teacher = await registerTeacher(server);
  const { joinCode } = await createClass(teacher);
  vi.mocked(generateCode)
    .mockReturnValueOnce(joinCode)
    .mockReturnValueOnce('BCD234');

  expect((await createClass(teacher)).joinCode).toBe('BCD234');
});

it('generates another invite code after a collision', async () => {
  const teacher = await registerTeacher(server);
  const { inviteCode } = await createOrg(teacher);
  vi.mocked(generateCode)
    .mockReturnValueOnce(inviteCode)
    .mockReturnValueOnce('BCDF2345');

  expect((await createOrg(teacher)).inviteCode).toBe('BCDF2345');
});
