import type { AromaSegment } from '@/dtos';

/** The aroma families in their order on a wheel, clockwise from the top. */
export const AROMAS = [
  'citrus',
  'pine',
  'herbal',
  'earthy',
  'spicy',
  'floral',
] as const satisfies AromaSegment[];
