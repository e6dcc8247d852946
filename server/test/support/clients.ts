import { randomUUID } from 'node:crypto';
import supertest from 'supertest';

interface ServerAddress {
  url: string;
}

/** An HTTP client, signed out unless it has a `token`. */
export function createClient({ url }: ServerAddress, token?: string) {
  const agent = supertest.agent(url);
  if (token) {
    agent.auth(token, { type: 'bearer' });
  }
  return {
    get: (path: string) => agent.get(path),
    post: (path: string, body?: object) => agent.post(path).send(body),
    put: (path: string, body?: object) => agent.put(path).send(body),
    patch: (path: string, body?: object) => agent.patch(path).send(body),
    delete: (path: string, body?: object) => agent.delete(path).send(body),
  };
}

export function generateCredentials() {
  return { email: `${randomUUID()}@example.com`, password: randomUUID() };
}

async function registerUser(
  server: ServerAddress,
  role: 'teacher' | 'student',
  displayName: string,
) {
  const credentials = generateCredentials();
  const { body } = await createClient(server)
    .post('/auth/register', { ...credentials, role, displayName })
    .expect(201);
  return {
    ...credentials,
    ...createClient(server, body.token),
    id: String(body.user.id),
    token: String(body.token),
    displayName,
    url: server.url,
  };
}

export type TestUser = Awaited<ReturnType<typeof registerUser>>;

export function registerTeacher(server: ServerAddress, name = 'Ms. Rivera') {
  return registerUser(server, 'teacher', name);
}

export function registerStudent(server: ServerAddress, name = 'Ava Chen') {
  return registerUser(server, 'student', name);
}

/** The same user with a new token. */
export async function logInSecondDevice(user: TestUser): Promise<TestUser> {
  const { body } = await createClient(user)
    .post('/auth/login', { email: user.email, password: user.password })
    .expect(200);
  return { ...user, ...createClient(user, body.token), token: body.token };
}
