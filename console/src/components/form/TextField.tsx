import type { ComponentProps } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { MAX_STATEMENT_CHARACTERS } from '@/constants/moderation';
import { countCharacters } from '@/utils/text';

import { FieldFrame, INPUT_CLASSES, type FieldProps } from './Field';

type InputAttributes = Pick<
  ComponentProps<'input'>,
  'type' | 'inputMode' | 'autoComplete' | 'placeholder' | 'readOnly'
>;

interface TextFieldProps<Values extends FieldValues> extends FieldProps<Values>, InputAttributes {
  /** Makes the field a text area of this height. */
  rows?: number;
  characterLimit?: number;
  /** Returns the message for text that cannot be converted for the server. */
  findError?: (text: string) => string | undefined;
}

/** A text input or text area. */
export function TextField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  const { control, name, label, hint, required, rows, characterLimit, findError, ...attributes } = props;

  function validateText(text: string) {
    if (required && text.trim() === '') return 'Fill this in.';
    if (characterLimit && countCharacters(text.trim()) > characterLimit)
      return `Use at most ${characterLimit} characters.`;
    return findError?.(text);
  }

  const { field, fieldState } = useController({ control, name, rules: { validate: validateText } });
  const counter =
    characterLimit && field.value ? `${countCharacters(field.value)} / ${characterLimit}` : undefined;
  const Input = rows ? 'textarea' : 'input';

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message} counter={counter}>
      {(inputProps) => (
        <Input
          autoComplete="off"
          aria-required={required}
          rows={rows}
          className={INPUT_CLASSES}
          {...attributes}
          {...inputProps}
          {...field}
        />
      )}
    </FieldFrame>
  );
}

/** The `reason` of a staff action. `reader` names who reads it besides staff. */
export function ReasonField({ reader }: { reader?: string }) {
  return (
    <TextField
      required
      name="reason"
      label="Reason"
      rows={reader ? 3 : undefined}
      characterLimit={MAX_STATEMENT_CHARACTERS}
      hint={
        reader
          ? `${reader} reads this. It’s also kept in the audit log.`
          : 'Kept in the audit log. Only staff read it.'
      }
    />
  );
}
