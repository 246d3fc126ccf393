import { hide as hideSplashScreen } from 'expo-splash-screen';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { reportError } from '@/adapters/report-error';
import { ErrorBoundary, ThemeProvider } from '@/components/containers';
import { AppLock } from '@/components/discreet-mode/AppLock';
import { RootNavigator } from '@/navigation/RootNavigator';
import { useSessionStore } from '@/stores/session.store';

import { AccountProvider } from './AccountProvider';
import { BackgroundTasks } from './BackgroundTasks';

function handleRenderError(error: unknown): void {
  // After an error in the first render, the splash screen would otherwise cover the error screen.
  hideSplashScreen();
  reportError(error);
}

/** The root component. The splash screen covers it until the stored session is loaded. */
export function App() {
  const status = useSessionStore((state) => state.status);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider>
            <ErrorBoundary onError={handleRenderError}>
              <AppLock>
                <AccountProvider>
                  {status === 'signedIn' && <BackgroundTasks />}
                  {status !== 'restoring' && <RootNavigator />}
                </AccountProvider>
              </AppLock>
            </ErrorBoundary>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
