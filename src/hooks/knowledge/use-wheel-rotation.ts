import { selectionAsync } from 'expo-haptics';
import { useEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedReaction, useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  getPointAngle,
  getSegmentIndex,
  getShortestTurn,
  getSnapRotation,
} from '@/utils/knowledge/wheel-rotation';

const SNAP_SPRING = { duration: 450, dampingRatio: 0.85 };
/** Below the distance at which a scroll view claims a touch. */
const MIN_DRAG_DISTANCE = 5;
/** How long a released wheel follows the finger's velocity. */
const MOMENTUM_SECONDS = 0.12;

interface WheelOptions {
  radius: number;
  /** A tap within this distance from the centre selects nothing. */
  innerRadius: number;
  segmentCount: number;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** Turns a wheel with a drag or a tap, and snaps the selected segment to the top. */
export function useWheelRotation({
  radius,
  innerRadius,
  segmentCount,
  selectedIndex,
  onSelect,
}: WheelOptions) {
  const initialRotation = getSnapRotation(selectedIndex, 0, segmentCount);
  const rotation = useSharedValue(initialRotation);
  const targetRotation = useSharedValue(initialRotation);
  const touchAngle = useSharedValue(0);
  const [topIndex, setTopIndex] = useState(selectedIndex);

  function handleTopIndexChange(index: number) {
    setTopIndex(index);
    void selectionAsync();
  }

  useAnimatedReaction(
    () => getSegmentIndex(0, rotation.get(), segmentCount),
    (index, previousIndex) => {
      if (previousIndex !== null && index !== previousIndex) scheduleOnRN(handleTopIndexChange, index);
    },
  );

  useEffect(() => {
    const snapRotation = getSnapRotation(selectedIndex, targetRotation.get(), segmentCount);
    targetRotation.set(snapRotation);
    rotation.set(withSpring(snapRotation, SNAP_SPRING));
  }, [selectedIndex, segmentCount, rotation, targetRotation]);

  const dragGesture = Gesture.Pan()
    .minDistance(MIN_DRAG_DISTANCE)
    .onBegin(({ x, y }) => {
      'worklet';
      touchAngle.set(getPointAngle(x - radius, y - radius));
    })
    .onUpdate(({ x, y }) => {
      'worklet';
      const angle = getPointAngle(x - radius, y - radius);
      rotation.set(rotation.get() + getShortestTurn(touchAngle.get(), angle));
      touchAngle.set(angle);
    })
    .onEnd(({ x, y, velocityX, velocityY }) => {
      'worklet';
      const projectedAngle = getPointAngle(
        x - radius + velocityX * MOMENTUM_SECONDS,
        y - radius + velocityY * MOMENTUM_SECONDS,
      );
      const projectedRotation = rotation.get() + getShortestTurn(touchAngle.get(), projectedAngle);
      const index = getSegmentIndex(0, projectedRotation, segmentCount);
      targetRotation.set(getSnapRotation(index, projectedRotation, segmentCount));
      rotation.set(withSpring(targetRotation.get(), SNAP_SPRING));
      scheduleOnRN(onSelect, index);
    });

  const tapGesture = Gesture.Tap().onStart(({ x, y }) => {
    'worklet';
    const distance = Math.hypot(x - radius, y - radius);
    if (distance < innerRadius || distance > radius) return;
    scheduleOnRN(
      onSelect,
      getSegmentIndex(getPointAngle(x - radius, y - radius), rotation.get(), segmentCount),
    );
  });

  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${rotation.get()}deg` }] }));

  // A refetch can shorten the list before the wheel has turned.
  return { gesture: Gesture.Race(dragGesture, tapGesture), rotationStyle, topIndex: topIndex % segmentCount };
}
