import { onlineManager } from '@tanstack/react-query';
import { AxiosError, create, isAxiosError, type AxiosRequestConfig } from 'axios';

import { expireSession, useSessionStore } from '@/stores/session.store';

import { getApiUrl } from './api-url';
import { convertAxiosError, createNoResponseError } from './request-errors';

const REQUEST_TIMEOUT_MS = 15_000;
const GATEWAY_STATUSES = [502, 503, 504];

/** The app's one axios instance. Services call it through `api`. */
export const httpClient = create({
  // Only XHR reports upload progress and accepts a file part given by its `uri`.
  adapter: 'xhr',
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
  paramsSerializer: { indexes: null },
});

function isConnectionFailure(error: unknown): boolean {
  if (!isAxiosError(error)) return false;
  return error.response
    ? GATEWAY_STATUSES.includes(error.response.status)
    : error.code === AxiosError.ERR_NETWORK;
}

/** Repeats a GET once after a dropped connection. After a timeout, the member decides whether to wait again. */
async function requestWithRetry<Result>(config: AxiosRequestConfig): Promise<Result> {
  const response = await httpClient.request<Result>(config).catch((error: unknown) => {
    if (config.method === 'get' && isConnectionFailure(error)) return httpClient.request<Result>(config);
    throw error;
  });
  return response.data;
}

/** Sends a request as the signed-in account, and rejects with an ApiError if it fails or the account has changed. */
export async function sendRequest<Result>(config: AxiosRequestConfig): Promise<Result> {
  if (!onlineManager.isOnline()) throw createNoResponseError('offline');

  const { token, user } = useSessionStore.getState();
  const hasAccountChanged = () => useSessionStore.getState().user?.id !== user?.id;
  const headers = { ...config.headers, ...(token && { Authorization: `Bearer ${token}` }) };

  try {
    const result = await requestWithRetry<Result>({ ...config, baseURL: getApiUrl(), headers });
    if (hasAccountChanged()) throw createNoResponseError('cancelled');
    return result;
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    if (hasAccountChanged()) throw createNoResponseError('cancelled');
    const isCurrentToken = token !== null && token === useSessionStore.getState().token;
    if (error.response?.status === 401 && isCurrentToken) await expireSession();
    throw convertAxiosError(error);
  }
}
