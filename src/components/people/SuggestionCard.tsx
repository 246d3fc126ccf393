import type { SuggestedPerson } from '@/queries/people/use-suggestions';
import { useInterests } from '@/queries/profile/use-interests';
import { formatSuggestionReason } from '@/utils/people/suggestion-reason';

import { PersonCard, type PersonCardProps } from './PersonCard';

interface SuggestionCardProps extends Omit<PersonCardProps, 'user' | 'detail'> {
  person: SuggestedPerson;
}

/** A member's card with the reason for suggesting them. */
export function SuggestionCard({ person, ...cardProps }: SuggestionCardProps) {
  const { data: interests } = useInterests();
  const interestNames = person.sharedInterests.map(
    (interestId) => interests?.find(({ id }) => id === interestId)?.name ?? interestId,
  );

  return <PersonCard user={person.user} detail={formatSuggestionReason(interestNames)} {...cardProps} />;
}
