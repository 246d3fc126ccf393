import type { StaticScreenProps } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { View } from 'react-native';

import { ScreenHeader, ScrollScreen } from '@/components/containers';
import { ProductLoader } from '@/components/product/ProductLoader';
import { ProductPicture } from '@/components/product/ProductPicture';
import { ShareButton } from '@/components/share/ShareButton';
import { Card, Icon, IconButton, Notice, OfflineBanner, Text, UserRow } from '@/components/ui';
import { PRODUCT_CATEGORY_LABELS } from '@/constants/product';
import type { Product } from '@/dtos';
import { useProductOptions } from '@/hooks/product/use-product-options';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { showActionSheet } from '@/stores/action-sheet.store';

const TITLE = 'Product';
const NO_SALES_MESSAGE = 'Brands show their products here, but nothing is sold on Sepal.';

function ProductDetails({ product }: { product: Product }) {
  const { id, name, category, description, brand, promoted, status } = product;
  const navigation = useAppNavigation();
  const options = useProductOptions(product);

  const actions = (
    <>
      {status === 'visible' && <ShareButton contentRef={{ kind: 'product', id }} />}
      <IconButton
        icon={Ellipsis}
        label="Product options"
        onPress={() => showActionSheet({ title: name, actions: options })}
      />
    </>
  );

  return (
    <ScrollScreen header={<ScreenHeader title={TITLE} actions={actions} />}>
      <OfflineBanner />
      <ProductPicture product={product} isLarge />
      <View className="mt-1 gap-0.5">
        <Text variant="smallStrong" color="primary">
          {PRODUCT_CATEGORY_LABELS[category]}
        </Text>
        <Text role="heading" variant="title">
          {name}
        </Text>
      </View>
      {description !== '' && <Text>{description}</Text>}
      <Card className="mt-1" onPress={() => navigation.push('Profile', { handle: brand.handle })}>
        <UserRow
          user={brand}
          subtitle="See all products"
          trailing={<Icon icon={ChevronRight} size={18} color="foreground-muted" />}
        />
      </Card>
      <Notice
        message={promoted ? `This is an ad for ${brand.displayName}. ${NO_SALES_MESSAGE}` : NO_SALES_MESSAGE}
      />
    </ScrollScreen>
  );
}

/** A product with its description and brand. */
export function ProductScreen({ route }: StaticScreenProps<{ productId: string }>) {
  return (
    <ProductLoader productId={route.params.productId} title={TITLE}>
      {(product) => <ProductDetails product={product} />}
    </ProductLoader>
  );
}
