import { useAllOutboxItems } from '@/outbox/use-outbox';
import { logOut } from '@/services/auth.service';
import { confirm } from '@/stores/dialog.store';
import { signOut } from '@/stores/session.store';
import { pluralise } from '@/utils/format';

/** Returns a function that asks for confirmation, with a warning about unsent items, and then signs out. */
export function useSignOut() {
  const unsentCount = useAllOutboxItems().length;

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message:
        unsentCount > 0
          ? `You have ${pluralise(unsentCount, 'item')} waiting to be sent. Signing out deletes anything unsent.`
          : 'Your data is cleared from this phone. Your account stays as it is.',
      confirmLabel: unsentCount > 0 ? 'Sign out anyway' : 'Sign out',
      destructive: unsentCount > 0,
    });
    if (!isConfirmed) return;
    // Revocation is best-effort: the phone deletes the token even when the server is unreachable.
    await Promise.allSettled([logOut(), signOut()]);
  }

  return () => void confirmSignOut();
}
