import type {
  Method,
  Operation,
  PathFor,
  ResponseBody,
} from '../../src/services/api/operationTypes';
import type { Schemas } from '../../src/services/api/types';

/** Maps `GET /classes/{id}` and every other operation of openapi.json to its response body. */
type ResponseBodies = {
  [
    Entry in {
      [M in Method]: {
        [Path in PathFor<M>]: {
          endpoint: `${Uppercase<M>} ${Path}`;
          body: ResponseBody<Operation<M, Path>>;
        };
      }[PathFor<M>];
    }[Method] as Entry['endpoint']
  ]: Entry['body'];
};

export type Endpoint = keyof ResponseBodies;

export interface RecordedRequest {
  method: string;
  path: string;
  query: Record<string, unknown>;
  body: Record<string, unknown>;
  token: string | undefined;
}

export class ErrorResponse {
  constructor(
    readonly status: number,
    readonly body: Schemas['ApiError'],
  ) {}
}

export function createErrorResponse(
  status: number,
  code: Schemas['ErrorCode'],
  details: Partial<Schemas['ApiError']> = {},
): ErrorResponse {
  return new ErrorResponse(status, { code, message: code, ...details });
}

/** A promise keeps the request pending until it resolves. */
type Result<Body> = Body | ErrorResponse | Promise<Body | ErrorResponse>;

export type FakeResponses = {
  [E in Endpoint]?:
    | Result<ResponseBodies[E]>
    | ((request: RecordedRequest) => Result<ResponseBodies[E]>);
};

export function matchesEndpoint(
  endpoint: string,
  { method, path }: RecordedRequest,
): boolean {
  const pattern = endpoint.replace(/\{\w+\}/g, '[^/]+');
  return new RegExp(`^${pattern}$`).test(`${method} ${path}`);
}
