import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { EditProductScreen } from '@/screens/product/EditProductScreen';
import { NewProductScreen } from '@/screens/product/NewProductScreen';
import { ProductScreen } from '@/screens/product/ProductScreen';
import { buildMe } from '@tests/support/fixtures';
import { mockApi } from '@tests/support/mock-api';
import { buildProduct } from '@tests/support/people-fixtures';
import { renderScreen } from '@tests/support/render';

const product = buildProduct();
const route = { params: { productId: product.id } };
const owner = buildMe({ id: product.brand.id, role: 'brand' });

it.each([
  { promoted: true, expectedCount: 1 },
  { promoted: false, expectedCount: 0 },
])('shows $expectedCount "Ad" label when promoted is $promoted', async ({ promoted, expectedCount }) => {
  mockApi.get('/products/{id}', { ...product, promoted });

  await renderScreen(<ProductScreen route={route} />);

  await screen.findByText(product.name);
  expect(screen.queryAllByText('Ad')).toHaveLength(expectedCount);
});

it('closes a product that its owner deletes', async () => {
  mockApi.get('/products/{id}', product);
  mockApi.delete('/products/{id}', undefined);
  await renderScreen(<ProductScreen route={route} />, { user: owner });

  for (const name of ['Product options', 'Delete product', 'Delete'])
    await userEvent.press(await screen.findByRole('button', { name }));

  expect(await screen.findByText('Previous screen')).toBeOnTheScreen();
});

it('names each missing field of a new product', async () => {
  await renderScreen(<NewProductScreen />, { user: owner });

  await userEvent.press(screen.getByRole('button', { name: 'Save product' }));

  for (const message of ['Add a picture.', 'Enter a name.', 'Choose a category.'])
    expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('saves a renamed product without replacing its picture', async () => {
  mockApi.get('/products/{id}', product);
  const updateProduct = mockApi.patch('/products/{id}', product);
  await renderScreen(<EditProductScreen route={route} />, { user: owner });

  fireEvent.changeText(await screen.findByLabelText('Name'), ' Clay planter ');
  await userEvent.press(screen.getByRole('button', { name: 'Save product' }));

  await screen.findByText('Product saved');
  expect(updateProduct.mock.lastCall?.[0].body).toEqual({
    name: 'Clay planter',
    category: 'garden',
    description: product.description,
  });
});
