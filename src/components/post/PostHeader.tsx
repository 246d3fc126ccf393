import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { Pressable, View } from 'react-native';

import { PostSpotLink } from '@/components/spot/PostSpotLink';
import { Avatar, IconButton, Text } from '@/components/ui';
import type { Post } from '@/dtos';
import { usePostOptions } from '@/hooks/post/use-post-options';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { showActionSheet } from '@/stores/action-sheet.store';
import { formatRelativeTime } from '@/utils/format';

import { ContentStatusTag } from './ContentStatusTag';

const NAME_HIT_SLOP = { top: 22 };

/** The top of a card: author, age, audience, spot, moderation status and the options menu. */
export function PostHeader({ post }: { post: Post }) {
  const navigation = useAppNavigation();
  const actions = usePostOptions(post);
  const { author } = post;
  const openProfile = () => navigation.push('Profile', { handle: author.handle });
  const details = [
    formatRelativeTime(post.createdAt),
    post.editedAt && 'Edited',
    post.audience === 'buddies' && 'Buddies only',
  ];

  return (
    <View className="items-start gap-2 pb-2.5">
      <View className="-mr-2.5 flex-row items-center self-stretch">
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={openProfile}
          className="py-0.5 pr-2.5 active:opacity-70"
        >
          <Avatar name={author.displayName} url={author.avatarUrl} size={40} />
        </Pressable>
        <View className="flex-1">
          <Pressable role="link" hitSlop={NAME_HIT_SLOP} onPress={openProfile} className="active:opacity-70">
            <Text variant="bodyStrong" numberOfLines={1}>
              {author.displayName}
            </Text>
          </Pressable>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="small" color="foreground-muted" className="shrink">
              {details.filter(Boolean).join(' · ')}
            </Text>
            <PostSpotLink post={post} />
          </View>
        </View>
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
