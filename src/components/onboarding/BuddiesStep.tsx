import UsersRound from 'lucide-react-native/icons/users-round';

import { FormIntro } from '@/components/auth/FormIntro';
import { QueryView, ScrollScreen } from '@/components/containers';
import { BuddyButton } from '@/components/people/BuddyButton';
import { FollowButton } from '@/components/people/FollowButton';
import { SuggestionCard } from '@/components/people/SuggestionCard';
import { PersonCardsSkeleton } from '@/components/skeleton/PersonCardsSkeleton';
import { Button, EmptyState } from '@/components/ui';
import { flattenPages } from '@/queries/paged';
import { useSuggestions, type SuggestedPerson } from '@/queries/people/use-suggestions';
import { useUpdateProfile } from '@/queries/profile/use-update-profile';

import type { OnboardingStepProps } from './step-props';

/** Suggests members to follow or add as buddies. Choosing none is allowed. */
export function BuddiesStep({ header, onComplete }: OnboardingStepProps) {
  const suggestionsQuery = useSuggestions();
  const { mutate: updateProfile, isPending } = useUpdateProfile();
  const finishStep = () => updateProfile({ onboardingStep: 'tour' }, { onSuccess: onComplete });

  return (
    <ScrollScreen
      header={header}
      footer={<Button label="Continue" loading={isPending} onPress={finishStep} />}
    >
      <FormIntro
        title="Find your people"
        message="Follow anyone you like. Add people you trust as buddies: they also see your buddies-only posts."
      />
      <QueryView query={suggestionsQuery} skeleton={<PersonCardsSkeleton />}>
        {(data) => <SuggestionCards people={flattenPages(data)} />}
      </QueryView>
    </ScrollScreen>
  );
}

function SuggestionCards({ people }: { people: SuggestedPerson[] }) {
  if (people.length === 0) {
    return (
      <EmptyState
        icon={UsersRound}
        title="No one to suggest yet"
        message="Carry on, and invite your friends once you’re in."
      />
    );
  }
  return people.map((person) =>
    person.user.role === 'brand' ? (
      <SuggestionCard key={person.user.id} person={person} trailing={<FollowButton person={person} />} />
    ) : (
      <SuggestionCard key={person.user.id} person={person}>
        <FollowButton person={person} className="min-w-[48%] grow" />
        <BuddyButton person={person} className="min-w-[48%] grow" />
      </SuggestionCard>
    ),
  );
}
