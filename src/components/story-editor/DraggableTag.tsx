import { selectionAsync } from 'expo-haptics';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { StoryTagLabel } from '@/components/story/StoryTagLabel';
import type { StoryTag } from '@/dtos';
import { useMeasuredSize } from '@/hooks/use-measured-size';
import { durations } from '@/theme';
import {
  computeTagCentre,
  computeTagPosition,
  type Point,
  type StoryLayout,
} from '@/utils/story/story-layout';
import { NEXT_TAG_STYLE } from '@/utils/story/story-tags';

const DRAG_ACTIVATION_DISTANCE = 6;
const REMOVAL_RADIUS = 52;
const DRAG_SCALE = 1.08;
const REMOVAL_SCALE = 0.5;
const STEP_DISTANCE = 48;

const moveActions = [
  { name: 'moveUp', label: 'Move up', x: 0, y: -STEP_DISTANCE },
  { name: 'moveDown', label: 'Move down', x: 0, y: STEP_DISTANCE },
  { name: 'moveLeft', label: 'Move left', x: -STEP_DISTANCE, y: 0 },
  { name: 'moveRight', label: 'Move right', x: STEP_DISTANCE, y: 0 },
];
const accessibilityActions = [
  { name: 'activate', label: 'Change style' },
  ...moveActions.map(({ name, label }) => ({ name, label })),
  { name: 'remove', label: 'Remove tag' },
];

interface DraggableTagProps {
  tag: StoryTag;
  layout: StoryLayout;
  /** Dropping the tag near this point, in px, removes it. */
  removalPoint: Point;
  onChange: (changes: Partial<StoryTag>) => void;
  onRemove: () => void;
  onDraggingChange: (isDragging: boolean) => void;
}

/** A tag in the editor: a drag moves or removes it, and a tap changes its style. Screen readers get actions. */
export function DraggableTag({
  tag,
  layout,
  removalPoint,
  onChange,
  onRemove,
  onDraggingChange,
}: DraggableTagProps) {
  const { size, onLayout } = useMeasuredSize({ width: 0, height: 0 });
  // The UI thread's copy of the tag's position, so that a dropped tag does not wait for a render.
  const position = useSharedValue<Point>({ x: tag.x, y: tag.y });
  const touchOffset = useSharedValue<Point>({ x: 0, y: 0 });
  const dragCentre = useSharedValue<Point | null>(null);

  const isOverRemovalPoint = (centre: Point) => {
    'worklet';
    return Math.hypot(centre.x - removalPoint.x, centre.y - removalPoint.y) < REMOVAL_RADIUS;
  };

  const moveTag = (centre: Point) => {
    'worklet';
    const boundedCentre = computeTagCentre(computeTagPosition(centre, layout), size, layout);
    const nextPosition = computeTagPosition(boundedCentre, layout);
    position.set(nextPosition);
    scheduleOnRN(onChange, nextPosition);
  };

  function switchStyle() {
    void selectionAsync();
    onChange({ style: NEXT_TAG_STYLE[tag.style] });
  }

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    const step = moveActions.find(({ name }) => name === actionName);
    const centre = computeTagCentre(tag, size, layout);
    if (step) moveTag({ x: centre.x + step.x, y: centre.y + step.y });
    else if (actionName === 'remove') onRemove();
    else switchStyle();
  }

  const dragGesture = Gesture.Pan()
    .minDistance(DRAG_ACTIVATION_DISTANCE)
    .onBegin(({ absoluteX, absoluteY }) => {
      const centre = computeTagCentre(position.get(), size, layout);
      touchOffset.set({ x: absoluteX - centre.x, y: absoluteY - centre.y });
    })
    .onStart(() => scheduleOnRN(onDraggingChange, true))
    .onUpdate(({ absoluteX, absoluteY }) =>
      dragCentre.set({ x: absoluteX - touchOffset.get().x, y: absoluteY - touchOffset.get().y }),
    )
    .onEnd(() => {
      const centre = dragCentre.get();
      scheduleOnRN(onDraggingChange, false);
      if (!centre) return;
      if (isOverRemovalPoint(centre)) return scheduleOnRN(onRemove);
      moveTag(centre);
      dragCentre.set(null);
    });
  const tapGesture = Gesture.Tap().onStart(() => scheduleOnRN(switchStyle));

  const tagStyle = useAnimatedStyle(() => {
    const draggedCentre = dragCentre.get();
    const centre = draggedCentre ?? computeTagCentre(position.get(), size, layout);
    const dragScale = isOverRemovalPoint(centre) ? REMOVAL_SCALE : DRAG_SCALE;
    return {
      opacity: size.width > 0 ? 1 : 0,
      transform: [
        { translateX: centre.x - size.width / 2 },
        { translateY: centre.y - size.height / 2 },
        { scale: withTiming(draggedCentre ? dragScale : 1, { duration: durations.fast }) },
      ],
    };
  });

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
      <Animated.View onLayout={onLayout} style={[{ position: 'absolute', left: 0, top: 0 }, tagStyle]}>
        <View
          accessible
          role="button"
          aria-label={`Tag @${tag.handle}, ${tag.style}`}
          accessibilityActions={accessibilityActions}
          onAccessibilityAction={handleAccessibilityAction}
        >
          <StoryTagLabel tag={tag} />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}
