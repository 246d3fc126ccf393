import type { StaticScreenProps } from '@react-navigation/native';

import { FirstAidCard } from '@/components/first-aid/FirstAidCard';
import { ArticleContent } from '@/components/knowledge/ArticleContent';
import { CoverScreen } from '@/components/knowledge/CoverScreen';
import { EpisodeView } from '@/components/knowledge/EpisodeView';
import { WorkActions } from '@/components/knowledge/WorkActions';
import { WorkLoader } from '@/components/knowledge/WorkLoader';
import type { Article } from '@/dtos';
import { useArticle } from '@/queries/knowledge/use-work';
import { createArticleListing } from '@/utils/knowledge/work-listing';

function ArticleView({ article }: { article: Article }) {
  if (article.episode) return <EpisodeView article={article} episode={article.episode} />;
  return (
    <CoverScreen
      title={article.title}
      coverUrl={article.cover?.url}
      renderActions={(variant) => (
        <WorkActions
          work={createArticleListing(article)}
          author={article.author}
          bookmarked={article.bookmarked}
          variant={variant}
        />
      )}
    >
      <ArticleContent article={article} />
      {article.section === 'safety' && <FirstAidCard />}
    </CoverScreen>
  );
}

/** One article, myth check or episode. */
export function ArticleScreen({ route }: StaticScreenProps<{ articleId: string }>) {
  const query = useArticle(route.params.articleId);
  return (
    <WorkLoader kind="article" query={query}>
      {(article) => <ArticleView key={article.id} article={article} />}
    </WorkLoader>
  );
}
