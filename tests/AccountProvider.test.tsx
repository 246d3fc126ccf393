import { act } from '@testing-library/react-native';

import { signOut } from '@/stores/session.store';
import { getAccountServices, renderScreen } from '@tests/support/render';
import { signInTestUser } from '@tests/support/session';

it("gives the next account none of the previous account's cached data", async () => {
  await renderScreen(null);
  getAccountServices().queryClient.setQueryData(['notifications'], ['private']);

  await act(async () => signOut());
  await act(async () => signInTestUser());

  expect(getAccountServices().queryClient.getQueryData(['notifications'])).toBeUndefined();
});
