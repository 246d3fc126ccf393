import { createStaticNavigation, DefaultTheme, type Theme } from '@react-navigation/native';
import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useState } from 'react';

import { registerSignOutCleanup } from '@/stores/session.store';
import { palettes, useThemeScheme, type ColorScheme } from '@/theme';

import { navigationRef } from './navigation-ref';
import { rootStack } from './root-stack';
import { onboardingRoutes, signedOutRoutes } from './routes/accounts';
import { suspendedRoutes } from './routes/moderation';
import { useAccountStage, type AccountStage } from './use-account-stage';
import { usePushTaps } from './use-push-taps';

const Navigation = createStaticNavigation(rootStack);

// A deep link opens above this route, so that its screen has somewhere to go back to.
const initialRouteNames: Record<AccountStage, string> = {
  signedOut: Object.keys(signedOutRoutes)[0],
  suspended: Object.keys(suspendedRoutes)[0],
  onboarding: Object.keys(onboardingRoutes)[0],
  member: 'Tabs',
};

// The navigator remounts for the next account, and would open this account's last link again.
registerSignOutCleanup(clearInitialURL);

function createNavigationTheme(colorScheme: ColorScheme): Theme {
  const { primary, background, surface, foreground, border, accent } = palettes[colorScheme];
  return {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { primary, background, border, card: surface, text: foreground, notification: accent },
  };
}

/** The app's navigation; mount it once the session is restored. */
export function RootNavigator() {
  const theme = createNavigationTheme(useThemeScheme());
  const accountStage = useAccountStage();
  const initialRouteName = initialRouteNames[accountStage];
  const [isReady, setIsReady] = useState(false);
  usePushTaps({ canNavigate: isReady && accountStage === 'member' });

  function handleReady() {
    hideSplashScreen();
    setIsReady(true);
  }

  return (
    <Navigation
      ref={navigationRef}
      theme={theme}
      linking={{
        prefixes: ['sepal://'],
        config: { initialRouteName },
        // The most recent link rather than the launch link, so that one received while signed out opens after sign-in.
        getInitialURL: getLinkingURL,
      }}
      documentTitle={{ enabled: false }}
      onReady={handleReady}
    />
  );
}
