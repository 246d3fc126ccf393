import { ChevronDown } from 'lucide-react';
import type { ComponentProps } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { twJoin } from 'tailwind-merge';

import type { Option } from '@console/utils/options';

import { FieldFrame, INPUT_CLASSES, type FieldProps } from './Field';

type SelectProps = ComponentProps<'select'> & { options: Option[]; emptyLabel?: string };

/** A native select with the console's arrow. `emptyLabel` names the choice of no option. */
export function Select({ options, emptyLabel, className, ...props }: SelectProps) {
  return (
    <div className="relative">
      <select className={twJoin('appearance-none truncate pr-10', className)} {...props}>
        <option value="" hidden={!emptyLabel} disabled={!emptyLabel}>
          {emptyLabel ?? 'Choose…'}
        </option>
        {options.map(({ value, label }) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
      <ChevronDown
        size={16}
        className="pointer-events-none absolute inset-y-0 right-4 my-auto text-foreground-muted"
      />
    </div>
  );
}

/** A field with one choice among `options`. */
export function SelectField<Values extends FieldValues>(
  props: FieldProps<Values> & Pick<SelectProps, 'options' | 'emptyLabel'>,
) {
  const { control, name, label, hint, required, ...selectProps } = props;
  const { field, fieldState } = useController({
    control,
    name,
    rules: { required: required && 'Choose one.' },
  });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      {(inputProps) => (
        <Select
          className={INPUT_CLASSES}
          {...selectProps}
          {...inputProps}
          {...field}
          value={field.value ?? ''}
        />
      )}
    </FieldFrame>
  );
}

/** A field that is on or off. */
export function CheckboxField<Values extends FieldValues>({ control, name, label }: FieldProps<Values>) {
  const { value, ...field } = useController({ control, name }).field;
  return (
    <label className="flex min-h-8 w-fit items-center gap-3 font-medium">
      <input type="checkbox" checked={value} className="size-5 accent-primary" {...field} />
      {label}
    </label>
  );
}
