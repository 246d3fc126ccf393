import { ArrowUp, Plus, X } from 'lucide-react';
import type { ReactNode } from 'react';
import {
  get,
  useFieldArray,
  useFormState,
  type ArrayPath,
  type Control,
  type FieldArray,
  type FieldValues,
} from 'react-hook-form';

import { Button, IconButton } from '@console/components/ui/Button';

import { FieldError } from './Field';

interface ListFieldProps<Values extends FieldValues, Name extends ArrayPath<Values>> {
  control: Control<Values>;
  name: Name;
  /** What one row is called, such as "step". */
  noun: string;
  emptyRow: FieldArray<Values, Name>;
  minCount?: number;
  maxCount: number;
  children: (index: number) => ReactNode;
}

/** Rows of fields that can be added, reordered and removed. */
export function ListField<Values extends FieldValues, Name extends ArrayPath<Values>>(
  props: ListFieldProps<Values, Name>,
) {
  const { control, name, noun, emptyRow, minCount = 0, maxCount, children } = props;
  const { fields, append, move, remove } = useFieldArray({ control, name });
  const { errors } = useFormState({ control });
  const listMessage: unknown = get(errors, `${name}.message`);

  return (
    <div className="space-y-3">
      {fields.map(({ id }, index) => (
        <div key={id} className="flex items-start gap-1">
          <div className="min-w-0 flex-1 space-y-2">{children(index)}</div>
          <div className="-mr-3 flex pt-6">
            <IconButton
              icon={ArrowUp}
              label={`Move ${noun} ${index + 1} up`}
              disabled={index === 0}
              onClick={() => move(index, index - 1)}
            />
            <IconButton
              icon={X}
              label={`Remove ${noun} ${index + 1}`}
              disabled={fields.length <= minCount}
              onClick={() => remove(index)}
            />
          </div>
        </div>
      ))}
      <FieldError message={typeof listMessage === 'string' ? listMessage : undefined} />
      <Button
        compact
        variant="secondary"
        icon={Plus}
        label={`Add ${noun}`}
        disabled={fields.length >= maxCount}
        onClick={() => append(emptyRow)}
      />
    </div>
  );
}
