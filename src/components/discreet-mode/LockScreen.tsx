import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useEffect, useState } from 'react';
import { BackHandler, Keyboard } from 'react-native';

import type { AuthenticationResult } from '@/adapters/device-lock';
import { EmptyState } from '@/components/ui';
import { useBackHandler } from '@/hooks/navigation/use-back-handler';
import { authenticateOwner, useDiscreetModeStore } from '@/stores/discreet-mode.store';

const unlockApp = () => authenticateOwner('Unlock to continue');

/** Asks for the phone's lock, and shows nothing that hints at the app's topic. */
export function LockScreen() {
  const shouldPrompt = useDiscreetModeStore((state) => state.isPromptDue && state.isForeground);
  const [result, setResult] = useState<AuthenticationResult>();
  useBackHandler(true, BackHandler.exitApp);

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  useEffect(() => {
    if (shouldPrompt) void unlockApp().then(setResult);
  }, [shouldPrompt]);

  return (
    <EmptyState
      icon={LockKeyhole}
      badgeIcon={KeyRound}
      title="Locked"
      message={
        result === 'noPasscode'
          ? 'This phone no longer has a passcode. Set one in its settings, then unlock here.'
          : 'Use your face, fingerprint or passcode to pick up where you left off.'
      }
      action={{ label: 'Unlock', onPress: () => void unlockApp().then(setResult) }}
    />
  );
}
