import BookOpen from 'lucide-react-native/icons/book-open';

import { Button } from '@/components/ui';
import type { ArticleLink } from '@/dtos';
import { useAppNavigation } from '@/hooks/use-app-navigation';

/** Opens a compound's related article; renders nothing without one. */
export function RelatedArticleButton({ article }: { article?: ArticleLink }) {
  const navigation = useAppNavigation();
  if (!article) return null;
  return (
    <Button
      compact
      variant="soft"
      icon={BookOpen}
      label="Read the article"
      accessibilityHint={article.title}
      onPress={() => navigation.navigate('Article', { articleId: article.id })}
    />
  );
}
