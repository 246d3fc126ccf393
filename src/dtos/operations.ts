import type { paths } from './api.gen';

/** An HTTP method that the API uses. */
export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type BodyOf<Operation> = Operation extends { requestBody: { content: infer Content } }
  ? { body: Content extends { 'application/json': infer Json } ? Json : FormData }
  : { body?: never };

type ParametersOf<Operation> = Operation extends { parameters: infer Parameters }
  ? Omit<Parameters, 'header' | 'cookie'>
  : never;

type ContentOf<Response> = Response extends { content: infer Content } ? Content[keyof Content] : void;

/** The `path`, `query` and `body` that an operation takes. */
export type RequestInput<Operation> = ParametersOf<Operation> & BodyOf<Operation>;

/** The body of an operation's successful response. */
export type ResponseBody<Operation> = Operation extends { responses: infer Responses }
  ? ContentOf<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

/**
 * The operations of method `M`, keyed by route template. Generic code takes this table as one type parameter:
 * indexing `paths` by a generic route and method makes the type check quadratic in the number of routes.
 */
export type Operations<M extends Method> = {
  [
    Route in keyof paths as paths[Route] extends Record<M, object> ? Route : never
  ]: paths[Route] extends Record<M, infer Operation> ? Operation : never;
};
