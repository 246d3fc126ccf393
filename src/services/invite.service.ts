import type { InviteSource } from '@/dtos';

import { api } from './api';

/** Returns the own invite, which the server creates if there is no current one. */
export function issueInvite(signal?: AbortSignal) {
  return api.put('/me/invite', { signal });
}

/** Makes every own invite code expire. */
export function revokeInvites() {
  return api.delete('/me/invite');
}

/** Returns the member whom an invite code belongs to. */
export function getInviteOwner(code: string, signal?: AbortSignal) {
  return api.get('/invites/{code}', { path: { code }, signal });
}

/** Sends a buddy request to the owner of an invite code. */
export function redeemInvite(code: string, source: InviteSource) {
  return api.put('/invites/{code}/redemption', { path: { code }, body: { source } });
}
