import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { UserSummary } from '@/dtos/api.gen';
import { mergeClasses } from '@/theme';

import { Avatar } from './Avatar';
import { Text } from './Text';

interface UserRowProps {
  user: Pick<UserSummary, 'displayName' | 'handle' | 'avatarUrl'>;
  /** Defaults to the handle. */
  subtitle?: string;
  /** A sibling of the pressable area, so that it can hold a button of its own. */
  trailing?: ReactNode;
  className?: string;
  onPress?: () => void;
}

/** A member's avatar, name and subtitle. */
export function UserRow({ user, subtitle, trailing, className, onPress }: UserRowProps) {
  const identity = (
    <>
      <Avatar name={user.displayName} url={user.avatarUrl} />
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={1}>
          {user.displayName}
        </Text>
        <Text variant="small" color="foreground-muted" numberOfLines={subtitle ? 3 : 1}>
          {subtitle ?? `@${user.handle}`}
        </Text>
      </View>
    </>
  );

  return (
    <View className={mergeClasses('flex-row items-center gap-2.5', className)}>
      {onPress ? (
        <Pressable
          role="button"
          onPress={() => onPress()}
          className="flex-1 flex-row items-center gap-2.5 active:opacity-60"
        >
          {identity}
        </Pressable>
      ) : (
        identity
      )}
      {trailing}
    </View>
  );
}
