import '@tests/support/list-layout-mock';

import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { AppState } from 'react-native';

import { FollowThenHelloButton } from '@/components/chat/HelloButton';
import { ShareSheetHost } from '@/components/share/ShareSheetHost';
import type { Chat, Message, Person } from '@/dtos';
import { flattenPages } from '@/queries/paged';
import { usePeopleSearch } from '@/queries/people/use-people';
import { useRealtime } from '@/realtime/use-realtime';
import { AddGroupMembersScreen } from '@/screens/chat/AddGroupMembersScreen';
import { ChatRequestsScreen } from '@/screens/chat/ChatRequestsScreen';
import { ChatScreen } from '@/screens/chat/ChatScreen';
import { ChatsScreen } from '@/screens/chat/ChatsScreen';
import { GroupDetailsScreen } from '@/screens/chat/GroupDetailsScreen';
import { NewChatScreen } from '@/screens/chat/NewChatScreen';
import { NewGroupScreen } from '@/screens/chat/NewGroupScreen';
import { openShareSheet } from '@/stores/share-sheet.store';
import { pressButton } from '@tests/support/user-actions';

import {
  buildChat,
  buildChatDetail,
  buildMessage,
  buildThread,
  CHAT_ID,
  jonas,
  me,
  ownSummary,
} from '../../support/chat-fixtures';
import { buildPage, buildUserSummary } from '../../support/fixtures';
import { createRefusal, mockApi } from '../../support/mock-api';
import { renderScreen } from '../../support/render';
import { getFakeSocket } from '../../support/socket-mock';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => {}) }));

const route = { params: { chatId: CHAT_ID } };

function ConnectedChatScreen() {
  useRealtime();
  return <ChatScreen route={route} />;
}

async function renderThread(messages: Message[], chat: Partial<Chat> = {}) {
  mockApi.get('/chats/{id}', buildChatDetail(chat));
  mockApi.get('/chats/{id}/messages', buildThread(messages));
  await renderScreen(<ConnectedChatScreen />, { user: me });
  await screen.findByTestId('message-list');
}

async function sendText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message…'), text);
  await pressButton('Send message');
}

function mockBuddies(buddyCount: number) {
  const buddies = Array.from({ length: buddyCount }, (_, index): Person => ({
    user: buildUserSummary({ id: `buddy-${index + 1}`, displayName: `Buddy ${index + 1}` }),
    relationship: { following: false, buddy: 'accepted' },
  }));
  mockApi.get('/me/buddies/{state}', buildPage(buddies));
}

beforeEach(() => {
  AppState.currentState = 'active';
});

describe('a thread', () => {
  it('marks the newest message as seen', async () => {
    await renderThread([buildMessage(1), buildMessage(2)]);
    await waitFor(() =>
      expect(getFakeSocket().emitWithAck).toHaveBeenCalledWith('message:seen', {
        chatId: CHAT_ID,
        sequenceNumber: 2,
      }),
    );
  });

  it('marks nothing as seen in the background', async () => {
    AppState.currentState = 'background';
    await renderThread([buildMessage(1)]);
    await screen.findByText('Text 1');
    expect(getFakeSocket().emitWithAck).not.toHaveBeenCalled();
  });

  it('marks nothing as seen in a request', async () => {
    await renderThread([buildMessage(1)], { isRequest: true });
    await screen.findByText('Jonas wants to chat');
    expect(getFakeSocket().emitWithAck).not.toHaveBeenCalled();
  });

  it('keeps a refused message, with the reason', async () => {
    await renderThread([]);
    getFakeSocket().emitWithAck.mockResolvedValue({
      error: { status: 404, code: 'not_found', message: 'This chat is gone.', fields: {} },
    });

    await sendText('Still there?');

    expect(await screen.findByText('This chat is gone.')).toBeOnTheScreen();
    expect(screen.getByText('Still there?')).toBeOnTheScreen();
  });

  it('shows a message once when its event arrives without the acknowledgement', async () => {
    await renderThread([]);
    const socket = getFakeSocket();
    socket.emitWithAck.mockReturnValue(new Promise(() => {}));
    await sendText('Hi');
    const [, { clientId }] = socket.emitWithAck.mock.calls[0];

    await act(async () =>
      socket.receiveEvent('message:new', buildMessage(1, { clientId, sender: ownSummary, text: 'Hi' })),
    );

    await screen.findByText(/^Sent /);
    expect(screen.queryByText('Sending')).not.toBeOnTheScreen();
  });

  it('leaves its not-found state when the first message arrives', async () => {
    mockApi.get('/chats/{id}', createRefusal(404));
    mockApi.get('/chats/{id}/messages', createRefusal(404));
    await renderScreen(<ConnectedChatScreen />, { user: me });
    await screen.findByText('This chat isn’t available');
    mockApi.get('/chats/{id}', buildChatDetail());
    mockApi.get('/chats/{id}/messages', buildThread([buildMessage(1)]));

    await act(async () => getFakeSocket().receiveEvent('message:new', buildMessage(1)));

    expect(await screen.findByText('Text 1')).toBeOnTheScreen();
  });

  it('shows the address of a link before opening it', async () => {
    await renderThread([buildMessage(1, { text: 'See www.example.com' })]);

    await fireEventAsync.press(await screen.findByRole('link', { name: 'www.example.com' }));

    expect(await screen.findByText('https://www.example.com')).toBeOnTheScreen();
    expect(openBrowserAsync).not.toHaveBeenCalled();
    await pressButton('Open');
    expect(openBrowserAsync).toHaveBeenCalledWith('https://www.example.com');
  });

  it('renders only the newest of 10,000 loaded messages', async () => {
    await renderThread(Array.from({ length: 10_000 }, (_, index) => buildMessage(index + 1)));

    expect(await screen.findByText('Text 10000')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Text \d+$/).length).toBeLessThan(100);
  });
});

