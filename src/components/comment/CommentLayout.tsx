import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { RichText } from '@/components/text/RichText';
import { Avatar, Text } from '@/components/ui';
import type { UserSummary } from '@/dtos';
import { formatRelativeTime } from '@/utils/format';

interface CommentLayoutProps {
  author: Pick<UserSummary, 'displayName' | 'avatarUrl'>;
  text: string;
  createdAt: string;
  onAuthorPress?: () => void;
  /** The row under the text. */
  children: ReactNode;
}

/** The author, age and text of a stored or queued comment. */
export function CommentLayout({ author, text, createdAt, onAuthorPress, children }: CommentLayoutProps) {
  return (
    <View className="flex-row gap-1">
      <Pressable
        role="link"
        aria-label={`Profile of ${author.displayName}`}
        disabled={!onAuthorPress}
        onPress={onAuthorPress}
        className="h-11 w-11 active:opacity-70"
      >
        <Avatar name={author.displayName} url={author.avatarUrl} size={36} />
      </Pressable>
      <View className="flex-1">
        <View className="flex-row gap-2 pb-0.5">
          <Text variant="smallStrong" numberOfLines={1} className="shrink" onPress={onAuthorPress}>
            {author.displayName}
          </Text>
          <Text variant="small" color="foreground-muted" className="shrink-0">
            {formatRelativeTime(createdAt)}
          </Text>
        </View>
        <RichText text={text} />
        {children}
      </View>
    </View>
  );
}
