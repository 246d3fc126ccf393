import { useMutation } from '@tanstack/react-query';

import { Button } from '@/components/ui';
import { showErrorToast } from '@/services/error-toast';
import { showToast } from '@/stores/toast.store';

/** Requests another mailed code and reports the result. */
export function ResendCodeButton({ requestCode }: { requestCode: () => Promise<void> }) {
  const { mutate, isPending } = useMutation({
    mutationFn: requestCode,
    onSuccess: () => showToast('Check your inbox for a new code.'),
    onError: showErrorToast,
  });

  return <Button label="Send a new code" variant="text" loading={isPending} onPress={() => mutate()} />;
}
