import { useQuery } from '@tanstack/react-query';

import { api } from '@/services/api';
import { getMe, updateMe } from '@/stores/session.store';

/** Invalidate this key after a write that changes the member's XP, role or profile. */
export const meQueryKey = ['me'];

async function refreshMe() {
  const previousMe = getMe();
  const me = await api.get('/me');
  // A profile that a write stored while this request was in flight is the newer one.
  if (getMe() === previousMe) updateMe(me);
  return me;
}

/** Keeps the session's profile current: at launch, on returning to the app and on reconnecting. */
export function useSessionRefresh(): void {
  useQuery({ queryKey: meQueryKey, queryFn: refreshMe });
}
