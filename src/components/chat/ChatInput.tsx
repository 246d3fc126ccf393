import { useRef } from 'react';

import { MentionInput } from '@/components/text/MentionInput';
import { MentionSuggestions } from '@/components/text/MentionSuggestions';
import { MAX_MESSAGE_CHARACTERS } from '@/constants/chat';
import type { ChatDetail } from '@/dtos';
import { useSingleFlight } from '@/hooks/use-single-flight';
import { useOutbox } from '@/outbox/use-outbox';
import { emitTyping } from '@/realtime/client-events';
import { useMe } from '@/stores/session.store';
import { removeQueuedText, updateTextDraft, useTextDraft } from '@/stores/text-draft.store';
import { filterUsers } from '@/utils/people/filter-users';

const TYPING_INTERVAL_MS = 3_000;

/** A chat's message field. Its draft is kept until the message is in the outbox. */
export function ChatInput({ detail: { chat, members } }: { detail: ChatDetail }) {
  const me = useMe();
  const outbox = useOutbox();
  const draft = useTextDraft(chat.id);
  const lastTypingTimeRef = useRef(0);
  const otherUsers = members.map(({ user }) => user).filter(({ id }) => id !== me.id);

  const queueMessage = useSingleFlight(async () => {
    await outbox.enqueue('message', { chatId: chat.id, text: draft.trim() });
    removeQueuedText(chat.id, draft);
  });

  function handleTextChange(text: string) {
    updateTextDraft(chat.id, () => text);
    if (text === '' || chat.isRequest || Date.now() - lastTypingTimeRef.current < TYPING_INTERVAL_MS) return;
    lastTypingTimeRef.current = Date.now();
    emitTyping(chat.id);
  }

  return (
    <MentionInput
      value={draft}
      onChangeText={handleTextChange}
      onSend={queueMessage}
      placeholder="Message…"
      sendLabel="Send message"
      characterLimit={MAX_MESSAGE_CHARACTERS}
      renderSuggestions={(query, onSelect) => (
        <MentionSuggestions users={filterUsers(otherUsers, query)} onSelect={onSelect} />
      )}
    />
  );
}
