import '@tests/support/list-layout-mock';

import { fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { useContext, type PropsWithChildren } from 'react';
import { Dimensions, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardContext,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { getAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { ChatScreen } from '@/screens/chat/ChatScreen';
import { NewJournalEntryScreen } from '@/screens/journal/NewJournalEntryScreen';
import { layout } from '@/theme';
import { buildChatDetail, buildThread, CHAT_ID, me } from '@tests/support/chat-fixtures';
import { FakeJournalServer } from '@tests/support/journal';
import { mockApi } from '@tests/support/mock-api';
import { renderScreen } from '@tests/support/render';

jest.mock('react-native-keyboard-controller', () => {
  const { NativeModules, ScrollView } = jest.requireActual('react-native');
  NativeModules.KeyboardController = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    setInputMode: jest.fn(),
    setDefaultMode: jest.fn(),
    getConstants: () => ({}),
  };
  // The real components, except the scroll view, which needs a native view handle.
  return { ...jest.requireActual('react-native-keyboard-controller'), KeyboardAwareScrollView: ScrollView };
});

const KEYBOARD_HEIGHT = 300;
// The keyboard covers the footer's bottom padding, except for one gap.
const EXPECTED_FOOTER_OFFSET = KEYBOARD_HEIGHT - layout.screenPadding + layout.gap;

function OpenKeyboardProvider({ children }: PropsWithChildren) {
  const context = useContext(KeyboardContext);
  const height = useSharedValue(-KEYBOARD_HEIGHT);
  const progress = useSharedValue(1);
  return (
    <KeyboardContext value={{ ...context, reanimated: { height, progress } }}>{children}</KeyboardContext>
  );
}

it('moves the message field of a chat above the keyboard', async () => {
  mockApi.get('/chats/{id}', buildChatDetail());
  mockApi.get('/chats/{id}/messages', buildThread([]));
  await renderScreen(
    <OpenKeyboardProvider>
      <ChatScreen route={{ params: { chatId: CHAT_ID } }} />
    </OpenKeyboardProvider>,
    { user: me },
  );
  await screen.findByTestId('message-list');
  const frame = screen.UNSAFE_getByType(KeyboardAvoidingView).findByType(View);

  await fireEventAsync(frame, 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, ...Dimensions.get('window') } },
  });

  expect(within(frame).getByLabelText('Message…')).toBeOnTheScreen();
  await waitFor(() =>
    expect(getAnimatedStyle(frame)).toMatchObject({ paddingBottom: EXPECTED_FOOTER_OFFSET }),
  );
});

describe('the journal editor', () => {
  beforeEach(async () => {
    new FakeJournalServer();
    await renderScreen(
      <OpenKeyboardProvider>
        <NewJournalEntryScreen />
      </OpenKeyboardProvider>,
    );
    await screen.findByLabelText('Note');
  });

  it('moves its save button above the keyboard', () => {
    const footer = screen.UNSAFE_getByType(KeyboardStickyView).findByType(View);

    expect(within(footer).getByRole('button', { name: 'Save entry' })).toBeOnTheScreen();
    expect(getAnimatedStyle(footer)).toMatchObject({ transform: [{ translateY: -EXPECTED_FOOTER_OFFSET }] });
  });

  it('tells its scroll view to keep the caret clear of the footer', async () => {
    const footerHeight = 200;

    await fireEventAsync(screen.getByText('Save entry'), 'layout', {
      nativeEvent: { layout: { height: footerHeight } },
    });

    const scrollView = screen.UNSAFE_getByType(KeyboardAwareScrollView);
    expect(within(scrollView).getByLabelText('Note')).toBeOnTheScreen();
    expect(scrollView.props.bottomOffset).toBeGreaterThan(footerHeight);
  });
});
