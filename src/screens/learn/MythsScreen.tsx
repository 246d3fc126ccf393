import BadgeQuestionMark from 'lucide-react-native/icons/badge-question-mark';

import { PagedList, Screen, ScreenHeader } from '@/components/containers';
import { ListIntro } from '@/components/knowledge/ListIntro';
import { MythCard } from '@/components/knowledge/MythCard';
import { WorkListSkeleton } from '@/components/skeleton/WorkSkeleton';
import { EmptyState } from '@/components/ui';
import { useArticles } from '@/queries/knowledge/use-knowledge-lists';

/** Common claims, each with a verdict and its reason. */
export function MythsScreen() {
  const query = useArticles('myth');
  return (
    <Screen>
      <ScreenHeader title="Myth checks" />
      <PagedList
        query={query}
        skeleton={<WorkListSkeleton />}
        header={<ListIntro text="Common claims, fact-checked." />}
        renderItem={({ item }) => <MythCard article={item} />}
        empty={
          <EmptyState
            icon={BadgeQuestionMark}
            title="No myth checks yet"
            message="The editors are on it. Pull down to check again."
          />
        }
      />
    </Screen>
  );
}
