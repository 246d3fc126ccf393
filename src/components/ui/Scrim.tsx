import { LinearGradient } from 'expo-linear-gradient';

import { mergeClasses, useThemeColors } from '@/theme';

/** Each gradient's alpha values from top to bottom. `header` stays dark behind text below the status bar. */
const edgeAlphas = {
  top: ['99', '00'],
  header: ['A6', '8C', '00'],
  bottom: ['00', 'CC'],
} as const;

/** Darkens one edge of its parent's picture, so that `on-picture` text and the status bar stay legible. */
export function Scrim({
  edge = 'bottom',
  className,
}: {
  edge?: keyof typeof edgeAlphas;
  className?: string;
}) {
  const { scrim } = useThemeColors();
  const [firstColor, secondColor, ...otherColors] = edgeAlphas[edge].map((alpha) => `${scrim}${alpha}`);
  return (
    <LinearGradient
      colors={[firstColor, secondColor, ...otherColors]}
      className={mergeClasses(
        'pointer-events-none absolute inset-x-0 h-2/3',
        edge === 'bottom' ? 'bottom-0' : 'top-0',
        className,
      )}
    />
  );
}
