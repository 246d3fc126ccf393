import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar, Tag, Text } from '@/components/ui';
import type { Me, UserSummary } from '@/dtos';

const ROLE_LABELS = { author: 'Author', brand: 'Brand', moderator: 'Sepal team' };

/** A member's picture, name and role above the actions in `children`. */
export function ProfileHeader({ user, children }: { user: UserSummary | Me; children?: ReactNode }) {
  return (
    <View className="gap-4 pb-4">
      <View className="flex-row items-center gap-4">
        <Avatar name={user.displayName} url={user.avatarUrl} size={80} />
        <View className="flex-1 items-start gap-1">
          <Text variant="heading">{user.displayName}</Text>
          <Text variant="small" color="foreground-muted">
            @{user.handle}
          </Text>
          {user.role !== 'member' && <Tag icon={BadgeCheck} label={ROLE_LABELS[user.role]} />}
        </View>
      </View>
      {children}
    </View>
  );
}
