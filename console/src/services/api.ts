import { create, isAxiosError, type AxiosRequestConfig } from 'axios';

import { createApi } from '@/services/create-api';
import { convertAxiosError } from '@/services/request-errors';
import { useSessionStore } from '@console/stores/session.store';

const REQUEST_TIMEOUT_MS = 30_000;

const httpClient = create({ timeout: REQUEST_TIMEOUT_MS, transitional: { clarifyTimeoutError: true } });

const getToken = () => useSessionStore.getState().session?.token;

async function sendRequest<Result>(config: AxiosRequestConfig, token: string | undefined): Promise<Result> {
  const headers = { ...config.headers, ...(token && { Authorization: `Bearer ${token}` }) };
  try {
    return (await httpClient.request<Result>({ ...config, headers })).data;
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    const isCurrentToken = token !== undefined && token === getToken();
    if (error.response?.status === 401 && isCurrentToken) useSessionStore.setState({ isExpired: true });
    throw convertAxiosError(error);
  }
}

/** Calls the API on the console's own origin as the signed-in moderator, and rejects with an ApiError. */
export const api = createApi((config) => sendRequest(config, getToken()));

/** Returns a client that sends `token`, or no token, in place of the session's. */
export function createTokenApi(token?: string) {
  return createApi((config) => sendRequest(config, token));
}
