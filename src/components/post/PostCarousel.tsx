import { useState } from 'react';
import { ScrollView, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { clamp } from 'react-native-reanimated';

import { Tag } from '@/components/ui';
import type { Post } from '@/dtos';
import { usePostLike } from '@/hooks/post/use-post-like';
import { getCardAspectRatio, getMediaLabel } from '@/utils/post/post-media';

import { DoubleTapLike } from './DoubleTapLike';
import { PostCarouselItem } from './PostCarouselItem';

interface PostCarouselProps {
  post: Post;
  isVisible: boolean;
  mediaIndex: number;
  onMediaIndexChange: (mediaIndex: number) => void;
  onOpen: () => void;
}

/** A card's swipeable photos and videos; only the current item and its neighbours are loaded. */
export function PostCarousel({ post, isVisible, mediaIndex, onMediaIndexChange, onOpen }: PostCarouselProps) {
  const [width, setWidth] = useState(0);
  const { setLiked } = usePostLike(post);
  const mediaCount = post.media.length;

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    if (width > 0)
      onMediaIndexChange(clamp(Math.round(nativeEvent.contentOffset.x / width), 0, mediaCount - 1));
  }

  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ aspectRatio: getCardAspectRatio(post.media) }}
      className="w-full overflow-hidden rounded-media bg-surface-muted"
    >
      <ScrollView
        key={post.id}
        horizontal
        pagingEnabled
        scrollEnabled={mediaCount > 1}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={handleScroll}
      >
        {post.media.map((media, index) => (
          <View key={media.key} style={{ width, aspectRatio: getCardAspectRatio(post.media) }}>
            {Math.abs(index - mediaIndex) <= 1 && (
              <PostCarouselItem media={media} isVisible={isVisible && index === mediaIndex}>
                <DoubleTapLike
                  label={getMediaLabel(post, index)}
                  onOpen={onOpen}
                  onLike={() => setLiked(true)}
                />
              </PostCarouselItem>
            )}
          </View>
        ))}
      </ScrollView>
      {mediaCount > 1 && (
        <View pointerEvents="none" className="absolute right-2.5 top-2.5">
          <Tag tone="overlay" label={`${mediaIndex + 1}/${mediaCount}`} />
        </View>
      )}
    </View>
  );
}
