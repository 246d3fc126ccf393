import type { UserSummary } from '@/dtos';

function normalizeName(name: string): string {
  return name.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}

/** Returns the `users` whose handle, or a word of whose name, starts with `query`, ignoring case, accents and a leading "@". */
export function filterUsers(users: UserSummary[], query: string): UserSummary[] {
  const term = normalizeName(query.trim().replace(/^@/, ''));
  return users.filter(
    ({ displayName, handle }) =>
      handle.startsWith(term) || ` ${normalizeName(displayName)}`.includes(` ${term}`),
  );
}
