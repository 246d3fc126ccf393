import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { getAdapters } from '@/adapters';
import { ContactScreen } from '@/screens/legal/ContactScreen';
import { DeleteAccountScreen } from '@/screens/privacy/DeleteAccountScreen';
import { DownloadDataScreen } from '@/screens/privacy/DownloadDataScreen';
import { PrivacyScreen } from '@/screens/privacy/PrivacyScreen';
import { ChangePasswordScreen } from '@/screens/settings/ChangePasswordScreen';
import { useCrashReportStore } from '@/stores/crash-report.store';
import { useSessionStore } from '@/stores/session.store';
import { buildMe } from '@tests/support/fixtures';
import { createRefusal, mockApi } from '@tests/support/mock-api';
import { buildPerson } from '@tests/support/people-fixtures';
import { renderScreen, setOnline } from '@tests/support/render';
import { pressButton } from '@tests/support/user-actions';

it.each([
  ['Journal', false],
  ['WithdrawJournal', true],
])('opens %s from the journal switch when granted is %s', async (expectedRoute, granted) => {
  mockApi.get('/me/consents', {
    items: [{ kind: 'journal', granted, changedAt: '2027-01-04T12:00:00Z' }],
    nextCursor: null,
  });
  const { onNavigate } = await renderScreen(<PrivacyScreen />);

  await userEvent.press(await screen.findByRole('switch', { name: 'Journal' }));

  expect(onNavigate).toHaveBeenCalledWith(expectedRoute, undefined);
});

it.each([
  ['1', null],
  ['1+', 'next-page'],
])('shows %s blocked members when the next cursor is %s', async (expectedCount, nextCursor) => {
  mockApi.get('/me/blocks', { items: [buildPerson()], nextCursor });

  await renderScreen(<PrivacyScreen />);

  expect(await screen.findByText(expectedCount)).toBeOnTheScreen();
});

it('turns on crash reports although the consents failed to load', async () => {
  mockApi.get('/me/consents', createRefusal(500));
  await renderScreen(<PrivacyScreen />);
  await screen.findByText('We couldn’t load your consents.');

  await userEvent.press(screen.getByRole('switch', { name: 'Crash reports' }));

  expect(useCrashReportStore.getState().isEnabled).toBe(true);
});

it('asks for the acknowledgement before a deletion', async () => {
  await renderScreen(<DeleteAccountScreen />);

  await pressButton('Delete my account');

  expect(await screen.findByText('Tick the box to go on.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete for good' })).toBeNull();
});

it('asks a moderator to hand over the role before a deletion', async () => {
  await renderScreen(<DeleteAccountScreen />, { user: buildMe({ role: 'moderator' }) });

  expect(screen.getByText(/give someone else the role first/)).toBeOnTheScreen();
});

it('stays signed in when a deletion is attempted offline', async () => {
  await renderScreen(<DeleteAccountScreen />);
  await setOnline(false);

  await userEvent.press(screen.getByRole('checkbox'));
  await pressButton('Delete my account');
  await pressButton('Delete for good');

  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  expect(useSessionStore.getState().status).toBe('signedIn');
});

it('shows a failed download', async () => {
  mockApi.get('/me', buildMe());
  jest.mocked(getAdapters().fileExport.exportDownload).mockRejectedValue(new Error('disk full'));
  await renderScreen(<DownloadDataScreen />);

  await pressButton('Download');

  expect(await screen.findByText(/The download didn’t finish/)).toBeOnTheScreen();
});

it('shows a wrong current password beside its field', async () => {
  mockApi.put('/me/password', createRefusal(422, { fields: { currentPassword: 'That isn’t it.' } }));
  await renderScreen(<ChangePasswordScreen />, { user: buildMe({ hasPassword: true }) });

  await userEvent.paste(screen.getByLabelText('Current password'), 'wrong');
  await userEvent.paste(screen.getByLabelText('New password'), 'a new passphrase');
  await pressButton('Save password');

  expect(await screen.findByText('That isn’t it.')).toBeOnTheScreen();
});

it('opens a mail to the operator while signed out', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  mockApi.get('/operator', { name: 'Sepal GmbH', address: 'Berlin', email: 'hello@sepal.example' });
  await renderScreen(<ContactScreen />, { user: null });

  await pressButton('Write to us');

  expect(openUrl).toHaveBeenCalledWith('mailto:hello@sepal.example');
});
