import { View } from 'react-native';

import type { UserSummary } from '@/dtos';

import { Avatar } from './Avatar';

const MAX_AVATAR_COUNT = 3;
const OVERLAP_RATIO = 0.45;

/** The overlapping avatars of the first three `users`, for use on a card. */
export function AvatarStack({ users, size = 36 }: { users: UserSummary[]; size?: number }) {
  return (
    <View className="flex-row">
      {users.slice(0, MAX_AVATAR_COUNT).map((user, index) => (
        <View
          key={user.id}
          className="rounded-full bg-surface p-0.5"
          style={index > 0 && { marginLeft: -size * OVERLAP_RATIO }}
        >
          <Avatar name={user.displayName} url={user.avatarUrl} size={size} />
        </View>
      ))}
    </View>
  );
}
