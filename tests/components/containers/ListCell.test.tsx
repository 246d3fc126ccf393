import { render, screen } from '@testing-library/react-native';

import { ListCell } from '@/components/containers/ListCell';

const layoutEvent = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 72 } } };

it('passes a late layout event to its current handler', () => {
  const onLayout = jest.fn();
  render(<ListCell testID="cell" onLayout={jest.fn()} />);
  const { onLayout: dispatchLayout } = screen.getByTestId('cell').props;
  screen.rerender(<ListCell testID="cell" onLayout={onLayout} />);

  dispatchLayout(layoutEvent);

  expect(onLayout).toHaveBeenCalledWith(layoutEvent);
});

it('drops a layout event that arrives after it is unmounted', () => {
  const onLayout = jest.fn();
  render(<ListCell testID="cell" onLayout={onLayout} />);
  const { onLayout: dispatchLayout } = screen.getByTestId('cell').props;
  screen.unmount();

  dispatchLayout(layoutEvent);

  expect(onLayout).not.toHaveBeenCalled();
});
