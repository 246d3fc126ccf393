import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, FieldError, IconButton, SectionHeading } from '@/components/ui';
import { showActionSheet, type SheetAction } from '@/stores/action-sheet.store';
import { capitalise } from '@/utils/capitalise';
import { moveItem } from '@/utils/move-item';

interface ListFieldProps<Item> {
  /** What one item is called, in lower case. */
  noun: string;
  items: Item[];
  emptyItem: Item;
  maxCount: number;
  error?: string;
  onChange: (items: Item[]) => void;
  renderItem: (item: Item, index: number, updateItem: (changes: Partial<Item>) => void) => ReactNode;
}

/** A list of field groups that can be added, reordered and removed. */
export function ListField<Item>({
  noun,
  items,
  emptyItem,
  maxCount,
  error,
  onChange,
  renderItem,
}: ListFieldProps<Item>) {
  function updateItem(itemIndex: number, changes: Partial<Item>) {
    onChange(items.map((item, index) => (index === itemIndex ? { ...item, ...changes } : item)));
  }

  function showOptions(itemIndex: number) {
    const moveBy = (offset: number) => onChange(moveItem(items, itemIndex, itemIndex + offset));
    const removeItem = () => onChange(items.filter((_, index) => index !== itemIndex));
    const actions: SheetAction[] = [];
    if (itemIndex > 0) actions.push({ label: 'Move up', icon: ArrowUp, onPress: () => moveBy(-1) });
    if (itemIndex < items.length - 1)
      actions.push({ label: 'Move down', icon: ArrowDown, onPress: () => moveBy(1) });
    actions.push({ label: 'Remove', icon: Trash, destructive: true, onPress: removeItem });
    showActionSheet({ title: `${capitalise(noun)} ${itemIndex + 1}`, actions });
  }

  return (
    <View className="mt-2 gap-3">
      <SectionHeading title={`${capitalise(noun)}s`} />
      {items.map((item, index) => (
        <View key={index} className="flex-row">
          <View className="flex-1 gap-1.5">
            {renderItem(item, index, (changes) => updateItem(index, changes))}
          </View>
          <IconButton
            icon={EllipsisVertical}
            variant="plain"
            color="foreground-muted"
            label={`Options for ${noun} ${index + 1}`}
            className="-mr-3 mt-1"
            onPress={() => showOptions(index)}
          />
        </View>
      ))}
      <FieldError message={error} />
      {items.length < maxCount && (
        <Button
          compact
          variant="soft"
          icon={Plus}
          label={`Add ${noun}`}
          className="self-start"
          onPress={() => onChange([...items, emptyItem])}
        />
      )}
    </View>
  );
}
