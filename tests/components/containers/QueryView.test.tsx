import { render, screen } from '@testing-library/react-native';

import { QueryView } from '@/components/containers';
import { Text } from '@/components/ui';
import { ApiError } from '@/services/api-error';

function renderCachedQuery({ errorStatus }: { errorStatus: number }) {
  const error = new ApiError(errorStatus, { code: 'refused', message: 'Refused.' });
  const query = { data: 'Cached post', error, isFetching: false, refetch: jest.fn() };
  render(
    <QueryView query={query} skeleton={null}>
      {(data) => <Text>{data}</Text>}
    </QueryView>,
  );
}

it('keeps cached data after a server error', () => {
  renderCachedQuery({ errorStatus: 500 });

  expect(screen.getByText('Cached post')).toBeOnTheScreen();
});

it('replaces cached data with the not-found state after a 404', () => {
  renderCachedQuery({ errorStatus: 404 });

  expect(screen.getByText('Not available')).toBeOnTheScreen();
  expect(screen.queryByText('Cached post')).not.toBeOnTheScreen();
});
