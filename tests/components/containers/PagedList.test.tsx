import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useInfiniteQuery } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { PagedList } from '@/components/containers';
import { Text } from '@/components/ui';
import type { Page } from '@/dtos';
import { pagedQueryOptions } from '@/queries/paged';
import { createDeferred } from '@tests/support/deferred';
import { buildPage } from '@tests/support/fixtures';
import { renderScreen, setOnline } from '@tests/support/render';
import { pressButton } from '@tests/support/user-actions';

type HerbPage = Page<{ id: string }>;

function HerbList({ fetchPage }: { fetchPage: () => Promise<HerbPage> }) {
  const query = useInfiniteQuery(pagedQueryOptions({ queryKey: ['herbs'], fetchPage }));
  return (
    <PagedList
      query={query}
      renderItem={({ item }) => <Text>{item.id}</Text>}
      empty={<Text>No herbs</Text>}
    />
  );
}

const renderList = (fetchPage: () => Promise<HerbPage>) => renderScreen(<HerbList fetchPage={fetchPage} />);
const pullToRefresh = () => act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
const pressRetry = async () => pressButton('Try again');

const firstPage = buildPage([{ id: 'Basil' }], 'cursor');
const lastPage = buildPage([{ id: 'Mint' }]);
const requestError = new Error('request failed');

it('shows a skeleton while the first page loads', async () => {
  await renderList(() => createDeferred<HerbPage>().promise);

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('shows the empty state when there are no items', async () => {
  await renderList(async () => buildPage([]));

  expect(await screen.findByText('No herbs')).toBeOnTheScreen();
});

it('retries a failed first page', async () => {
  await renderList(jest.fn().mockRejectedValueOnce(requestError).mockResolvedValue(lastPage));

  await pressRetry();

  expect(await screen.findByText('Mint')).toBeOnTheScreen();
});

it('appends the next page when the end is in view', async () => {
  await renderList(jest.fn().mockResolvedValueOnce(firstPage).mockResolvedValue(lastPage));

  expect(await screen.findByText('Mint')).toBeOnTheScreen();
  expect(screen.getByText('Basil')).toBeOnTheScreen();
});

it('loads no next page while another screen covers it', async () => {
  const Tabs = createBottomTabNavigator();
  const fetchPage = jest.fn().mockResolvedValueOnce(firstPage).mockResolvedValue(lastPage);

  await renderScreen(
    <Tabs.Navigator screenOptions={{ lazy: false, headerShown: false }} tabBar={() => null}>
      <Tabs.Screen name="Focused">{() => null}</Tabs.Screen>
      <Tabs.Screen name="Covered">{() => <HerbList fetchPage={fetchPage} />}</Tabs.Screen>
    </Tabs.Navigator>,
  );
  await screen.findByText('Basil', { includeHiddenElements: true });

  expect(fetchPage).toHaveBeenCalledTimes(1);
});

it('retries a failed next page', async () => {
  await renderList(
    jest
      .fn()
      .mockResolvedValueOnce(firstPage)
      .mockRejectedValueOnce(requestError)
      .mockResolvedValue(lastPage),
  );

  await pressRetry();

  expect(await screen.findByText('Mint')).toBeOnTheScreen();
});

it('replaces its items on pull to refresh', async () => {
  await renderList(jest.fn().mockResolvedValueOnce(buildPage([])).mockResolvedValue(lastPage));
  await screen.findByText('No herbs');

  await pullToRefresh();

  expect(await screen.findByText('Mint')).toBeOnTheScreen();
});

it('reports a failed refresh and keeps its items', async () => {
  await renderList(jest.fn().mockResolvedValueOnce(lastPage).mockRejectedValue(requestError));
  await screen.findByText('Mint');

  await pullToRefresh();

  expect(await screen.findByText(/We couldn’t refresh/)).toBeOnTheScreen();
  expect(screen.getByText('Mint')).toBeOnTheScreen();
});

it('shows a banner above its items while offline', async () => {
  await renderList(async () => lastPage);
  await screen.findByText('Mint');

  await setOnline(false);

  expect(screen.getByText(/Showing what’s saved/)).toBeOnTheScreen();
  expect(screen.getByText('Mint')).toBeOnTheScreen();
});

it('gives being offline as the reason when nothing has loaded', async () => {
  await renderList(jest.fn().mockRejectedValue(requestError));

  await setOnline(false);

  expect(await screen.findByRole('heading', { name: 'You’re offline' })).toBeOnTheScreen();
});
