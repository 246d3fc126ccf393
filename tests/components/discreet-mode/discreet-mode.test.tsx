import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { AppState, TextInput, type AppStateStatus } from 'react-native';

import { getAdapters } from '@/adapters';
import { ContentCard } from '@/components/content/ContentCard';
import { AppLock } from '@/components/discreet-mode/AppLock';
import { DiscreetModeRow } from '@/components/discreet-mode/DiscreetModeRow';
import { PostCard } from '@/components/post/PostCard';
import { RemoteImage } from '@/components/ui';
import { applyAppState, restoreDiscreetMode, saveDiscreetMode } from '@/stores/discreet-mode.store';
import { buildPost } from '@tests/support/post-fixtures';
import { renderScreen } from '@tests/support/render';

const getPromptMock = () => jest.mocked(getAdapters().deviceLock.authenticateOwner);
const getSwitch = () => screen.getByRole('switch', { name: 'Discreet mode' });

function DraftField() {
  const [text, setText] = useState('');
  return <TextInput aria-label="Draft" value={text} onChangeText={setText} />;
}

const renderLock = () =>
  renderScreen(
    <AppLock>
      <DraftField />
    </AppLock>,
  );

async function changeAppState(...appStates: AppStateStatus[]) {
  for (const appState of appStates) await act(async () => applyAppState(appState));
}

function expectLocked() {
  expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Draft')).toBeNull();
}

it('cannot be turned on without a passcode', async () => {
  getPromptMock().mockResolvedValue('noPasscode');
  await renderScreen(<DiscreetModeRow />);

  await userEvent.press(getSwitch());

  expect(await screen.findByText('Set a passcode on your phone first.')).toBeOnTheScreen();
  expect(getSwitch()).not.toBeChecked();
});

it('locks at launch if the setting cannot be read', async () => {
  getPromptMock().mockResolvedValue('failed');
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('I/O error'));

  await restoreDiscreetMode();
  await renderLock();

  expectLocked();
});

describe('while on', () => {
  beforeEach(() => saveDiscreetMode(true));

  it('unlocks after the app became active while it was unmounted', async () => {
    await changeAppState('background');
    const { currentState } = AppState;
    AppState.currentState = 'active';

    await renderLock();
    AppState.currentState = currentState;

    expect(screen.queryByTestId('app-cover')).toBeNull();
  });

  it('cannot be turned off without unlocking', async () => {
    getPromptMock().mockResolvedValue('failed');
    await renderScreen(<DiscreetModeRow />);

    await userEvent.press(getSwitch());

    expect(getSwitch()).toBeChecked();
  });

  it.each([
    ['fails', () => getPromptMock().mockResolvedValue('failed')],
    ['finds no passcode', () => getPromptMock().mockResolvedValue('noPasscode')],
    ['throws', () => getPromptMock().mockRejectedValue(new Error('sensor failure'))],
  ])('stays locked at launch if the prompt %s', async (_, mockPrompt) => {
    mockPrompt();

    await restoreDiscreetMode();
    await renderLock();

    expectLocked();
  });

  it('keeps typed text across locking and unlocking', async () => {
    await renderLock();
    await userEvent.paste(screen.getByLabelText('Draft'), 'Half a caption');

    await changeAppState('background');
    expectLocked();
    await changeAppState('active');

    expect(screen.getByLabelText('Draft')).toHaveDisplayValue('Half a caption');
  });

  it('does not reopen a cancelled prompt that had put the app in the background', async () => {
    getPromptMock().mockImplementation(async () => {
      applyAppState('background');
      return 'failed';
    });
    await renderLock();

    await changeAppState('background', 'active', 'active');

    expect(getPromptMock()).toHaveBeenCalledTimes(1);
  });

  it('blanks the app-switcher preview', async () => {
    await renderLock();

    await changeAppState('inactive');

    expect(getAdapters().deviceLock.setPreviewHidden).toHaveBeenLastCalledWith(true);
    expect(screen.getByTestId('app-cover')).toBeEmptyElement();
  });

  it('renders a video only once its cover is tapped', async () => {
    const post = buildPost();
    await renderScreen(
      <PostCard
        post={{ ...post, media: [{ ...post.media[0], type: 'video', altText: 'A lake' }] }}
        isVisible
      />,
    );
    expect(screen.queryByLabelText('A lake')).toBeNull();

    await userEvent.press(screen.getByRole('button', { name: 'Tap to show' }));

    expect(screen.getByLabelText('A lake')).toBeOnTheScreen();
  });

  it('shows no picture on a shared card', async () => {
    const preview = { title: 'Week five', detail: 'Mira', promoted: false, imageUrl: '/media/key' };

    await renderScreen(<ContentCard card={{ kind: 'post', id: 'shared', preview }} />);

    expect(screen.getByText('Week five')).toBeOnTheScreen();
    expect(screen.UNSAFE_queryByType(RemoteImage)).toBeNull();
  });
});
