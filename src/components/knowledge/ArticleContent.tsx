import { View } from 'react-native';

import { ContentStatusTag } from '@/components/post/ContentStatusTag';
import { Card, IconBadge, Tag, Text } from '@/components/ui';
import { Markdown } from '@/components/ui/Markdown';
import { SECTION_LABELS } from '@/constants/knowledge';
import type { Article, MythCheck } from '@/dtos';

import { Byline } from './Byline';
import { MedicalNotice } from './MedicalNotice';
import { SourceList } from './SourceList';
import { VERDICT_STYLES } from './verdicts';

function VerdictCard({ myth }: { myth: MythCheck }) {
  const { label, icon, tone } = VERDICT_STYLES[myth.verdict];
  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center gap-2.5">
        <IconBadge icon={icon} tone={tone} />
        <View className="flex-1">
          <Text variant="caption" color="foreground-muted">
            Verdict
          </Text>
          <Text variant="heading">{label}</Text>
        </View>
      </View>
      <Text>{myth.reason}</Text>
    </Card>
  );
}

/** Everything below the cover of an article or myth check. */
export function ArticleContent({ article }: { article: Article }) {
  const { title, myth } = article;
  return (
    <>
      <View className="flex-row gap-2">
        <Tag tone="accent" label={SECTION_LABELS[article.section]} />
        <ContentStatusTag status={article.status} />
      </View>
      <Text role="heading" variant="title">
        {myth ? `“${title}”` : title}
      </Text>
      {myth && <VerdictCard myth={myth} />}
      <Byline {...article} />
      <MedicalNotice tone="muted" />
      <Markdown>{article.body}</Markdown>
      <SourceList sources={article.sources} />
    </>
  );
}
