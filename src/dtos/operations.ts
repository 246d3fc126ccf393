import type { paths } from './api.gen';

/** An HTTP method that the API uses. */
export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** A route template, such as `/posts/{id}`, that has an operation for method `M`. */
export type Route<M extends Method> = keyof paths &
  { [R in keyof paths]: paths[R][M] extends object ? R : never }[keyof paths];

type BodyOf<Operation> = Operation extends { requestBody: { content: infer Content } }
  ? { body: Content extends { 'application/json': infer Json } ? Json : FormData }
  : { body?: never };

type ParametersOf<Operation> = Operation extends { parameters: infer Parameters }
  ? Omit<Parameters, 'header' | 'cookie'>
  : never;

type ContentOf<Response> = Response extends { content: infer Content } ? Content[keyof Content] : void;

/** The `path`, `query` and `body` that an operation takes. */
export type RequestInput<M extends Method, R extends Route<M>> = ParametersOf<paths[R][M]> &
  BodyOf<paths[R][M]>;

/** The body of an operation's successful response. */
export type ResponseBody<M extends Method, R extends Route<M>> = paths[R][M] extends {
  responses: infer Responses;
}
  ? ContentOf<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;
