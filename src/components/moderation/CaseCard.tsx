import { View } from 'react-native';

import { Card, RemoteImage, Text } from '@/components/ui';
import type { ModerationCase } from '@/dtos';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { capitalise } from '@/utils/capitalise';
import { formatRelativeTime, pluralise } from '@/utils/format';
import { getTargetNoun } from '@/utils/moderation/moderation-text';

import { CaseTags } from './CaseTags';

/** One case in the moderation queue. */
export function CaseCard({ summary }: { summary: ModerationCase }) {
  const navigation = useAppNavigation();
  const { id, target, author, excerpt, thumbnailUrl, reportCount, createdAt, closedAt } = summary;
  const source = reportCount > 0 ? pluralise(reportCount, 'report') : 'Term list';

  return (
    <Card className="gap-2.5" onPress={() => navigation.navigate('ModerationCase', { caseId: id })}>
      <View className="flex-row gap-3">
        <View className="flex-1 gap-0.5">
          <Text variant="bodyStrong" numberOfLines={1}>
            {capitalise(getTargetNoun(target.kind))}
            {author && ` · @${author.handle}`}
          </Text>
          <Text variant="small" color="foreground-muted">
            {source} · {formatRelativeTime(closedAt ?? createdAt)}
          </Text>
          {excerpt !== '' && (
            <Text numberOfLines={2} className="mt-1">
              {excerpt}
            </Text>
          )}
        </View>
        {!!thumbnailUrl && (
          <RemoteImage url={thumbnailUrl} cachePolicy="none" className="h-[72px] w-[72px] rounded-field" />
        )}
      </View>
      <CaseTags summary={summary} />
    </Card>
  );
}
