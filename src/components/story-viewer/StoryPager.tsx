import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { LightStatusBar } from '@/components/containers';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useMeasuredSize } from '@/hooks/use-measured-size';
import { durations, radii } from '@/theme';
import { findSwipeTargetIndex, isDismissSwipe, SWIPE_ACTIVATION_DISTANCE } from '@/utils/swipe';

import type { StoryPageState } from './viewer-state';

const PERSPECTIVE = 1000;
const PAGE_ROTATION_DEGREES = 60;
const MIN_DISMISS_SCALE = 0.7;

interface RotatingPageProps {
  index: number;
  position: SharedValue<number>;
  width: number;
  isActive: boolean;
  children: ReactNode;
}

/** Rotates around the edge that it shares with the adjacent page. */
function RotatingPage({ index, position, width, isActive, children }: RotatingPageProps) {
  const pageStyle = useAnimatedStyle(() => {
    const offset = index - position.get();
    const pivotX = offset > 0 ? -width / 2 : width / 2;
    return {
      opacity: Math.abs(offset) < 1 ? 1 : 0,
      transform: [
        { perspective: PERSPECTIVE },
        { translateX: offset * width + pivotX },
        { rotateY: `${offset * PAGE_ROTATION_DEGREES}deg` },
        { translateX: -pivotX },
      ],
    };
  });
  return (
    <Animated.View aria-hidden={!isActive} style={[StyleSheet.absoluteFill, pageStyle]}>
      {children}
    </Animated.View>
  );
}

interface StoryPagerProps {
  pageIds: string[];
  initialIndex?: number;
  renderPage: (pageId: string, page: StoryPageState) => ReactNode;
}

/** The viewer's frame: a sideways swipe changes the page, and a downward swipe closes. Adjacent pages preload. */
export function StoryPager({ pageIds, initialIndex = 0, renderPage }: StoryPagerProps) {
  const navigation = useAppNavigation();
  const { size: viewport, onLayout } = useMeasuredSize(useWindowDimensions());
  const [activeIndex, setActiveIndex] = useState(initialIndex);
  const [isMoving, setIsMoving] = useState(false);
  const position = useSharedValue(initialIndex);
  const dismissOffset = useSharedValue(0);
  const lastIndex = pageIds.length - 1;
  const { width, height } = viewport;

  function closeViewer() {
    navigation.goBack();
  }

  function settleValue(value: SharedValue<number>, target: number) {
    value.set(
      withTiming(target, { duration: durations.standard }, (isFinished) => {
        if (isFinished) scheduleOnRN(setIsMoving, false);
      }),
    );
  }

  function showPage(index: number) {
    if (index > lastIndex) return closeViewer();
    Keyboard.dismiss();
    setActiveIndex(index);
    settleValue(position, index);
  }

  function endDismissSwipe(shouldClose: boolean) {
    if (shouldClose) closeViewer();
    else settleValue(dismissOffset, 0);
  }

  const pageGesture = Gesture.Pan()
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setIsMoving, true))
    .onChange(({ changeX }) => position.set(clamp(position.get() - changeX / width, 0, lastIndex)))
    .onEnd(({ velocityX }) =>
      scheduleOnRN(showPage, findSwipeTargetIndex(position.get(), velocityX / width, activeIndex, lastIndex)),
    );

  const dismissGesture = Gesture.Pan()
    .activeOffsetY(SWIPE_ACTIVATION_DISTANCE)
    .onStart(() => scheduleOnRN(setIsMoving, true))
    .onChange(({ translationY }) => dismissOffset.set(Math.max(translationY, 0)))
    .onEnd((event, isCompleted) => scheduleOnRN(endDismissSwipe, isCompleted && isDismissSwipe(event)));

  const dismissStyle = useAnimatedStyle(() => ({
    borderRadius: Math.min(dismissOffset.get(), radii.sheet),
    transform: [
      { translateY: dismissOffset.get() },
      { scale: interpolate(dismissOffset.get(), [0, height], [1, MIN_DISMISS_SCALE]) },
    ],
  }));

  const buildPageState = (index: number): StoryPageState => ({
    viewport,
    isActive: index === activeIndex,
    isMoving,
    showNextPage: () => showPage(index + 1),
    showPreviousPage: index > 0 ? () => showPage(index - 1) : undefined,
    closeViewer,
  });

  return (
    <View className="flex-1 overflow-hidden bg-scrim" onLayout={onLayout} onAccessibilityEscape={closeViewer}>
      <LightStatusBar />
      <GestureDetector gesture={Gesture.Race(pageGesture, dismissGesture)}>
        <Animated.View style={[{ flex: 1, overflow: 'hidden' }, dismissStyle]}>
          {pageIds.map(
            (pageId, index) =>
              Math.abs(index - activeIndex) <= 1 && (
                <RotatingPage
                  key={pageId}
                  index={index}
                  position={position}
                  width={width}
                  isActive={index === activeIndex}
                >
                  {renderPage(pageId, buildPageState(index))}
                </RotatingPage>
              ),
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}
