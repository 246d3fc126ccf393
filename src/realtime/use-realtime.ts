import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useOutbox } from '@/outbox/use-outbox';
import { useChatCounts } from '@/queries/chat/use-chats';
import { useSessionStore } from '@/stores/session.store';
import { useTabBadge } from '@/stores/tab-badge.store';

import { subscribeToServerEvents } from './server-events';
import { openSocket } from './socket';

/** Keeps one socket open for the session of an onboarded member, and the Chats tab's badge current. */
export function useRealtime(): void {
  const queryClient = useQueryClient();
  const outbox = useOutbox();
  const token = useSessionStore((session) =>
    session.user?.onboardingStep === 'done' && !session.user.suspended ? session.token : null,
  );
  useTabBadge('Chats', useChatCounts({ enabled: token !== null }).badgeCount);

  useEffect(() => {
    if (token === null) return undefined;
    const { socket, closeSocket } = openSocket(token);
    subscribeToServerEvents(socket, queryClient);
    socket.on('connect', () => outbox.flush());
    return closeSocket;
  }, [token, queryClient, outbox]);
}
