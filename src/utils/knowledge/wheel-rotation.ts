// Angles are in degrees, clockwise from 12 o'clock. At rotation 0, segment 0 is centred at the top.

const FULL_TURN = 360;

/** Returns the angle of the point (`x`, `y`) around the origin. */
export function getPointAngle(x: number, y: number): number {
  'worklet';
  return (Math.atan2(x, -y) * 180) / Math.PI;
}

/** Returns the shortest signed turn from `fromAngle` to `toAngle`. */
export function getShortestTurn(fromAngle: number, toAngle: number): number {
  'worklet';
  const turn = toAngle - fromAngle;
  return turn - FULL_TURN * Math.round(turn / FULL_TURN);
}

/** Returns the index of the segment that lies at `angle` when the wheel is turned by `rotation`. */
export function getSegmentIndex(angle: number, rotation: number, segmentCount: number): number {
  'worklet';
  const stepCount = Math.round(((angle - rotation) * segmentCount) / FULL_TURN);
  return ((stepCount % segmentCount) + segmentCount) % segmentCount;
}

/** Returns the rotation nearest to `rotation` that centres the segment at `index` at the top. */
export function getSnapRotation(index: number, rotation: number, segmentCount: number): number {
  'worklet';
  return rotation + getShortestTurn(rotation, (-index * FULL_TURN) / segmentCount);
}
