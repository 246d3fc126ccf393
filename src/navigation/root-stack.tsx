import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { OverlayProvider } from '@/components/containers';
import { ReportSheetHost } from '@/components/moderation/ReportSheetHost';
import { ShareSheetHost } from '@/components/share/ShareSheetHost';
import { setPlusButtonHidden } from '@/stores/plus-button.store';

import { PendingInviteOpener } from './PendingInviteOpener';
import { memberRoutes } from './routes';
import { onboardingRoutes, publicRoutes, signedOutRoutes } from './routes/accounts';
import { firstAidRoutes } from './routes/learn';
import { suspendedRoutes } from './routes/moderation';
import { accountDataRoutes } from './routes/privacy';
import { TabBar } from './TabBar';
import { tabs } from './tabs';
import { useAccountStage } from './use-account-stage';

const useIsSignedIn = () => useAccountStage() !== 'signedOut';
const useIsSignedOut = () => useAccountStage() === 'signedOut';
const useIsSuspended = () => useAccountStage() === 'suspended';
const useIsOnboarding = () => useAccountStage() === 'onboarding';
const useIsMember = () => useAccountStage() === 'member';

const tabNavigator = createBottomTabNavigator({
  layout: ({ children }) => <PendingInviteOpener>{children}</PendingInviteOpener>,
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screenListeners: { focus: () => setPlusButtonHidden(false) },
  screens: tabs,
});

/** Every route of the app, grouped by who may open it. */
export const rootStack = createNativeStackNavigator({
  // Inside the navigation container, so that the content of a sheet can navigate.
  layout: ({ children }) => (
    <OverlayProvider>
      {children}
      <ShareSheetHost />
      <ReportSheetHost />
    </OverlayProvider>
  ),
  screenOptions: { headerShown: false },
  groups: {
    SignedOut: { if: useIsSignedOut, screens: signedOutRoutes },
    Suspended: { if: useIsSuspended, screens: suspendedRoutes },
    Onboarding: { if: useIsOnboarding, screens: onboardingRoutes },
    Member: { if: useIsMember, screens: { Tabs: tabNavigator, ...memberRoutes } },
    SignedIn: { if: useIsSignedIn, screens: accountDataRoutes },
    Public: { screens: { ...publicRoutes, ...firstAidRoutes } },
  },
});

type RootStack = typeof rootStack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStack {}
}
