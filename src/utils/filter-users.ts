import type { UserSummary } from '@/dtos';

function normalizeName(name: string): string {
  return name.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}

/** Returns the `users` whose name or handle contains `query`, ignoring case, accents and a leading "@". */
export function filterUsers(users: UserSummary[], query: string): UserSummary[] {
  const term = normalizeName(query.trim().replace(/^@/, ''));
  return users.filter(
    ({ displayName, handle }) => handle.includes(term) || normalizeName(displayName).includes(term),
  );
}
