import { getBreakProgress } from '@/utils/break-progress';

const pause = { socialPausedAt: '2027-01-04T20:00:01Z', socialPausedUntil: '2027-01-11T20:00:00Z' };

it.each([
  ['2027-01-04T19:59:00Z', 1],
  ['2027-01-05T20:00:00Z', 1],
  ['2027-01-05T20:00:01Z', 2],
  ['2027-01-11T19:59:59Z', 7],
])('counts %s as day %i of 7', (now, dayNumber) => {
  expect(getBreakProgress(pause, Date.parse(now))).toMatchObject({ dayNumber, dayCount: 7 });
});

it('returns null once the break is over', () => {
  expect(getBreakProgress(pause, Date.parse(pause.socialPausedUntil))).toBeNull();
});

it('does not count the extra hour of a clock change as a day', () => {
  const autumnPause = { socialPausedAt: '2027-10-30T10:00:00Z', socialPausedUntil: '2027-11-02T11:00:00Z' };

  expect(getBreakProgress(autumnPause, Date.parse('2027-11-02T10:30:00Z'))).toMatchObject({
    dayNumber: 3,
    dayCount: 3,
  });
});
