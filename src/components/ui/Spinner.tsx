import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';

import { useThemeColors, type ColorToken } from '@/theme';

interface SpinnerProps extends ActivityIndicatorProps {
  color?: ColorToken;
}

/** The platform's activity indicator in a theme color. */
export function Spinner({ color = 'primary', ...props }: SpinnerProps) {
  const colors = useThemeColors();
  return <ActivityIndicator aria-label="Loading" color={colors[color]} {...props} />;
}
