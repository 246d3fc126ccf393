import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { Outbox } from '@/outbox/outbox';
import type { OutboxHandler, SendContext } from '@/outbox/types';
import { createQueryClient } from '@/queries/query-client';
import { api } from '@/services/api';
import { ApiError } from '@/services/api-error';
import { expireSession, getMe } from '@/stores/session.store';
import { createDeferred } from '@tests/support/deferred';
import { createRefusal, mockApi, mockTransport } from '@tests/support/mock-api';
import { signInTestUser } from '@tests/support/session';

interface Message {
  text: string;
  chatId?: string;
}

/** Starts the signed-in account's outbox from storage, as a launch of the app does. */
async function launchOutbox(overrides: Partial<OutboxHandler<Message>> = {}) {
  const send = jest.fn<Promise<void>, [Message, SendContext<Message>]>(async () => {});
  const handler: OutboxHandler<Message> = {
    noun: { singular: 'message', plural: 'messages' },
    getPartition: ({ chatId }) => `chat/${chatId}`,
    send,
    ...overrides,
  };
  const outbox = new Outbox<{ message: Message }>({
    accountId: getMe().id,
    handlers: { message: handler },
    queryClient: createQueryClient(),
  });
  await outbox.restore();
  const stop = outbox.start();
  await advanceTime(0);

  async function enqueue(...messages: Message[]) {
    const ids = await Promise.all(messages.map((message) => outbox.enqueue('message', message)));
    await advanceTime(0);
    return ids;
  }
  const listSentTexts = () => send.mock.calls.map(([{ text }]) => text);
  return { outbox, send, stop, enqueue, listSentTexts };
}

function advanceTime(durationMs: number) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

function buildError(status: number) {
  return new ApiError(status, { code: 'refused', message: 'You left this group.' });
}

beforeEach(async () => {
  jest.useFakeTimers();
  await signInTestUser();
});

describe('queueing', () => {
  it('holds an item while offline', async () => {
    const { outbox, enqueue } = await launchOutbox();
    onlineManager.setOnline(false);

    await enqueue({ text: 'm1' });

    expect(outbox.getItems()).toMatchObject([{ status: 'waiting' }]);
  });

  it('sends waiting items in order on reconnecting', async () => {
    const { enqueue, listSentTexts } = await launchOutbox();
    onlineManager.setOnline(false);
    await enqueue({ text: 'm1' }, { text: 'm2' });

    onlineManager.setOnline(true);
    await advanceTime(0);

    expect(listSentTexts()).toEqual(['m1', 'm2']);
  });

  it('refuses an item that cannot be stored', async () => {
    const { send, enqueue } = await launchOutbox();
    jest
      .mocked(AsyncStorage.setItem)
      .mockRejectedValueOnce(new Error('disk full'))
      .mockRejectedValueOnce(new Error('disk full'));

    await expect(enqueue({ text: 'm1' })).rejects.toThrow('Free up some space');

    expect(send).not.toHaveBeenCalled();
  });

  it('holds up only the partition of a slow item', async () => {
    const { send, enqueue, listSentTexts } = await launchOutbox();
    send.mockReturnValueOnce(createDeferred().promise);

    await enqueue({ text: 'a1', chatId: 'a' }, { text: 'a2', chatId: 'a' }, { text: 'b1', chatId: 'b' });

    expect(listSentTexts()).toEqual(['a1', 'b1']);
  });

  it('replaces an unsent item when the handler asks for it', async () => {
    const { outbox, enqueue } = await launchOutbox({ replacesUnsentItems: true });
    onlineManager.setOnline(false);

    await enqueue({ text: 'like' }, { text: 'unlike' });

    expect(outbox.getItems()).toMatchObject([{ payload: { text: 'unlike' } }]);
  });

  it("shows a handler's progress on its item", async () => {
    const { outbox, send, enqueue } = await launchOutbox();
    send.mockImplementation((_message, { reportProgress }) => {
      reportProgress(0.4);
      return createDeferred().promise;
    });

    await enqueue({ text: 'm1' });

    expect(outbox.getItems()).toMatchObject([{ status: 'sending', progress: 0.4 }]);
  });
});

