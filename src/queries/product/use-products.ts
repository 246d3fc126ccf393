import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import type { Product, ProductInput } from '@/dtos';
import { pagedQueryOptions } from '@/queries/paged';
import { applyCacheUpdate } from '@/queries/running-fetches';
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
  const hasSentCreation = useRef(false);

  async function saveProduct(fields: Omit<ProductInput, 'clientId'>) {
    if (productId) return updateProduct(productId, { ...fields, imageKey: fields.imageKey || undefined });
    const isRepeat = hasSentCreation.current;
    hasSentCreation.current = true;
    const created = await createProduct({ ...fields, clientId });
    // After a lost response, the server returns the first attempt's product, without the edits made since.
    return isRepeat ? updateProduct(created.id, fields) : created;
  }

  return useMutation({
    mutationFn: saveProduct,
    onSuccess: (stored) => storeCachedProduct(queryClient, stored),
  });
}

/** Deletes an own product. */
export function useDeleteProduct() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: deleteProduct,
    onSuccess: (_result, productId) =>
      applyCacheUpdate(queryClient, productKeys.lists, () =>
        removeCachedProducts(queryClient, ({ id }) => id === productId),
      ),
  });
}
