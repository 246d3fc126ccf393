import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { NotificationSettingsUpdate } from '@/dtos';
import { persistedQueryOptions } from '@/queries/persistence';
import { showErrorToast } from '@/services/error-toast';
import { getNotificationSettings, updateNotificationSettings } from '@/services/notification.service';

import { notificationKeys } from './notification-keys';

const settingsQuery = queryOptions({
  queryKey: notificationKeys.settings,
  queryFn: ({ signal }) => getNotificationSettings(signal),
  ...persistedQueryOptions,
});

/** Loads the push settings, which stay readable offline. */
export function useNotificationSettings() {
  return useQuery(settingsQuery);
}

/** Changes push settings optimistically and in order, and rolls back on failure. */
export function useUpdateNotificationSettings() {
  const queryClient = useQueryClient();
  const { queryKey } = settingsQuery;

  return useMutation({
    mutationKey: queryKey,
    scope: { id: 'notification-settings' },
    mutationFn: (update: NotificationSettingsUpdate) => updateNotificationSettings(update),
    onMutate: async (update) => {
      await queryClient.cancelQueries({ queryKey });
      const previous = queryClient.getQueryData(queryKey);
      queryClient.setQueryData(queryKey, previous && { ...previous, ...update });
      return previous;
    },
    onError: (error, _update, previous) => {
      queryClient.setQueryData(queryKey, previous);
      void queryClient.invalidateQueries({ queryKey });
      showErrorToast(error);
    },
    onSuccess: (stored) => {
      const hasLaterChange = queryClient.isMutating({ mutationKey: queryKey }) > 1;
      if (!hasLaterChange) queryClient.setQueryData(queryKey, stored);
    },
  });
}
