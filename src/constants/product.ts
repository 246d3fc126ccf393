import type { ProductCategory } from '@/dtos';

/** The product categories in display order. */
export const PRODUCT_CATEGORIES = [
  'garden',
  'kitchen',
  'stationery',
  'accessories',
  'clothing',
  'books',
  'other',
] as const satisfies ProductCategory[];

/** What members call each product category. */
export const PRODUCT_CATEGORY_LABELS: Record<ProductCategory, string> = {
  garden: 'Garden',
  kitchen: 'Kitchen',
  stationery: 'Stationery',
  accessories: 'Accessories',
  clothing: 'Clothing',
  books: 'Books',
  other: 'Other',
};
