import { LinearGradient } from 'expo-linear-gradient';
import Store from 'lucide-react-native/icons/store';
import { View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import type { StoryTag } from '@/dtos';
import { storyTagGradients } from '@/theme';

const MAX_FONT_SCALE = 1.3;

/** A tag's handle on its light, dark or coloured fill, padded to a 44 px touch target. */
export function StoryTagLabel({ tag }: { tag: StoryTag }) {
  const color = tag.style === 'light' ? 'ink' : 'on-picture';
  return (
    <View className="max-w-[300px] py-[3px]">
      <LinearGradient
        colors={storyTagGradients[tag.style]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        className="flex-row items-center gap-1.5 overflow-hidden rounded-xl px-3.5 py-2"
      >
        {tag.targetType === 'brand' && <Icon icon={Store} size={16} color={color} />}
        <Text
          variant="bodyStrong"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className="shrink font-bold"
        >
          @{tag.handle}
        </Text>
      </LinearGradient>
    </View>
  );
}
