import Flower from 'lucide-react-native/icons/flower';
import { View } from 'react-native';

import { CoverImage } from '@/components/knowledge/CoverImage';
import { Card, Tag, Text } from '@/components/ui';
import type { Terpene } from '@/dtos';
import { aromaColors } from '@/theme';
import { capitalise } from '@/utils/capitalise';
import { getThumbnailUrl } from '@/utils/knowledge/work-listing';

import { RelatedArticleButton } from './RelatedArticleButton';

/** How a terpene smells and where else it occurs. */
export function TerpeneCard({ terpene }: { terpene: Terpene }) {
  const { name, aromaSegment, aromas, alsoFoundIn, notes } = terpene;
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-2.5">
        <CoverImage
          url={getThumbnailUrl(terpene.picture)}
          icon={Flower}
          className="h-14 w-14 rounded-media"
        />
        <View className="flex-1">
          <Text role="heading" variant="heading">
            {name}
          </Text>
          <View className="flex-row items-center gap-1.5">
            <View
              className="h-2.5 w-2.5 rounded-full"
              style={{ backgroundColor: aromaColors[aromaSegment] }}
            />
            <Text variant="small" color="foreground-muted">{`${capitalise(aromaSegment)} family`}</Text>
          </View>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {aromas.map((aroma) => (
          <Tag key={aroma} tone="accent" label={aroma} />
        ))}
      </View>
      {notes !== '' && <Text>{notes}</Text>}
      {alsoFoundIn.length > 0 && (
        <Text variant="small" color="foreground-muted">{`Also found in: ${alsoFoundIn.join(', ')}`}</Text>
      )}
      <RelatedArticleButton article={terpene.relatedArticle} />
    </Card>
  );
}
