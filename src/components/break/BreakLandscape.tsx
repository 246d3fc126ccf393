import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useThemeColors } from '@/theme';

const WIDTH = 360;
const HEIGHT = 190;
const ORBIT = { centerX: 180, centerY: 160, radiusX: 140, radiusY: 114 };
const ORBIT_PATH = `M${ORBIT.centerX - ORBIT.radiusX} ${ORBIT.centerY}a${ORBIT.radiusX} ${ORBIT.radiusY} 0 0 1 ${2 * ORBIT.radiusX} 0`;
// In radians. It keeps the sun above the hills at both ends of its orbit.
const MIN_ELEVATION = 0.5;

const SUN_RINGS = [
  { r: 42, opacity: 0.1 },
  { r: 31, opacity: 0.2 },
  { r: 21, opacity: 1 },
];
const HILLS = [
  { d: 'M0 128C48 104 92 112 140 130S250 100 300 112S344 122 360 118V190H0Z', opacity: 0.22 },
  { d: 'M0 150C50 158 96 128 160 138S280 164 360 136V190H0Z', opacity: 0.45 },
  { d: 'M0 160C60 140 120 170 200 166S310 150 360 162V190H0Z', opacity: 0.75 },
];
const FOREGROUND_PATH = 'M-2 182C90 166 170 192 250 184S330 174 362 180V192H-2Z';

/** Hills under a sun that travels from left to right as `progress` goes from 0 to 1. */
export function BreakLandscape({ progress }: { progress: number }) {
  const colors = useThemeColors();
  const skyId = useId();
  const angle = MIN_ELEVATION + progress * (Math.PI - 2 * MIN_ELEVATION);
  const sunX = ORBIT.centerX - ORBIT.radiusX * Math.cos(angle);
  const sunY = ORBIT.centerY - ORBIT.radiusY * Math.sin(angle);

  return (
    <View
      aria-hidden
      style={{ aspectRatio: WIDTH / HEIGHT }}
      className="w-full overflow-hidden rounded-t-card"
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT - 1}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Defs>
          <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors['primary-soft']} />
            <Stop offset="0.65" stopColor={colors['accent-soft']} />
          </LinearGradient>
        </Defs>
        <Rect width={WIDTH} height={HEIGHT} fill={`url(#${skyId})`} />
        <Path
          d={ORBIT_PATH}
          fill="none"
          stroke={colors.primary}
          strokeOpacity={0.4}
          strokeWidth={2}
          strokeDasharray="0.1 9"
          strokeLinecap="round"
        />
        {SUN_RINGS.map((ring) => (
          <Circle key={ring.r} cx={sunX} cy={sunY} fill={colors.amber} {...ring} />
        ))}
        {HILLS.map((hill) => (
          <G key={hill.d}>
            <Path d={hill.d} fill={colors.surface} />
            <Path {...hill} fill={colors.primary} />
          </G>
        ))}
        <Path d={FOREGROUND_PATH} fill={colors.surface} />
      </Svg>
    </View>
  );
}
