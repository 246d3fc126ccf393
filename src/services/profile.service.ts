import type { ProfileUpdate } from '@/dtos';
import { updateMe } from '@/stores/session.store';

import { api } from './api';

/** Changes the given fields of the own profile, on the server and in the session. */
export async function updateProfile(body: ProfileUpdate): Promise<void> {
  updateMe(await api.patch('/me', { body }));
}

/** Lists the interests that a member can choose. */
export async function listInterests() {
  const { items } = await api.get('/interests');
  return items;
}

/** Tells whether the signed-in account can take `handle`. */
export async function getHandleAvailability(handle: string) {
  const { available } = await api.get('/handle-availability', { query: { handle } });
  return available;
}

/** Lists suggested members, those who share the most interests first. */
export function listSuggestions(creatorsOnly: boolean) {
  return api.get('/suggestions', { query: { creatorsOnly } });
}
