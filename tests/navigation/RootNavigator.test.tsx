import { act, fireEventAsync, screen, userEvent } from '@testing-library/react-native';
import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { Animated } from 'react-native';

import type { Me } from '@/dtos';
import { navigationRef } from '@/navigation/navigation-ref';
import { signOut } from '@/stores/session.store';
import { createDeferred } from '@tests/support/deferred';
import { buildMe } from '@tests/support/fixtures';
import { mockApi } from '@tests/support/mock-api';
import { renderApp } from '@tests/support/render-app';
import { signInTestUser } from '@tests/support/session';
import { pressButton } from '@tests/support/user-actions';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
}));

function launchApp(user: Me | null, url: string | null = null) {
  jest.mocked(getLinkingURL).mockReturnValue(url);
  jest.mocked(clearInitialURL).mockImplementation(() => jest.mocked(getLinkingURL).mockReturnValue(null));
  return renderApp({ user });
}

const listOpenRoutes = () => navigationRef.getRootState()?.routes.map((route) => route.name);

beforeEach(() => {
  // A finished tab transition sets state from a timer, outside any act() of the test.
  jest.spyOn(Animated, 'parallel').mockReturnValue({ start: jest.fn(), stop: jest.fn(), reset: jest.fn() });
});

it('opens a deep link above the tabs', async () => {
  await launchApp(buildMe(), 'sepal://settings');

  expect(listOpenRoutes()).toEqual(['Tabs', 'Settings']);
});

it('keeps a signed-out visitor out of a linked member route', async () => {
  await launchApp(null, 'sepal://settings');

  expect(listOpenRoutes()).toEqual(['Welcome']);
});

it('keeps a member in onboarding until it is done', async () => {
  await launchApp(buildMe({ onboardingStep: 'interests' }), 'sepal://settings');

  expect(listOpenRoutes()).toEqual(['Onboarding']);
});

it('opens the tabs for an unknown link', async () => {
  await launchApp(buildMe(), 'sepal://unknown');

  expect(listOpenRoutes()).toEqual(['Tabs']);
});

it('does not open the link of one account for the next', async () => {
  await launchApp(buildMe(), 'sepal://hashtags/sleep');
  await act(async () => signOut());

  await act(async () => signInTestUser(buildMe({ id: 'next-account' })));

  expect(listOpenRoutes()).toEqual(['Tabs']);
});

it('stays on the open screen when the request of a closed form finishes', async () => {
  const response = createDeferred<Me>();
  mockApi.put('/me/email', () => response.promise);
  await launchApp(buildMe({ hasPassword: false }));
  await act(async () => navigationRef.navigate('ChangeEmail'));
  await fireEventAsync.changeText(screen.getByLabelText('New email'), 'new@example.com');
  await pressButton('Send code');
  await act(async () => navigationRef.goBack());

  await act(async () => response.resolve(buildMe({ pendingEmail: 'new@example.com' })));

  expect(listOpenRoutes()).toEqual(['Tabs']);
});

it('selects the pressed tab', async () => {
  await launchApp(buildMe());

  await userEvent.press(screen.getByRole('tab', { name: 'Profile' }));

  expect(screen.getByRole('tab', { name: 'Profile' })).toBeSelected();
});

it('opens the composer from the plus menu', async () => {
  await launchApp(buildMe());

  await userEvent.press(screen.getByRole('button', { name: 'Create' }));
  await pressButton('Post');

  expect(listOpenRoutes()).toEqual(['Tabs', 'NewPost']);
});
