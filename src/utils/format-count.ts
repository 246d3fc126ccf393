/** Formats `count` for a narrow label: "999", "1.2k", "12k", "1.2m". It never rounds up. */
export function formatCompactCount(count: number): string {
  if (count < 1000) return String(count);
  const [unit, suffix] = count < 1_000_000 ? [1000, 'k'] : [1_000_000, 'm'];
  const value = count < unit * 10 ? Math.floor((count * 10) / unit) / 10 : Math.floor(count / unit);
  return `${value}${suffix}`;
}
