import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LightStatusBar } from '@/components/containers';
import { PostActions } from '@/components/post/PostActions';
import { PostCaption } from '@/components/post/PostCaption';
import { Avatar, IconButton, Text } from '@/components/ui';
import type { Post } from '@/dtos';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { formatRelativeTime } from '@/utils/format';
import type { Size } from '@/utils/media/zoom';

import { MediaPager } from './MediaPager';

const FADE_DISTANCE = 120;

/** A post's media on black, between its author and its actions and caption. */
export function PostViewer({ post, initialMediaIndex }: { post: Post; initialMediaIndex: number }) {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const [mediaIndex, setMediaIndex] = useState(initialMediaIndex);
  const [viewport, setViewport] = useState<Size>();
  const dismissOffset = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(dismissOffset.get(), [0, FADE_DISTANCE], [1, 0], 'clamp'),
  }));

  function openComments() {
    const wasOpenedFromComments = navigation.getState().routes.at(-2)?.name === 'Post';
    if (wasOpenedFromComments) navigation.goBack();
    else navigation.replace('Post', { postId: post.id, startsAtComments: true });
  }

  return (
    <View className="flex-1 overflow-hidden bg-scrim">
      <LightStatusBar />
      <Animated.View style={[{ zIndex: 1 }, fadeStyle]}>
        <View
          style={{ paddingTop: insets.top + 8 }}
          className="flex-row items-center gap-2.5 bg-scrim/60 pb-2 pl-4 pr-1.5"
        >
          <Avatar name={post.author.displayName} url={post.author.avatarUrl} size={40} />
          <View className="flex-1">
            <Text variant="bodyStrong" color="on-picture" numberOfLines={1}>
              {post.author.displayName}
            </Text>
            <Text variant="small" color="on-picture">
              {formatRelativeTime(post.createdAt)}
            </Text>
          </View>
          {post.media.length > 1 && (
            <Text variant="smallStrong" color="on-picture">
              {`${mediaIndex + 1} of ${post.media.length}`}
            </Text>
          )}
          <IconButton variant="plain" color="on-picture" icon={X} label="Close" onPress={navigation.goBack} />
        </View>
      </Animated.View>
      <View
        className="flex-1"
        onLayout={({ nativeEvent: { layout } }) =>
          setViewport({ width: layout.width, height: layout.height })
        }
      >
        {viewport && (
          <MediaPager
            post={post}
            viewport={viewport}
            mediaIndex={mediaIndex}
            dismissOffset={dismissOffset}
            onMediaIndexChange={setMediaIndex}
            onDismiss={navigation.goBack}
          />
        )}
      </View>
      <Animated.View style={fadeStyle}>
        <View style={{ paddingBottom: insets.bottom + 8 }} className="bg-scrim/60 px-4">
          <PostActions onPicture post={post} onCommentPress={openComments} />
          <ScrollView className="max-h-48">
            <PostCaption onPicture caption={post.caption} />
          </ScrollView>
        </View>
      </Animated.View>
    </View>
  );
}
