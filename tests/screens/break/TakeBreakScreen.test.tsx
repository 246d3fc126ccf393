import { screen, userEvent } from '@testing-library/react-native';

import { TakeBreakScreen } from '@/screens/break/TakeBreakScreen';
import { mockApi } from '@tests/support/mock-api';
import { renderScreen, setOnline } from '@tests/support/render';

async function startFifteenDayBreak() {
  await userEvent.press(screen.getByRole('radio', { name: '14 days' }));
  await userEvent.press(screen.getByRole('button', { name: 'One day more' }));
  await userEvent.press(screen.getByRole('button', { name: 'Start my break' }));
}

it('starts a break of the chosen length', async () => {
  mockApi.patch('/me/notification-settings', ({ body }) => ({
    mutedTopics: [],
    showNames: false,
    socialPausedAt: new Date().toISOString(),
    ...body,
  }));
  await renderScreen(<TakeBreakScreen />);

  await startFifteenDayBreak();

  expect(await screen.findByLabelText('Day 1 of 15')).toBeOnTheScreen();
});

it('keeps the chosen length when offline', async () => {
  await renderScreen(<TakeBreakScreen />);
  await setOnline(false);

  await startFifteenDayBreak();

  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  expect(screen.getByText('15 days')).toBeOnTheScreen();
});
