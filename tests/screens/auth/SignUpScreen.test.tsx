import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { SignUpScreen } from '@/screens/auth/SignUpScreen';
import { createDeferred } from '@tests/support/deferred';
import { createRefusal, mockApi } from '@tests/support/mock-api';
import { renderScreen, setOnline } from '@tests/support/render';

const TYPED_VALUES = {
  Email: ' Mara@Example.com ',
  Password: 'a long passphrase',
  Day: '7',
  Month: '3',
  Year: '1994',
};

async function renderFilledForm() {
  const result = await renderScreen(<SignUpScreen />, { user: null });
  for (const [label, value] of Object.entries(TYPED_VALUES))
    fireEvent.changeText(screen.getByLabelText(label), value);
  await userEvent.press(screen.getByRole('checkbox'));
  return result;
}

const submitForm = () => userEvent.press(screen.getByRole('button', { name: 'Create account' }));

it('refuses a birth date that was never touched', async () => {
  await renderScreen(<SignUpScreen />, { user: null });

  await submitForm();

  expect(await screen.findByText('Enter the day, month and year you were born.')).toBeVisible();
});

it('requires acceptance of the community rules', async () => {
  await renderFilledForm();
  await userEvent.press(screen.getByRole('checkbox', { checked: true }));

  await submitForm();

  expect(await screen.findByText('Please accept the rules to join.')).toBeVisible();
});

it('sends the normalised address and an ISO birth date', async () => {
  const signUp = mockApi.post('/auth/signup', () => createDeferred<never>().promise);
  await renderFilledForm();

  await submitForm();

  expect(signUp).toHaveBeenCalledWith({
    body: { email: 'mara@example.com', password: 'a long passphrase', birthDate: '1994-03-07' },
  });
});

it('ignores a second press while the request is in flight', async () => {
  const signUp = mockApi.post('/auth/signup', () => createDeferred<never>().promise);
  await renderFilledForm();

  await submitForm();
  await submitForm();

  expect(signUp).toHaveBeenCalledTimes(1);
});

it('opens the age refusal when the server answers under_age', async () => {
  mockApi.post('/auth/signup', createRefusal(403, { code: 'under_age' }));
  const { onNavigate } = await renderFilledForm();

  await submitForm();

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('AgeRefusal', undefined));
});

it('keeps the input when submitted offline', async () => {
  await renderFilledForm();
  await setOnline(false);

  await submitForm();

  expect(await screen.findByText(/needs a connection/)).toBeVisible();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('a long passphrase');
});
