import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { Product, ProductInput } from '@/dtos';
import { pagedQueryOptions } from '@/queries/paged';
import {
  createProduct,
  deleteProduct,
  getProduct,
  listBrandProducts,
  updateProduct,
} from '@/services/product.service';

import { productKeys, removeCachedProducts, storeCachedProduct } from './product-cache';

/** Loads a brand's products. */
export function useBrandProducts(brandId: string) {
  return useInfiniteQuery(
    pagedQueryOptions({
      queryKey: productKeys.byBrand(brandId),
      fetchPage: (cursor, signal) => listBrandProducts(brandId, cursor, signal),
    }),
  );
}

/** Loads a product. */
export function useProduct(productId: string) {
  return useQuery<Product | null>({
    queryKey: productKeys.detail(productId),
    queryFn: ({ signal }) => getProduct(productId, signal),
  });
}

/** Changes the product `productId`, keeping its picture if `imageKey` is empty. Without an id, creates one product. */
export function useSaveProduct(productId?: string) {
  const queryClient = useQueryClient();
  const [clientId] = useState(randomUUID);
  return useMutation({
    mutationFn: (fields: Omit<ProductInput, 'clientId'>) =>
      productId
        ? updateProduct(productId, { ...fields, imageKey: fields.imageKey || undefined })
        : createProduct({ ...fields, clientId }),
    onSuccess: (stored) => storeCachedProduct(queryClient, stored),
  });
}

/** Deletes an own product. */
export function useDeleteProduct() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: deleteProduct,
    onSuccess: (_result, productId) => removeCachedProducts(queryClient, ({ id }) => id === productId),
  });
}
