import { matchQuery, useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { AppealInput, ModerationNotice } from '@/dtos';
import { pagedQueryOptions } from '@/queries/paged';
import { appealNotice, getNotice, getSuspension, listNotices } from '@/services/moderation.service';

const noticeKeys = { all: ['notices'], list: ['notices', 'list'], details: ['notices', 'detail'] };

/** Loads what the moderators have decided about the member. */
export function useNotices() {
  return useInfiniteQuery({
    ...pagedQueryOptions({ queryKey: noticeKeys.list, fetchPage: listNotices }),
    staleTime: 0,
  });
}

/** Loads one notice, anew each time that it opens, since its appeal may have been decided. */
export function useNotice(noticeId: string) {
  return useQuery({
    queryKey: [...noticeKeys.details, noticeId],
    async queryFn({ client, signal }) {
      const notice = await getNotice(noticeId, signal);
      // The decision may have changed the member's role or any of their content since the other queries loaded.
      void client.invalidateQueries({
        predicate: (query) => !matchQuery({ queryKey: noticeKeys.all }, query),
      });
      return notice;
    },
    staleTime: 0,
  });
}

/** Loads the notice of the member's current suspension. */
export function useSuspension() {
  return useQuery({
    queryKey: [...noticeKeys.details, 'suspension'],
    queryFn: ({ signal }) => getSuspension(signal),
  });
}

/** Appeals a notice. */
export function useAppealNotice(noticeId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: AppealInput) => appealNotice(noticeId, input),
    onSuccess(appealed) {
      queryClient.setQueriesData<ModerationNotice>({ queryKey: noticeKeys.details }, (notice) =>
        notice?.id === noticeId ? appealed : undefined,
      );
      void queryClient.invalidateQueries({ queryKey: noticeKeys.list });
    },
  });
}
