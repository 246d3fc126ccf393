import { LinearGradient } from 'expo-linear-gradient';

import { mergeClasses, useThemeColors } from '@/theme';

/** Darkens one edge of its parent's picture, so that `on-picture` text and the status bar stay legible. */
export function Scrim({ edge = 'bottom', className }: { edge?: 'top' | 'bottom'; className?: string }) {
  const { scrim } = useThemeColors();
  const transparentColor = `${scrim}00`;
  return (
    <LinearGradient
      colors={edge === 'top' ? [`${scrim}99`, transparentColor] : [transparentColor, `${scrim}CC`]}
      className={mergeClasses(
        'pointer-events-none absolute inset-x-0 h-2/3',
        edge === 'top' ? 'top-0' : 'bottom-0',
        className,
      )}
    />
  );
}
