import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import type { OnboardingStep } from '@/dtos';
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen';
import { createDeferred } from '@tests/support/deferred';
import { buildMe, buildPage, buildUserSummary } from '@tests/support/fixtures';
import { createRefusal, mockApi } from '@tests/support/mock-api';
import { renderScreen } from '@tests/support/render';

const INTERESTS = [
  { id: 'growing', name: 'Growing' },
  { id: 'cooking', name: 'Cooking' },
  { id: 'city', name: 'City life' },
];

async function renderStep(onboardingStep: OnboardingStep) {
  const user = buildMe({ onboardingStep });
  const person = { user: buildUserSummary(), relationship: { following: false, buddy: 'none' } } as const;
  mockApi.get('/interests', buildPage(INTERESTS));
  mockApi.get('/suggestions', buildPage([{ person, sharedInterests: ['cooking', 'city'] }]));
  const updateMe = mockApi.patch('/me', ({ body }) => ({ ...user, ...body }));
  await renderScreen(<OnboardingScreen />, { user });
  return { updateMe };
}

async function selectInterests(count: number) {
  for (const { name } of INTERESTS.slice(0, count))
    await userEvent.press(await screen.findByRole('checkbox', { name }));
}

const pressButton = async (name: string) => userEvent.press(await screen.findByRole('button', { name }));

it('checks the normalised handle while it is typed', async () => {
  mockApi.get('/handle-availability', ({ query }) => ({ available: query.handle !== 'jonas' }));
  await renderStep('profile');

  fireEvent.changeText(screen.getByLabelText('Handle'), '@Jonas');

  expect(await screen.findByText('@jonas is taken. Try another.')).toBeVisible();
});

it('cannot continue with two interests', async () => {
  await renderStep('interests');

  await selectInterests(2);

  expect(screen.getByRole('button', { name: 'Pick 1 more' })).toBeDisabled();
});

it('saves the interests together with the next step', async () => {
  const { updateMe } = await renderStep('interests');
  await selectInterests(3);

  await pressButton('Continue with 3');

  await screen.findByText('Step 3 of 4');
  expect(updateMe).toHaveBeenCalledWith({
    body: { interests: ['growing', 'cooking', 'city'], onboardingStep: 'buddies' },
  });
});

it('shows the saved profile after going back', async () => {
  await renderStep('interests');

  await pressButton('Back');

  expect(screen.getByLabelText('Handle')).toHaveDisplayValue('mara');
});

it('names the interests that a suggested member shares', async () => {
  await renderStep('buddies');

  expect(await screen.findByText('Shares 2 interests: cooking, city life')).toBeVisible();
});

it('shows a buddy request before the server answers', async () => {
  mockApi.put('/users/{id}/buddy', () => createDeferred<never>().promise);
  await renderStep('buddies');

  await pressButton('Add buddy');

  expect(await screen.findByRole('button', { name: 'Requested' })).toBeVisible();
});

it('rolls a follow back when the server refuses it', async () => {
  const reply = createDeferred<ReturnType<typeof createRefusal>>();
  mockApi.put('/users/{id}/follow', () => reply.promise);
  await renderStep('buddies');
  await pressButton('Follow');
  await screen.findByRole('button', { name: 'Following' });

  await act(async () => reply.resolve(createRefusal(404)));

  expect(await screen.findByRole('button', { name: 'Follow' })).toBeVisible();
});
