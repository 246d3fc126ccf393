import { api } from './api';

/** Returns a page of the members whose handle or name matches `query`. */
export function searchPeople(query: string, cursor?: string, signal?: AbortSignal) {
  return api.get('/users', { query: { query, cursor }, signal });
}

/** Returns the member with a handle. */
export function getPersonByHandle(handle: string, signal?: AbortSignal) {
  return api.get('/handles/{handle}', { path: { handle }, signal });
}
