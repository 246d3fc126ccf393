import { ProductForm } from '@/components/product/ProductForm';

/** Adds a product to the own brand. */
export function NewProductScreen() {
  return <ProductForm title="New product" />;
}
