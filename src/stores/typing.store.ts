import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { TypingEvent, UserSummary } from '@/dtos';

const TYPING_TIMEOUT_MS = 5_000;

const useTypingStore = create<{ events: TypingEvent[] }>(() => ({ events: [] }));

function removeEvents(shouldRemove: (event: TypingEvent) => boolean): void {
  useTypingStore.setState(({ events }) => ({ events: events.filter((event) => !shouldRemove(event)) }));
}

/** Stops showing a member as typing in a chat. */
export function clearTyping(chatId: string, userId: string): void {
  removeEvents((event) => event.chatId === chatId && event.user.id === userId);
}

/** Shows a member as typing until `TYPING_TIMEOUT_MS` after their last event. */
export function recordTyping(event: TypingEvent): void {
  clearTyping(event.chatId, event.user.id);
  useTypingStore.setState(({ events }) => ({ events: [...events, event] }));
  setTimeout(() => removeEvents((other) => other === event), TYPING_TIMEOUT_MS);
}

/** Returns the members who are typing in a chat. */
export function useTypingUsers(chatId: string): UserSummary[] {
  return useTypingStore(
    useShallow(({ events }) => events.filter((event) => event.chatId === chatId).map((event) => event.user)),
  );
}
