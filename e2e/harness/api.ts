import axios, { isAxiosError, type AxiosInstance } from 'axios';
import { runQuery } from '../../scripts/support/database';
import { getEnvironment } from './environment';

function createAxiosInstance(token?: string): AxiosInstance {
  const instance = axios.create({
    baseURL: getEnvironment().apiUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    proxy: false,
  });
  instance.interceptors.response.use(undefined, (error: unknown) => {
    if (isAxiosError(error) && error.response) {
      const { config, status, data } = error.response;
      error.message = `${config.method} ${config.url} returned ${status}: ${JSON.stringify(data)}`;
    }
    throw error;
  });
  return instance;
}

/** Each method returns the response body, and rejects on a 4xx or 5xx status. */
export function createApiClient(token?: string) {
  const instance = createAxiosInstance(token);
  const bindMethod = (method: string) => async (url: string, data?: object) =>
    (await instance.request({ method, url, data })).data;

  return {
    get: bindMethod('get'),
    post: bindMethod('post'),
    put: bindMethod('put'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;

/** Runs SQL against the test run's database and returns the rows. */
export function queryDatabase(sql: string, values?: unknown[]) {
  return runQuery(getEnvironment().databaseUrl, sql, values);
}
