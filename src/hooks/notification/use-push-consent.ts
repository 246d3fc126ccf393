import { useConsent, useSetConsent } from '@/queries/consent/use-consents';
import { usePushPermission } from '@/queries/notification/use-push-device';
import { showErrorToast } from '@/services/error-toast';
import { confirm } from '@/stores/dialog.store';

const CONSENT_DIALOG = {
  title: 'Turn on push notifications?',
  message:
    'They reach you through Expo and Apple or Google, who see an address for your phone and each short notice. What people write is never included. You can turn this off at any time.',
  confirmLabel: 'Turn on',
  cancelLabel: 'Not now',
};

/** Drives a push switch: it asks for consent, then for the system's permission. `usePushSync` does the rest. */
export function usePushConsent() {
  const { data: consent } = useConsent('push');
  const { mutateAsync: setConsent, isPending, variables } = useSetConsent();
  const { requestPermission } = usePushPermission();

  async function changeConsent(granted: boolean) {
    if (granted && !(await confirm(CONSENT_DIALOG))) return;
    await setConsent({ kind: 'push', granted });
    if (granted) requestPermission();
  }

  return {
    isGranted: isPending ? variables.granted : consent?.granted === true,
    isChanging: isPending,
    setGranted: (granted: boolean) => void changeConsent(granted).catch(showErrorToast),
  };
}
