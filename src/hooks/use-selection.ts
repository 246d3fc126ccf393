import { useState } from 'react';

/** A multiple choice with an upper limit. */
export interface Selection<Item> {
  items: Item[];
  isFull: boolean;
  toggleItem: (item: Item) => void;
}

/** Holds up to `maxCount` chosen items, which stay chosen while a search hides them. */
export function useSelection<Item extends { id: string }>(maxCount: number): Selection<Item> {
  const [items, setItems] = useState<Item[]>([]);

  const toggleItem = (item: Item) =>
    setItems((current) => {
      const otherItems = current.filter(({ id }) => id !== item.id);
      return otherItems.length < current.length ? otherItems : [...current, item].slice(0, maxCount);
    });

  return { items, isFull: items.length >= maxCount, toggleItem };
}

/** Returns the props of the `Pressable` that toggles `item`; it is disabled while others fill the selection. */
export function getCheckboxProps<Item extends { id: string }>(selection: Selection<Item>, item: Item) {
  const isChecked = selection.items.some(({ id }) => id === item.id);
  return {
    role: 'checkbox' as const,
    'aria-checked': isChecked,
    disabled: selection.isFull && !isChecked,
    onPress: () => selection.toggleItem(item),
  };
}
