import axios from 'axios';
import { toApiError } from './ApiError';
import type {
  Method,
  Operation,
  OptionsArgument,
  PathFor,
  ResponseBody,
} from './operationTypes';

const REQUEST_TIMEOUT_MS = 10_000;

type RequestFunction<M extends Method> = <Path extends PathFor<M>>(
  path: Path,
  ...options: OptionsArgument<Operation<M, Path>>
) => Promise<ResponseBody<Operation<M, Path>>>;

/** Typed by openapi.json: `api.get('/classes/{id}', { path: { id } })`. Rejects with ApiError. */
export type ApiClient = { [M in Method]: RequestFunction<M> };

interface RequestOptions {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
}

interface ApiClientOptions {
  apiUrl: string;
  token?: string;
  onInvalidToken?: () => void;
}

function interpolatePath(template: string, values: Record<string, string>) {
  return Object.entries(values).reduce(
    (url, [name, value]) => url.replace(`{${name}}`, encodeURIComponent(value)),
    template,
  );
}

export function createApiClient({
  apiUrl,
  token,
  onInvalidToken,
}: ApiClientOptions): ApiClient {
  const http = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    transitional: { clarifyTimeoutError: true },
  });

  function createRequestFunction<M extends Method>(method: M) {
    async function sendRequest(template: string, options: RequestOptions = {}) {
      try {
        const response = await http.request<unknown>({
          method,
          url: interpolatePath(template, options.path ?? {}),
          params: options.query,
          data: options.body,
        });
        return response.data;
      } catch (cause) {
        const error = toApiError(cause);
        if (error.code === 'invalidToken') {
          onInvalidToken?.();
        }
        throw error;
      }
    }
    // The server validates against the schemas from which these types are generated.
    return sendRequest as RequestFunction<M>;
  }

  return {
    get: createRequestFunction('get'),
    post: createRequestFunction('post'),
    put: createRequestFunction('put'),
    patch: createRequestFunction('patch'),
    delete: createRequestFunction('delete'),
  };
}
