import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type { z } from 'zod';

import { setFormErrors } from '@/services/form-errors';

interface RequestFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<Input>;
  onSubmit: (values: Output) => Promise<unknown>;
}

/**
 * Runs a form that sends one request: it validates with `schema`, ignores a second submit while one is in
 * flight, and puts a refusal beside its field or, if it names none, in `formError`.
 */
export function useRequestForm<Input extends FieldValues, Output>(
  options: RequestFormOptions<Input, Output>,
) {
  const { schema, defaultValues, onSubmit } = options;
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const { errors, isSubmitting, isDirty } = form.formState;
  // Object.keys widens the keys of Input to string.
  const fieldNames = Object.keys(defaultValues) as Path<Input>[];

  const sendValues = (values: Output) =>
    onSubmit(values).catch((error: unknown) => setFormErrors(form.setError, error, fieldNames));

  function submitForm() {
    if (!isSubmitting) void form.handleSubmit(sendValues)();
  }

  return {
    form,
    submitForm,
    isSubmitting,
    hasUnsentInput: isDirty && !isSubmitting,
    formError: errors.root?.message,
  };
}
