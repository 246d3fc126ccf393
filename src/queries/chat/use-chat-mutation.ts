import { useMutation, useQueryClient } from '@tanstack/react-query';

import { refreshChat } from './chat-cache';

/** Sends a change to a chat's settings or members, and stays pending until the cache shows its result. */
export function useChatMutation<Input = void>(
  chatId: string,
  sendRequest: (chatId: string, input: Input) => Promise<unknown>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => sendRequest(chatId, input),
    onSuccess: () => refreshChat(queryClient, chatId),
  });
}
