import { pluralise } from '@/utils/format';

const MAX_LISTED_INTERESTS = 3;

/** Explains a suggestion by the names of the shared interests, and claims no match where there is none. */
export function formatSuggestionReason(interestNames: string[]): string {
  if (interestNames.length === 0) return 'Someone new to discover';
  const listedNames = interestNames.slice(0, MAX_LISTED_INTERESTS).join(', ').toLowerCase();
  const ellipsis = interestNames.length > MAX_LISTED_INTERESTS ? '…' : '';
  return `Shares ${pluralise(interestNames.length, 'interest')}: ${listedNames}${ellipsis}`;
}
