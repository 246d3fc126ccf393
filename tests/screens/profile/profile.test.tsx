import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { EditProfileScreen } from '@/screens/profile/EditProfileScreen';
import { OwnProfileScreen } from '@/screens/profile/OwnProfileScreen';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';
import { buildMe, buildPage } from '@tests/support/fixtures';
import { createRefusal, mockApi } from '@tests/support/mock-api';
import { buildProduct, buildProfile } from '@tests/support/people-fixtures';
import { renderScreen } from '@tests/support/render';

const profileScreen = <ProfileScreen route={{ params: { handle: 'jonas' } }} />;

it('shows the own level from the session while the counts load', async () => {
  await renderScreen(<OwnProfileScreen />, { user: buildMe({ xp: 620, level: 4 }) });

  expect(screen.getByText('620 / 800 XP')).toBeOnTheScreen();
});

it('updates the follower count after a follow', async () => {
  const profile = buildProfile();
  const relationship = { following: true, buddy: 'none' } as const;
  mockApi.get('/handles/{handle}', profile);
  mockApi.put('/users/{id}/follow', relationship);
  await renderScreen(profileScreen);
  await screen.findByText('1,204');
  mockApi.get('/handles/{handle}', {
    ...profile,
    relationship,
    counts: { ...profile.counts, followers: 1205 },
  });

  await userEvent.press(screen.getByRole('button', { name: 'Follow' }));

  expect(await screen.findByText('1,205')).toBeOnTheScreen();
});

it('explains a missing profile', async () => {
  mockApi.get('/handles/{handle}', createRefusal(404, { code: 'not_found' }));

  await renderScreen(profileScreen);

  expect(await screen.findByText('This profile isn’t available')).toBeOnTheScreen();
});

it('switches a brand’s profile from products to posts', async () => {
  const product = buildProduct();
  mockApi.get('/handles/{handle}', buildProfile({ user: product.brand }));
  mockApi.get('/users/{id}/products', buildPage([product]));
  mockApi.get('/users/{id}/posts', buildPage([]));
  await renderScreen(profileScreen);
  await screen.findByText(product.name);

  await userEvent.press(screen.getByRole('tab', { name: 'Posts' }));

  expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
});

it('refuses a bio of 161 characters beside its field', async () => {
  await renderScreen(<EditProfileScreen />);

  fireEvent.changeText(screen.getByLabelText('Bio'), '🌿'.repeat(161));
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Use at most 160 characters.')).toBeOnTheScreen();
});

it('asks before discarding an edited profile', async () => {
  await renderScreen(<EditProfileScreen />);

  fireEvent.changeText(screen.getByLabelText('Bio'), 'Balcony gardener');
  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
