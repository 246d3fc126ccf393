import { fireEvent, screen } from '@testing-library/react-native';

import { TextBubble } from '@/components/chat/TextBubble';
import { renderScreen } from '@tests/support/render';

it('lets a screen reader open a link through an action', async () => {
  await renderScreen(<TextBubble isOwn text="See www.example.org" onLongPress={jest.fn()} />);

  fireEvent(await screen.findByText('www.example.org'), 'accessibilityAction', {
    nativeEvent: { actionName: 'https://www.example.org' },
  });

  expect(await screen.findByText('Open this link?')).toBeOnTheScreen();
});

it('lets a screen reader open a mention through an action', async () => {
  const { onNavigate } = await renderScreen(<TextBubble isOwn text="Ask @Aylin" onLongPress={jest.fn()} />);

  fireEvent(await screen.findByText('@Aylin'), 'accessibilityAction', {
    nativeEvent: { actionName: '@Aylin' },
  });

  expect(onNavigate).toHaveBeenCalledWith('Profile', { handle: 'aylin' });
});
