import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { getAdapters } from '@/adapters';
import { useConsent } from '@/queries/consent/use-consents';
import { showErrorToast } from '@/services/error-toast';
import { registerPushDevice } from '@/services/push.service';
import { useSessionStore } from '@/stores/session.store';

import { notificationKeys } from './notification-keys';

// The push service may replace a token at any time.
const REGISTRATION_STALE_TIME_MS = 24 * 60 * 60 * 1000;

/** Returns the system's push permission, which is read again whenever the app returns to the foreground. */
export function usePushPermission() {
  const queryClient = useQueryClient();
  const queryKey = notificationKeys.pushPermission;
  const { data: permission } = useQuery({
    queryKey,
    queryFn: () => getAdapters().push.getPermission(),
    staleTime: 0,
  });
  const { mutate } = useMutation({
    mutationFn: () => getAdapters().push.requestPermission(),
    onSuccess: (answer) => queryClient.setQueryData(queryKey, answer),
    onError: showErrorToast,
  });
  return { permission, requestPermission: () => mutate() };
}

/** Registers this phone for push once there are both the consent and the permission. */
export function usePushRegistration() {
  const { data: consent } = useConsent('push');
  const { permission } = usePushPermission();
  const sessionToken = useSessionStore((state) => state.token);

  return useQuery({
    // The server drops the push token with its session or its consent, so a new one of either registers again.
    queryKey: [...notificationKeys.pushRegistration, sessionToken, consent?.changedAt],
    queryFn: ({ signal }) => registerPushDevice(signal),
    enabled: consent?.granted === true && permission === 'granted',
    staleTime: REGISTRATION_STALE_TIME_MS,
  });
}
