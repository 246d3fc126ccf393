import BellOff from 'lucide-react-native/icons/bell-off';

import { getAdapters } from '@/adapters';
import { Notice } from '@/components/ui';
import { useIsOnline } from '@/hooks/use-is-online';
import { useConsent } from '@/queries/consent/use-consents';
import { usePushPermission, usePushRegistration } from '@/queries/notification/use-push-device';

/** Tells a member who agreed to push why this phone still gets none, and how to change that. */
export function PushDeviceNotice() {
  const { data: consent } = useConsent('push');
  const { permission, requestPermission } = usePushPermission();
  const registration = usePushRegistration();
  const isOnline = useIsOnline();

  function findProblem() {
    if (permission === 'denied') {
      const action = { label: 'Open Settings', onPress: () => void getAdapters().system.openSettings() };
      return { message: 'This phone blocks notifications.', action };
    }
    if (permission === 'undetermined') {
      const action = { label: 'Allow', onPress: requestPermission };
      return { message: 'This phone still needs your permission.', action };
    }
    if (registration.isError && isOnline) {
      const action = { label: 'Try again', onPress: () => void registration.refetch() };
      return { message: 'We couldn’t set up this phone.', action };
    }
    return null;
  }

  const problem = consent?.granted ? findProblem() : null;
  return problem && <Notice icon={BellOff} tone="accent" {...problem} />;
}
