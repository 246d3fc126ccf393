import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durations, mergeClasses } from '@/theme';

const THUMB_TRAVEL = 20;

/** The track and thumb of a `SwitchRow`, whose whole row is the control. */
export function Switch({ value }: { value: boolean }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durations.fast }) }],
  }));

  return (
    <View
      className={mergeClasses(
        'h-7 w-12 items-start rounded-full p-[3px]',
        value ? 'bg-primary' : 'bg-border',
      )}
    >
      <Animated.View style={thumbStyle}>
        <View
          className={mergeClasses(
            'h-[22px] w-[22px] rounded-full',
            value ? 'bg-on-primary' : 'bg-on-picture',
          )}
        />
      </Animated.View>
    </View>
  );
}
