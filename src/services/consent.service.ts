import type { ConsentKind } from '@/dtos';

import { api } from './api';

/** Returns the state of every consent. */
export async function listConsents(signal?: AbortSignal) {
  const { items } = await api.get('/me/consents', { signal });
  return items;
}

/** Grants or withdraws a consent. A withdrawal erases the data that it covered on the server. */
export function setConsent(kind: ConsentKind, granted: boolean) {
  return api.put('/me/consents/{kind}', { path: { kind }, body: { granted } });
}
