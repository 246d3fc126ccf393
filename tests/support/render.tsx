import { NavigationContainer, type NavigationAction } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { act, renderAsync } from '@testing-library/react-native';
import { useEffect, type ReactNode } from 'react';
import { Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AccountProvider } from '@/AccountProvider';
import { OverlayProvider, ThemeProvider } from '@/components/containers';
import type { Me } from '@/dtos';
import { useOutbox } from '@/outbox/use-outbox';
import { restoreSession, useSessionStore } from '@/stores/session.store';

import { buildMe } from './fixtures';
import { signInTestUser } from './session';

interface AccountServices {
  queryClient: ReturnType<typeof useQueryClient>;
  outbox: ReturnType<typeof useOutbox>;
}

const Stack = createNativeStackNavigator();
let accountServices: AccountServices | undefined;

function AccountServicesProbe() {
  const queryClient = useQueryClient();
  const outbox = useOutbox();
  useEffect(() => {
    accountServices = { queryClient, outbox };
    return () => {
      accountServices = undefined;
    };
  }, [queryClient, outbox]);
  return null;
}

function TestNavigator({
  children,
  onNavigate,
}: {
  children: ReactNode;
  onNavigate: (name: unknown, params: unknown) => void;
}) {
  const isSignedIn = useSessionStore((state) => state.status === 'signedIn');
  const recordAction = ({ payload = {} }: NavigationAction) => {
    const { name, params }: { name?: unknown; params?: unknown } = payload;
    onNavigate(name, params);
  };

  return (
    <NavigationContainer
      initialState={{ routes: [{ name: 'Previous' }, { name: 'Subject' }] }}
      onUnhandledAction={recordAction}
    >
      {isSignedIn && <AccountServicesProbe />}
      <OverlayProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Previous">{() => <Text>Previous screen</Text>}</Stack.Screen>
          <Stack.Screen name="Subject">{() => children}</Stack.Screen>
        </Stack.Navigator>
      </OverlayProvider>
    </NavigationContainer>
  );
}

/**
 * Renders `element` as a screen inside the app's providers, signed in as `user`, or signed out for null.
 * Opening another route calls the returned `onNavigate(name, params)`; going back shows "Previous screen".
 */
export async function renderScreen(element: ReactNode, { user = buildMe() }: { user?: Me | null } = {}) {
  await (user ? signInTestUser(user) : restoreSession());
  const onNavigate = jest.fn();
  await renderAsync(
    <GestureHandlerRootView>
      <ThemeProvider>
        <AccountProvider>
          <TestNavigator onNavigate={onNavigate}>{element}</TestNavigator>
        </AccountProvider>
      </ThemeProvider>
    </GestureHandlerRootView>,
  );
  return { onNavigate };
}

/** Returns the query client and the outbox of the rendered account. */
export function getAccountServices(): AccountServices {
  if (!accountServices) throw new Error('getAccountServices needs a rendered screen with a signed-in user');
  return accountServices;
}

/** Connects or disconnects the phone. */
export async function setOnline(isOnline: boolean): Promise<void> {
  await act(async () => onlineManager.setOnline(isOnline));
}
