import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';

import { CoverImage } from '@/components/knowledge/CoverImage';
import { Skeleton, SkeletonGroup } from '@/components/skeleton';
import { Scrim, Tag, Text } from '@/components/ui';
import type { ArticleSummary } from '@/dtos';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { layout } from '@/theme';
import { createArticleListing } from '@/utils/knowledge/work-listing';

/** How much narrower a card is when there are several, so that the next one shows. */
const PEEK_WIDTH = 20;

/** The placeholder for `FeaturedArticles`. */
export function FeaturedArticlesSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton className="h-44 rounded-card" />
    </SkeletonGroup>
  );
}

/** The editors' picks as a row of large covers. */
export function FeaturedArticles({ articles }: { articles: ArticleSummary[] }) {
  const navigation = useAppNavigation();
  const { width: windowWidth } = useWindowDimensions();
  const cardWidth = windowWidth - 2 * layout.screenPadding - (articles.length > 1 ? PEEK_WIDTH : 0);
  if (articles.length === 0) return null;

  return (
    <View className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        decelerationRate="fast"
        snapToInterval={cardWidth + layout.gap}
      >
        <View className="flex-row gap-3 px-4">
          {articles.map((article) => (
            <Pressable
              key={article.id}
              role="button"
              onPress={() => navigation.navigate('Article', { articleId: article.id })}
              className="min-h-44 justify-between gap-6 overflow-hidden rounded-card p-3.5 active:opacity-80"
              style={{ width: cardWidth }}
            >
              <CoverImage url={article.cover?.url} className="absolute inset-0" />
              <Scrim className="h-full" />
              <Tag tone="overlay" label={createArticleListing(article).label} />
              <Text variant="heading" color="on-picture" numberOfLines={3}>
                {article.title}
              </Text>
            </Pressable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
