const XP_PER_LEVEL_SQUARED = 50;

/** Returns the XP at which `level` ends, and how far `xp` has come since it began, from 0 to 1. */
export function calculateLevelProgress({ xp, level }: { xp: number; level: number }) {
  const startXp = XP_PER_LEVEL_SQUARED * (level - 1) ** 2;
  const nextLevelXp = XP_PER_LEVEL_SQUARED * level ** 2;
  return { nextLevelXp, progress: (xp - startXp) / (nextLevelXp - startXp) };
}
