import { Pressable } from 'react-native';

import { Avatar } from '@/components/ui';
import type { UserSummary } from '@/dtos';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { flattenPages } from '@/queries/paged';
import { useUserStories } from '@/queries/story/use-stories';

interface ProfileStoryAvatarProps {
  user: Pick<UserSummary, 'id' | 'displayName' | 'avatarUrl'>;
  size: number;
  radius?: number;
}

/** A profile's avatar, which has a ring and opens the viewer while the member has an active story. */
export function ProfileStoryAvatar({ user, size, radius }: ProfileStoryAvatarProps) {
  const navigation = useAppNavigation();
  const stories = flattenPages(useUserStories(user.id).data);
  const avatarProps = { name: user.displayName, url: user.avatarUrl, size, radius };

  if (stories.length === 0) return <Avatar {...avatarProps} />;
  return (
    <Pressable
      role="button"
      aria-label="Watch story"
      onPress={() => navigation.push('MemberStories', { authorIds: [user.id], initialIndex: 0 })}
      className="active:opacity-70"
    >
      <Avatar {...avatarProps} ring={stories.every((story) => story.seen) ? 'seen' : 'unseen'} />
    </Pressable>
  );
}
