import type { QueryClient } from '@tanstack/react-query';

import type { Product } from '@/dtos';
import { removeCachedItems, updateCachedItems } from '@/queries/paged';

/** Query keys of products. A detail query holds null once its product is removed. */
export const productKeys = {
  lists: ['products', 'list'] as const,
  details: ['products', 'detail'] as const,
  byBrand: (brandId: string) => [...productKeys.lists, brandId] as const,
  detail: (productId: string) => [...productKeys.details, productId] as const,
};

/** Caches a product that the server has just stored. */
export function storeCachedProduct(queryClient: QueryClient, stored: Product) {
  queryClient.setQueryData(productKeys.detail(stored.id), stored);
  updateCachedItems<Product>(queryClient, productKeys.lists, (product) =>
    product.id === stored.id ? stored : product,
  );
  void queryClient.invalidateQueries({ queryKey: productKeys.byBrand(stored.brand.id) });
}

/** Removes the products that match `shouldRemove` from every list and detail query. */
export function removeCachedProducts(queryClient: QueryClient, shouldRemove: (product: Product) => boolean) {
  removeCachedItems(queryClient, productKeys.lists, shouldRemove);
  queryClient.setQueriesData<Product | null>({ queryKey: productKeys.details }, (product) =>
    product && shouldRemove(product) ? null : undefined,
  );
}
