import { renderHook } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { useBackHandler } from '@/hooks/navigation/use-back-handler';

function renderWithChangedCallback() {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const latestCallback = jest.fn();
  const { rerender } = renderHook((onBack: () => void) => useBackHandler(true, onBack), {
    initialProps: jest.fn(),
  });
  rerender(latestCallback);
  return { addListener, latestCallback };
}

it('keeps its position among the listeners when onBack changes', () => {
  const { addListener } = renderWithChangedCallback();

  expect(addListener).toHaveBeenCalledTimes(1);
});

it('calls the latest onBack', () => {
  const { addListener, latestCallback } = renderWithChangedCallback();
  const [, pressBack] = addListener.mock.calls[0];

  pressBack({ type: 'hardwareBackPress', timeStamp: 0 });

  expect(latestCallback).toHaveBeenCalledTimes(1);
});
