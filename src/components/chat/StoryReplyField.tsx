import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { BaseInput, IconButton } from '@/components/ui';
import { MAX_MESSAGE_CHARACTERS } from '@/constants/chat';
import type { UserSummary } from '@/dtos';
import { useSingleFlight } from '@/hooks/use-single-flight';
import { useOutbox } from '@/outbox/use-outbox';
import { UserFacingError } from '@/services/api-error';
import { showQueuedToast } from '@/services/queued-toast';
import { useThemeColors } from '@/theme';
import { getFirstName } from '@/utils/chat/chat-text';
import { formatCount } from '@/utils/format';
import { countCharacters } from '@/utils/text';

interface StoryReplyFieldProps {
  story: { id: string; author: UserSummary };
  /** An unsent draft counts as focus, so that the story stays paused until it is sent or cleared. */
  onFocusChange: (isFocused: boolean) => void;
}

/** The story viewer's field, which sends a reply to the direct chat with the story's author. */
export function StoryReplyField({ story: { id: storyId, author }, onFocusChange }: StoryReplyFieldProps) {
  const outbox = useOutbox();
  const textColor = useThemeColors()['on-picture'];
  const [draft, setDraft] = useState('');
  const text = draft.trim();
  const authorName = getFirstName(author.displayName);

  const queueReply = useSingleFlight(async () => {
    if (text === '') return;
    if (countCharacters(text) > MAX_MESSAGE_CHARACTERS) {
      throw new UserFacingError(`Use at most ${formatCount(MAX_MESSAGE_CHARACTERS)} characters.`);
    }
    await outbox.enqueue('storyReply', { storyId, authorId: author.id, text });
    setDraft('');
    Keyboard.dismiss();
    onFocusChange(false);
    showQueuedToast(authorName);
  });

  return (
    <View className="flex-1 flex-row items-center rounded-full border border-on-picture/50 bg-scrim/60 pl-4">
      <BaseInput
        aria-label={`Reply to ${authorName}`}
        placeholder={`Reply to ${authorName}…`}
        placeholderTextColor={textColor}
        cursorColor={textColor}
        style={{ color: textColor }}
        keyboardAppearance="dark"
        enterKeyHint="send"
        submitBehavior="submit"
        value={draft}
        onChangeText={setDraft}
        onSubmitEditing={queueReply}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(text !== '')}
      />
      {text !== '' && (
        <IconButton icon={Send} label="Send reply" variant="plain" color="on-picture" onPress={queueReply} />
      )}
    </View>
  );
}
