import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import type { MessagePage } from '@/dtos';
import { chatKeys } from '@/queries/chat/chat-keys';
import { chatListQueryOptions } from '@/queries/chat/use-chats';
import { threadQueryOptions } from '@/queries/chat/use-thread';
import { removeCachedMember } from '@/queries/people/remove-cached-member';
import { useRealtime } from '@/realtime/use-realtime';
import { signIn, useSessionStore } from '@/stores/session.store';
import { useTabBadgeStore } from '@/stores/tab-badge.store';

import {
  buildChanges,
  buildChat,
  buildDeletion,
  buildMessage,
  buildThread,
  CHAT_ID,
  jonas,
  me,
} from '../support/chat-fixtures';
import { createDeferred } from '../support/deferred';
import { buildPage } from '../support/fixtures';
import { createRefusal, mockApi } from '../support/mock-api';
import { getAccountServices, renderScreen, setOnline } from '../support/render';
import { getFakeSocket } from '../support/socket-mock';

function Realtime() {
  useRealtime();
  return null;
}

function SessionRealtime() {
  return useSessionStore((session) => session.status) === 'signedIn' && <Realtime />;
}

const startApp = () => renderScreen(<SessionRealtime />, { user: me });
const receiveEvent = (event: string, payload: unknown) =>
  act(async () => getFakeSocket().receiveEvent(event, payload));
const queueMessage = (text: string, chatId = CHAT_ID) =>
  act(() => getAccountServices().outbox.enqueue('message', { chatId, text }));
const getSentInputs = () => getFakeSocket().emitWithAck.mock.calls.map(([, input]) => input);

async function restartApp() {
  await screen.unmountAsync();
  await startApp();
}

/** Starts the app with "Text 1" in a stored thread and in the stored list's preview. */
async function startWithStoredChat() {
  mockApi.get('/chats/{id}/messages', buildThread([buildMessage(1)]));
  mockApi.get('/chats', buildPage([buildChat({ lastMessage: buildMessage(1) })]));
  await startApp();
  const { queryClient } = getAccountServices();
  await queryClient.prefetchQuery(threadQueryOptions(CHAT_ID));
  await queryClient.prefetchInfiniteQuery(chatListQueryOptions());
  expect(await readStorage()).toContain('Text 1');
}

