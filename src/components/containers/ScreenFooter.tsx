import { View, type ViewProps } from 'react-native';

import { useBottomInset } from '@/hooks/use-bottom-inset';

/** Holds a screen's main actions above the home indicator. */
export function ScreenFooter(props: Pick<ViewProps, 'children' | 'onLayout'>) {
  const paddingBottom = useBottomInset();
  return <View className="gap-3 bg-background px-4 pt-3" style={{ paddingBottom }} {...props} />;
}
