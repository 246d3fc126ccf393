import type { StaticScreenProps } from '@react-navigation/native';

import { ProductForm } from '@/components/product/ProductForm';
import { ProductLoader } from '@/components/product/ProductLoader';

const TITLE = 'Edit product';

/** Edits an own product. */
export function EditProductScreen({ route }: StaticScreenProps<{ productId: string }>) {
  return (
    <ProductLoader productId={route.params.productId} title={TITLE}>
      {(product) => <ProductForm title={TITLE} product={product} />}
    </ProductLoader>
  );
}
