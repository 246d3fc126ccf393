import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While `isEnabled`, Android's back button calls `onBack` instead of leaving the screen. */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  // The newest listener runs first, so a new onBack must not resubscribe ahead of an overlay that opened later.
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
