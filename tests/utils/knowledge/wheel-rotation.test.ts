import { getSegmentIndex, getShortestTurn, getSnapRotation } from '@/utils/knowledge/wheel-rotation';

it('measures a drag across the bottom of the wheel as a short turn', () => {
  expect(getShortestTurn(170, -170)).toBe(20);
});

it('finds the last segment at the top after a clockwise turn by one segment', () => {
  expect(getSegmentIndex(0, 720 + 90, 4)).toBe(3);
});

it('snaps without unwinding earlier turns', () => {
  expect(getSnapRotation(1, 700, 4)).toBe(630);
});
