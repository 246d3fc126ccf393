import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import { mergeClasses, useThemeColors } from '@/theme';
import { getInitials } from '@/utils/text';

import { RemoteImage } from './RemoteImage';
import { Text } from './Text';

const RING_WIDTH = 2.5;
const INITIALS_SIZE_RATIO = 0.36;

interface AvatarProps {
  name: string;
  url?: string;
  /** The outer diameter in px, including the ring. */
  size?: number;
  /** The story ring: a gradient while a story is unseen, neutral afterwards. */
  ring?: 'unseen' | 'seen';
  /** In px; the default draws a circle. */
  radius?: number;
  className?: string;
}

/** A decorative round picture that falls back to the initials of `name`. */
export function Avatar({ name, url, size = 44, radius = size / 2, ring, className }: AvatarProps) {
  const colors = useThemeColors();
  const dimensions = { width: size, height: size, borderRadius: radius };

  if (ring) {
    return (
      <LinearGradient
        colors={ring === 'unseen' ? [colors.accent, colors.amber] : [colors.border, colors.border]}
        start={{ x: 1, y: 0 }}
        end={{ x: 0, y: 1 }}
        className={mergeClasses('items-center justify-center overflow-hidden', className)}
        style={dimensions}
      >
        <View className="bg-background" style={{ padding: RING_WIDTH, borderRadius: radius - RING_WIDTH }}>
          <Avatar name={name} url={url} size={size - RING_WIDTH * 4} radius={radius - RING_WIDTH * 2} />
        </View>
      </LinearGradient>
    );
  }

  return (
    <View
      aria-hidden
      className={mergeClasses('items-center justify-center overflow-hidden bg-primary-soft', className)}
      style={dimensions}
    >
      {url ? (
        <RemoteImage url={url} className="h-full w-full" />
      ) : (
        <Text
          variant="bodyStrong"
          color="primary"
          allowFontScaling={false}
          style={{ fontSize: size * INITIALS_SIZE_RATIO, lineHeight: size / 2 }}
        >
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
}
