import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useEffect, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { useBottomInset } from '@/hooks/use-bottom-inset';
import { setPlusButtonHidden } from '@/stores/plus-button.store';
import { layout } from '@/theme';

const MIN_SCROLL_DISTANCE = 24;
const FLOATING_CONTROLS_HEIGHT = layout.tabBarHeight + layout.gap + layout.plusButtonSize;

/** Returns a scroll view's end padding and, inside a tab, hides the plus button while it scrolls down. */
export function useTabBarScroll() {
  const isInsideTab = useContext(BottomTabBarHeightContext) !== undefined;
  const endPadding = useBottomInset() + layout.gap + (isInsideTab ? FLOATING_CONTROLS_HEIGHT : 0);
  const previousOffset = useRef(0);

  // The list that replaces this one may be too short to scroll the button back into view.
  useEffect(() => () => setPlusButtonHidden(false), []);

  const handleScroll = (event: NativeSyntheticEvent<NativeScrollEvent>) => {
    // The offset is negative during pull to refresh, and its rebound must not count as scrolling down.
    const offset = Math.max(event.nativeEvent.contentOffset.y, 0);
    const distance = offset - previousOffset.current;
    if (!isInsideTab || Math.abs(distance) < MIN_SCROLL_DISTANCE) return;
    previousOffset.current = offset;
    setPlusButtonHidden(distance > 0);
  };

  return { endPadding, handleScroll };
}
