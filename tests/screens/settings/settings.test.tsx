import { act, screen, userEvent } from '@testing-library/react-native';

import { VerifyEmailPrompt } from '@/components/settings/VerifyEmailPrompt';
import { ChangeEmailScreen } from '@/screens/settings/ChangeEmailScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { useAppearanceStore } from '@/stores/appearance.store';
import { editWorkDraft, startWorkDraft } from '@/stores/work-draft.store';
import { buildMe } from '@tests/support/fixtures';
import { getAccountServices, renderScreen, setOnline } from '@tests/support/render';

it('stores the chosen appearance', async () => {
  await renderScreen(<SettingsScreen />);

  await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(useAppearanceStore.getState().appearance).toBe('dark');
});

it('warns about unsent items before signing out', async () => {
  await renderScreen(<SettingsScreen />);
  await setOnline(false);
  await act(async () => getAccountServices().outbox.enqueue('like', { postId: 'post-1', liked: true }));

  await userEvent.press(screen.getByRole('button', { name: 'Sign out' }));

  expect(await screen.findByText(/You have 1 item waiting to be sent/)).toBeOnTheScreen();
});

it('counts an article with unsaved changes as unsent', async () => {
  await renderScreen(<SettingsScreen />);
  await act(async () => editWorkDraft(startWorkDraft('article'), { title: 'Living soil' }));

  await userEvent.press(screen.getByRole('button', { name: 'Sign out' }));

  expect(await screen.findByText(/You have 1 item waiting to be sent/)).toBeOnTheScreen();
});

it('asks an account without a password for none when it changes its address', async () => {
  await renderScreen(<ChangeEmailScreen />, { user: buildMe({ hasPassword: false }) });

  expect(screen.getByLabelText('New email')).toBeVisible();
  expect(screen.queryByLabelText('Password')).toBeNull();
});

it('hides the verification prompt once it is dismissed', async () => {
  await renderScreen(<VerifyEmailPrompt />, { user: buildMe({ emailVerified: false }) });

  await userEvent.press(screen.getByRole('button', { name: 'Dismiss email reminder' }));

  expect(screen.queryByText('Verify your email')).toBeNull();
});

it('shows no verification prompt for a verified address', async () => {
  await renderScreen(<VerifyEmailPrompt />, { user: buildMe({ emailVerified: true }) });

  expect(screen.queryByText('Verify your email')).toBeNull();
});
