/** Returns a copy of `items` in which the element at `fromIndex` is at `toIndex`. */
export function moveItem<Item>(items: Item[], fromIndex: number, toIndex: number): Item[] {
  'worklet';
  const result = [...items];
  const movedItems = result.splice(fromIndex, 1);
  result.splice(toIndex, 0, ...movedItems);
  return result;
}
