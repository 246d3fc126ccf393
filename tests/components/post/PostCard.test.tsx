import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { VideoView } from 'expo-video';
import { AppState, type AppStateStatus } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { create } from 'zustand';

import { PostCard } from '@/components/post/PostCard';
import type { Post } from '@/dtos';
import { buildMedia } from '@tests/support/fixtures';
import { buildPost } from '@tests/support/post-fixtures';
import { renderScreen } from '@tests/support/render';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const LONG_CAPTION = `${'word '.repeat(40)}end`;

function renderCard(overrides: Partial<Post>, { isVisible = true } = {}) {
  return renderScreen(<PostCard post={buildPost(overrides)} isVisible={isVisible} />);
}

it('opens the normalised tag of a pressed hashtag', async () => {
  const { onNavigate } = await renderCard({ caption: '🌿 Grüße #Küche' });

  await userEvent.press(screen.getByRole('link', { name: '#Küche' }));

  expect(onNavigate).toHaveBeenCalledWith('Hashtag', { tag: 'küche' });
});

it('labels a photo with its alt text', async () => {
  await renderCard({ media: [buildMedia({ altText: 'A seedling in a blue pot' })] });

  expect(screen.getByLabelText('A seedling in a blue pot')).toBeOnTheScreen();
});

it('marks a post for buddies', async () => {
  await renderCard({ audience: 'buddies' });

  expect(screen.getByText(/Buddies only/)).toBeOnTheScreen();
});

it('marks a hidden post as under review', async () => {
  await renderCard({ status: 'hidden' });

  expect(screen.getByText('Under review')).toBeOnTheScreen();
});

it('unfolds a long caption', async () => {
  await renderCard({ caption: LONG_CAPTION });

  await userEvent.press(screen.getByLabelText('Show the whole caption'));

  expect(screen.getByText(LONG_CAPTION)).toBeOnTheScreen();
});

describe('when it is recycled for another post', () => {
  const buildLongPost = () =>
    buildPost({ caption: LONG_CAPTION, media: [buildMedia({ altText: 'First' }), buildMedia()] });

  async function renderRecyclableCard() {
    const usePostStore = create(buildLongPost);
    const RecyclableCard = () => <PostCard post={usePostStore()} isVisible />;
    await renderScreen(<RecyclableCard />);
    return { recycleCard: () => act(() => usePostStore.setState(buildLongPost())) };
  }

  it('folds the caption again', async () => {
    const { recycleCard } = await renderRecyclableCard();
    await userEvent.press(screen.getByLabelText('Show the whole caption'));

    recycleCard();

    expect(screen.queryByText(LONG_CAPTION)).not.toBeOnTheScreen();
  });

  it('returns to the first item', async () => {
    const { recycleCard } = await renderRecyclableCard();
    fireEvent(screen.getByText('1/2'), 'layout', { nativeEvent: { layout: { width: 300 } } });
    fireEvent.scroll(screen.getByLabelText('First'), { nativeEvent: { contentOffset: { x: 300 } } });
    await screen.findByText('2/2');

    recycleCard();

    expect(screen.getByText('1/2')).toBeOnTheScreen();
  });
});

describe('with a video', () => {
  const media = [buildMedia({ type: 'video', durationSec: 6 })];
  const getPlayers = () => screen.UNSAFE_queryAllByType(VideoView).map((view) => view.props.player);

  function setAppState(appState: AppStateStatus) {
    AppState.currentState = appState;
    act(() =>
      jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(appState)),
    );
  }

  beforeEach(() => {
    jest.mocked(useReducedMotion).mockReturnValue(false);
    setAppState('active');
  });

  it('plays while the card is visible', async () => {
    await renderCard({ media });

    const [player] = getPlayers();
    expect(player.play).toHaveBeenCalledTimes(1);
  });

  it('allocates no player under Reduce Motion', async () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);

    await renderCard({ media });

    expect(getPlayers()).toEqual([]);
  });

  it('allocates no player while the card is off screen', async () => {
    await renderCard({ media }, { isVisible: false });

    expect(getPlayers()).toEqual([]);
  });

  it('allocates no player for an item that is not the current one', async () => {
    await renderCard({ media: [buildMedia(), ...media] });

    expect(getPlayers()).toEqual([]);
  });

  it('releases the player when the app leaves the foreground', async () => {
    await renderCard({ media });

    setAppState('background');

    expect(getPlayers()).toEqual([]);
  });
});
