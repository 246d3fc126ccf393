import { formatSuggestionReason } from '@/utils/people/suggestion-reason';

it('names a single shared interest', () => {
  expect(formatSuggestionReason(['City life'])).toBe('Shares 1 interest: city life');
});

it('counts every shared interest and lists the first three', () => {
  expect(formatSuggestionReason(['Cooking', 'Terpenes', 'Law', 'Hemp'])).toBe(
    'Shares 4 interests: cooking, terpenes, law…',
  );
});

it('claims no match without a shared interest', () => {
  expect(formatSuggestionReason([])).toBe('Someone new to discover');
});
