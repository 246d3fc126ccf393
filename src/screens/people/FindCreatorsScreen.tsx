import Sparkles from 'lucide-react-native/icons/sparkles';

import { Screen, ScreenHeader } from '@/components/containers';
import { PeopleList } from '@/components/people/PeopleList';
import { EmptyState } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useSuggestions } from '@/queries/people/use-suggestions';

/** Suggests the authors and brands that the member does not follow yet. */
export function FindCreatorsScreen() {
  const navigation = useAppNavigation();
  const query = useSuggestions({ creatorsOnly: true });

  return (
    <Screen>
      <ScreenHeader title="Discover creators" />
      <PeopleList
        query={query}
        empty={
          <EmptyState
            icon={Sparkles}
            title="No creators to suggest"
            message="New authors and brands will show up here."
            secondaryAction={{ label: 'Find people', onPress: () => navigation.navigate('FindPeople') }}
          />
        }
      />
    </Screen>
  );
}
