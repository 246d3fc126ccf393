import Package from 'lucide-react-native/icons/package';
import { View } from 'react-native';

import { PagedList } from '@/components/containers';
import type { ProfileListProps } from '@/components/profile/profile-props';
import { Skeleton, SkeletonGroup } from '@/components/skeleton';
import { Card, EmptyState, Text } from '@/components/ui';
import { PRODUCT_CATEGORY_LABELS } from '@/constants/product';
import type { Product } from '@/dtos';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useBrandProducts } from '@/queries/product/use-products';
import { useMe } from '@/stores/session.store';

import { ProductPicture } from './ProductPicture';

const COLUMN_CLASSES = ['grow pb-2.5 pr-[5px]', 'grow pb-2.5 pl-[5px]'];

const skeleton = (
  <SkeletonGroup className="flex-row gap-2.5">
    <Skeleton className="h-48 flex-1 rounded-card" />
    <Skeleton className="h-48 flex-1 rounded-card" />
  </SkeletonGroup>
);

function ProductCard({ product }: { product: Product }) {
  const navigation = useAppNavigation();

  return (
    <Card className="grow p-[5px]" onPress={() => navigation.push('Product', { productId: product.id })}>
      <ProductPicture product={product} />
      <View className="px-2 py-2">
        <Text variant="bodyStrong" numberOfLines={2}>
          {product.name}
        </Text>
        <Text variant="small" color="foreground-muted">
          {PRODUCT_CATEGORY_LABELS[product.category]}
        </Text>
      </View>
    </Card>
  );
}

/** A brand's products in two columns, under a `header` that scrolls with them. */
export function BrandProducts({ userId, ...listProps }: ProfileListProps) {
  const query = useBrandProducts(userId);
  const emptyMessage =
    useMe().id === userId
      ? 'Tap Add product to show members what you make.'
      : 'Have a look at their posts in the meantime.';

  return (
    <PagedList
      {...listProps}
      query={query}
      gap={0}
      numColumns={COLUMN_CLASSES.length}
      showsOfflineBanner={false}
      skeleton={skeleton}
      empty={<EmptyState icon={Package} title="No products yet" message={emptyMessage} />}
      renderItem={({ item, index }) => (
        <View className={COLUMN_CLASSES[index % COLUMN_CLASSES.length]}>
          <ProductCard product={item} />
        </View>
      )}
    />
  );
}
