import Heart from 'lucide-react-native/icons/heart';
import { Pressable } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '@/components/ui';
import { useDoublePress } from '@/hooks/post/use-double-press';

interface DoubleTapLikeProps {
  label: string;
  onOpen: () => void;
  onLike: () => void;
}

/** Covers a picture: one tap calls `onOpen`, and two call `onLike` and show a springing heart. */
export function DoubleTapLike({ label, onOpen, onLike }: DoubleTapLikeProps) {
  const scale = useSharedValue(0);
  const heartStyle = useAnimatedStyle(() => ({
    opacity: Math.min(scale.get(), 1),
    transform: [{ scale: scale.get() }],
  }));

  function likeWithHeart() {
    scale.set(
      withSequence(
        withSpring(1, { duration: 350, dampingRatio: 0.45 }),
        withDelay(150, withTiming(0, { duration: 160 })),
      ),
    );
    onLike();
  }

  const handlePress = useDoublePress({ onSinglePress: onOpen, onDoublePress: likeWithHeart });

  return (
    <Pressable
      role="img"
      aria-label={label}
      accessibilityHint="Opens full screen"
      onPress={handlePress}
      className="absolute inset-0 items-center justify-center"
    >
      <Animated.View style={heartStyle}>
        <Icon icon={Heart} size={96} color="on-picture" filled />
      </Animated.View>
    </Pressable>
  );
}
