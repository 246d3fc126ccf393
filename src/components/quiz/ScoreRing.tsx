import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { IconBadge } from '@/components/ui';
import type { QuizResult } from '@/dtos';
import { useThemeColors } from '@/theme';
import { createRingSegmentPath } from '@/utils/arc-geometry';

const SIZE = 148;
const STROKE_WIDTH = 10;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const GAP_ANGLE = 14;
const VIEW_BOX = [-SIZE / 2, -SIZE / 2, SIZE, SIZE].join(' ');

/** A ring around `icon` with one segment per result, filled for a correct one. */
export function ScoreRing({ results, icon }: { results: QuizResult[]; icon: LucideIcon }) {
  const colors = useThemeColors();
  const sweepAngle = 360 / results.length;

  return (
    <View aria-hidden className="items-center justify-center">
      <Svg width={SIZE} height={SIZE} viewBox={VIEW_BOX}>
        {results.map(({ correct }, index) => (
          <Path
            key={index}
            d={createRingSegmentPath({
              innerRadius: RADIUS,
              outerRadius: RADIUS,
              startAngle: index * sweepAngle + GAP_ANGLE / 2,
              endAngle: (index + 1) * sweepAngle - GAP_ANGLE / 2,
            })}
            fill="none"
            stroke={correct ? colors.primary : colors.border}
            strokeWidth={STROKE_WIDTH}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
      <IconBadge icon={icon} tone="accent" size={104} className="absolute" />
    </View>
  );
}
