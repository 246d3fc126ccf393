import type { FieldValues, Path, UseFormSetError } from 'react-hook-form';

import { getErrorMessage, isApiError } from './api-error';

/**
 * Puts a refusal's sentences beside the form fields in `fieldNames`.
 * An error that names none of them goes to `formState.errors.root`.
 */
export function setFormErrors<Values extends FieldValues>(
  setError: UseFormSetError<Values>,
  error: unknown,
  fieldNames: readonly Path<Values>[],
): void {
  const fields = isApiError(error) ? error.fields : {};
  const refusedNames = fieldNames.filter((name) => name in fields);

  refusedNames.forEach((name, index) => {
    setError(name, { type: 'server', message: fields[name] }, { shouldFocus: index === 0 });
  });
  if (refusedNames.length === 0) {
    setError('root', { type: 'server', message: Object.values(fields)[0] ?? getErrorMessage(error) });
  }
}
