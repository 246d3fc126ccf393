/** A part of a ring around the origin. Angles are in degrees, clockwise from the top. */
interface RingSegment {
  innerRadius: number;
  outerRadius: number;
  startAngle: number;
  endAngle: number;
}

/** Returns the point at `radius` from the origin and `angle` degrees clockwise from the top. */
export function getPolarPoint(radius: number, angle: number): { x: number; y: number } {
  const radians = (angle * Math.PI) / 180;
  return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians) };
}

function formatPoint(radius: number, angle: number): string {
  const { x, y } = getPolarPoint(radius, angle);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** Returns the SVG path of a ring segment that spans less than 360 degrees. */
export function createRingSegmentPath({
  innerRadius,
  outerRadius,
  startAngle,
  endAngle,
}: RingSegment): string {
  const largeArcFlag = endAngle - startAngle > 180 ? 1 : 0;
  return [
    `M ${formatPoint(outerRadius, startAngle)}`,
    `A ${outerRadius} ${outerRadius} 0 ${largeArcFlag} 1 ${formatPoint(outerRadius, endAngle)}`,
    `L ${formatPoint(innerRadius, endAngle)}`,
    `A ${innerRadius} ${innerRadius} 0 ${largeArcFlag} 0 ${formatPoint(innerRadius, startAngle)}`,
    'Z',
  ].join(' ');
}
