import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/clock.ts';
import { tokens, users } from '../../src/db/schema/index.ts';
import {
  createClient,
  generateCredentials,
  logInSecondDevice,
  registerStudent,
} from '../support/clients.ts';
import { connectSocket, waitForEvent } from '../support/sockets.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const anonymousClient = createClient(server);

function register(overrides = {}) {
  return anonymousClient.post('/auth/register', {
    ...generateCredentials(),
    role: 'teacher',
    displayName: 'Ms. Rivera',
    ...overrides,
  });
}

function logIn({ email, password }) {
  return anonymousClient.post('/auth/login', { email, password });
}

describe('POST /auth/register', () => {
  it('returns a token and the user', async () => {
    const response = await register({ email: ' Rivera@Example.com ' });

    expect(response.status).toBe(201);
    expect(response.body).toEqual({
      token: expect.any(String),
      user: {
        id: expect.any(String),
        role: 'teacher',
        displayName: 'Ms. Rivera',
        email: 'rivera@example.com',
        orgIds: [],
        hasSavedResetCode: false,
        createdAt: expect.any(String),
      },
    });
  });

  it('rejects an email that is registered in another letter case', async () => {
    const { email } = await registerStudent(server);

    const response = await register({ email: email.toUpperCase() });

    expect([response.status, response.body.code]).toEqual([409, 'emailTaken']);
  });

  it.each([
    ['email', 'rivera@school', { code: 'invalidEmail' }],
    ['email', undefined, { code: 'required' }],
    ['password', 'x'.repeat(7), { code: 'tooShort', limit: 8 }],
    ['password', 'x'.repeat(129), { code: 'tooLong', limit: 128 }],
    ['displayName', '  ', { code: 'required' }],
    ['displayName', 'x'.repeat(61), { code: 'tooLong', limit: 60 }],
    ['displayName', 'a\0b', { code: 'invalidCharacter' }],
    ['displayName', 'a\ud800', { code: 'invalidCharacter' }],
    ['role', 'admin', { code: 'invalid' }],
  ])('rejects %s %j', async (field, value, expectedError) => {
    const response = await register({ [field]: value });

    expect(response.status).toBe(400);
    expect(response.body.fields).toEqual({ [field]: expectedError });
  });

  it('stores the password only as an Argon2id hash', async () => {
    const student = await registerStudent(server);

    const rows = await server.db.select().from(users);

    expect(JSON.stringify(rows)).not.toContain(student.password);
    expect(rows[0].passwordHash).toMatch(/^\$argon2id\$/);
  });
});

describe('POST /auth/login', () => {
  it('ignores the letter case and outer spaces of the email', async () => {
    const { id, email, password } = await registerStudent(server);

    const response = await logIn({
      email: ` ${email.toUpperCase()} `,
      password,
    });

    expect(response.body.user.id).toBe(id);
  });

  it('accepts the password in another Unicode composition', async () => {
    const { body } = await register({ password: 'contrase\u00f1a' });

    const response = await logIn({
      ...body.user,
      password: 'contrasen\u0303a',
    });

    expect(response.status).toBe(200);
  });

  it('gives a wrong password and an unknown email the same response', async () => {
    const { email } = await registerStudent(server);

    const wrongPassword = await logIn({ email, password: 'wrong' });
    const unknownEmail = await logIn(generateCredentials());

    expect(wrongPassword.status).toBe(401);
    expect(wrongPassword.body.code).toBe('invalidCredentials');
    expect(unknownEmail.body).toEqual(wrongPassword.body);
  });
});

describe('POST /auth/logout', () => {
  it('revokes only the token of the request', async () => {
    const student = await registerStudent(server);
    const secondDevice = await logInSecondDevice(student);

    await student.post('/auth/logout').expect(204);

    expect((await student.get('/me')).body.code).toBe('invalidToken');
    expect((await secondDevice.get('/me')).status).toBe(200);
  });

  it("disconnects the token's sockets", async () => {
    const student = await registerStudent(server);
    const disconnection = waitForEvent(
      await connectSocket(student),
      'disconnect',
    );

    await student.post('/auth/logout');

    expect(await disconnection).toBe('io server disconnect');
  });
});

describe('a token', () => {
  it('is stored only as a hash', async () => {
    const student = await registerStudent(server);

    const rows = await server.db.select().from(tokens);

    expect(JSON.stringify(rows)).not.toContain(student.token);
  });

  it('expires after 90 days without use', async () => {
    const student = await registerStudent(server);

    server.clock.advance(90 * DAY_MS);

    expect((await student.get('/me')).body.code).toBe('invalidToken');
  });

  it('is deleted by the first sign-in after it expires', async () => {
    const student = await registerStudent(server);
    server.clock.advance(90 * DAY_MS);

    await logIn(student).expect(200);

    expect(await server.db.$count(tokens, eq(tokens.userId, student.id))).toBe(
      1,
    );
  });

  it('is renewed by use', async () => {
    const student = await registerStudent(server);
    server.clock.advance(89 * DAY_MS);
    await student.get('/me');

    server.clock.advance(89 * DAY_MS);

    expect((await student.get('/me')).status).toBe(200);
  });

  it.each([undefined, 'unknown', { length: 1 }])(
    'of %j is refused in the socket handshake',
    async token => {
      await expect(connectSocket({ ...server, token })).rejects.toMatchObject({
        data: { code: 'invalidToken' },
      });
    },
  );
});
