import { Link } from 'react-router';

import type { UserSummary } from '@/dtos';
import { Avatar } from '@console/components/ui/Pictures';

/** Returns a member's name, which is empty until they finish signing up. */
export function getMemberName(user: UserSummary): string {
  return user.displayName || 'New member';
}

/** A member's picture, name and handle, as a link to their record. */
export function MemberLink({ user }: { user: UserSummary }) {
  return (
    <Link
      to={`/members/${user.id}`}
      className="group relative flex w-fit min-w-0 max-w-full items-center gap-2.5 rounded-media text-small"
    >
      <Avatar user={user} />
      <span className="min-w-0">
        <span className="block truncate font-semibold group-hover:underline">{getMemberName(user)}</span>
        {user.handle && <span className="block truncate text-foreground-muted">@{user.handle}</span>}
      </span>
    </Link>
  );
}
