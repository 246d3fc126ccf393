export type * from './api.gen';

/** One page of a list, as every list operation returns it. */
export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
