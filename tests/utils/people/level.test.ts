import { calculateLevelProgress } from '@/utils/people/level';

it.each([
  { xp: 0, level: 1, nextLevelXp: 50, progress: 0 },
  { xp: 50, level: 2, nextLevelXp: 200, progress: 0 },
  { xp: 625, level: 4, nextLevelXp: 800, progress: 0.5 },
])('puts $xp XP at $progress of the way to $nextLevelXp', ({ xp, level, ...expected }) => {
  expect(calculateLevelProgress({ xp, level })).toEqual(expected);
});
