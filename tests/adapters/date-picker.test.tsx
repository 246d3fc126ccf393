import { fireEvent, render, screen } from '@testing-library/react-native';

import { NativeDatePicker } from '@/adapters/date-picker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

it('reports the chosen date without the native event', () => {
  const today = new Date(2027, 0, 9);
  const chosenDate = new Date(2027, 0, 2);
  const onChange = jest.fn();
  render(<NativeDatePicker value={today} maximumDate={today} onChange={onChange} onDismiss={jest.fn()} />);

  fireEvent(screen.root, 'valueChange', { nativeEvent: {} }, chosenDate);

  expect(onChange).toHaveBeenCalledWith(chosenDate);
});
