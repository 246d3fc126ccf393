import { ScrollView, View } from 'react-native';

import { useTabBarScroll } from '@/hooks/navigation/use-tab-bar-scroll';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import { layout } from '@/theme';

import { Screen } from './Screen';
import type { ScreenSlots } from './screen-slots';
import { ScreenFooter } from './ScreenFooter';

interface ScrollScreenProps extends ScreenSlots {
  /** Enables pull to refresh, which spins until the returned promise settles. */
  onRefresh?: () => unknown;
}

/** A screen of padded, scrolling content. */
export function ScrollScreen({ header, footer, onRefresh, children }: ScrollScreenProps) {
  const { endPadding, handleScroll } = useTabBarScroll();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <Screen>
      {header}
      <ScrollView
        contentContainerStyle={{ flexGrow: 1 }}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        scrollEventThrottle={32}
        onScroll={handleScroll}
      >
        <View className="grow gap-3 px-4 pt-1" style={{ paddingBottom: footer ? layout.gap : endPadding }}>
          {children}
        </View>
      </ScrollView>
      {!!footer && <ScreenFooter>{footer}</ScreenFooter>}
    </Screen>
  );
}
