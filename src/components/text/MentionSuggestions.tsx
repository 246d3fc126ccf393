import { Pressable, ScrollView } from 'react-native';

import { Avatar, Text } from '@/components/ui';
import type { UserSummary } from '@/dtos';

interface MentionSuggestionsProps {
  users: UserSummary[];
  onSelect: (handle: string) => void;
}

/** One scrolling row of members to mention, low enough to leave room above an open keyboard. */
export function MentionSuggestions({ users, onSelect }: MentionSuggestionsProps) {
  if (users.length === 0) return null;

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      className="-mx-4"
      contentContainerClassName="gap-2 px-4 pb-2"
    >
      {users.map((user) => (
        <Pressable
          key={user.id}
          role="button"
          aria-label={`Mention ${user.displayName}, @${user.handle}`}
          onPress={() => onSelect(user.handle)}
          className="min-h-11 flex-row items-center gap-2 rounded-full border border-border bg-surface pl-1.5 pr-4 active:opacity-70"
        >
          <Avatar name={user.displayName} url={user.avatarUrl} size={32} />
          <Text variant="smallStrong">@{user.handle}</Text>
        </Pressable>
      ))}
    </ScrollView>
  );
}
