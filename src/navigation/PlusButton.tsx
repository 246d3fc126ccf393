import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon } from '@/components/ui';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { usePlusButtonStore } from '@/stores/plus-button.store';
import { durations, layout, shadows } from '@/theme';

import { PlusMenu } from './PlusMenu';

const HIDDEN_OFFSET = layout.plusButtonSize * 2;

/** The floating button that opens the plus menu; it slides off screen while a list scrolls down. */
export function PlusButton() {
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const isHidden = usePlusButtonStore((state) => state.isHidden);
  const bottom = useBottomInset() + layout.tabBarHeight + layout.gap;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isHidden ? HIDDEN_OFFSET : 0, { duration: durations.standard }) }],
  }));

  return (
    <>
      <Animated.View style={[{ position: 'absolute', right: 20, bottom }, slideStyle]}>
        <Pressable
          role="button"
          aria-label="Create"
          className="items-center justify-center rounded-full bg-accent active:opacity-80"
          style={{ width: layout.plusButtonSize, height: layout.plusButtonSize, ...shadows.floating }}
          onPress={() => setIsMenuVisible(true)}
        >
          <Icon icon={Plus} size={28} color="on-accent" />
        </Pressable>
      </Animated.View>
      <PlusMenu visible={isMenuVisible} onClose={() => setIsMenuVisible(false)} />
    </>
  );
}
