import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { Notification } from '@/dtos';
import { NotificationsScreen } from '@/screens/notification/NotificationsScreen';
import { buildPage } from '@tests/support/fixtures';
import { mockApi } from '@tests/support/mock-api';
import { buildActor, buildNotification } from '@tests/support/notification-fixtures';
import { renderScreen } from '@tests/support/render';
import { pressButton } from '@tests/support/user-actions';

const buddyRequest = buildNotification({
  kind: 'buddyRequest',
  actors: [buildActor('Theo', { buddy: 'incoming' })],
});

function renderNotifications(notifications: Notification[]) {
  mockApi.get('/notifications', ({ query }) => buildPage(query?.topic ? [] : notifications));
  return renderScreen(<NotificationsScreen />);
}

it('marks as read only up to the newest row that it loaded', async () => {
  const markRead = mockApi.post('/notifications/read', { unreadCount: 0 });

  await renderNotifications(
    [7, 4].map((sequenceNumber) => buildNotification({ read: false, sequenceNumber })),
  );

  await waitFor(() => expect(markRead).toHaveBeenCalledTimes(1));
  expect(markRead.mock.calls[0][0].body).toEqual({ throughSequenceNumber: 7 });
});

it('opens the post of a like', async () => {
  const like = buildNotification();
  const { onNavigate } = await renderNotifications([like]);

  await pressButton(/^Aylin liked your post/);

  expect(onNavigate).toHaveBeenCalledWith('Post', { postId: like.link.id });
});

it('offers a greeting after following back', async () => {
  await renderNotifications([buildNotification({ kind: 'follow' })]);

  await pressButton('Follow');

  expect(await screen.findByRole('button', { name: 'Say hello' })).toBeOnTheScreen();
});

it('confirms an accepted buddy request in its row', async () => {
  await renderNotifications([buddyRequest]);

  await pressButton('Accept');

  expect(await screen.findByText('Theo is now your buddy')).toBeOnTheScreen();
});

it('removes a declined buddy request', async () => {
  await renderNotifications([buddyRequest]);

  await pressButton('Decline');

  expect(await screen.findByText('All quiet for now')).toBeOnTheScreen();
});

it('explains a filter without rows', async () => {
  await renderNotifications([buildNotification()]);

  await userEvent.press(screen.getByRole('tab', { name: 'Tags' }));

  expect(await screen.findByText('No tags yet')).toBeOnTheScreen();
});
