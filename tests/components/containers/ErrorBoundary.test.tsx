import { render, screen, userEvent } from '@testing-library/react-native';

import { ErrorBoundary } from '@/components/containers';
import { Text } from '@/components/ui';

const renderError = new Error('render failed');

function renderFailingChild() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const onError = jest.fn();
  const Child = jest.fn().mockImplementation(() => {
    throw renderError;
  });
  render(
    <ErrorBoundary onError={onError}>
      <Child />
    </ErrorBoundary>,
  );
  return { onError, Child };
}

it('reports a render error', () => {
  const { onError } = renderFailingChild();

  expect(onError).toHaveBeenCalledWith(renderError);
});

it('renders its children again on retry', async () => {
  const { Child } = renderFailingChild();
  Child.mockReturnValue(<Text>Recovered</Text>);

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
