import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { type DragState, useDragReorder } from '@/hooks/composer/use-drag-reorder';
import { layout } from '@/theme';

const DRAGGED_SCALE = 1.05;

interface SortableItemProps {
  id: string;
  index: number;
  stride: number;
  gesture: PanGesture;
  dragState: DragState;
  children: ReactNode;
}

function SortableItem({ id, index, stride, gesture, dragState, children }: SortableItemProps) {
  const { orderedIds, draggedId, draggedX } = dragState;
  const animatedStyle = useAnimatedStyle(() => {
    const isDragged = draggedId.get() === id;
    // A new item renders once before `orderedIds` holds it.
    const slotIndex = orderedIds.get().includes(id) ? orderedIds.get().indexOf(id) : index;
    return {
      zIndex: isDragged ? 1 : 0,
      transform: [
        { translateX: isDragged ? draggedX.get() : withTiming(slotIndex * stride) },
        { scale: withTiming(isDragged ? DRAGGED_SCALE : 1) },
      ],
    };
  });

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[{ position: 'absolute' }, animatedStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}

interface SortableRowProps<Item> {
  items: Item[];
  itemSize: { width: number; height: number };
  gap: number;
  renderItem: (item: Item, index: number) => ReactNode;
  onMove: (fromIndex: number, toIndex: number) => void;
}

/** A horizontal list of equally sized items that a long press picks up and moves. */
export function SortableRow<Item extends { id: string }>(props: SortableRowProps<Item>) {
  const { items, itemSize, gap, renderItem, onMove } = props;
  const stride = itemSize.width + gap;
  const ids = items.map((item) => item.id);
  const { scrollRef, handleScroll, createGesture, dragState } = useDragReorder({ ids, stride, onMove });
  const shownItemCount = useRef(items.length);

  function revealAddedItems() {
    if (items.length > shownItemCount.current) scrollRef.current?.scrollToEnd();
    shownItemCount.current = items.length;
  }

  return (
    <Animated.ScrollView
      ref={scrollRef}
      onScroll={handleScroll}
      onContentSizeChange={revealAddedItems}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: layout.screenPadding, paddingVertical: 6 }}
    >
      <View style={{ width: items.length * stride - gap, height: itemSize.height }}>
        {items.map((item, index) => (
          <SortableItem
            key={item.id}
            id={item.id}
            index={index}
            stride={stride}
            gesture={createGesture(item.id, index)}
            dragState={dragState}
          >
            {renderItem(item, index)}
          </SortableItem>
        ))}
      </View>
    </Animated.ScrollView>
  );
}
