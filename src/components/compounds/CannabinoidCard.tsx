import GitBranch from 'lucide-react-native/icons/git-branch';
import { View } from 'react-native';

import { Card, Notice, Tag, Text } from '@/components/ui';
import type { Cannabinoid } from '@/dtos';

import { RelatedArticleButton } from './RelatedArticleButton';

function formatPath(path: Cannabinoid[]): string {
  return path.map(({ name, conversion }) => (conversion ? `${name} (${conversion})` : name)).join(' → ');
}

/** What a cannabinoid is, and the `path` from its root down to it. */
export function CannabinoidCard({ cannabinoid, path }: { cannabinoid: Cannabinoid; path: Cannabinoid[] }) {
  const { name, fullName, intoxicating, notes } = cannabinoid;
  return (
    <Card className="gap-3">
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text role="heading" variant="heading">
            {name}
          </Text>
          {intoxicating && <Tag tone="accent" label="Intoxicating" />}
        </View>
        <Text variant="small" color="foreground-muted">
          {fullName}
        </Text>
      </View>
      {notes !== '' && <Text>{notes}</Text>}
      {path.length > 1 && <Notice tone="plain" icon={GitBranch} message={formatPath(path)} />}
      <RelatedArticleButton article={cannabinoid.relatedArticle} />
    </Card>
  );
}
