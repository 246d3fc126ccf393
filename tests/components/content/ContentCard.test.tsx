import { fireEvent, screen } from '@testing-library/react-native';

import { ContentCard } from '@/components/content/ContentCard';
import { renderScreen } from '@tests/support/render';

it('offers its long press to a screen reader as an action', async () => {
  const onLongPress = jest.fn();
  await renderScreen(<ContentCard card={{ kind: 'post', id: 'post-1' }} onLongPress={onLongPress} />);

  fireEvent(await screen.findByText('Not available'), 'accessibilityAction', {
    nativeEvent: { actionName: 'longpress' },
  });

  expect(onLongPress).toHaveBeenCalledTimes(1);
});
