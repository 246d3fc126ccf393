import { useMutation, useQueryClient } from '@tanstack/react-query';
import { addDays } from 'date-fns/addDays';

import { useCurrentMinute } from '@/hooks/use-current-minute';
import { notificationKeys } from '@/queries/notification/notification-keys';
import { useNotificationSettings } from '@/queries/notification/use-notification-settings';
import { showErrorToast } from '@/services/error-toast';
import { updateNotificationSettings } from '@/services/notification.service';
import { getBreakProgress, type BreakProgress } from '@/utils/break-progress';

/** Returns the running break. A break is the pause of social pushes, so every phone of the account shows it. */
export function useBreakProgress(): BreakProgress | null {
  const { data: settings } = useNotificationSettings();
  const nowMs = useCurrentMinute();
  return getBreakProgress(settings ?? {}, nowMs);
}

/** Starts or ends a break. The cache changes only once the server has stored it. */
export function useBreakActions() {
  const queryClient = useQueryClient();
  const { mutate, isPending } = useMutation({
    mutationFn: (endsAt: Date) => updateNotificationSettings({ socialPausedUntil: endsAt.toISOString() }),
    onSuccess: async (settings) => {
      await queryClient.cancelQueries({ queryKey: notificationKeys.settings });
      queryClient.setQueryData(notificationKeys.settings, settings);
    },
    onError: showErrorToast,
  });

  return {
    isPending,
    startBreak: (dayCount: number, onSuccess: () => void) =>
      mutate(addDays(new Date(), dayCount), { onSuccess }),
    // The epoch is in the server's past even if the phone's clock is ahead.
    endBreak: () => mutate(new Date(0)),
  };
}
