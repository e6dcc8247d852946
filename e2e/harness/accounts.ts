import { randomUUID } from 'node:crypto';
import { createApiClient, type ApiClient } from './api';

type Role = 'teacher' | 'student';

export interface Credentials {
  email: string;
  password: string;
}

export interface Account extends Credentials {
  token: string;
  user: { id: string; role: Role; displayName: string; email: string };
  /** Calls the API as this account. */
  api: ApiClient;
}

export function generateCredentials(): Credentials {
  return {
    email: `${randomUUID().slice(0, 13)}@example.com`,
    password: randomUUID(),
  };
}

async function createAccount(
  role: Role,
  displayName: string,
): Promise<Account> {
  const credentials = generateCredentials();
  const { token, user } = await createApiClient().post('/auth/register', {
    ...credentials,
    role,
    displayName,
  });
  return { ...credentials, token, user, api: createApiClient(token) };
}

export function createTeacher(displayName = 'Dana Rivera'): Promise<Account> {
  return createAccount('teacher', displayName);
}

export function createStudent(displayName = 'Maya Chen'): Promise<Account> {
  return createAccount('student', displayName);
}
