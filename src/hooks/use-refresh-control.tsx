import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useThemeColors } from '@/theme';
import { useIsOnline } from './use-is-online';

/** Returns a pull-to-refresh control that spins until `onRefresh` settles, or undefined without `onRefresh`. */
export function useRefreshControl(onRefresh?: () => unknown) {
  const colors = useThemeColors();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const startRefresh = () => {
    setIsRefreshing(true);
    void Promise.resolve(onRefresh()).finally(() => setIsRefreshing(false));
  };

  return (
    <RefreshControl
      // An offline query pauses instead of settling.
      refreshing={isRefreshing && isOnline}
      onRefresh={startRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
