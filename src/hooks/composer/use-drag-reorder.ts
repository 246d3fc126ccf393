import { selectionAsync } from 'expo-haptics';
import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import type Animated from 'react-native-reanimated';
import {
  clamp,
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { moveItem } from '@/utils/move-item';

const LONG_PRESS_MS = 250;
const AUTO_SCROLL_EDGE_WIDTH = 56;
const AUTO_SCROLL_PIXELS_PER_MS = 0.5;

interface DragReorderOptions {
  ids: string[];
  /** The distance between the left edges of neighbouring items. */
  stride: number;
  onMove: (fromIndex: number, toIndex: number) => void;
}

/** Tracks a long-press drag in a full-width horizontal list, which scrolls while the drag is near an edge. */
export function useDragReorder({ ids, stride, onMove }: DragReorderOptions) {
  const { width: windowWidth } = useWindowDimensions();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollX = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => scrollX.set(contentOffset.x));
  const orderedIds = useSharedValue(ids);
  const draggedId = useSharedValue<string | null>(null);
  const pointerX = useSharedValue(0);
  const pointerOffset = useSharedValue(0);
  const maxX = (ids.length - 1) * stride;
  const draggedX = useDerivedValue(() =>
    clamp(pointerX.get() + scrollX.get() - pointerOffset.get(), 0, maxX),
  );

  useEffect(() => orderedIds.set(ids), [ids, orderedIds]);

  useAnimatedReaction(
    () => Math.round(draggedX.get() / stride),
    (targetIndex) => {
      const id = draggedId.get();
      if (id) orderedIds.set((order) => moveItem(order, order.indexOf(id), targetIndex));
    },
  );

  const { setActive: setAutoScrollActive } = useFrameCallback(({ timeSincePreviousFrame }) => {
    const distance = (timeSincePreviousFrame ?? 0) * AUTO_SCROLL_PIXELS_PER_MS;
    if (pointerX.get() < AUTO_SCROLL_EDGE_WIDTH) {
      scrollTo(scrollRef, scrollX.get() - distance, 0, false);
    } else if (pointerX.get() > windowWidth - AUTO_SCROLL_EDGE_WIDTH) {
      scrollTo(scrollRef, scrollX.get() + distance, 0, false);
    }
  }, false);

  function handleDragChange(isDragging: boolean) {
    setAutoScrollActive(isDragging);
    void selectionAsync();
  }

  function createGesture(id: string, index: number) {
    return Gesture.Pan()
      .activateAfterLongPress(LONG_PRESS_MS)
      .onStart(({ absoluteX }) => {
        pointerX.set(absoluteX);
        pointerOffset.set(absoluteX + scrollX.get() - index * stride);
        draggedId.set(id);
        scheduleOnRN(handleDragChange, true);
      })
      .onUpdate(({ absoluteX }) => pointerX.set(absoluteX))
      .onEnd(() => {
        draggedId.set(null);
        scheduleOnRN(handleDragChange, false);
        scheduleOnRN(onMove, index, orderedIds.get().indexOf(id));
      });
  }

  return { scrollRef, handleScroll, createGesture, dragState: { orderedIds, draggedId, draggedX } };
}

export type DragState = ReturnType<typeof useDragReorder>['dragState'];
