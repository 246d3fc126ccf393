import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import type { Person } from '@/dtos';
import { BlockedMembersScreen } from '@/screens/people/BlockedMembersScreen';
import { BuddiesScreen } from '@/screens/people/BuddiesScreen';
import { FindCreatorsScreen } from '@/screens/people/FindCreatorsScreen';
import { FindPeopleScreen } from '@/screens/people/FindPeopleScreen';
import { FollowsScreen } from '@/screens/people/FollowsScreen';
import { buildPage } from '@tests/support/fixtures';
import { createRefusal, mockApi } from '@tests/support/mock-api';
import { buildPerson } from '@tests/support/people-fixtures';
import { getAccountServices, renderScreen, setOnline } from '@tests/support/render';
import { pressButton } from '@tests/support/user-actions';

async function renderBuddyList(person: Person, tabName: string) {
  mockApi.get('/me/buddies/{state}', ({ path }) =>
    buildPage(path.state === person.relationship.buddy ? [person] : []),
  );
  await renderScreen(<BuddiesScreen route={{ params: undefined }} />);
  await userEvent.press(screen.getByRole('tab', { name: tabName }));
}

it.each([
  ['incoming', 'Requests', 'Decline', 'No open requests'],
  ['outgoing', 'Sent', 'Cancel', 'No sent requests'],
] as const)(
  'removes an %s request before the server answers',
  async (state, tabName, action, expectedTitle) => {
    await renderBuddyList(buildPerson(state), tabName);

    await pressButton(action);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  },
);

it('restores a request whose acceptance was refused', async () => {
  mockApi.put('/users/{id}/buddy', createRefusal(429, { message: 'Try again later.' }));
  await renderBuddyList(buildPerson('incoming'), 'Requests');

  await pressButton('Accept');

  await screen.findByText('Try again later.');
  expect(await screen.findByRole('button', { name: 'Accept' })).toBeOnTheScreen();
});

it('searches without a leading @ or surrounding spaces', async () => {
  mockApi.get('/users', ({ query }) => buildPage(query?.query === 'jonas' ? [buildPerson()] : []));
  await renderScreen(<FindPeopleScreen />);

  fireEvent.changeText(screen.getByLabelText('Search by name or handle'), ' @jonas ');

  expect(await screen.findByText('Jonas Weber')).toBeOnTheScreen();
});

it('limits the suggestions of Discover creators to creators', async () => {
  const suggestion = { person: buildPerson(), sharedInterests: [] };
  mockApi.get('/suggestions', ({ query }) => buildPage(query?.creatorsOnly ? [suggestion] : []));

  await renderScreen(<FindCreatorsScreen />);

  expect(await screen.findByText('Jonas Weber')).toBeOnTheScreen();
});

it('opens a follower’s profile', async () => {
  mockApi.get('/users/{id}/followers', buildPage([buildPerson()]));
  const params = { userId: 'owner', displayName: 'Mara', list: 'followers' } as const;
  const { onNavigate } = await renderScreen(<FollowsScreen route={{ params }} />);

  await userEvent.press(await screen.findByText('Jonas Weber'));

  expect(onNavigate).toHaveBeenCalledWith('Profile', { handle: 'jonas' });
});

it('lists a block that is waiting to be sent', async () => {
  mockApi.get('/me/blocks', buildPage([]));
  await renderScreen(<BlockedMembersScreen />);
  await setOnline(false);

  await act(async () => getAccountServices().outbox.enqueue('block', buildPerson().user));

  expect(await screen.findByText('@jonas')).toBeOnTheScreen();
});
