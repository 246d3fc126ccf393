import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useThemeColors } from '@/theme';

/** Returns a pull-to-refresh control that spins until `onRefresh` settles, or undefined without `onRefresh`. */
export function useRefreshControl(onRefresh?: () => unknown) {
  const colors = useThemeColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const startRefresh = () => {
    setIsRefreshing(true);
    void Promise.resolve(onRefresh()).finally(() => setIsRefreshing(false));
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
