import { useState } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AutoplayVideo } from '@/components/video/AutoplayVideo';
import { VideoControls } from '@/components/video/VideoControls';
import type { Post } from '@/dtos';
import type { Size } from '@/utils/media/zoom';
import { getMediaLabel } from '@/utils/post/post-media';
import { findSwipeTargetIndex, isDismissSwipe, SWIPE_ACTIVATION_DISTANCE } from '@/utils/swipe';

import { ZoomableImage } from './ZoomableImage';

const PAGE_ACTIONS = [
  { name: 'next', label: 'Next' },
  { name: 'previous', label: 'Previous' },
];

interface MediaPagerProps {
  post: Post;
  viewport: Size;
  mediaIndex: number;
  /** Receives the distance of a downward swipe, so that the screen can fade with it. */
  dismissOffset: SharedValue<number>;
  onMediaIndexChange: (mediaIndex: number) => void;
  onDismiss: () => void;
}

/** The viewer's pictures: a sideways swipe changes the item and a downward swipe dismisses, unless zoomed. */
export function MediaPager({
  post,
  viewport,
  mediaIndex,
  dismissOffset,
  onMediaIndexChange,
  onDismiss,
}: MediaPagerProps) {
  const [isZoomed, setIsZoomed] = useState(false);
  const position = useSharedValue(mediaIndex);
  const lastIndex = post.media.length - 1;
  const { width } = viewport;

  const pageGesture = Gesture.Pan()
    .enabled(!isZoomed)
    .maxPointers(1)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onChange(({ changeX }) => position.set(clamp(position.get() - changeX / width, 0, lastIndex)))
    .onEnd(({ velocityX }) => {
      const nextIndex = findSwipeTargetIndex(position.get(), velocityX / width, mediaIndex, lastIndex);
      position.set(withSpring(nextIndex));
      scheduleOnRN(onMediaIndexChange, nextIndex);
    });

  const dismissGesture = Gesture.Pan()
    .enabled(!isZoomed)
    .maxPointers(1)
    .activeOffsetY(SWIPE_ACTIVATION_DISTANCE)
    .onChange(({ translationY }) => dismissOffset.set(Math.max(translationY, 0)))
    .onEnd((event, isCompleted) => {
      if (isCompleted && isDismissSwipe(event)) scheduleOnRN(onDismiss);
      else dismissOffset.set(withSpring(0));
    });

  const rowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * width }, { translateY: dismissOffset.get() }],
  }));

  function runPageAction({ nativeEvent }: AccessibilityActionEvent) {
    const nextIndex = clamp(mediaIndex + (nativeEvent.actionName === 'next' ? 1 : -1), 0, lastIndex);
    position.set(nextIndex);
    onMediaIndexChange(nextIndex);
  }

  function renderMedia(index: number) {
    const media = post.media[index];
    const accessibilityProps = {
      'aria-label': getMediaLabel(post, index),
      accessibilityActions: lastIndex > 0 && !isZoomed ? PAGE_ACTIONS : [],
      onAccessibilityAction: runPageAction,
    };
    if (media.type === 'image') {
      return (
        <ZoomableImage
          media={media}
          viewport={viewport}
          isZoomed={isZoomed}
          onZoomChange={setIsZoomed}
          {...accessibilityProps}
        />
      );
    }
    return (
      <AutoplayVideo
        media={media}
        isVisible={index === mediaIndex}
        contentFit="contain"
        renderControls={(player) => (
          <View className="absolute inset-x-2 bottom-2">
            <VideoControls player={player} />
          </View>
        )}
      >
        <View accessible role="img" className="flex-1" {...accessibilityProps} />
      </AutoplayVideo>
    );
  }

  return (
    <GestureDetector gesture={Gesture.Race(pageGesture, dismissGesture)}>
      <Animated.View
        style={[{ position: 'absolute', flexDirection: 'row', width: width * post.media.length }, rowStyle]}
      >
        {post.media.map(({ key }, index) => (
          <View
            key={key}
            aria-hidden={index !== mediaIndex}
            style={[viewport, { zIndex: index === mediaIndex ? 1 : 0 }]}
          >
            {Math.abs(index - mediaIndex) <= 1 && renderMedia(index)}
          </View>
        ))}
      </Animated.View>
    </GestureDetector>
  );
}
