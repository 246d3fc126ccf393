import { api } from './api';

/** Returns a page of the members whose handle or name matches `query`. */
export function searchPeople(query: string, cursor?: string, signal?: AbortSignal) {
  return api.get('/users', { query: { query, cursor }, signal });
}

/** Returns the member with a handle. */
export async function getPersonByHandle(handle: string, signal?: AbortSignal) {
  const { items } = await searchPeople(handle, undefined, signal);
  const person = items.find(({ user }) => user.handle === handle);
  if (!person) throw new Error('no member has the handle');
  return person;
}
