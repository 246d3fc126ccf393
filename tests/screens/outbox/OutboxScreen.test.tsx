import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { OfflineBanner } from '@/components/ui';
import { OutboxScreen } from '@/screens/outbox/OutboxScreen';
import { createRefusal, mockApi } from '@tests/support/mock-api';
import { getAccountServices, renderScreen, setOnline } from '@tests/support/render';
import { pressButton } from '@tests/support/user-actions';

function enqueueComment() {
  return act(async () =>
    getAccountServices().outbox.enqueue('comment', { postId: 'post-1', text: 'Lovely light' }),
  );
}

function refuseComments() {
  return mockApi.post('/posts/{id}/comments', createRefusal(404, { message: 'This post is gone.' }));
}

/** Enqueues a comment whose first attempt and first retry get 503. */
async function enqueueDelayedComment() {
  mockApi.post('/posts/{id}/comments', createRefusal(503));
  const { outbox } = getAccountServices();
  await enqueueComment();
  await waitFor(() => expect(outbox.getItems()).toMatchObject([{ status: 'waiting' }]));
  await act(async () => outbox.flush());
}

describe('OfflineBanner', () => {
  it('counts the waiting items by their noun', async () => {
    await renderScreen(<OfflineBanner />);
    await setOnline(false);

    await enqueueComment();

    expect(screen.getByText('You’re offline. 1 comment is waiting.')).toBeOnTheScreen();
  });

  it('opens the outbox', async () => {
    const { onNavigate } = await renderScreen(<OfflineBanner />);
    await setOnline(false);
    await enqueueComment();

    await userEvent.press(screen.getByRole('button', { name: 'View' }));

    expect(onNavigate).toHaveBeenCalledWith('Outbox', undefined);
  });

  it('reports a delay while the server answers 503', async () => {
    await renderScreen(<OfflineBanner />);

    await enqueueDelayedComment();

    expect(await screen.findByText('Sending is delayed. 1 comment is waiting.')).toBeOnTheScreen();
  });

  it('reports a failed item while online', async () => {
    refuseComments();
    await renderScreen(<OfflineBanner />);

    await enqueueComment();

    expect(await screen.findByText('1 comment couldn’t be sent.')).toBeOnTheScreen();
  });
});

describe('OutboxScreen', () => {
  it('shows why an item failed', async () => {
    refuseComments();
    await renderScreen(<OutboxScreen />);

    await enqueueComment();

    expect(await screen.findByText('This post is gone.')).toBeOnTheScreen();
  });

  it('shows why an item is delayed', async () => {
    await renderScreen(<OutboxScreen />);

    await enqueueDelayedComment();

    expect(await screen.findByText('Something’s wrong on our side right now.')).toBeOnTheScreen();
  });

  it('sends a failed item again', async () => {
    const createComment = refuseComments();
    await renderScreen(<OutboxScreen />);
    await enqueueComment();

    await pressButton('Retry');

    expect(createComment).toHaveBeenCalledTimes(2);
  });

  it('discards an item after a confirmation', async () => {
    await renderScreen(<OutboxScreen />);
    await setOnline(false);
    await enqueueComment();

    await userEvent.press(screen.getByRole('button', { name: 'Discard' }));
    await screen.findByText('Discard this comment?');
    await userEvent.press(screen.getByRole('button', { name: 'Discard' }));

    expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
  });
});
