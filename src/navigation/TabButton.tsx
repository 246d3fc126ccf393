import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { CountBadge, formatBadgeLabel, Icon, Text } from '@/components/ui';
import { durations } from '@/theme';

import type { TabDefinition } from './tabs';

interface TabButtonProps {
  tab: TabDefinition;
  width: number;
  isActive: boolean;
  badgeCount?: number;
  onPress: () => void;
}

/** One tab of the capsule; it shows its label only while active. */
export function TabButton({ tab, width, isActive, badgeCount = 0, onPress }: TabButtonProps) {
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(width, { duration: durations.standard }) }));

  return (
    <Animated.View style={widthStyle}>
      <Pressable
        role="tab"
        aria-label={formatBadgeLabel(tab.label, badgeCount)}
        aria-selected={isActive}
        onPress={onPress}
        className="flex-1 flex-row items-center justify-center gap-1.5 active:opacity-60"
      >
        <View>
          <Icon icon={tab.icon} color={isActive ? 'on-primary' : 'foreground-muted'} />
          {!isActive && <CountBadge count={badgeCount} className="absolute -top-2 left-2.5" />}
        </View>
        {isActive && (
          <Text
            variant="smallStrong"
            color="on-primary"
            numberOfLines={1}
            ellipsizeMode="clip"
            maxFontSizeMultiplier={1.15}
            className="shrink"
          >
            {tab.label}
          </Text>
        )}
      </Pressable>
    </Animated.View>
  );
}
