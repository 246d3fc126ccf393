import { screen, userEvent } from '@testing-library/react-native';

import { Button, Text } from '@/components/ui';
import { useSaveProduct } from '@/queries/product/use-products';
import { createNetworkFailure, mockApi } from '@tests/support/mock-api';
import { buildProduct } from '@tests/support/people-fixtures';
import { renderScreen } from '@tests/support/render';
import { pressButton } from '@tests/support/user-actions';

function SaveButton() {
  const { mutate, data, isError } = useSaveProduct();
  const name = isError ? 'Edited' : 'Original';
  return data ? (
    <Text>Stored as {data.name}</Text>
  ) : (
    <Button label={name} onPress={() => mutate({ name, category: 'garden', imageKey: 'key' })} />
  );
}

it('keeps an edit made after the response to a creation was lost', async () => {
  const stored = buildProduct({ name: 'Original' });
  mockApi.post('/products', stored).mockResolvedValueOnce(createNetworkFailure('timeout'));
  mockApi.patch('/products/{id}', ({ body }) => ({ ...stored, ...body }));
  await renderScreen(<SaveButton />);

  await userEvent.press(screen.getByRole('button', { name: 'Original' }));
  await pressButton('Edited');

  expect(await screen.findByText('Stored as Edited')).toBeOnTheScreen();
});
