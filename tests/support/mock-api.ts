import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { Error as RefusalBody } from '@/dtos';
import type { Method, Operations, RequestInput, ResponseBody } from '@/dtos/operations';
import { httpClient } from '@/services/http-client';

/** A failure that a mocked route answers with. Without a `response`, the request fails on the network. */
class MockFailure {
  constructor(
    readonly code: string,
    readonly response?: { status: number; data: unknown },
  ) {}
}

type Reply<Operation> = ResponseBody<Operation> | MockFailure;
type Responder<Operation> = (
  request: RequestInput<Operation>,
) => Reply<Operation> | Promise<Reply<Operation>>;

let mockedRoutes: { method: Method; pattern: RegExp; respond: jest.Mock }[] = [];

/** Creates the reply of a server that refuses the request. */
export function createRefusal(status: number, body: Partial<RefusalBody> = {}): MockFailure {
  const data = { code: 'refused', message: 'The server refused this.', fields: {}, ...body };
  return new MockFailure(AxiosError.ERR_BAD_RESPONSE, { status, data });
}

/** Creates the reply of a request that gets no response. */
export function createNetworkFailure(kind: 'dropped' | 'timeout' = 'dropped'): MockFailure {
  return new MockFailure(kind === 'timeout' ? AxiosError.ETIMEDOUT : AxiosError.ERR_NETWORK);
}

function createRouteMocker<Table>(method: Method) {
  return <Route extends keyof Table & string>(
    route: Route,
    reply: Reply<Table[Route]> | Responder<Table[Route]>,
  ) => {
    const respond = jest.fn(async (request: RequestInput<Table[Route]>): Promise<Reply<Table[Route]>> =>
      reply instanceof Function ? reply(request) : reply,
    );
    const pattern = new RegExp(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    mockedRoutes.unshift({ method, pattern, respond });
    return respond;
  };
}

/**
 * Answers a route with a value, or with the result of a function of the request's `{path, query, body}`.
 * Each method returns a jest mock of that function. The latest mock of a route wins; a route without one stays pending.
 */
export const mockApi = {
  get: createRouteMocker<Operations<'get'>>('get'),
  post: createRouteMocker<Operations<'post'>>('post'),
  put: createRouteMocker<Operations<'put'>>('put'),
  patch: createRouteMocker<Operations<'patch'>>('patch'),
  delete: createRouteMocker<Operations<'delete'>>('delete'),
};

function parsePathParameters(pattern: RegExp, url: string): Record<string, string> | undefined {
  const groups = pattern.exec(url)?.groups;
  return (
    groups &&
    Object.fromEntries(Object.entries(groups).map(([name, value]) => [name, decodeURIComponent(value)]))
  );
}

async function handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  const { url = '', params, data } = config;
  const route = mockedRoutes.find(({ method, pattern }) => method === config.method && pattern.test(url));
  if (!route) return new Promise(() => {});

  const body: unknown = typeof data === 'string' ? JSON.parse(data) : data;
  const reply: unknown = await route.respond({
    path: parsePathParameters(route.pattern, url),
    query: params,
    body,
  });
  const response = { config, headers: {}, status: 200, statusText: '', data: reply };
  if (!(reply instanceof MockFailure)) return response;
  throw new AxiosError(
    'mocked failure',
    reply.code,
    config,
    undefined,
    reply.response && { ...response, ...reply.response },
  );
}

/** The axios adapter that receives every request, for assertions on its URL and headers. */
export const mockTransport = jest.fn(handleRequest);

/** Forgets every mocked route. */
export function resetMockApi(): void {
  mockedRoutes = [];
  httpClient.defaults.adapter = mockTransport.mockImplementation(handleRequest);
}
