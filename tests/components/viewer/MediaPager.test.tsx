import { fireEvent, screen } from '@testing-library/react-native';
import { makeMutable } from 'react-native-reanimated';

import { MediaPager } from '@/components/viewer/MediaPager';
import { buildMedia } from '@tests/support/fixtures';
import { buildPost } from '@tests/support/post-fixtures';
import { renderScreen } from '@tests/support/render';

it.each([
  ['next', 2],
  ['previous', 0],
])('lets a screen reader open the %s picture', async (actionName, expectedIndex) => {
  const onMediaIndexChange = jest.fn();
  await renderScreen(
    <MediaPager
      post={buildPost({ media: [buildMedia(), buildMedia(), buildMedia()] })}
      viewport={{ width: 390, height: 600 }}
      mediaIndex={1}
      dismissOffset={makeMutable(0)}
      onMediaIndexChange={onMediaIndexChange}
      onDismiss={jest.fn()}
    />,
  );

  fireEvent(screen.getByRole('img'), 'accessibilityAction', { nativeEvent: { actionName } });

  expect(onMediaIndexChange).toHaveBeenCalledWith(expectedIndex);
});
