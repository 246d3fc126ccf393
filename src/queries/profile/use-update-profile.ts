import { useMutation, useQueryClient } from '@tanstack/react-query';

import { quizKeys } from '@/queries/quiz/quiz-keys';
import { showErrorToast } from '@/services/error-toast';
import { updateProfile } from '@/services/profile.service';

/** Saves profile fields outside a form, and shows a failure as a toast. */
export function useUpdateProfile() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: updateProfile,
    onSuccess(_result, changes) {
      // The avatar is on the member's content everywhere.
      if ('avatarKey' in changes) void queryClient.invalidateQueries();
      if ('hiddenFromLeaderboard' in changes)
        void queryClient.invalidateQueries({ queryKey: quizKeys.leaderboards });
    },
    onError: showErrorToast,
  });
}
