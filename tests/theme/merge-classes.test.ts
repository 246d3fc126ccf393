import { mergeClasses } from '@/theme';

it('keeps a text size beside a text color', () => {
  expect(mergeClasses('text-title', 'text-accent')).toBe('text-title text-accent');
});

it.each([
  ['text-body', 'text-small'],
  ['font-regular', 'font-bold'],
  ['rounded-card', 'rounded-full'],
])('replaces %s with a later %s', (baseClass, overrideClass) => {
  expect(mergeClasses(baseClass, overrideClass)).toBe(overrideClass);
});
