import { Pressable, View } from 'react-native';

import { Button, CheckMark, Text } from '@/components/ui';
import type { Recipe } from '@/dtos';
import { setCheckedIngredients, useCookingStore } from '@/stores/cooking.store';
import { mergeClasses } from '@/theme';
import { toggleItem } from '@/utils/toggle-item';

/** A recipe's ingredients as checkboxes whose state is kept on the phone. */
export function IngredientChecklist({ recipe }: { recipe: Recipe }) {
  const checkedIndexes = useCookingStore((state) => state.checkedIngredients[recipe.id]) ?? [];

  return (
    <View>
      {recipe.ingredients.map(({ name, amount }, index) => {
        const isChecked = checkedIndexes.includes(index);
        return (
          <Pressable
            key={index}
            role="checkbox"
            aria-checked={isChecked}
            onPress={() => setCheckedIngredients(recipe.id, toggleItem(checkedIndexes, index))}
            className="min-h-11 flex-row items-center gap-3 py-1.5 active:opacity-70"
          >
            <CheckMark checked={isChecked} />
            <Text
              color={isChecked ? 'foreground-muted' : 'foreground'}
              className={mergeClasses('flex-1', isChecked && 'line-through')}
            >
              {name}
            </Text>
            <Text variant="smallStrong" color="primary" className="max-w-[35%] text-right">
              {amount}
            </Text>
          </Pressable>
        );
      })}
      {checkedIndexes.length > 0 && (
        <Button
          compact
          variant="text"
          label="Untick all"
          className="my-0"
          onPress={() => setCheckedIngredients(recipe.id, undefined)}
        />
      )}
    </View>
  );
}
