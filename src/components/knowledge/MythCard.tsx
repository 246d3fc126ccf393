import { View } from 'react-native';

import { Card, Tag, Text } from '@/components/ui';
import type { ArticleSummary } from '@/dtos';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { getThumbnailUrl } from '@/utils/knowledge/work-listing';

import { CoverImage } from './CoverImage';
import { VERDICT_STYLES } from './verdicts';

/** A claim with its verdict and reason; opens the whole check. */
export function MythCard({ article }: { article: ArticleSummary }) {
  const navigation = useAppNavigation();
  return (
    <Card className="gap-2.5" onPress={() => navigation.navigate('Article', { articleId: article.id })}>
      <View className="flex-row gap-3">
        <View className="flex-1 gap-2">
          <Text variant="heading">{`“${article.title}”`}</Text>
          {article.myth && <Tag {...VERDICT_STYLES[article.myth.verdict]} />}
        </View>
        <CoverImage url={getThumbnailUrl(article.cover)} className="h-16 w-16 rounded-media" />
      </View>
      <Text color="foreground-muted">{article.summary}</Text>
    </Card>
  );
}
