import { View } from 'react-native';

import { Text, TextField } from '@/components/ui';
import { WORK_LIMITS } from '@/constants/writing';
import { EMPTY_INGREDIENT, EMPTY_STEP } from '@/utils/writing/work-form';

import type { WorkFieldProps } from './field-props';
import { HeadlineFields } from './HeadlineFields';
import { ListField } from './ListField';
import { MarkdownField } from './MarkdownField';

function IngredientsField({ form, errors, onChange }: WorkFieldProps) {
  return (
    <ListField
      noun="ingredient"
      items={form.ingredients}
      emptyItem={EMPTY_INGREDIENT}
      maxCount={WORK_LIMITS.ingredientCount}
      error={errors['content.ingredients']}
      onChange={(ingredients) => onChange({ ingredients })}
      renderItem={(ingredient, index, updateIngredient) => (
        <View className="flex-row gap-1.5">
          <TextField
            hideLabel
            label={`Amount of ingredient ${index + 1}`}
            placeholder="Amount"
            className="w-[100px]"
            value={ingredient.amount}
            error={errors[`content.ingredients.${index}.amount`]}
            onChangeText={(amount) => updateIngredient({ amount })}
          />
          <TextField
            hideLabel
            label={`Name of ingredient ${index + 1}`}
            placeholder="Ingredient"
            className="flex-1"
            value={ingredient.name}
            error={errors[`content.ingredients.${index}.name`]}
            onChangeText={(name) => updateIngredient({ name })}
          />
        </View>
      )}
    />
  );
}

function StepsField({ form, errors, onChange }: WorkFieldProps) {
  return (
    <ListField
      noun="step"
      items={form.steps}
      emptyItem={EMPTY_STEP}
      maxCount={WORK_LIMITS.stepCount}
      error={errors['content.steps']}
      onChange={(steps) => onChange({ steps })}
      renderItem={(step, index, updateStep) => (
        <>
          <TextField
            multiline
            label={`Step ${index + 1}`}
            placeholder="What to do"
            characterLimit={WORK_LIMITS.stepLength}
            style={{ minHeight: 76 }}
            value={step.text}
            error={errors[`content.steps.${index}.text`]}
            onChangeText={(text) => updateStep({ text })}
          />
          <TextField
            hideLabel
            label={`Timer of step ${index + 1} in minutes`}
            placeholder="Timer (optional)"
            inputMode="decimal"
            trailing={<Text color="foreground-muted">min</Text>}
            value={step.timerMinutes}
            error={errors[`content.steps.${index}.timerSeconds`]}
            onChangeText={(timerMinutes) => updateStep({ timerMinutes })}
          />
        </>
      )}
    />
  );
}

/** The fields of a recipe. */
export function RecipeFields(props: WorkFieldProps) {
  const { form, errors, onChange } = props;
  return (
    <>
      <HeadlineFields {...props} />
      <View className="flex-row gap-3">
        <TextField
          label="Total minutes"
          inputMode="numeric"
          className="flex-1"
          value={form.totalMinutes}
          error={errors['content.totalMinutes']}
          onChangeText={(totalMinutes) => onChange({ totalMinutes })}
        />
        <TextField
          label="Servings"
          inputMode="numeric"
          className="flex-1"
          value={form.servings}
          error={errors['content.servings']}
          onChangeText={(servings) => onChange({ servings })}
        />
      </View>
      <IngredientsField {...props} />
      <StepsField {...props} />
      <MarkdownField
        label="Notes (optional)"
        placeholder="Allergens, swaps, how long it keeps"
        minHeight={104}
        value={form.body}
        error={errors['content.body']}
        onChange={(body) => onChange({ body })}
      />
    </>
  );
}
