import type { AxiosRequestConfig } from 'axios';

import type { Method, RequestInput, ResponseBody, Route } from '@/dtos/operations';

type SendRequest = <Result>(config: AxiosRequestConfig) => Promise<Result>;

type TransportOptions = Pick<AxiosRequestConfig, 'signal' | 'timeout' | 'onUploadProgress' | 'responseType'>;

type RequestOptions<M extends Method, R extends Route<M>> = RequestInput<M, R> & TransportOptions;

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

function createRequester<M extends Method>(method: M, sendRequest: SendRequest) {
  return <R extends Route<M>>(route: R, ...[options]: OptionsArgument<RequestOptions<M, R>>) => {
    const { path, query, body, ...transportOptions }: UntypedOptions = options ?? {};
    return sendRequest<ResponseBody<M, R>>({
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
    get: createRequester('get', sendRequest),
    post: createRequester('post', sendRequest),
    put: createRequester('put', sendRequest),
    patch: createRequester('patch', sendRequest),
    delete: createRequester('delete', sendRequest),
  };
}
