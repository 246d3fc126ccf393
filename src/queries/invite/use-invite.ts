import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { getAdapters } from '@/adapters';
import type { InviteSource, Person } from '@/dtos';
import { personKeys } from '@/queries/people/person-keys';
import { applyStoredRelationship } from '@/queries/people/use-relationship';
import { persistedQueryOptions } from '@/queries/persistence';
import { showErrorToast } from '@/services/error-toast';
import { getInviteOwner, issueInvite, redeemInvite, revokeInvites } from '@/services/invite.service';

const ownInviteKey = ['own-invite'];

/** Loads the own invite, whose QR code stays readable offline. */
export function useOwnInvite() {
  return useQuery({
    queryKey: ownInviteKey,
    queryFn: ({ signal }) => issueInvite(signal),
    ...persistedQueryOptions,
  });
}

/** Revokes every own code and loads a new one. The revoked code leaves the cache even if that load fails. */
export function useRenewInvite() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: revokeInvites,
    onSuccess: () => queryClient.resetQueries({ queryKey: ownInviteKey }),
  });
}

/** Opens the system's share sheet with a current invite link, in words that name no topic. */
export function useShareInviteLink() {
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const { url } = await issueInvite();
      await getAdapters().system.shareText(`Join me on Sepal: ${url}`);
    },
    onError: showErrorToast,
  });

  function shareInviteLink() {
    if (!isPending) mutate();
  }

  return { shareInviteLink, isSharing: isPending };
}

/** Loads the member whom an invite code belongs to. */
export function useInviteOwner(code: string) {
  return useQuery({
    queryKey: personKeys.inviteOwner(code),
    queryFn: ({ signal }): Promise<Person | null> => getInviteOwner(code, signal),
    gcTime: 0,
  });
}

/** Sends a buddy request to `ownerId` with their invite code. */
export function useRedeemInvite(ownerId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ code, source }: { code: string; source: InviteSource }) => redeemInvite(code, source),
    onSuccess: (stored) => applyStoredRelationship(queryClient, ownerId, stored),
  });
}
