import Play from 'lucide-react-native/icons/play';

import { ScreenHeader, ScrollScreen } from '@/components/containers';
import { Card, OfflineBanner, SectionHeading, Tag, Text } from '@/components/ui';
import { Markdown } from '@/components/ui/Markdown';
import type { Article, Episode } from '@/dtos';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { createArticleListing } from '@/utils/knowledge/work-listing';

import { Byline } from './Byline';
import { CoverRow } from './CoverRow';
import { EpisodePlayer } from './EpisodePlayer';
import { MedicalNotice } from './MedicalNotice';
import { SourceList } from './SourceList';
import { WorkActions } from './WorkActions';

/** An episode's page: its player, the next episode and the transcript. */
export function EpisodeView({ article, episode }: { article: Article; episode: Episode }) {
  const navigation = useAppNavigation();
  const { nextEpisode } = article;
  const actions = (
    <WorkActions
      work={createArticleListing(article)}
      author={article.author}
      bookmarked={article.bookmarked}
      variant="muted"
    />
  );

  return (
    <ScrollScreen header={<ScreenHeader title="Video" actions={actions} />}>
      <OfflineBanner />
      <EpisodePlayer video={episode.video} posterUrl={article.cover?.url ?? episode.video.thumbnailUrl} />
      <Tag tone="accent" label={`Episode ${episode.number}`} />
      <Text role="heading" variant="title">
        {article.title}
      </Text>
      <Text color="foreground-muted">{article.summary}</Text>
      <Byline byline={article.byline} updatedAt={article.updatedAt} />
      <MedicalNotice tone="muted" />
      {nextEpisode && (
        <>
          <SectionHeading title="Next episode" className="mt-1" />
          <Card className="p-2.5">
            <CoverRow
              {...createArticleListing(nextEpisode)}
              icon={Play}
              onPress={() => navigation.replace('Article', { articleId: nextEpisode.id })}
            />
          </Card>
        </>
      )}
      <SectionHeading title="Transcript" className="mt-1" />
      <Markdown>{article.body}</Markdown>
      <SourceList sources={article.sources} />
    </ScrollScreen>
  );
}
