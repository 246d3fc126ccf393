import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getAdapters } from '@/adapters';
import { reportError } from '@/adapters/report-error';
import { useConsent } from '@/queries/consent/use-consents';
import { notificationKeys } from '@/queries/notification/notification-keys';
import { usePushRegistration } from '@/queries/notification/use-push-device';
import { unregisterPushDevice } from '@/services/push.service';

/** Keeps this phone's push registration in step with the consent, and reloads notifications when a push arrives. */
export function usePushSync(): void {
  const queryClient = useQueryClient();
  const isWithdrawn = useConsent('push').data?.granted === false;

  usePushRegistration();

  useEffect(() => {
    if (isWithdrawn) unregisterPushDevice().catch(reportError);
  }, [isWithdrawn]);

  useEffect(() => {
    const reloadActivity = () => void queryClient.invalidateQueries({ queryKey: notificationKeys.activity });
    return getAdapters().push.subscribeToMessages(reloadActivity);
  }, [queryClient]);
}
