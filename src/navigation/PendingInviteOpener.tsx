import { useEffect, type PropsWithChildren } from 'react';

import { useAppNavigation } from '@/hooks/use-app-navigation';
import { clearPendingInvite, usePendingInviteStore } from '@/stores/pending-invite.store';

/** Opens a pending invitation once. It wraps the tabs, which mount only after sign-in and onboarding. */
export function PendingInviteOpener({ children }: PropsWithChildren) {
  const navigation = useAppNavigation();
  const code = usePendingInviteStore((state) => state.code);

  useEffect(() => {
    if (!code) return;
    clearPendingInvite();
    navigation.navigate('Invitation', { code, source: 'invite' });
  }, [code, navigation]);

  return children;
}
