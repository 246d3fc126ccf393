import type { UserSummary } from '@/dtos';
import { foldCaseAndAccents } from '@/utils/text';

/** Returns the `users` whose handle, or a word of whose name, starts with `query`, ignoring case, accents and a leading "@". */
export function filterUsers(users: UserSummary[], query: string): UserSummary[] {
  const term = foldCaseAndAccents(query.trim().replace(/^@/, ''));
  return users.filter(
    ({ displayName, handle }) =>
      handle.startsWith(term) || ` ${foldCaseAndAccents(displayName)}`.includes(` ${term}`),
  );
}
