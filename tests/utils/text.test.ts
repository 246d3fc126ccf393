import { countCharacters, getInitials } from '@/utils/text';

it.each(['👨‍👩‍👧‍👦', '🇩🇪', 'u\u0308'])('counts %s as one character', (text) => {
  expect(countCharacters(text)).toBe(1);
});

it.each([
  ['  mira   albrecht ', 'MA'],
  ['Anna Lena Vogel', 'AL'],
  ['👩‍🌾 Özlem', '👩‍🌾Ö'],
  ['', ''],
])('abbreviates "%s" as "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