describe('failures', () => {
  it.each([0, 429, 500])('retries with the same client id after status %i', async (status) => {
    const { send, enqueue } = await launchOutbox();
    send.mockRejectedValueOnce(buildError(status));
    const [id] = await enqueue({ text: 'm1' });

    await advanceTime(60_000);

    expect(send.mock.calls.map(([, { clientId }]) => clientId)).toEqual([id, id]);
  });

  it('doubles the delay after each transient failure', async () => {
    const { send, enqueue } = await launchOutbox();
    send.mockRejectedValue(buildError(503));
    await enqueue({ text: 'm1' });

    await advanceTime(1_000 + 2_000 + 4_000);

    expect(send).toHaveBeenCalledTimes(4);
  });

  it('keeps the order of a partition through a retry', async () => {
    const { send, enqueue, listSentTexts } = await launchOutbox();
    send.mockRejectedValueOnce(buildError(503));
    await enqueue({ text: 'm1' }, { text: 'm2' });

    await advanceTime(1_000);

    expect(listSentTexts()).toEqual(['m1', 'm1', 'm2']);
  });

  it('marks a refused item as failed and sends the items behind it', async () => {
    const { outbox, send, enqueue } = await launchOutbox();
    send.mockResolvedValueOnce().mockRejectedValueOnce(buildError(403));
    await enqueue({ text: 'm1' }, { text: 'm2' }, { text: 'm3' });

    await advanceTime(600_000);

    expect(outbox.getItems()).toMatchObject([
      { payload: { text: 'm2' }, status: 'failed', errorMessage: 'You left this group.' },
    ]);
  });

  it('sends a failed item again on retry', async () => {
    const { outbox, send, enqueue, listSentTexts } = await launchOutbox();
    send.mockRejectedValueOnce(buildError(403));
    const [id] = await enqueue({ text: 'm1' });

    await outbox.retry(id);

    expect(listSentTexts()).toEqual(['m1', 'm1']);
  });
});

describe('discarding', () => {
  it('aborts an item that is being sent', async () => {
    const { outbox, send, enqueue } = await launchOutbox();
    send.mockReturnValueOnce(createDeferred().promise);
    const [id] = await enqueue({ text: 'm1' });

    await outbox.discard(id);

    expect(send.mock.calls[0][1].signal.aborted).toBe(true);
  });

  it("runs the handler's clean-up", async () => {
    const onDiscard = jest.fn();
    const { outbox, enqueue } = await launchOutbox({ onDiscard });
    onlineManager.setOnline(false);
    const [id] = await enqueue({ text: 'm1' });

    await outbox.discard(id);

    expect(onDiscard).toHaveBeenCalledWith({ text: 'm1' }, expect.anything());
  });
});

describe('a restart', () => {
  it('sends an interrupted item and those behind it in order', async () => {
    const firstRun = await launchOutbox();
    firstRun.send.mockReturnValueOnce(createDeferred().promise);
    await firstRun.enqueue({ text: 'm1' }, { text: 'm2' }, { text: 'm3' });
    firstRun.stop();

    const secondRun = await launchOutbox();

    expect(secondRun.listSentTexts()).toEqual(['m1', 'm2', 'm3']);
  });

  it('does not send a delivered item again', async () => {
    const firstRun = await launchOutbox();
    await firstRun.enqueue({ text: 'm1' });
    firstRun.stop();

    const secondRun = await launchOutbox();

    expect(secondRun.send).not.toHaveBeenCalled();
  });

  it('leaves a failed item failed', async () => {
    const firstRun = await launchOutbox();
    firstRun.send.mockRejectedValueOnce(buildError(403));
    await firstRun.enqueue({ text: 'm1' });
    firstRun.stop();

    const secondRun = await launchOutbox();

    expect(secondRun.outbox.getItems()).toMatchObject([{ status: 'failed' }]);
  });

  it('resumes from the payload that the handler saved', async () => {
    const firstRun = await launchOutbox();
    firstRun.send.mockImplementation(async (_message, { savePayload }) => {
      await savePayload({ text: 'uploaded' });
      throw buildError(503);
    });
    await firstRun.enqueue({ text: 'local' });
    firstRun.stop();

    const secondRun = await launchOutbox();

    expect(secondRun.listSentTexts()).toEqual(['uploaded']);
  });
});

describe('an account switch', () => {
  it('sends nothing of one account as the next', async () => {
    const firstRun = await launchOutbox();
    onlineManager.setOnline(false);
    await firstRun.enqueue({ text: 'm1' });
    await expireSession();
    await signInTestUser();

    onlineManager.setOnline(true);
    const secondRun = await launchOutbox();

    expect([...firstRun.listSentTexts(), ...secondRun.listSentTexts()]).toEqual([]);
  });

  it('stops a handler that is between two requests', async () => {
    const { send, enqueue } = await launchOutbox();
    const filePreparation = createDeferred();
    send.mockImplementation(async ({ text }, { signal }) => {
      await filePreparation.promise;
      await api.patch('/me', { body: { bio: text }, signal });
    });
    await enqueue({ text: 'm1' });
    await expireSession();
    await signInTestUser();

    filePreparation.resolve();
    await advanceTime(0);

    expect(mockTransport).not.toHaveBeenCalled();
  });

  it('sends an item that met a 401 once its account signs in again', async () => {
    const user = getMe();
    const firstRun = await launchOutbox();
    mockApi.post('/me/email/verification', createRefusal(401));
    firstRun.send.mockImplementation(() => api.post('/me/email/verification'));
    await firstRun.enqueue({ text: 'm1' });

    await signInTestUser(user);
    const secondRun = await launchOutbox();

    expect(secondRun.listSentTexts()).toEqual(['m1']);
  });
});
