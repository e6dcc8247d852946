import type { paths } from './generated/schema';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths that declare an operation for `M`. */
export type PathFor<M extends Method> = {
  [Path in keyof paths]: paths[Path][M] extends undefined ? never : Path;
}[keyof paths];

export type Operation<M extends Method, Path extends keyof paths> = NonNullable<
  paths[Path][M]
>;

type ParameterOptions<Op> = Op extends { parameters: infer Parameters }
  ? Omit<Parameters, 'header' | 'cookie'>
  : never;

type BodyOption<Op> = Op extends {
  requestBody: { content: { 'application/json': infer Body } };
}
  ? { body: Body }
  : { body?: never };

type Options<Op> = ParameterOptions<Op> & BodyOption<Op>;

/** `{path, query, body}`, optional when the operation requires none of them. */
export type OptionsArgument<Op> =
  Record<string, never> extends Options<Op>
    ? [options?: Options<Op>]
    : [options: Options<Op>];

/** The 200 or 201 body; void for a 204. */
export type ResponseBody<Op> = Op extends {
  responses:
    { 200: { content: infer Content } } | { 201: { content: infer Content } };
}
  ? Content[keyof Content]
  : void;
