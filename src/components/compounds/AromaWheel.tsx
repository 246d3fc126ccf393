import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';

import { Text } from '@/components/ui';
import type { Terpene } from '@/dtos';
import { useWheelRotation } from '@/hooks/knowledge/use-wheel-rotation';
import { aromaColors, fontFamilies, layout, shadows, useThemeColors } from '@/theme';
import { createRingSegmentPath } from '@/utils/arc-geometry';
import { capitalise } from '@/utils/capitalise';
import { getShortestTurn } from '@/utils/knowledge/wheel-rotation';

const MAX_SIZE = 380;
/** An SVG arc cannot span the full circle that a single terpene would take. */
const MAX_SWEEP_ANGLE = 359;
// In the units of the view box, which is scaled to the wheel's size.
const RAISED_RADIUS = 179;
const OUTER_RADIUS = 168;
const INNER_RADIUS = 70;
const HUB_RADIUS = 63;
const LABEL_RADIUS = (INNER_RADIUS + OUTER_RADIUS) / 2;
const LABEL_FONT_SIZE = 12;
/** A longer name gets a smaller font. */
const MAX_LABEL_LENGTH = 13;
const VIEW_BOX = [-RAISED_RADIUS, -RAISED_RADIUS, 2 * RAISED_RADIUS, 2 * RAISED_RADIUS].join(' ');

interface SegmentProps {
  terpene: Terpene;
  angle: number;
  sweepAngle: number;
  /** The angle of the segment that is at the top. */
  topAngle: number;
}

function Segment({ terpene, angle, sweepAngle, topAngle }: SegmentProps) {
  const colors = useThemeColors();
  const isAtTop = angle === topAngle;
  // Labels on the left half read inwards, so that none is upside down.
  const labelRotation = getShortestTurn(topAngle, angle) < 0 ? 90 : -90;
  const path = createRingSegmentPath({
    innerRadius: INNER_RADIUS,
    outerRadius: isAtTop ? RAISED_RADIUS : OUTER_RADIUS,
    startAngle: -sweepAngle / 2,
    endAngle: sweepAngle / 2,
  });

  return (
    <G transform={`rotate(${angle})`}>
      <Path d={path} fill={aromaColors[terpene.aromaSegment]} stroke={colors.background} strokeWidth={2.5} />
      <G transform={`translate(0 ${-LABEL_RADIUS}) rotate(${labelRotation})`}>
        <SvgText
          y={LABEL_FONT_SIZE / 3}
          textAnchor="middle"
          fill={colors.ink}
          fontFamily={isAtTop ? fontFamilies.bold : fontFamilies.medium}
          fontSize={LABEL_FONT_SIZE * Math.min(1, MAX_LABEL_LENGTH / terpene.name.length)}
        >
          {terpene.name}
        </SvgText>
      </G>
    </G>
  );
}

interface AromaWheelProps {
  /** At least one terpene, in clockwise order. */
  terpenes: Terpene[];
  selected: Terpene;
  onSelect: (terpeneId: string) => void;
}

/** A ring of terpenes that spins with a drag; screen readers adjust it like a slider. */
export function AromaWheel({ terpenes, selected, onSelect }: AromaWheelProps) {
  const size = Math.min(useWindowDimensions().width - 2 * layout.screenPadding, MAX_SIZE);
  const scale = size / (2 * RAISED_RADIUS);
  const hubSize = 2 * HUB_RADIUS * scale;
  const segmentCount = terpenes.length;
  const sweepAngle = Math.min(360 / segmentCount, MAX_SWEEP_ANGLE);
  const selectedIndex = terpenes.indexOf(selected);
  const selectIndex = (index: number) => onSelect(terpenes[(index + segmentCount) % segmentCount].id);
  const { gesture, rotationStyle, topIndex } = useWheelRotation({
    radius: size / 2,
    innerRadius: INNER_RADIUS * scale,
    segmentCount,
    selectedIndex,
    onSelect: selectIndex,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label="Aroma wheel"
        aria-valuemin={1}
        aria-valuemax={segmentCount}
        aria-valuenow={selectedIndex + 1}
        aria-valuetext={selected.name}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        className="items-center justify-center self-center overflow-hidden"
        style={{ width: size, height: size }}
      >
        <Animated.View aria-hidden style={[{ position: 'absolute' }, rotationStyle]}>
          <Svg width={size} height={size} viewBox={VIEW_BOX}>
            {terpenes.map((terpene, index) => (
              <Segment
                key={terpene.id}
                terpene={terpene}
                angle={index * sweepAngle}
                sweepAngle={sweepAngle}
                topAngle={topIndex * sweepAngle}
              />
            ))}
          </Svg>
        </Animated.View>
        <View
          className="items-center justify-center rounded-full bg-surface px-1"
          style={[shadows.card, { width: hubSize, height: hubSize }]}
        >
          <Text variant="caption" color="foreground-muted" allowFontScaling={false}>
            {capitalise(terpenes[topIndex].aromaSegment)}
          </Text>
          <Text
            numberOfLines={1}
            adjustsFontSizeToFit
            allowFontScaling={false}
            className="font-bold"
            style={{ fontSize: 15 * scale }}
          >
            {terpenes[topIndex].name}
          </Text>
        </View>
      </View>
    </GestureDetector>
  );
}
