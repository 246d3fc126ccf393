import BookOpen from 'lucide-react-native/icons/book-open';
import Trophy from 'lucide-react-native/icons/trophy';

import { QueryView, ScrollScreen } from '@/components/containers';
import { FirstAidCard } from '@/components/first-aid/FirstAidCard';
import { MedicalNotice } from '@/components/knowledge/MedicalNotice';
import { SectionChips } from '@/components/knowledge/SectionChips';
import { WorkCard } from '@/components/knowledge/WorkCard';
import { FeaturedArticles, FeaturedArticlesSkeleton } from '@/components/learn/FeaturedArticles';
import { LearnHeader } from '@/components/learn/LearnHeader';
import { SafetyAlerts } from '@/components/learn/SafetyAlerts';
import { TopicTiles } from '@/components/learn/TopicTiles';
import { DailyQuestionCard } from '@/components/quiz/DailyQuestionCard';
import { WorkListSkeleton } from '@/components/skeleton/WorkSkeleton';
import { EmptyState, ListRow, OfflineBanner, RowGroup, SectionHeading } from '@/components/ui';
import type { ArticleSummary } from '@/dtos';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useKnowledgeHub } from '@/queries/knowledge/use-knowledge-lists';
import { createArticleListing } from '@/utils/knowledge/work-listing';

function LatestArticles({ articles }: { articles: ArticleSummary[] }) {
  const navigation = useAppNavigation();
  if (articles.length === 0) {
    return (
      <EmptyState
        icon={BookOpen}
        title="No articles yet"
        message="The editors are writing. Pull down to check again."
      />
    );
  }
  return (
    <>
      <SectionHeading
        title="Latest"
        action={{ label: 'See all', onPress: () => navigation.navigate('Articles') }}
      />
      {articles.map((article) => (
        <WorkCard key={article.id} work={createArticleListing(article)} />
      ))}
    </>
  );
}

/** The Learn tab: safety alerts, the editors' picks, and the way to every part of the knowledge area. */
export function LearnScreen() {
  const navigation = useAppNavigation();
  const query = useKnowledgeHub();

  return (
    <ScrollScreen header={<LearnHeader />} onRefresh={() => query.refetch()}>
      <OfflineBanner />
      <SafetyAlerts alerts={query.data?.alerts ?? []} />
      <DailyQuestionCard />
      <SectionChips
        className="-mx-4 -my-1"
        onChange={(section) => navigation.navigate('Articles', { section })}
      />
      {query.isPending ? (
        <FeaturedArticlesSkeleton />
      ) : (
        <FeaturedArticles articles={query.data?.featured ?? []} />
      )}
      <TopicTiles />
      <RowGroup>
        <ListRow
          icon={Trophy}
          title="Quiz"
          subtitle="Test yourself and earn XP"
          onPress={() => navigation.navigate('Quiz')}
        />
      </RowGroup>
      <MedicalNotice />
      <QueryView query={query} skeleton={<WorkListSkeleton rowCount={3} />}>
        {(hub) => <LatestArticles articles={hub.latest} />}
      </QueryView>
      <FirstAidCard />
    </ScrollScreen>
  );
}
