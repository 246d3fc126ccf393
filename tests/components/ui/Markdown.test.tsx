import { render, screen, userEvent } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { Markdown } from '@/components/ui/Markdown';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

it('opens an https link in the in-app browser', async () => {
  render(<Markdown>[Source](https://example.com/study)</Markdown>);

  await userEvent.press(screen.getByRole('link', { name: 'Source' }));

  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/study');
});

it.each(['http://example.com', 'javascript:alert(1)', 'sepal://settings'])('does not link to %s', (url) => {
  render(<Markdown>{`[Source](${url})`}</Markdown>);

  expect(screen.queryByRole('link')).toBeNull();
});

it('shows raw HTML as text', () => {
  render(<Markdown>{'<b>bold</b>'}</Markdown>);

  expect(screen.getByText('<b>bold</b>')).toBeVisible();
});

it('loads no image', () => {
  render(<Markdown>![Leaf](https://example.com/leaf.png)</Markdown>);

  expect(JSON.stringify(screen.toJSON())).not.toContain('leaf.png');
});
