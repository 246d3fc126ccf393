import Images from 'lucide-react-native/icons/images';
import Play from 'lucide-react-native/icons/play';
import { Pressable, View, type ScrollViewProps } from 'react-native';

import { PagedList } from '@/components/containers';
import { ThumbnailCover } from '@/components/discreet-mode/ThumbnailCover';
import { PostGridSkeleton } from '@/components/skeleton/PostGridSkeleton';
import { Icon, RemoteImage } from '@/components/ui';
import type { Post } from '@/dtos';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { getMediaLabel } from '@/utils/post/post-media';

import { ContentStatusTag } from './ContentStatusTag';
import type { PostListProps } from './PostList';

// Equal padding sums keep the tiles equal, with 3 px between them and none at the outer edges.
const COLUMN_CLASSES = ['pb-[3px] pr-0.5', 'px-px pb-[3px]', 'pb-[3px] pl-0.5'];

interface PostGridProps extends PostListProps, Pick<ScrollViewProps, 'onScroll'> {
  showsOfflineBanner?: boolean;
}

/** Paged square thumbnails in three columns; each opens its post. */
export function PostGrid(props: PostGridProps) {
  return (
    <PagedList
      {...props}
      gap={0}
      numColumns={COLUMN_CLASSES.length}
      skeleton={<PostGridSkeleton />}
      renderItem={({ item, index }) => (
        <View className={COLUMN_CLASSES[index % COLUMN_CLASSES.length]}>
          <PostTile post={item} />
        </View>
      )}
    />
  );
}

function PostTile({ post }: { post: Post }) {
  const navigation = useAppNavigation();
  const [cover] = post.media;
  const hasSeveralItems = post.media.length > 1;

  return (
    <Pressable
      role="button"
      aria-label={getMediaLabel(post, 0)}
      onPress={() => navigation.push('Post', { postId: post.id })}
      className="aspect-square overflow-hidden rounded-lg bg-surface-muted active:opacity-80"
    >
      <ThumbnailCover postId={post.id}>
        {cover.thumbnailUrl && <RemoteImage url={cover.thumbnailUrl} className="flex-1" />}
      </ThumbnailCover>
      {(hasSeveralItems || cover.type === 'video') && (
        <View className="absolute right-1.5 top-1.5 rounded-full bg-scrim/60 p-1.5">
          <Icon icon={hasSeveralItems ? Images : Play} size={14} color="on-picture" />
        </View>
      )}
      <View className="absolute bottom-1 left-1">
        <ContentStatusTag status={post.status} />
      </View>
    </Pressable>
  );
}
