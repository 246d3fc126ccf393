import { fireEventAsync, screen } from '@testing-library/react-native';

import { getAdapters } from '@/adapters';
import { NewStoryScreen } from '@/screens/story/NewStoryScreen';
import { getMe } from '@/stores/session.store';
import { buildPage, buildUserSummary } from '@tests/support/fixtures';
import { buildAsset } from '@tests/support/media';
import { mockApi } from '@tests/support/mock-api';
import { getAccountServices, renderScreen, setOnline } from '@tests/support/render';
import { pressButton, pressControl } from '@tests/support/user-actions';

jest.mock('expo-image-manipulator', () => jest.requireActual('@tests/support/image-manipulator-mock'));

const taggedUser = buildUserSummary({ handle: 'aylin' });

async function renderEditor() {
  await renderScreen(<NewStoryScreen />);
  jest.mocked(getAdapters().mediaPicker.pickAssets).mockResolvedValue([buildAsset()]);
  await pressButton('Choose from library');
  await screen.findByLabelText('Your story');
}

async function addTag() {
  mockApi.get('/users', buildPage([{ user: taggedUser, relationship: { following: false, buddy: 'none' } }]));
  await pressButton('Tag someone');
  await fireEventAsync.changeText(await screen.findByPlaceholderText('Search members and brands'), 'ay');
  await pressButton(/@aylin/);
}

async function runTagAction(actionName: string) {
  await fireEventAsync(screen.getByRole('button', { name: /^Tag @aylin/ }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

/** Shares offline, so that the story stays in the outbox, and returns its payload. */
async function shareStory() {
  await setOnline(false);
  await pressButton('Share story');
  return getAccountServices().outbox.getItems()[0].payload;
}

describe('NewStoryScreen', () => {
  it('queues the picked photo for the chosen audience', async () => {
    await renderEditor();

    await pressButton(/^Who can see this/);
    await pressControl('radio', /^Buddies/);

    expect(await shareStory()).toMatchObject({ media: [{ type: 'image' }], audience: 'buddies' });
  });

  it('moves and restyles a tag through accessibility actions', async () => {
    await renderEditor();
    await addTag();

    await runTagAction('moveUp');
    await runTagAction('activate');

    expect(await shareStory()).toMatchObject({
      tags: [{ targetId: taggedUser.id, x: 0.5, y: expect.closeTo(0.464), style: 'dark' }],
    });
  });

  it('removes a tag through its accessibility action', async () => {
    await renderEditor();
    await addTag();

    await runTagAction('remove');

    expect(await shareStory()).toMatchObject({ tags: [] });
  });

  it('reopens its draft after Android has recreated the activity', async () => {
    await renderEditor();
    await addTag();

    await screen.unmountAsync();
    await renderScreen(<NewStoryScreen />, { user: getMe() });

    expect(await screen.findByRole('button', { name: /^Tag @aylin/ })).toBeOnTheScreen();
  });

  it('leaves the file of a shared story to the outbox', async () => {
    await renderEditor();
    const deleteFile = jest.spyOn(getAdapters().draftFiles, 'deleteFile');
    await shareStory();

    await screen.unmountAsync();

    expect(deleteFile).not.toHaveBeenCalled();
  });

  it('deletes the picked file when the member discards the story', async () => {
    await renderEditor();
    const deleteFile = jest.spyOn(getAdapters().draftFiles, 'deleteFile');

    await pressButton('Close');
    await pressButton('Discard');

    expect(deleteFile).toHaveBeenCalledTimes(1);
  });
});
