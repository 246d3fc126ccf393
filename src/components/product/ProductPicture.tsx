import { View } from 'react-native';

import { ContentStatusTag } from '@/components/post/ContentStatusTag';
import { RemoteImage, Tag } from '@/components/ui';
import type { Product } from '@/dtos';

/** A product's picture, which carries the "Ad" label whenever the product is promoted. */
export function ProductPicture({ product, isLarge }: { product: Product; isLarge?: boolean }) {
  return (
    <View
      className={
        isLarge ? 'aspect-[5/4] overflow-hidden rounded-card' : 'aspect-[5/4] overflow-hidden rounded-media'
      }
    >
      <RemoteImage url={isLarge ? product.imageUrl : product.thumbnailUrl} className="flex-1" />
      <View className="absolute inset-x-2 top-2 flex-row flex-wrap gap-1">
        {product.promoted && <Tag label="Ad" tone="surface" />}
        <ContentStatusTag status={product.status} />
      </View>
    </View>
  );
}
