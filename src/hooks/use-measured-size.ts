import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/utils/media/zoom';

/** Returns the last non-empty size of the view that receives `onLayout`; a covered screen can measure as empty. */
export function useMeasuredSize(initialSize: Size) {
  const [size, setSize] = useState(initialSize);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  return { size, onLayout };
}
