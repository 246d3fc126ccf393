import { useFormContext } from 'react-hook-form';

import { WORK_LIMITS } from '@/constants/writing';
import { EMPTY_INGREDIENT, EMPTY_STEP, findNumberErrors } from '@/utils/writing/work-form';
import { FieldRow } from '@console/components/form/Form';
import { ListField } from '@console/components/form/ListField';
import { TextField } from '@console/components/form/TextField';
import { Card } from '@console/components/ui/Card';
import type { WorkValues } from '@console/utils/work-values';

/** The time, servings, ingredients and steps of a recipe. */
export function RecipeFields() {
  const { control, getValues } = useFormContext<WorkValues>();
  const findNumberError = (serverName: string) =>
    findNumberErrors({ ...getValues(), cover: undefined })[serverName];

  return (
    <>
      <Card title="Ingredients">
        <FieldRow>
          <TextField
            control={control}
            name="servings"
            label="Servings"
            inputMode="numeric"
            findError={() => findNumberError('content.servings')}
          />
          <TextField
            control={control}
            name="totalMinutes"
            label="Total minutes"
            inputMode="numeric"
            findError={() => findNumberError('content.totalMinutes')}
          />
        </FieldRow>
        <ListField
          control={control}
          name="ingredients"
          noun="ingredient"
          emptyRow={EMPTY_INGREDIENT}
          maxCount={WORK_LIMITS.ingredientCount}
        >
          {(index) => (
            <FieldRow>
              <TextField
                control={control}
                name={`ingredients.${index}.name`}
                label={`Ingredient ${index + 1}`}
              />
              <TextField
                control={control}
                name={`ingredients.${index}.amount`}
                label={`Amount ${index + 1}`}
              />
            </FieldRow>
          )}
        </ListField>
      </Card>
      <Card title="Steps">
        <ListField
          control={control}
          name="steps"
          noun="step"
          emptyRow={EMPTY_STEP}
          maxCount={WORK_LIMITS.stepCount}
        >
          {(index) => (
            <div className="grid grid-cols-[1fr_96px] gap-3">
              <TextField
                control={control}
                name={`steps.${index}.text`}
                label={`Step ${index + 1}`}
                rows={3}
                characterLimit={WORK_LIMITS.stepLength}
              />
              <TextField
                control={control}
                name={`steps.${index}.timerMinutes`}
                label={`Timer ${index + 1}`}
                hint="Minutes"
                inputMode="decimal"
                findError={() => findNumberError(`content.steps.${index}.timerSeconds`)}
              />
            </div>
          )}
        </ListField>
      </Card>
    </>
  );
}
