import { ActivityIndicator, View, type ViewProps } from 'react-native';

import { useThemeColors, type ColorToken } from '@/theme';

interface SpinnerProps extends ViewProps {
  color?: ColorToken;
  size?: 'small' | 'large';
}

/** The platform's activity indicator in a theme color. It ignores `aria-*` props, so a View carries them. */
export function Spinner({ color = 'primary', size, ...props }: SpinnerProps) {
  const colors = useThemeColors();
  return (
    <View accessible role="progressbar" aria-label="Loading" {...props}>
      <ActivityIndicator aria-hidden size={size} color={colors[color]} />
    </View>
  );
}
