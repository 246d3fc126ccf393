import { act, screen, userEvent } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { getAdapters } from '@/adapters';
import { ScannerScreen } from '@/screens/invite/ScannerScreen';
import { buildInvite } from '@tests/support/people-fixtures';
import { renderScreen } from '@tests/support/render';

const getPreviewProps = () => screen.UNSAFE_getByType(getAdapters().scanner.Preview).props;

async function renderDeniedScanner() {
  jest.mocked(getAdapters().scanner.requestPermission).mockResolvedValue(false);
  await renderScreen(<ScannerScreen />);
  await screen.findByText('Camera access is off');
}

it('opens the invitation once for a code that is reported twice', async () => {
  const { code, url } = buildInvite();
  const { onNavigate } = await renderScreen(<ScannerScreen />);

  await act(async () => [url, url].forEach(getPreviewProps().onScan));

  expect(onNavigate.mock.calls).toEqual([['Invitation', { code, source: 'qr' }]]);
});

it('explains a foreign QR code', async () => {
  await renderScreen(<ScannerScreen />);

  await act(async () => getPreviewProps().onScan('https://example.com/menu'));

  expect(screen.getByRole('alert')).toHaveTextContent(/That isn’t a Sepal code/);
});

it('explains a camera that fails to start', async () => {
  await renderScreen(<ScannerScreen />);

  await act(async () => getPreviewProps().onError());

  expect(screen.getByText('The camera didn’t start')).toBeOnTheScreen();
});

it('opens the system settings when the camera is denied', async () => {
  await renderDeniedScanner();

  await userEvent.press(screen.getByRole('button', { name: 'Open Settings' }));

  expect(getAdapters().system.openSettings).toHaveBeenCalled();
});

it('starts the camera when the app returns with the permission granted', async () => {
  const addListener = jest.spyOn(AppState, 'addEventListener');
  await renderDeniedScanner();

  await act(async () => addListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(await screen.findByText(/Point the camera/)).toBeOnTheScreen();
});
