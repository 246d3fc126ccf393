import { useRecyclingState } from '@shopify/flash-list';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { memo } from 'react';

import { MediaCover } from '@/components/discreet-mode/MediaCover';
import { ReviewBanner } from '@/components/moderation/ReviewBanner';
import { Card, IconButton } from '@/components/ui';
import type { Post } from '@/dtos';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { revealPostMedia, useIsMediaCovered } from '@/stores/discreet-mode.store';
import { getCardAspectRatio } from '@/utils/post/post-media';

import { PostActions } from './PostActions';
import { PostCaption } from './PostCaption';
import { PostCarousel } from './PostCarousel';
import { PostHeader } from './PostHeader';

interface PostCardProps {
  post: Post;
  /** Whether the card's video may play. */
  isVisible: boolean;
  /** Replaces the default, which opens the post's screen. */
  onCommentPress?: () => void;
}

/** A post with its author, media, actions and caption. Lists recycle it, so all state is tied to `post.id`. */
export const PostCard = memo(function PostCard({ post, isVisible, onCommentPress }: PostCardProps) {
  const navigation = useAppNavigation();
  const isCovered = useIsMediaCovered(post.id);
  const [mediaIndex, setMediaIndex] = useRecyclingState(0, [post.id]);
  const hasMedia = post.status === 'visible';
  const openViewer = () => navigation.push('PostViewer', { postId: post.id, mediaIndex });
  const openComments = () => navigation.push('Post', { postId: post.id, startsAtComments: true });

  function revealMedia() {
    // The carousel mounts at its first item.
    setMediaIndex(0);
    revealPostMedia(post.id);
  }

  return (
    <Card role="article" className="pb-1 pt-2.5">
      <PostHeader post={post} />
      {!hasMedia && <ReviewBanner />}
      {hasMedia && isCovered && (
        <MediaCover aspectRatio={getCardAspectRatio(post.media)} onReveal={revealMedia} />
      )}
      {hasMedia && !isCovered && (
        <PostCarousel
          post={post}
          isVisible={isVisible}
          mediaIndex={mediaIndex}
          onMediaIndexChange={setMediaIndex}
          onOpen={openViewer}
        />
      )}
      <PostActions post={post} onCommentPress={onCommentPress ?? openComments}>
        {hasMedia && (
          <IconButton variant="plain" icon={Maximize2} label="Open full screen" onPress={openViewer} />
        )}
      </PostActions>
      <PostCaption key={post.id} caption={post.caption} />
    </Card>
  );
});
