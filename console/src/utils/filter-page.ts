import type { Page } from '@/dtos';

/** Searches a list that the server returns whole, ignoring case. */
export function filterPage<Item>(
  page: Page<Item>,
  query: string,
  getTexts: (item: Item) => string[],
): Page<Item> {
  const phrase = query.trim().toLowerCase();
  return {
    ...page,
    items: page.items.filter((item) => getTexts(item).join(' ').toLowerCase().includes(phrase)),
  };
}
