import { render, screen } from '@testing-library/react-native';

import { NativeHighlightedInput } from '@/adapters/highlighted-input';

it('styles only the highlighted runs', () => {
  const highlightStyle = { color: 'green' };
  const runs = [
    { text: 'Week five ', isHighlighted: false },
    { text: '#balcony', isHighlighted: true },
  ];

  render(<NativeHighlightedInput runs={runs} highlightStyle={highlightStyle} />);

  expect(screen.getByText('#balcony')).toHaveStyle(highlightStyle);
  expect(screen.getByText('Week five')).not.toHaveStyle(highlightStyle);
});
