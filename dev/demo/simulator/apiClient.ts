import axios from 'axios';
import { settings } from '../../../scripts/support/settings';
import type { components } from '../../../src/services/api/generated/schema';
import { DEMO_PASSWORD } from '../logins';

export type Schemas = components['schemas'];

export const serverUrl = `http://127.0.0.1:${settings.serverPort}`;

export async function signIn(email: string) {
  const http = axios.create({ baseURL: serverUrl, proxy: false });
  const { data } = await http
    .post<Schemas['AuthResult']>('/auth/login', {
      email,
      password: DEMO_PASSWORD,
    })
    .catch((error: unknown) => {
      throw new Error(
        `Signing in ${email} at ${serverUrl} failed (${error}). Start the server with "npm run dev".`,
      );
    });
  http.defaults.headers.common.Authorization = `Bearer ${data.token}`;
  return {
    token: data.token,
    get: async <Body>(path: string) => (await http.get<Body>(path)).data,
    post: (path: string, body?: object) => http.post(path, body),
  };
}

export type ApiClient = Awaited<ReturnType<typeof signIn>>;

export function getErrorCode(error: unknown) {
  return axios.isAxiosError<Schemas['ApiError']>(error)
    ? error.response?.data.code
    : undefined;
}
