/** How far a finger moves, in px, before a full-screen viewer treats the touch as a swipe. */
export const SWIPE_ACTIVATION_DISTANCE = 12;

const DISMISS_DISTANCE = 140;
// A release counts as the position that its velocity would reach after this time.
const PROJECTION_SECONDS = 0.2;

/** Returns the page on which a swipe settles, at most one from `startIndex`. `position` and `velocity` are in pages. */
export function findSwipeTargetIndex(
  position: number,
  velocity: number,
  startIndex: number,
  lastIndex: number,
): number {
  'worklet';
  const projectedIndex = Math.round(position - velocity * PROJECTION_SECONDS);
  return Math.min(Math.max(projectedIndex, startIndex - 1, 0), startIndex + 1, lastIndex);
}

/** Tests whether a downward swipe was long or fast enough to close a viewer. */
export function isDismissSwipe({
  translationY,
  velocityY,
}: {
  translationY: number;
  velocityY: number;
}): boolean {
  'worklet';
  return translationY + velocityY * PROJECTION_SECONDS > DISMISS_DISTANCE;
}
