import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { mergeClasses } from '@/theme';

/** A screen's background, with its content below the status bar. */
export function Screen({ className, ...props }: Omit<ViewProps, 'style'>) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className={mergeClasses('flex-1 bg-background', className)}
      style={{ paddingTop: insets.top }}
      {...props}
    />
  );
}
