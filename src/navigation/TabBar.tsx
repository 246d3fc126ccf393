import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useTabBadgeStore } from '@/stores/tab-badge.store';
import { durations, layout, shadows, useThemeColors } from '@/theme';

import { PlusButton } from './PlusButton';
import { calculateTabWidths } from './tab-widths';
import { TabButton } from './TabButton';
import { tabs, type TabDefinition } from './tabs';

const MAX_CAPSULE_WIDTH = 440;
// The capsule's border and padding on one side.
const CAPSULE_INSET = 6;

const tabsByRouteName: Record<string, TabDefinition> = tabs;

/** The floating tab capsule, with a pill that slides to the active tab, and the plus button above it. */
export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const badgeCounts = useTabBadgeStore();
  const bottom = useBottomInset();
  const { background } = useThemeColors();
  const width = Math.min(useWindowDimensions().width - layout.screenPadding * 2, MAX_CAPSULE_WIDTH);
  const { activeWidth, inactiveWidth } = calculateTabWidths(width - CAPSULE_INSET * 2, state.routes.length);
  const pillOffset = state.index * inactiveWidth;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(pillOffset, { duration: durations.standard }) }],
  }));

  const selectTab = (route: { key: string; name: string }) => {
    // useScrollToTop listens for this event.
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name);
  };

  return (
    <>
      {/* Fades the content out, so that no half line of it shows below the capsule. */}
      <LinearGradient
        colors={[`${background}00`, `${background}E6`, background]}
        locations={[0, 0.5, 0.8]}
        className="pointer-events-none absolute inset-x-0 bottom-0"
        style={{ height: bottom + layout.tabBarHeight + layout.gap }}
      />
      <PlusButton />
      <View
        className="absolute self-center rounded-full border border-border bg-surface p-[5px]"
        style={{ bottom, width, height: layout.tabBarHeight, ...shadows.floating }}
      >
        <View role="tablist" className="flex-1 flex-row">
          <Animated.View style={[{ position: 'absolute', height: '100%', width: activeWidth }, slideStyle]}>
            <View className="flex-1 rounded-full bg-primary" />
          </Animated.View>
          {state.routes.map((route, index) => (
            <TabButton
              key={route.key}
              tab={tabsByRouteName[route.name]}
              badgeCount={badgeCounts[route.name]}
              isActive={index === state.index}
              width={index === state.index ? activeWidth : inactiveWidth}
              onPress={() => selectTab(route)}
            />
          ))}
        </View>
      </View>
    </>
  );
}
