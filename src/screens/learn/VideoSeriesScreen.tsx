import CirclePlay from 'lucide-react-native/icons/circle-play';
import { View } from 'react-native';

import { PagedList, Screen, ScreenHeader } from '@/components/containers';
import { EpisodePoster } from '@/components/knowledge/EpisodePlayer';
import { ListIntro } from '@/components/knowledge/ListIntro';
import { CoverCardsSkeleton } from '@/components/skeleton/WorkSkeleton';
import { Card, EmptyState, Text } from '@/components/ui';
import type { ArticleSummary } from '@/dtos';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useArticles } from '@/queries/knowledge/use-knowledge-lists';
import { createArticleListing } from '@/utils/knowledge/work-listing';

function EpisodeCard({ article }: { article: ArticleSummary }) {
  const navigation = useAppNavigation();
  return (
    <Card
      className="overflow-hidden p-0"
      onPress={() => navigation.navigate('Article', { articleId: article.id })}
    >
      <EpisodePoster url={article.cover?.url ?? article.episode?.video.thumbnailUrl} />
      <View className="gap-1 p-3.5">
        <Text variant="caption" color="accent">
          {createArticleListing(article).label}
        </Text>
        <Text variant="heading">{article.title}</Text>
        <Text variant="small" color="foreground-muted">
          {article.summary}
        </Text>
      </View>
    </Card>
  );
}

/** The episodes of the video series, in order. */
export function VideoSeriesScreen() {
  const query = useArticles('video');
  return (
    <Screen>
      <ScreenHeader title="Video series" />
      <PagedList
        query={query}
        skeleton={<CoverCardsSkeleton />}
        header={<ListIntro text="One topic per episode. Each starts without sound and has a transcript." />}
        renderItem={({ item }) => <EpisodeCard article={item} />}
        empty={
          <EmptyState
            icon={CirclePlay}
            title="No episodes yet"
            message="New episodes appear here. Pull down to check again."
          />
        }
      />
    </Screen>
  );
}
