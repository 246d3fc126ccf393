import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Avatar, Card, Text } from '@/components/ui';
import type { UserSummary } from '@/dtos';

/** `trailing` is a control beside the name; `children` are controls in a row below it. */
export interface PersonCardProps {
  user: UserSummary;
  /** Defaults to the handle. */
  detail?: string;
  trailing?: ReactNode;
  children?: ReactNode;
  onPress?: () => void;
}

/** A member's avatar, name and a line of detail, on a card with its controls. */
export function PersonCard({ user, detail, trailing, children, onPress }: PersonCardProps) {
  const summary = (
    <View className="flex-row items-center gap-3">
      <Avatar name={user.displayName} url={user.avatarUrl} size={48} />
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={1}>
          {user.displayName}
        </Text>
        <Text variant="small" color="foreground-muted" numberOfLines={detail ? undefined : 1}>
          {detail ?? `@${user.handle}`}
        </Text>
      </View>
    </View>
  );

  return (
    <Card>
      <View role="group" aria-label={user.displayName} className="gap-3">
        <View className="flex-row items-center gap-2">
          {onPress ? (
            <Pressable role="button" onPress={onPress} className="flex-1 active:opacity-70">
              {summary}
            </Pressable>
          ) : (
            <View className="flex-1">{summary}</View>
          )}
          {trailing}
        </View>
        {children && <View className="flex-row flex-wrap gap-2">{children}</View>}
      </View>
    </Card>
  );
}