async function readStorage(): Promise<string> {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

function getCachedThread() {
  return getAccountServices().queryClient.getQueryData<MessagePage>(chatKeys.thread(CHAT_ID));
}

beforeEach(() => {
  mockApi.get('/chats', buildPage([]));
  mockApi.get('/me/chat-counts', { badgeCount: 1, unreadCount: 1, requestCount: 0 });
});

describe('catching up', () => {
  it('erases a missed deletion from a thread that is only in storage', async () => {
    await startWithStoredChat();
    mockApi.get('/chats/{id}/changes', buildChanges([buildDeletion(1, 2), buildMessage(3)]));
    mockApi.get('/chats', buildPage([buildChat({ lastMessage: buildMessage(3) })]));

    await restartApp();

    await waitFor(async () => expect(await readStorage()).not.toContain('Text 1'));
    expect(getCachedThread()?.items).toEqual([buildMessage(3), buildDeletion(1, 2)]);
  });

  it('replaces a thread with the newest page after a long absence', async () => {
    await startWithStoredChat();
    const newestPage = buildThread([buildMessage(900)], 'before-900');
    mockApi.get('/chats/{id}/changes', buildChanges([buildMessage(2)], { hasMore: true }));
    mockApi.get('/chats/{id}/messages', newestPage);

    await restartApp();

    await waitFor(() => expect(getCachedThread()).toEqual(newestPage));
  });

  it('fetches the messages that an event has overtaken', async () => {
    await startWithStoredChat();
    mockApi.get('/chats/{id}/changes', buildChanges([buildMessage(2), buildMessage(3)]));

    await receiveEvent('message:new', buildMessage(3));

    await waitFor(() =>
      expect(getCachedThread()?.items.map((item) => item.sequenceNumber)).toEqual([3, 2, 1]),
    );
  });

  it('keeps a deletion that arrives while an older fetch is running', async () => {
    const response = createDeferred<MessagePage>();
    mockApi.get('/chats/{id}/messages', () => response.promise);
    await startApp();
    void getAccountServices().queryClient.prefetchQuery(threadQueryOptions(CHAT_ID));

    await receiveEvent('message:deleteAll', buildDeletion(1, 2));
    response.resolve(buildThread([buildMessage(1)]));

    await waitFor(() => expect(getCachedThread()?.items).toEqual([buildDeletion(1, 2)]));
  });

  it('erases a chat that is gone, and clears its badge', async () => {
    await startWithStoredChat();
    await waitFor(() => expect(useTabBadgeStore.getState().Chats).toBe(1));
    mockApi.get('/chats/{id}/changes', createRefusal(404));
    mockApi.get('/chats', buildPage([]));
    mockApi.get('/me/chat-counts', { badgeCount: 0, unreadCount: 0, requestCount: 0 });

    await receiveEvent('chat:changed', { chatId: CHAT_ID });

    await waitFor(() => expect(useTabBadgeStore.getState().Chats).toBe(0));
    expect(await readStorage()).not.toContain('Text 1');
  });

  it('erases the messages of a member who is blocked offline', async () => {
    await startWithStoredChat();
    await setOnline(false);

    removeCachedMember(getAccountServices().queryClient, jonas);

    await waitFor(async () => expect(await readStorage()).not.toContain('Text 1'));
  });
});

describe('sending', () => {
  it('repeats a message with the same clientId after a lost acknowledgement', async () => {
    await startApp();
    getFakeSocket()
      .emitWithAck.mockRejectedValueOnce(new Error('operation has timed out'))
      .mockResolvedValue({ message: buildMessage(1) });

    const clientId = await queueMessage('Hi');
    await receiveEvent('connect', undefined);

    await waitFor(() => expect(getAccountServices().outbox.getItems()).toEqual([]));
    expect(getSentInputs().map((input) => input.clientId)).toEqual([clientId, clientId]);
  });

  it('resumes in order after a restart, and keeps a refused message as failed', async () => {
    await startApp();
    getFakeSocket().emitWithAck.mockReturnValue(new Promise(() => {}));
    await queueMessage('m1');
    await queueMessage('m2', 'left-group');
    await queueMessage('m3');
    await setOnline(false);
    await restartApp();
    const error = { status: 404, code: 'not_found', message: 'This chat is gone.', fields: {} };
    getFakeSocket().emitWithAck.mockImplementation(async (_event, { chatId }) =>
      chatId === CHAT_ID ? { message: buildMessage(1) } : { error },
    );

    await setOnline(true);
    await receiveEvent('connect', undefined);

    await waitFor(() =>
      expect(getAccountServices().outbox.getItems()).toMatchObject([
        { status: 'failed', payload: { text: 'm2' } },
      ]),
    );
    expect(getSentInputs().map((input) => input.text)).toEqual(['m1', 'm2', 'm3']);
  });
});

describe('the connection', () => {
  it.each([
    [401, 'signedOut'],
    [500, 'signedIn'],
    [undefined, 'signedIn'],
  ])('after a connect error with status %s the session is %s', async (status, expected) => {
    await startApp();
    await receiveEvent('connect_error', Object.assign(new Error('refused'), { data: { status } }));
    expect(useSessionStore.getState().status).toBe(expected);
  });

  it('is replaced when the token changes', async () => {
    await startApp();
    const firstSocket = getFakeSocket();

    await act(async () => signIn({ token: 'new-token', user: me }));

    expect(firstSocket.connected).toBe(false);
    expect(getFakeSocket()).toMatchObject({ token: 'new-token', connected: true });
  });

  it('is restored when the app returns to the foreground', async () => {
    await startApp();
    await act(async () => focusManager.setFocused(false));
    getFakeSocket().disconnect();

    await act(async () => focusManager.setFocused(true));

    expect(getFakeSocket().connected).toBe(true);
  });
});
