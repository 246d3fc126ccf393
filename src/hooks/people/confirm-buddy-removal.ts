import type { UserSummary } from '@/dtos';
import { confirm } from '@/stores/dialog.store';

/** Asks before ending a buddy relation, and calls `removeBuddy` if the member confirms. */
export async function confirmBuddyRemoval(user: UserSummary, removeBuddy: () => void): Promise<void> {
  const isConfirmed = await confirm({
    title: `Remove ${user.displayName} as a buddy?`,
    message: 'You’ll no longer see each other’s buddies-only posts. We won’t tell them.',
    confirmLabel: 'Remove',
    destructive: true,
  });
  if (isConfirmed) removeBuddy();
}
