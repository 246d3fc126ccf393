import type { ProductInput, ProductUpdate } from '@/dtos';

import { api } from './api';

/** Returns a page of a brand's products. */
export function listBrandProducts(brandId: string, cursor?: string, signal?: AbortSignal) {
  return api.get('/users/{id}/products', { path: { id: brandId }, query: { cursor }, signal });
}

/** Returns a product. */
export function getProduct(productId: string, signal?: AbortSignal) {
  return api.get('/products/{id}', { path: { id: productId }, signal });
}

/** Adds a product to the own brand. */
export function createProduct(body: ProductInput) {
  return api.post('/products', { body });
}

/** Changes the given fields of an own product. */
export function updateProduct(productId: string, body: ProductUpdate) {
  return api.patch('/products/{id}', { path: { id: productId }, body });
}

/** Deletes an own product. */
export function deleteProduct(productId: string) {
  return api.delete('/products/{id}', { path: { id: productId } });
}
