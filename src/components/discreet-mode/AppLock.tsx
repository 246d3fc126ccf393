import { useEffect, type PropsWithChildren } from 'react';
import { AppState, View } from 'react-native';

import { getAdapters } from '@/adapters';
import { reportError } from '@/adapters/report-error';
import { applyAppState, useDiscreetModeStore } from '@/stores/discreet-mode.store';
import { useSessionStore } from '@/stores/session.store';

import { LockScreen } from './LockScreen';

/** In discreet mode, covers `children` while locked or in the app switcher. They stay mounted and keep their input. */
export function AppLock({ children }: PropsWithChildren) {
  const isSignedIn = useSessionStore((state) => state.status === 'signedIn');
  const isEnabled = useDiscreetModeStore((state) => state.isEnabled);
  const isForeground = useDiscreetModeStore((state) => state.isForeground);
  const isLocked = useDiscreetModeStore((state) => state.isLocked) && isSignedIn;

  useEffect(() => {
    // When Android recreates the activity, the store survives and the change to 'active' precedes this effect.
    if (AppState.currentState === 'active') applyAppState('active');
    const subscription = AppState.addEventListener('change', applyAppState);
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    getAdapters().deviceLock.setPreviewHidden(isEnabled).catch(reportError);
  }, [isEnabled]);

  return (
    <View className="flex-1">
      <View
        aria-hidden={isLocked}
        pointerEvents={isLocked ? 'none' : 'auto'}
        collapsable={false}
        className="flex-1"
      >
        {children}
      </View>
      {(isLocked || (isEnabled && !isForeground)) && (
        <View testID="app-cover" className="absolute inset-0 bg-background">
          {isLocked && <LockScreen />}
        </View>
      )}
    </View>
  );
}
