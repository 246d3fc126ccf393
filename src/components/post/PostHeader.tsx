import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UsersRound from 'lucide-react-native/icons/users-round';
import { Pressable, View } from 'react-native';

import { Avatar, Icon, IconButton, Text } from '@/components/ui';
import type { Post } from '@/dtos';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { usePostOptions } from '@/hooks/use-post-options';
import { showActionSheet } from '@/stores/action-sheet.store';
import { formatRelativeTime } from '@/utils/format';

import { ContentStatusTag } from './ContentStatusTag';

/** The top of a card: author, age, audience, moderation status and the options menu. */
export function PostHeader({ post }: { post: Post }) {
  const navigation = useAppNavigation();
  const actions = usePostOptions(post);
  const { author } = post;
  const isForBuddies = post.audience === 'buddies';
  const details = [
    formatRelativeTime(post.createdAt),
    post.editedAt && 'Edited',
    isForBuddies && 'Buddies only',
  ];

  return (
    <View className="items-start gap-2 pb-2.5">
      <View className="-mr-2.5 flex-row items-center self-stretch">
        <Pressable
          role="link"
          onPress={() => navigation.push('Profile', { handle: author.handle })}
          className="min-h-11 flex-1 flex-row items-center gap-2.5 active:opacity-70"
        >
          <Avatar name={author.displayName} url={author.avatarUrl} size={40} />
          <View className="flex-1">
            <Text variant="bodyStrong" numberOfLines={1}>
              {author.displayName}
            </Text>
            <View className="flex-row items-center gap-1">
              <Text variant="small" color="foreground-muted" className="shrink">
                {details.filter(Boolean).join(' · ')}
              </Text>
              {isForBuddies && <Icon icon={UsersRound} size={13} color="foreground-muted" />}
            </View>
          </View>
        </Pressable>
        <IconButton
          variant="plain"
          color="foreground-muted"
          icon={Ellipsis}
          label="Post options"
          onPress={() => showActionSheet({ title: `Post by ${author.displayName}`, actions })}
        />
      </View>
      <ContentStatusTag status={post.status} />
    </View>
  );
}
