import type { AxiosRequestConfig } from 'axios';

import type { Method, Operations, RequestInput, ResponseBody } from '@/dtos/operations';

type SendRequest = <Result>(config: AxiosRequestConfig) => Promise<Result>;

type TransportOptions = Pick<AxiosRequestConfig, 'signal' | 'timeout' | 'onUploadProgress' | 'responseType'>;

type RequestOptions<Operation> = RequestInput<Operation> & TransportOptions;

/** Makes the options argument optional for an operation that needs no parameter and no body. */
type OptionsArgument<Options> = object extends Options ? [options?: Options] : [options: Options];

interface UntypedOptions extends TransportOptions {
  path?: unknown;
  query?: unknown;
  body?: unknown;
}

function fillRoute(route: string, parameters: unknown): string {
  return Object.entries(parameters ?? {}).reduce(
    (url, [name, value]) => url.replace(`{${name}}`, encodeURIComponent(String(value))),
    route,
  );
}

function createRequester<Table>(method: Method, sendRequest: SendRequest) {
  return <Route extends keyof Table & string>(
    route: Route,
    ...[options]: OptionsArgument<RequestOptions<Table[Route]>>
  ) => {
    const { path, query, body, ...transportOptions }: UntypedOptions = options ?? {};
    return sendRequest<ResponseBody<Table[Route]>>({
      ...transportOptions,
      method,
      url: fillRoute(route, path),
      params: query,
      data: body,
      // Without this header, axios labels a form as URL-encoded, which Android refuses to send.
      headers: body instanceof FormData ? { 'Content-Type': 'multipart/form-data' } : {},
    });
  };
}

/** Wraps `sendRequest` in one function per HTTP method, typed from the OpenAPI file. */
export function createApi(sendRequest: SendRequest) {
  return {
    get: createRequester<Operations<'get'>>('get', sendRequest),
    post: createRequester<Operations<'post'>>('post', sendRequest),
    put: createRequester<Operations<'put'>>('put', sendRequest),
    patch: createRequester<Operations<'patch'>>('patch', sendRequest),
    delete: createRequester<Operations<'delete'>>('delete', sendRequest),
  };
}
