import { act, fireEventAsync, screen, userEvent, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

import { StoryRail } from '@/components/story/StoryRail';
import type { ContentCard, Me, Story, StoryRailEntry, StoryTag } from '@/dtos';
import { removeCachedMember } from '@/queries/people/remove-cached-member';
import { MemberStoriesScreen } from '@/screens/story/MemberStoriesScreen';
import { StoryArchiveScreen } from '@/screens/story/StoryArchiveScreen';
import { StoryScreen } from '@/screens/story/StoryScreen';
import { buildMe, buildPage, buildUserSummary } from '@tests/support/fixtures';
import { createRefusal, mockApi } from '@tests/support/mock-api';
import { getAccountServices, renderScreen, setOnline } from '@tests/support/render';
import { buildRailEntry, buildStory } from '@tests/support/story-fixtures';
import { pressButton } from '@tests/support/user-actions';

jest.mock('expo-haptics');

async function renderViewer(stories: Story[], user?: Me) {
  mockApi.get('/users/{id}/stories', buildPage(stories));
  const params = { authorIds: [stories[0].author.id], initialIndex: 0 };
  const result = await renderScreen(<MemberStoriesScreen route={{ params }} />, { user });
  await pressButton('Pause');
  return result;
}

function buildTag(targetId: string): StoryTag {
  return { targetType: 'user', targetId, handle: 'tagged', x: 0.5, y: 0.5, style: 'light' };
}

function getPhoto(story: Story) {
  return screen.UNSAFE_getByProps({ url: story.media?.url, contentFit: 'contain' });
}

describe('MemberStoriesScreen', () => {
  it('starts at the first unseen story', async () => {
    await renderViewer([buildStory({ seen: true }), buildStory(), buildStory()]);

    expect(screen.getByLabelText('Story 2 of 3')).toBeOnTheScreen();
  });

  it.each([
    ['Next story', 'Story 3 of 3'],
    ['Previous story', 'Story 1 of 3'],
  ])('moves by one story after a tap on "%s"', async (buttonName, expectedLabel) => {
    await renderViewer([buildStory({ seen: true }), buildStory(), buildStory()]);

    // userEvent holds the button in real time, which on a busy machine becomes a long press.
    await fireEventAsync.press(screen.getByRole('button', { name: buttonName }));

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('records a view only once the photo has loaded', async () => {
    const story = buildStory();
    const viewRequest = mockApi.put('/stories/{id}/view', undefined);
    await renderViewer([story]);
    expect(viewRequest).not.toHaveBeenCalled();

    await fireEventAsync(getPhoto(story), 'load');

    await waitFor(() => expect(viewRequest).toHaveBeenCalledTimes(1));
  });

  it('offers a retry when the photo fails to load', async () => {
    const story = buildStory();
    await renderViewer([story]);

    await fireEventAsync(getPhoto(story), 'error');

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('fills the heart with a haptic while offline', async () => {
    await renderViewer([buildStory()]);
    await setOnline(false);

    await pressButton('Like');

    expect(await screen.findByRole('button', { name: 'Unlike' })).toBeOnTheScreen();
    expect(impactAsync).toHaveBeenCalled();
  });

  it('opens the profile of a tapped tag', async () => {
    const { onNavigate } = await renderViewer([buildStory({ tags: [buildTag('other')] })]);

    await userEvent.press(screen.getByRole('link', { name: '@tagged' }));

    expect(onNavigate).toHaveBeenCalledWith('Profile', { handle: 'tagged' });
  });

  it('lets a tagged member remove the tag', async () => {
    const me = buildMe();
    mockApi.delete('/stories/{id}/tags/me', undefined);
    await renderViewer([buildStory({ tags: [buildTag(me.id)] })], me);

    await pressButton('Story options');
    await pressButton('Remove my tag');
    await pressButton('Remove');

    expect(await screen.findByText('Tag removed')).toBeOnTheScreen();
    expect(screen.queryByText('@tagged', { includeHiddenElements: true })).toBeNull();
  });

  it.each<[string, ContentCard['preview']]>([
    ['Not available', undefined],
    ['Ad', { title: 'Clay pot', detail: '', promoted: true }],
  ])('labels a shared card "%s"', async (expectedText, preview) => {
    await renderViewer([
      buildStory({ media: undefined, seen: true, sharedRef: { kind: 'product', id: 'p1', preview } }),
    ]);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('opens the target of a shared card', async () => {
    const preview = { title: 'Week five', detail: 'Mira', promoted: false };
    const story = buildStory({
      media: undefined,
      seen: true,
      sharedRef: { kind: 'post', id: 'p1', preview },
    });
    const { onNavigate } = await renderViewer([story]);

    await pressButton(/Week five/);

    expect(onNavigate).toHaveBeenCalledWith('Post', { postId: 'p1' });
  });

  it('continues with the remaining story after the author deletes one', async () => {
    const me = buildMe();
    const author = buildUserSummary({ id: me.id });
    mockApi.delete('/stories/{id}', undefined);
    await renderViewer([buildStory({ author }), buildStory({ author })], me);

    await pressButton('Story options');
    await pressButton('Delete story');
    await pressButton('Delete');

    expect(await screen.findByLabelText('Story 1 of 1')).toBeOnTheScreen();
  });
});

describe('StoryScreen', () => {
  it('says that an expired story is gone', async () => {
    mockApi.get('/stories/{id}', createRefusal(404));

    await renderScreen(<StoryScreen route={{ params: { storyId: 's1' } }} />);

    expect(await screen.findByText('This story is gone')).toBeOnTheScreen();
  });
});

describe('StoryArchiveScreen', () => {
  it('opens an archived story', async () => {
    const story = buildStory({ archived: true, viewCount: 2 });
    mockApi.get('/stories/archive', buildPage([story]));
    const { onNavigate } = await renderScreen(<StoryArchiveScreen />);

    await pressButton(/January 2027, 2 views$/);

    expect(onNavigate).toHaveBeenCalledWith('Story', { storyId: story.id });
  });
});

describe('StoryRail', () => {
  async function renderRail(entries: StoryRailEntry[]) {
    mockApi.get('/stories/rail', buildPage(entries));
    const result = await renderScreen(<StoryRail />);
    await screen.findAllByRole('button', { name: /^Story by/ });
    return result;
  }

  it('plays unseen members before seen ones, and skips expired entries', async () => {
    const { onNavigate } = await renderRail([
      buildRailEntry('seen', { hasUnseen: false }),
      buildRailEntry('expired', { expiresAt: '2020-01-01T00:00:00Z' }),
      buildRailEntry('unseen'),
    ]);

    await pressButton('Story by @seen, seen');

    expect(onNavigate).toHaveBeenCalledWith('MemberStories', {
      authorIds: ['unseen', 'seen'],
      initialIndex: 1,
    });
  });

  it('drops a blocked member while offline', async () => {
    const entry = buildRailEntry('blocked');
    await renderRail([entry]);
    await setOnline(false);

    await act(async () => removeCachedMember(getAccountServices().queryClient, entry.author));

    await waitFor(() => expect(screen.queryByRole('button', { name: /^Story by/ })).toBeNull());
  });
});
