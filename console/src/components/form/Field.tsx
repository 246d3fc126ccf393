import { useId, type ReactNode } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';

import { Hint } from '@console/components/ui/Text';

/** What every field takes. Without `control`, a field belongs to the surrounding FormProvider. */
export interface FieldProps<Values extends FieldValues> {
  control?: Control<Values>;
  name: Path<Values>;
  label: string;
  hint?: string;
  required?: boolean;
}

/** The classes of a text input or a select. */
export const INPUT_CLASSES =
  'block min-h-11 w-full scroll-my-48 rounded-field border border-border bg-surface px-4 py-2.5 placeholder:text-foreground-muted focus-visible:-outline-offset-1 aria-[invalid=true]:border-danger aria-[invalid=true]:outline-danger';

/** The message beside a refused field. */
export function FieldError({ message }: { message?: string }) {
  return message ? (
    <p role="alert" className="font-medium text-small text-danger">
      {message}
    </p>
  ) : null;
}

interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  counter?: string;
  children: (inputProps: { id: string; 'aria-invalid': boolean; 'aria-describedby': string }) => ReactNode;
}

/** Connects an input with its label and its hint or error. */
export function FieldFrame({ label, hint, error, counter, children }: FieldFrameProps) {
  const inputId = useId();
  const messageId = useId();
  return (
    <div className="min-w-0 flex-1 space-y-1.5">
      <div className="flex justify-between gap-3 text-small">
        <label htmlFor={inputId} className="font-semibold">
          {label}
        </label>
        {counter && <span className="tabular-nums text-foreground-muted">{counter}</span>}
      </div>
      {children({ id: inputId, 'aria-invalid': Boolean(error), 'aria-describedby': messageId })}
      <div id={messageId} className="empty:hidden">
        {error ? <FieldError message={error} /> : hint && <Hint>{hint}</Hint>}
      </div>
    </div>
  );
}
