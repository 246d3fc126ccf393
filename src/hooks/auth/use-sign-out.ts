import { useAllOutboxItems } from '@/outbox/use-outbox';
import { signOutEverywhere } from '@/services/account.service';
import { showErrorToast } from '@/services/error-toast';
import { signOutAndRevoke } from '@/services/revocation.service';
import { confirm } from '@/stores/dialog.store';
import { useWorkDraftStore } from '@/stores/work-draft.store';
import { pluralise } from '@/utils/format';

const SIGN_OUT_SCOPES = {
  thisPhone: {
    label: 'Sign out',
    message: 'Your data is cleared from this phone. Your account stays as it is.',
    endSessions: signOutAndRevoke,
  },
  everywhere: {
    label: 'Sign out everywhere',
    message: 'Every device is signed out, this one too. Your account stays as it is.',
    endSessions: signOutEverywhere,
  },
};

/** Returns a function that asks for confirmation, with a warning about unsent items, and then signs out. */
export function useSignOut(scope: keyof typeof SIGN_OUT_SCOPES = 'thisPhone') {
  const unsavedWorkCount = useWorkDraftStore(({ drafts }) => drafts.filter(({ isDirty }) => isDirty).length);
  const unsentCount = useAllOutboxItems().length + unsavedWorkCount;
  const { label, message, endSessions } = SIGN_OUT_SCOPES[scope];

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: `${label}?`,
      message:
        unsentCount > 0
          ? `You have ${pluralise(unsentCount, 'item')} waiting to be sent. Signing out deletes anything unsent.`
          : message,
      confirmLabel: unsentCount > 0 ? 'Sign out anyway' : label,
      destructive: unsentCount > 0,
    });
    if (isConfirmed) await endSessions();
  }

  return () => void confirmSignOut().catch(showErrorToast);
}
