import { useMutation } from '@tanstack/react-query';

import { showErrorToast } from '@/services/error-toast';
import { updateProfile } from '@/services/profile.service';

/** Saves profile fields outside a form, and shows a failure as a toast. */
export function useUpdateProfile() {
  return useMutation({ mutationFn: updateProfile, onError: showErrorToast });
}
