import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { getAdapters } from '@/adapters';
import type { IdentityCredential } from '@/adapters/identity';
import { WelcomeScreen } from '@/screens/auth/WelcomeScreen';
import { useSessionStore } from '@/stores/session.store';
import { buildMe } from '@tests/support/fixtures';
import { createRefusal, mockApi } from '@tests/support/mock-api';
import { getAccountServices, renderScreen } from '@tests/support/render';

async function renderWithGoogle(credential: IdentityCredential | null) {
  const identity = jest.mocked(getAdapters().identity);
  identity.listProviders.mockResolvedValue(['google']);
  identity.requestCredential.mockResolvedValue(credential);
  mockApi.post('/auth/nonce', { nonce: 'nonce-1' });
  const { onNavigate } = await renderScreen(<WelcomeScreen />, { user: null });
  return {
    identity,
    onNavigate,
    googleButton: await screen.findByRole('button', { name: 'Continue with Google' }),
  };
}

it('omits a provider that the device does not support', async () => {
  await renderWithGoogle(null);

  expect(screen.queryByRole('button', { name: 'Continue with Apple' })).toBeNull();
});

it('signs a known identity in', async () => {
  mockApi.post('/auth/google', { token: 'session-token', user: buildMe() });
  const { googleButton } = await renderWithGoogle({ idToken: 'id-token' });

  fireEvent.press(googleButton);
  await waitFor(getAccountServices);

  expect(useSessionStore.getState().token).toBe('session-token');
});

it('asks a new identity for a birth date, keeping its token and nonce', async () => {
  mockApi.post('/auth/google', createRefusal(422, { code: 'birth_date_required' }));
  const { googleButton, onNavigate } = await renderWithGoogle({ idToken: 'id-token' });

  await userEvent.press(googleButton);

  const login = { provider: 'google', idToken: 'id-token', nonce: 'nonce-1' };
  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('ProviderSignUp', { login }));
});

it('sends no login when the provider dialog is cancelled', async () => {
  const logIn = mockApi.post('/auth/google', createRefusal(401));
  const { googleButton, identity } = await renderWithGoogle(null);

  await userEvent.press(googleButton);

  await waitFor(() => expect(identity.requestCredential).toHaveBeenCalledWith('google', 'nonce-1'));
  expect(logIn).not.toHaveBeenCalled();
});