describe('the lists', () => {
  it('lists the chats of the chosen filter', async () => {
    const group = buildChat({ type: 'group', name: 'Balcony club' });
    mockApi.get('/chats', ({ query }) => buildPage(query?.filter === 'groups' ? [group] : []));
    await renderScreen(<ChatsScreen />);

    await fireEventAsync.press(await screen.findByRole('tab', { name: 'Groups' }));

    expect(await screen.findByText('Balcony club')).toBeOnTheScreen();
  });

  it('opens a request', async () => {
    mockApi.get('/chats', ({ query }) => buildPage(query?.filter === 'requests' ? [buildChat()] : []));
    const { onNavigate } = await renderScreen(<ChatRequestsScreen />);

    await pressButton(/^Jonas Weber/);

    expect(onNavigate).toHaveBeenCalledWith('Chat', route.params);
  });
});

describe('starting a chat', () => {
  it('opens the chat with a chosen buddy', async () => {
    mockBuddies(1);
    mockApi.post('/chats', buildChat());
    const { onNavigate } = await renderScreen(<NewChatScreen />);

    await pressButton(/Buddy 1/);

    await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('Chat', route.params));
  });

  it('offers a hello right after a follow', async () => {
    function PersonRow() {
      const person = flattenPages(usePeopleSearch('jonas').data).at(0);
      return person && <FollowThenHelloButton person={person} />;
    }
    mockApi.get(
      '/users',
      buildPage<Person>([{ user: jonas, relationship: { following: false, buddy: 'none' } }]),
    );
    await renderScreen(<PersonRow />);

    await pressButton('Follow');

    expect(await screen.findByRole('button', { name: 'Say hello' })).toBeOnTheScreen();
  });
});

describe('a group', () => {
  it('needs at least one buddy', async () => {
    mockBuddies(1);
    await renderScreen(<NewGroupScreen />);

    await fireEventAsync.changeText(await screen.findByLabelText('Group name'), 'Balcony club');
    await pressButton('Create group');

    expect(await screen.findByText('Choose at least one buddy.')).toBeOnTheScreen();
  });

  it('lets its admin hand over the role', async () => {
    mockApi.get('/chats/{id}', buildChatDetail({ type: 'group' }, ownSummary));
    const transferAdmin = mockApi.put('/chats/{id}/admin', undefined);
    await renderScreen(<GroupDetailsScreen route={route} />, { user: me });

    await pressButton('Options for Jonas Weber');
    await pressButton('Make admin');
    await pressButton('Hand over');

    await screen.findByText('Jonas Weber is now the admin');
    expect(transferAdmin).toHaveBeenCalledWith(expect.objectContaining({ body: { userId: jonas.id } }));
  });

  it('lets its admin remove the members whom a block hides', async () => {
    mockApi.get('/chats/{id}', { ...buildChatDetail({ type: 'group' }, ownSummary), hiddenMemberCount: 1 });
    const removeMembers = mockApi.delete('/chats/{id}/hidden-members', undefined);
    await renderScreen(<GroupDetailsScreen route={route} />, { user: me });

    await pressButton(/^Remove 1 hidden member/);
    await pressButton('Remove');

    await screen.findByText('Removed 1 hidden member');
    expect(removeMembers).toHaveBeenCalledTimes(1);
  });

  it('shows other members no admin controls', async () => {
    mockApi.get('/chats/{id}', buildChatDetail({ type: 'group' }, jonas));
    await renderScreen(<GroupDetailsScreen route={route} />, { user: me });

    await screen.findByText('Leave group');
    expect(screen.queryByRole('button', { name: /Rename|Add buddies|Options for/ })).not.toBeOnTheScreen();
  });

  it('takes no fifty-first member', async () => {
    mockBuddies(2);
    mockApi.get('/chats/{id}', buildChatDetail({ type: 'group', memberCount: 49 }, ownSummary));
    await renderScreen(<AddGroupMembersScreen route={route} />, { user: me });

    await fireEventAsync.press(await screen.findByRole('checkbox', { name: /Buddy 1/ }));

    expect(screen.getByRole('checkbox', { name: /Buddy 2/ })).toBeDisabled();
  });
});

it('disables the eleventh chat of the share sheet when ten are selected', async () => {
  mockBuddies(11);
  await renderScreen(<ShareSheetHost />);
  await act(async () => openShareSheet({ kind: 'post', id: 'post-1' }));
  const checkboxes = await screen.findAllByRole('checkbox');

  for (const checkbox of checkboxes.slice(0, 10)) await fireEventAsync.press(checkbox);

  expect(checkboxes[10]).toBeDisabled();
});
