import type { Ref } from 'react';
import type { TextInput } from 'react-native';

import { MentionInput } from '@/components/text/MentionInput';
import { MentionSuggestions } from '@/components/text/MentionSuggestions';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useSingleFlight } from '@/hooks/use-single-flight';
import { useOutbox } from '@/outbox/use-outbox';
import { flattenPages } from '@/queries/paged';
import { usePeopleSearch } from '@/queries/people/use-people';
import { removeQueuedText, updateTextDraft, useTextDraft } from '@/stores/text-draft.store';

const MAX_COMMENT_CHARACTERS = 1000;

interface CommentInputProps {
  postId: string;
  onQueued: () => void;
  ref: Ref<TextInput>;
}

/** The comment field of a post. Its draft is kept until the comment is in the outbox. */
export function CommentInput({ postId, onQueued, ref }: CommentInputProps) {
  const outbox = useOutbox();
  const draft = useTextDraft(postId);

  const queueComment = useSingleFlight(async () => {
    await outbox.enqueue('comment', { postId, text: draft.trim() });
    removeQueuedText(postId, draft);
    onQueued();
  });

  return (
    <MentionInput
      ref={ref}
      value={draft}
      onChangeText={(text) => updateTextDraft(postId, () => text)}
      onSend={queueComment}
      placeholder="Add a comment…"
      sendLabel="Send comment"
      characterLimit={MAX_COMMENT_CHARACTERS}
      renderSuggestions={(query, onSelect) => <MemberSuggestions query={query} onSelect={onSelect} />}
    />
  );
}

function MemberSuggestions({ query, onSelect }: { query: string; onSelect: (handle: string) => void }) {
  const { data } = usePeopleSearch(useDebouncedValue(query));
  return <MentionSuggestions users={flattenPages(data).map(({ user }) => user)} onSelect={onSelect} />;
}
