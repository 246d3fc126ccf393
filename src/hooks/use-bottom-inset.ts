import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '@/theme';

/** Returns the distance in px that bottom-anchored controls keep from the screen's edge. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, layout.screenPadding);
}
