import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A FlashList cell that passes a late layout event to its current `onLayout`, or drops it once it is unmounted.
 * An earlier `onLayout` holds the row's old index, and throws if the list has shrunk (Shopify/flash-list#2291).
 */
export function ListCell({ onLayout, ...viewProps }: ViewProps) {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
