import { View } from 'react-native';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';

import type { AromaSegment } from '@/dtos';
import { aromaColors, fontFamilies, useThemeColors } from '@/theme';
import { createRingSegmentPath, getPolarPoint } from '@/utils/arc-geometry';
import { capitalise } from '@/utils/capitalise';
import { formatCount } from '@/utils/format';

const VIEW_BOX = '-150 -150 300 300';
const INNER_RADIUS = 48;
const LABEL_RADIUS = 80;
const MIN_OUTER_RADIUS = 108;
const MAX_OUTER_RADIUS = 140;
// A stroke of the fill's color rounds a petal's corners; the offset from the center keeps the petals apart.
const CORNER_STROKE_WIDTH = 6;
const PETAL_OFFSET = 10;

export interface AromaSummary {
  aroma: AromaSegment;
  entryCount: number;
  meanMood?: number;
}

interface PetalProps extends AromaSummary {
  startAngle: number;
  endAngle: number;
  /** The entry count relative to the largest, from 0 to 1. */
  share: number;
}

function Petal({ aroma, entryCount, startAngle, endAngle, share }: PetalProps) {
  const colors = useThemeColors();
  const [fill, textColor] =
    entryCount > 0 ? [aromaColors[aroma], colors.ink] : [colors['surface-muted'], colors['foreground-muted']];
  const middleAngle = (startAngle + endAngle) / 2;
  const offset = getPolarPoint(PETAL_OFFSET, middleAngle);
  const label = getPolarPoint(
    LABEL_RADIUS + (share * (MAX_OUTER_RADIUS - MIN_OUTER_RADIUS)) / 2,
    middleAngle,
  );
  const path = createRingSegmentPath({
    startAngle,
    endAngle,
    innerRadius: INNER_RADIUS - PETAL_OFFSET,
    outerRadius: MIN_OUTER_RADIUS + share * (MAX_OUTER_RADIUS - MIN_OUTER_RADIUS) - CORNER_STROKE_WIDTH,
  });
  const textProps = { x: label.x, fill: textColor, textAnchor: 'middle' } as const;

  return (
    <G>
      <Path
        d={path}
        transform={`translate(${offset.x.toFixed(2)} ${offset.y.toFixed(2)})`}
        fill={fill}
        stroke={fill}
        strokeWidth={CORNER_STROKE_WIDTH}
        strokeLinejoin="round"
      />
      <SvgText {...textProps} y={label.y - 1} fontSize={17} fontFamily={fontFamilies.bold}>
        {formatCount(entryCount)}
      </SvgText>
      <SvgText {...textProps} y={label.y + 14} fontSize={12} fontFamily={fontFamilies.semibold}>
        {capitalise(aroma)}
      </SvgText>
    </G>
  );
}

/** One petal per aroma family, which grows with its entry count. The rows below it carry the same figures for screen readers. */
export function PersonalAromaWheel({
  summaries,
  entryCount,
}: {
  summaries: AromaSummary[];
  entryCount: number;
}) {
  const colors = useThemeColors();
  const largestCount = Math.max(1, ...summaries.map((summary) => summary.entryCount));
  const petalAngle = 360 / summaries.length;

  return (
    <View aria-hidden className="aspect-square w-full max-w-[290px] self-center">
      <Svg viewBox={VIEW_BOX} width="100%" height="100%">
        {summaries.map((summary, index) => (
          <Petal
            key={summary.aroma}
            {...summary}
            startAngle={index * petalAngle}
            endAngle={(index + 1) * petalAngle}
            share={summary.entryCount / largestCount}
          />
        ))}
        <SvgText
          y={2}
          textAnchor="middle"
          fill={colors.foreground}
          fontSize={22}
          fontFamily={fontFamilies.bold}
        >
          {formatCount(entryCount)}
        </SvgText>
        <SvgText
          y={18}
          textAnchor="middle"
          fill={colors['foreground-muted']}
          fontSize={12}
          fontFamily={fontFamilies.medium}
        >
          {entryCount === 1 ? 'entry' : 'entries'}
        </SvgText>
      </Svg>
    </View>
  );
}
