import Heart from 'lucide-react-native/icons/heart';
import { Pressable } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '@/components/ui';

interface LikeButtonProps {
  liked: boolean;
  color: 'foreground' | 'on-picture';
  onChange: (liked: boolean) => void;
}

/** A heart that springs when it is pressed. */
export function LikeButton({ liked, color, onChange }: LikeButtonProps) {
  const scale = useSharedValue(1);
  const heartStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function toggleLike() {
    scale.set(
      withSequence(withTiming(0.7, { duration: 70 }), withSpring(1, { duration: 400, dampingRatio: 0.35 })),
    );
    onChange(!liked);
  }

  return (
    <Pressable
      role="button"
      aria-label={liked ? 'Unlike' : 'Like'}
      onPress={toggleLike}
      className="h-11 w-11 items-center justify-center active:opacity-60"
    >
      <Animated.View style={heartStyle}>
        <Icon icon={Heart} size={24} color={liked ? 'like' : color} filled={liked} />
      </Animated.View>
    </Pressable>
  );
}
