import GitBranch from 'lucide-react-native/icons/git-branch';
import { View } from 'react-native';

import { Card, Notice, Tag, Text } from '@/components/ui';
import type { Cannabinoid, CannabinoidConversion } from '@/dtos';

import { RelatedArticleButton } from './RelatedArticleButton';

const CONVERSION_PHRASES: Record<CannabinoidConversion, string> = {
  enzyme: 'through an enzyme in the plant',
  heat: 'with heat',
  air: 'in contact with air',
  light: 'under light',
};

/** What a cannabinoid is, and how it forms from its `parent`. */
export function CannabinoidCard({ cannabinoid, parent }: { cannabinoid: Cannabinoid; parent?: Cannabinoid }) {
  const { name, fullName, intoxicating, conversion, notes } = cannabinoid;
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
      {parent && conversion && (
        <Notice
          tone="plain"
          icon={GitBranch}
          message={`Forms from ${parent.name} ${CONVERSION_PHRASES[conversion]}.`}
        />
      )}
      <RelatedArticleButton article={cannabinoid.relatedArticle} />
    </Card>
  );
}
